import type * as NotificationLibrary from 'expo-notifications';
import { Platform } from 'react-native';

import { toDate } from '../time/minutes';
import type { Notifier, Reminder } from './notifier';

const CHANNEL_ID = 'reminders';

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
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });

    // Android 13 shows its permission dialog only once a channel exists.
    async function createChannel(): Promise<void> {
        if (Platform.OS !== 'android') return;
        await library.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Session reminders',
            importance: library.AndroidImportance.DEFAULT,
        });
    }

    return {
        hasPermission: async () => isAllowed(await library.getPermissionsAsync()),
        async requestPermission() {
            await createChannel();
            return isAllowed(await library.requestPermissionsAsync());
        },
        scheduled: async () => (await library.getAllScheduledNotificationsAsync()).map(reminderOf),
        async schedule({ id, at, title, body, sessionId }) {
            await createChannel();
            await library.scheduleNotificationAsync({
                identifier: id,
                // The time is repeated in the data because iOS reads a date trigger back as an interval.
                content: { title, body, data: { at, sessionId: sessionId ?? '' } },
                trigger: { type: library.SchedulableTriggerInputTypes.DATE, date: toDate(at), channelId: CHANNEL_ID },
            });
        },
        cancel: id => library.cancelScheduledNotificationAsync(id),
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
