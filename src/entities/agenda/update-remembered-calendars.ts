import {
    labelOf,
    matchCalendars,
    type CalendarIdentity,
    type ChosenCalendar,
} from '@entities/calendar/calendar-identity';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { keepIfEqual } from '@shared/lib/collections';

import { put, type Change } from './saved';

/** Keeps the remembered calendars current. One that is missing is kept, since its account may come back. */
export function updateRememberedCalendars(calendars: CalendarSource[], live: CalendarIdentity[]): Change {
    function current<Identity extends CalendarIdentity>(identities: Identity[]): Identity[] {
        // Version 1 could store one calendar twice.
        const distinct = identities.filter(
            (identity, index) =>
                index ===
                identities.findIndex(other => other.id === identity.id && other.titleHash === identity.titleHash)
        );
        return matchCalendars(distinct, live).map((match, index) => ({ ...distinct[index]!, ...match }));
    }
    function labelled(identity: ChosenCalendar): ChosenCalendar {
        const calendar =
            calendars[live.findIndex(({ id, titleHash }) => id === identity.id && titleHash === identity.titleHash)];
        return calendar ? { ...identity, label: labelOf(calendar) } : identity;
    }

    return saved => {
        const { selectedCalendars: chosen, calendarSettings: settings, defaultWriteCalendar: write } = saved.settings;
        const next = keepIfEqual(saved.settings, {
            ...saved.settings,
            ...(chosen && { selectedCalendars: current(chosen).map(labelled) }),
            ...(settings && { calendarSettings: current(settings) }),
            ...(write && { defaultWriteCalendar: current([write])[0] }),
        });
        return next === saved.settings ? saved : put('settings', next)(saved);
    };
}
