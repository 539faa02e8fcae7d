import { NativeModule } from 'expo-modules-core';

import { expo } from '../../../app.json';
import { codedError } from './bridge';
import { IS_IOS } from './calendar-app';

// The native modules under expo-notifications.

export const notificationCenter = {
    reset() {
        Object.assign(notificationCenter, {
            status: 'undetermined',
            answer: 'granted',
            failing: false,
            hanging: false,
            /** Android 14 leaves “Alarms & reminders” off until the user switches it on. */
            allowsExactAlarms: true,
            /** Each channel's importance, which can't be changed once it exists. */
            channels: new Map(),
            /** By identifier. */
            pending: new Map(),
            /** Shown at once, as Android does with a trigger that has no type. */
            firedEarly: [],
            lastResponse: null,
        });
    },

    tap(identifier) {
        const response = { notification: { request: requestOf(notificationCenter.pending.get(identifier)) } };
        notificationCenter.lastResponse = response;
        ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
    },
};

/** Android hands the data back as JSON text; iOS turns a date trigger into an interval. */
function requestOf({ identifier, content: { data, ...text }, trigger }) {
    return IS_IOS
        ? { identifier, content: { ...text, data }, trigger: { type: 'timeInterval' } }
        : { identifier, content: { ...text, dataString: JSON.stringify(data) }, trigger };
}

// Android can say `granted` while notifications are switched off.
const permission = () => ({
    status: notificationCenter.status,
    granted: !IS_IOS || notificationCenter.status === 'granted',
});

const ExpoNotificationPermissionsModule = {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
        const canAsk = notificationCenter.status === 'undetermined' && (IS_IOS || notificationCenter.channels.size > 0);
        if (canAsk) notificationCenter.status = notificationCenter.answer;
        return permission();
    },
};

const ExpoNotificationChannelManager = {
    setNotificationChannelAsync: async (id, { importance }) =>
        void notificationCenter.channels.set(id, notificationCenter.channels.get(id) ?? importance),
    deleteNotificationChannelAsync: async id => void notificationCenter.channels.delete(id),
};

/** Without the permission, Android promises delivery only within an hour. */
const lateness = () =>
    IS_IOS ||
    (notificationCenter.allowsExactAlarms &&
        expo.android.permissions?.includes('android.permission.SCHEDULE_EXACT_ALARM'))
        ? 0
        : 3_600_000;

const ExpoNotificationScheduler = {
    async scheduleNotificationAsync(identifier, content, trigger) {
        if (notificationCenter.hanging) await new Promise(() => undefined);
        const past = trigger?.timestamp <= Date.now();
        if (notificationCenter.failing || (past && IS_IOS)) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
        if (trigger?.type !== 'date') notificationCenter.firedEarly.push(identifier);
        else if (!past)
            notificationCenter.pending.set(identifier, {
                identifier,
                content,
                trigger,
                arrives: trigger.timestamp + lateness(),
            });
        return identifier;
    },
    cancelScheduledNotificationAsync: async identifier => void notificationCenter.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () =>
        [...notificationCenter.pending.values()].filter(({ arrives }) => arrives > Date.now()).map(requestOf),
};

const ExpoNotificationsEmitter = Object.assign(new NativeModule(), {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => notificationCenter.lastResponse,
    clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
});

export const notificationModules = {
    ExpoNotificationPermissionsModule,
    ExpoNotificationChannelManager,
    ExpoNotificationScheduler,
    ExpoNotificationsEmitter,
    ExpoNotificationChannelGroupManager: {},
};
