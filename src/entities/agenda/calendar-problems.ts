import { memoizeOne } from 'memoize-one';

import { candidatesFor, resolveRefs, type CalendarRef } from '@entities/calendar/calendar-ref';
import type { CalendarSource } from '@shared/lib/calendar/calendar';

import type { AgendaState } from './agenda';
import { selectLiveRefs } from './calendar-selectors';
import type { Saved } from './saved';

/** Why a calendar that the user chose can't be relied on. */
export interface CalendarProblem {
    kind: 'missing' | 'hidden' | 'unsynced' | 'failed' | 'ambiguous' | 'ambiguous-setting' | 'ambiguous-write';
    /** Undefined only for a calendar that version 1 chose, and that has been missing ever since. */
    name: string | undefined;
    ref: CalendarRef;
}

const NO_PROBLEMS: CalendarProblem[] = [];

const problems = memoizeOne(
    (
        calendars: CalendarSource[],
        live: CalendarRef[],
        settings: Saved['settings'],
        failedIds: string[] = []
    ): CalendarProblem[] => {
        const { selectedCalendars: chosen = [], calendarSettings = [], defaultWriteCalendar } = settings;
        const calendarOf = (ref: CalendarRef | undefined): CalendarSource | undefined =>
            calendars.find(({ id }) => id === ref?.id);
        const matches = resolveRefs(chosen, live);
        const found = chosen.flatMap((ref, index): CalendarProblem[] => {
            const calendar = calendarOf(matches[index]);
            if (calendar) {
                const kind = failedIds.includes(calendar.id) ? 'failed' : calendar.problem;
                return kind ? [{ kind, name: calendar.title, ref }] : [];
            }
            const namesake = calendarOf(candidatesFor(ref, live).find(other => !matches.includes(other)));
            return [
                namesake ? { kind: 'ambiguous', name: namesake.title, ref } : { kind: 'missing', name: ref.label, ref },
            ];
        });

        const addIfAmbiguous = (kind: CalendarProblem['kind'], refs: CalendarRef[], among: CalendarRef[]): void =>
            resolveRefs(refs, live).forEach((match, index) => {
                const namesake = !match && calendarOf(candidatesFor(refs[index]!, among)[0]);
                if (namesake) found.push({ kind, name: namesake.title, ref: refs[index]! });
            });
        addIfAmbiguous(
            'ambiguous-setting',
            calendarSettings,
            live.filter(ref => matches.includes(ref))
        );
        addIfAmbiguous('ambiguous-write', defaultWriteCalendar ? [defaultWriteCalendar] : [], live);
        return found.length > 0 ? found : NO_PROBLEMS;
    }
);

export const selectCalendarProblems = (state: AgendaState): CalendarProblem[] =>
    state.calendars
        ? problems(state.calendars, selectLiveRefs(state), state.saved.settings, state.reading?.failedCalendarIds)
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
