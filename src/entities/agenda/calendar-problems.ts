import { memoizeOne } from 'memoize-one';

import { candidatesFor, matchCalendars, type CalendarIdentity } from '@entities/calendar/calendar-identity';
import type { CalendarSource } from '@shared/lib/calendar/calendar';

import type { AgendaState } from './agenda';
import { selectLiveIdentities } from './calendar-selectors';
import type { Saved } from './saved';

/** Why a calendar that the user chose can't be relied on. */
export interface CalendarProblem {
    kind: 'missing' | 'hidden' | 'unsynced' | 'failed' | 'ambiguous' | 'ambiguous-setting' | 'ambiguous-write';
    /** Undefined only for a calendar that version 1 chose, and that has been missing ever since. */
    name: string | undefined;
    identity: CalendarIdentity;
}

const NO_PROBLEMS: CalendarProblem[] = [];

const problems = memoizeOne(
    (
        calendars: CalendarSource[],
        live: CalendarIdentity[],
        settings: Saved['settings'],
        failedIds: string[] = []
    ): CalendarProblem[] => {
        const { selectedCalendars: chosen = [], calendarSettings = [], defaultWriteCalendar } = settings;
        const calendarOf = (identity: CalendarIdentity | undefined): CalendarSource | undefined =>
            calendars.find(({ id }) => id === identity?.id);
        const matches = matchCalendars(chosen, live);
        const found = chosen.flatMap((identity, index): CalendarProblem[] => {
            const calendar = calendarOf(matches[index]);
            if (calendar) {
                const kind = failedIds.includes(calendar.id) ? 'failed' : calendar.problem;
                return kind ? [{ kind, name: calendar.title, identity }] : [];
            }
            const namesake = calendarOf(candidatesFor(identity, live).find(other => !matches.includes(other)));
            return [
                namesake
                    ? { kind: 'ambiguous', name: namesake.title, identity }
                    : { kind: 'missing', name: identity.label, identity },
            ];
        });

        const addIfAmbiguous = (
            kind: CalendarProblem['kind'],
            identities: CalendarIdentity[],
            among: CalendarIdentity[]
        ): void =>
            matchCalendars(identities, live).forEach((match, index) => {
                const namesake = !match && calendarOf(candidatesFor(identities[index]!, among)[0]);
                if (namesake) found.push({ kind, name: namesake.title, identity: identities[index]! });
            });
        addIfAmbiguous(
            'ambiguous-setting',
            calendarSettings,
            live.filter(identity => matches.includes(identity))
        );
        addIfAmbiguous('ambiguous-write', defaultWriteCalendar ? [defaultWriteCalendar] : [], live);
        return found.length > 0 ? found : NO_PROBLEMS;
    }
);

export const selectCalendarProblems = (state: AgendaState): CalendarProblem[] =>
    state.calendars
        ? problems(state.calendars, selectLiveIdentities(state), state.saved.settings, state.reading?.failedCalendarIds)
        : NO_PROBLEMS;

/** Whether some chosen calendar's events, or what they count as, may be missing from the plan. */
export const selectMissesCalendar = (state: AgendaState): boolean =>
    selectCalendarProblems(state).some(({ kind }) => kind !== 'ambiguous-write');

/** Whether calendars are chosen, but the phone shows the events of none. */
export function selectMissesEveryCalendar(state: AgendaState): boolean {
    const unseen = selectCalendarProblems(state).filter(
        ({ kind }) => kind === 'missing' || kind === 'hidden' || kind === 'ambiguous'
    );
    return unseen.length > 0 && unseen.length === state.saved.settings.selectedCalendars?.length;
}
