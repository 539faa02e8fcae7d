import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export const deviceClock: Clock = {
    now: () => Date.now(),
    uptime: () => performance.now(),
    timeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    // Some browsers don't report the setting, but still format by it.
    uses24Hour: () =>
        getCalendars()[0].uses24hourClock ?? !Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
};
