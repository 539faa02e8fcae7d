import { NativeModule } from 'expo-modules-core';

import { codedError } from './bridge';
import { IS_IOS } from './calendar-app';

// The native modules under expo-notifications.

export const notificationCenter = {
    reset() {
        Object.assign(notificationCenter, {
            status: 'undetermined',
            answer: 'granted',
            failing: false,
            channels: new Set(),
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
    setNotificationChannelAsync: async id => void notificationCenter.channels.add(id),
};

const ExpoNotificationScheduler = {
    async scheduleNotificationAsync(identifier, content, trigger) {
        const past = trigger?.timestamp <= Date.now();
        if (notificationCenter.failing || (past && IS_IOS)) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
        if (trigger?.type !== 'date') notificationCenter.firedEarly.push(identifier);
        else if (!past) notificationCenter.pending.set(identifier, { identifier, content, trigger });
        return identifier;
    },
    cancelScheduledNotificationAsync: async identifier => void notificationCenter.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () =>
        [...notificationCenter.pending.values()].filter(({ trigger }) => trigger.timestamp > Date.now()).map(requestOf),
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
