import { labelOf, resolveRefs, type CalendarRef, type ChosenCalendar } from '@entities/calendar/calendar-ref';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { keepIfEqual } from '@shared/lib/collections';

import { put, type Change } from './saved';

/** Keeps the remembered calendars current. One that is missing is kept, since its account may come back. */
export function updateCalendarRefs(calendars: CalendarSource[], live: CalendarRef[]): Change {
    function current<Ref extends CalendarRef>(refs: Ref[]): Ref[] {
        // Version 1 could store one calendar twice.
        const distinct = refs.filter(
            (ref, index) => index === refs.findIndex(other => other.id === ref.id && other.titleHash === ref.titleHash)
        );
        return resolveRefs(distinct, live).map((match, index) => ({ ...distinct[index]!, ...match }));
    }
    function labelled(ref: ChosenCalendar): ChosenCalendar {
        const calendar = calendars[live.findIndex(({ id, titleHash }) => id === ref.id && titleHash === ref.titleHash)];
        return calendar ? { ...ref, label: labelOf(calendar) } : ref;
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
