import { randomUUID } from 'expo-crypto';

import { createStandInBilling, type StandInBilling } from '@shared/lib/billing/stand-in-billing';
import { createStandInCalendar, type StandInCalendar } from '@shared/lib/calendar/stand-in-calendar';
import { sqliteFile } from '@shared/lib/database/sqlite-file';
import { UserFacingError } from '@shared/lib/errors';
import { createStandInNotifier, type StandInNotifier } from '@shared/lib/notifier/stand-in-notifier';
import type { Services } from '@shared/lib/services';
import { deviceClock } from '@shared/lib/time/device-clock';
import { toMinute } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';

import { SAMPLE_CALENDARS, sampleEvents } from './sample-calendar';

export interface SampleServices extends Services {
    calendar: StandInCalendar;
    billing: StandInBilling;
    notifier: StandInNotifier;
}

const notHere = (what: string) => (): Promise<void> =>
    Promise.reject(new UserFacingError(`On a phone, this opens ${what}.`));

/** The stand-ins as on a fresh install, with a sample calendar around today. */
export function createSampleServices(): SampleServices {
    const timeZone = deviceClock.timeZone();
    const events = sampleEvents(localDate(toMinute(deviceClock.now()), timeZone), timeZone);
    return {
        calendar: createStandInCalendar({ access: 'undetermined', calendars: SAMPLE_CALENDARS, events }),
        billing: createStandInBilling({}),
        notifier: createStandInNotifier({}),
        databaseFile: sqliteFile,
        clock: deviceClock,
        newId: randomUUID,
        openSystemSettings: notHere('the app’s page in Settings'),
        openStoreSubscriptions: notHere('your subscriptions in the store'),
        openTerms: notHere('the terms of use'),
    };
}
