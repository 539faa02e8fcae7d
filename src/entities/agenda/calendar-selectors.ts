import { memoizeOne } from 'memoize-one';

import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { shorten } from '@shared/lib/text';

import type { AgendaState } from './agenda';
import { refOf, resolveRef, type CalendarRef } from './calendar-ref';

type CalendarState = Pick<AgendaState, 'calendars' | 'saved'>;

const NO_CALENDARS: CalendarSource[] = [];

export const selectCalendars = (state: CalendarState): CalendarSource[] => state.calendars ?? NO_CALENDARS;

const refsOf = memoizeOne((calendars: CalendarSource[]) => calendars.map(refOf));

export const selectLiveRefs = (state: CalendarState): CalendarRef[] => refsOf(selectCalendars(state));

const chosenIds = memoizeOne((live: CalendarRef[], chosen: CalendarRef[] = []) => [
    ...new Set(chosen.flatMap(ref => resolveRef(ref, live)?.id ?? [])),
]);

export const selectChosenIds = (state: CalendarState): string[] =>
    chosenIds(selectLiveRefs(state), state.saved.settings.selectedCalendars);

const writable = memoizeOne((calendars: CalendarSource[]) => calendars.filter(calendar => calendar.allowsWrite));

export const selectWritable = (state: CalendarState): CalendarSource[] => writable(selectCalendars(state));

/** The user's choice while it can be written to; otherwise one being read, the phone's primary for preference. */
export function selectWriteCalendar(state: CalendarState): CalendarSource | undefined {
    const preferred = state.saved.settings.defaultWriteCalendar;
    const preferredId = preferred && resolveRef(preferred, selectLiveRefs(state))?.id;
    const all = selectWritable(state);
    const chosen = all.filter(({ id }) => selectChosenIds(state).includes(id));
    const candidates = chosen.length > 0 ? chosen : all;
    return all.find(({ id }) => id === preferredId) ?? candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0];
}

export function calendarTitles(rows: readonly { calendarId: string }[], state: CalendarState): string {
    const holders = selectCalendars(state).filter(({ id }) => rows.some(({ calendarId }) => calendarId === id));
    return holders.map(({ title }) => shorten(title, 40)).join(', ') || 'Unknown calendar';
}
