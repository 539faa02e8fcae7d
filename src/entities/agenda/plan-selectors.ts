import { memoizeOne } from 'memoize-one';

import { isProAt } from '@entities/entitlement/entitlement';
import { threeDays, type ThreeDays } from '@entities/plan/day-frame';
import { prepareEvents, type PreparedEvents } from '@entities/plan/events';
import { markerReader } from '@entities/plan/marker';
import { planDays, type DayPlan } from '@entities/plan/plan';
import { contains } from '@entities/plan/spans';
import type { PlanEvent, Suggestion } from '@entities/plan/types';
import { timeFormatter, type TimeFormatter } from '@shared/lib/time/format';
import type { IsoDate, Minute } from '@shared/lib/time/minutes';

import type { AgendaState, Reading } from './agenda';
import { selectChosenIds } from './calendar-selectors';
import type { Saved } from './saved';

const frames = memoizeOne(threeDays);
const formatter = memoizeOne(timeFormatter);

export const selectFrames = (state: AgendaState): ThreeDays => frames(state.now, state.timeZone);
export const selectToday = (state: AgendaState): IsoDate => selectFrames(state)[0].date;
export const selectFormatTime = (state: AgendaState): TimeFormatter => formatter(state.timeZone, state.uses24Hour);
export const selectIsPro = (state: AgendaState): boolean => isProAt(state.saved.entitlement.cached, state.now);

const prepared = memoizeOne((reading: Reading | null, chosenIds: string[], savedLinks: Saved['links']) => {
    const links = Object.values(savedLinks);
    const markerOf = markerReader(links);
    // Filtering here makes a deselected calendar's events go at once, without a read.
    return prepareEvents(reading?.rows.filter(row => chosenIds.includes(row.calendarId) || markerOf(row)) ?? [], links);
});

export const selectEvents = (state: AgendaState): PreparedEvents =>
    prepared(state.reading, selectChosenIds(state), state.saved.links);

const readFrames = memoizeOne((all: ThreeDays, reading: Reading | null, chosenIds: string[]) =>
    reading && chosenIds.every(id => reading.calendarIds.includes(id))
        ? all.filter(frame => contains(reading, frame))
        : []
);

const days = memoizeOne(
    (
        events: PlanEvent[],
        hides: Saved['hides'],
        dismissals: Saved['dismissals'],
        known: ThreeDays[number][],
        now: Minute,
        formatTime: TimeFormatter
    ) =>
        planDays({
            events,
            hides: Object.values(hides),
            dismissed: new Set(Object.keys(dismissals)),
            frames: known,
            now,
            formatTime,
        })
);

/** Only the days that have been read in full, so that an unread day never passes for a clear one. */
export function selectDays(state: AgendaState): DayPlan[] {
    const known = readFrames(selectFrames(state), state.reading, selectChosenIds(state));
    return days(
        selectEvents(state).events,
        state.saved.hides,
        state.saved.dismissals,
        known,
        state.now,
        selectFormatTime(state)
    );
}

export const selectDay = (state: AgendaState, date: IsoDate): DayPlan | undefined =>
    selectDays(state).find(day => day.frame.date === date);

export type PlanStatus = 'loading' | 'no-access' | 'no-calendar' | 'failed' | 'ready';

export function selectStatus(state: AgendaState): PlanStatus {
    if (state.access && state.access !== 'granted') return 'no-access';
    if (state.calendars && selectChosenIds(state).length === 0) return 'no-calendar';
    if (selectDays(state).length > 0) return 'ready';
    return state.readError ? 'failed' : 'loading';
}

export const selectHasPlan = (state: AgendaState): boolean => selectStatus(state) === 'ready';

const suggestions = memoizeOne((all: DayPlan[], hasPlan: boolean) =>
    hasPlan ? all.flatMap(day => day.suggestions) : []
);

export const selectSuggestions = (state: AgendaState): Suggestion[] =>
    suggestions(selectDays(state), selectHasPlan(state));
