import type * as NotificationLibrary from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { withDeadline } from '../deadline';
import { toDate } from '../time/minutes';
import type { Notifier, Reminder } from './notifier';

const CHANNEL_ID = 'break-reminders';
/** Version 1's channel showed no banner, and a channel's importance can't be raised. */
const QUIET_CHANNEL_ID = 'reminders';
const ANDROID_14 = 34;

// On Android `granted` can be true while notifications are switched off, so the status decides.
const isAllowed = ({ status }: NotificationLibrary.NotificationPermissionsStatus): boolean => status === 'granted';

function reminderOf({ identifier, content }: NotificationLibrary.NotificationRequest): Reminder {
    const { at, sessionId } = content.data ?? {};
    return {
        id: identifier,
        at: Number(at),
        title: content.title ?? '',
        body: content.body ?? '',
        sessionId: typeof sessionId === 'string' && sessionId ? sessionId : null,
    };
}

/** Local notifications only: nothing here asks for a push token. */
export function createPhoneNotifier(library: typeof NotificationLibrary): Notifier {
    library.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            // Without a sound, Android shows no banner either.
            shouldPlaySound: Platform.OS === 'android',
            shouldSetBadge: false,
        }),
    });

    let needsChannel = Platform.OS === 'android';
    // Android 13 shows its permission dialog only once a channel exists.
    async function createChannel(): Promise<void> {
        if (!needsChannel) return;
        await withDeadline(
            library.setNotificationChannelAsync(CHANNEL_ID, {
                name: 'Break reminders',
                importance: library.AndroidImportance.HIGH,
            })
        );
        await withDeadline(library.deleteNotificationChannelAsync(QUIET_CHANNEL_ID));
        needsChannel = false;
    }

    return {
        hasPermission: async () => isAllowed(await withDeadline(library.getPermissionsAsync())),
        async requestPermission() {
            await createChannel();
            return isAllowed(await library.requestPermissionsAsync());
        },
        scheduled: async () => (await withDeadline(library.getAllScheduledNotificationsAsync())).map(reminderOf),
        async schedule({ id, at, title, body, sessionId }) {
            await createChannel();
            const scheduling = library.scheduleNotificationAsync({
                identifier: id,
                // The time is repeated in the data because iOS reads a date trigger back as an interval.
                content: { title, body, data: { at, sessionId: sessionId ?? '' } },
                trigger: { type: library.SchedulableTriggerInputTypes.DATE, date: toDate(at), channelId: CHANNEL_ID },
            });
            await withDeadline(scheduling);
        },
        cancel: id => withDeadline(library.cancelScheduledNotificationAsync(id)),
        openExactAlarmSwitch:
            Platform.OS === 'android' && Platform.Version >= ANDROID_14
                ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
                : undefined,
        onTap(listener) {
            const report = (response: NotificationLibrary.NotificationResponse | null): void => {
                if (!response) return;
                library.clearLastNotificationResponse();
                listener(reminderOf(response.notification.request).sessionId);
            };
            report(library.getLastNotificationResponse());
            const subscription = library.addNotificationResponseReceivedListener(report);
            return () => subscription.remove();
        },
    };
}
