import { memoizeOne } from 'memoize-one';

import type { AppEventLink } from '@entities/break/link';
import {
    identitiesOf,
    matchCalendar,
    matchCalendars,
    type CalendarIdentity,
} from '@entities/calendar/calendar-identity';
import type { CategoryChoice } from '@entities/plan/types';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { shorten } from '@shared/lib/text';

import type { AgendaState } from './agenda';
import type { CalendarSetting } from './saved';

type CalendarState = Pick<AgendaState, 'calendars' | 'saved'>;

const NO_CALENDARS: CalendarSource[] = [];

export const selectCalendars = (state: CalendarState): CalendarSource[] => state.calendars ?? NO_CALENDARS;

const liveIdentities = memoizeOne(identitiesOf);
export const selectLiveIdentities = (state: CalendarState): CalendarIdentity[] =>
    liveIdentities(selectCalendars(state));

export const selectCalendarIdentity = (state: CalendarState, calendarId: string): CalendarIdentity | undefined =>
    selectLiveIdentities(state).find(({ id }) => id === calendarId);

const chosenIds = memoizeOne((live: CalendarIdentity[], chosen: CalendarIdentity[] = []) =>
    matchCalendars(chosen, live).flatMap(identity => identity?.id ?? [])
);
export const selectChosenIds = (state: CalendarState): string[] =>
    chosenIds(selectLiveIdentities(state), state.saved.settings.selectedCalendars);

const calendarSettings = memoizeOne(
    (live: CalendarIdentity[], settings: CalendarSetting[] = []) =>
        new Map(
            matchCalendars(settings, live).flatMap((identity, index) =>
                identity ? [[identity.id, settings[index]!.category] as const] : []
            )
        )
);
export const selectCalendarSettings = (state: CalendarState): ReadonlyMap<string, CategoryChoice> =>
    calendarSettings(selectLiveIdentities(state), state.saved.settings.calendarSettings);

const writable = memoizeOne((calendars: CalendarSource[]) => calendars.filter(calendar => calendar.allowsWrite));
export const selectWritable = (state: CalendarState): CalendarSource[] => writable(selectCalendars(state));

/** The user's choice while it can be written to; otherwise one being read, the phone's primary for preference. */
export function selectWriteCalendar(state: CalendarState): CalendarSource | undefined {
    const preferred = state.saved.settings.defaultWriteCalendar;
    const preferredId = preferred && matchCalendar(preferred, selectLiveIdentities(state))?.id;
    const all = selectWritable(state);
    const chosen = all.filter(({ id }) => selectChosenIds(state).includes(id));
    const soundCount = selectCalendars(state).filter(
        ({ id, problem }) => !problem && selectChosenIds(state).includes(id)
    ).length;
    // While a chosen calendar is away, its breaks mustn't fall to one that may be a colleague's.
    const others =
        soundCount < (state.saved.settings.selectedCalendars?.length ?? 0)
            ? all.filter(({ isPrimary }) => isPrimary)
            : all;
    const candidates = chosen.length > 0 ? chosen : others;
    return all.find(({ id }) => id === preferredId) ?? candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0];
}

/** The calendar that holds a linked break now, if that is still on the phone. */
export function selectLinkCalendarId(state: CalendarState, { calendar, calendarId }: AppEventLink): string | undefined {
    const identity = calendar ?? state.saved.settings.selectedCalendars?.find(({ id }) => id === calendarId);
    return (identity ? matchCalendar(identity, selectLiveIdentities(state)) : selectCalendarIdentity(state, calendarId))
        ?.id;
}

export function calendarTitles(rows: readonly { calendarId: string }[], state: CalendarState): string {
    const holders = selectCalendars(state).filter(({ id }) => rows.some(({ calendarId }) => calendarId === id));
    return holders.map(({ title }) => shorten(title, 40)).join(', ') || 'Unknown calendar';
}
