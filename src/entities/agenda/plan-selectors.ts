import { memoizeOne } from 'memoize-one';

import { bookingReader } from '@entities/break/booking';
import { canUse } from '@entities/entitlement/access';
import { selectIsPro } from '@entities/entitlement/entitlement';
import { DEFAULT_BREAK_HOURS, threeDays, type ThreeDays } from '@entities/plan/day-frame';
import { prepareEvents, type PreparedEvents, type RowRules } from '@entities/plan/events';
import { planDays, type DayPlan } from '@entities/plan/plan';
import { findQuestion, type Question } from '@entities/plan/question';
import { contains } from '@entities/plan/spans';
import type { BreakHours, DayFrame, PlanEvent, StaleBreak, Suggestion } from '@entities/plan/types';
import { applyChoices, type UserChoices } from '@entities/plan/user-choices';
import { hashText } from '@shared/lib/hash';
import { timeFormatter, type TimeFormatter } from '@shared/lib/time/format';
import type { IsoDate, Minute, Span } from '@shared/lib/time/minutes';

import type { AgendaState, Reading } from './agenda';
import { selectMissesCalendar, selectMissesEveryCalendar } from './calendar-problems';
import { selectCalendarSettings, selectChosenIds, selectWriteCalendar } from './calendar-selectors';
import type { Saved } from './saved';

const frames = memoizeOne(threeDays);
const formatter = memoizeOne(timeFormatter);

export const selectBreakHours = (state: AgendaState): BreakHours =>
    state.saved.settings.breakHours ?? DEFAULT_BREAK_HOURS;
export const selectFrames = (state: AgendaState): ThreeDays =>
    frames(state.now, state.timeZone, selectBreakHours(state));
export const selectToday = (state: AgendaState): IsoDate => selectFrames(state)[0].date;
export const selectFormatTime = (state: AgendaState): TimeFormatter => formatter(state.timeZone, state.uses24Hour);

const bookings = memoizeOne(bookingReader);
export const selectBookingReader = (state: AgendaState): RowRules['bookingOf'] =>
    bookings(state.saved.links, selectChosenIds(state), selectWriteCalendar(state)?.id);

const prepared = memoizeOne(
    (reading: Reading | null, chosenIds: string[], writeId: string | undefined, bookingOf: RowRules['bookingOf']) => {
        const isChosen = (calendarId: string): boolean => chosenIds.includes(calendarId);
        // Filtering here makes a deselected calendar's events go at once, without a read.
        const rows =
            reading?.rows.filter(row => isChosen(row.calendarId) || row.calendarId === writeId || bookingOf(row)) ?? [];
        const unchecked = rows.filter(row => row.attendanceUnknown && isChosen(row.calendarId)).length;
        return { ...prepareEvents(rows, { bookingOf, isChosen }), unchecked };
    }
);

/** Before hides and corrections. `unchecked` counts the events whose attendees are unknown. */
export const selectEvents = (state: AgendaState): PreparedEvents & { unchecked: number } =>
    prepared(state.reading, selectChosenIds(state), selectWriteCalendar(state)?.id, selectBookingReader(state));

const marked = memoizeOne(
    (
        events: PlanEvent[],
        hides: Saved['hides'],
        corrections: Saved['corrections'],
        calendarSettings: UserChoices['calendarSettings']
    ) =>
        applyChoices(events, { hides: Object.values(hides), corrections: Object.values(corrections), calendarSettings })
);

/** With hides and corrections. */
export const selectMarkedEvents = (state: AgendaState): PlanEvent[] =>
    marked(selectEvents(state).events, state.saved.hides, state.saved.corrections, selectCalendarSettings(state));

/** Whether the latest read saw all of every chosen calendar. Without that, no day is called clear or balanced. */
export function selectIsComplete(state: AgendaState): boolean {
    const { skipped, unchecked } = selectEvents(state);
    return state.readError === null && skipped + unchecked === 0 && !selectMissesCalendar(state);
}

const readFrames = memoizeOne((all: ThreeDays, reading: Reading | null, chosenIds: string[]) =>
    reading && chosenIds.every(id => reading.calendarIds.includes(id))
        ? all.filter(frame => contains(reading, frame))
        : []
);

const days = memoizeOne(
    (
        events: PlanEvent[],
        blocked: Span[],
        dismissals: Saved['dismissals'],
        isComplete: boolean,
        known: DayFrame[],
        now: Minute,
        formatTime: TimeFormatter
    ) =>
        planDays({
            events,
            blocked,
            dismissed: new Set(Object.keys(dismissals)),
            isComplete,
            frames: known,
            now,
            formatTime,
        })
);

/** Only the days that have been read, so that an unread day never passes for a clear one. */
export function selectDays(state: AgendaState): DayPlan[] {
    return days(
        selectMarkedEvents(state),
        selectEvents(state).blocked,
        state.saved.dismissals,
        selectIsComplete(state),
        readFrames(selectFrames(state), state.reading, selectChosenIds(state)),
        state.now,
        selectFormatTime(state)
    );
}

export const selectDay = (state: AgendaState, date: IsoDate): DayPlan | undefined =>
    selectDays(state).find(day => day.frame.date === date);

export type PlanStatus = 'loading' | 'no-access' | 'no-calendar' | 'calendars-unseen' | 'failed' | 'ready';

export function selectStatus(state: AgendaState): PlanStatus {
    if (state.access && state.access !== 'granted') return 'no-access';
    if (selectMissesEveryCalendar(state)) return 'calendars-unseen';
    if (state.calendars && selectChosenIds(state).length === 0) return 'no-calendar';
    if (selectDays(state).length > 0) return 'ready';
    return state.readError ? 'failed' : 'loading';
}

export const selectHasPlan = (state: AgendaState): boolean => selectStatus(state) === 'ready';

const NO_DAYS: DayPlan[] = [];
const plannedDays = (state: AgendaState): DayPlan[] => (selectHasPlan(state) ? selectDays(state) : NO_DAYS);

const suggestions = memoizeOne((all: DayPlan[]) => all.flatMap(day => day.suggestions));
export const selectSuggestions = (state: AgendaState): Suggestion[] => suggestions(plannedDays(state));

const staleBreaks = memoizeOne((all: DayPlan[]) => all.flatMap(day => day.stale));
export const selectStale = (state: AgendaState): StaleBreak[] => staleBreaks(selectDays(state));

/** The day's stale breaks that no suggestion offers to move. */
const unplacedStale = (day: DayPlan): StaleBreak[] =>
    day.stale.filter(stale => !day.suggestions.some(({ moves }) => moves === stale));

const unplaced = memoizeOne((all: DayPlan[]) => all.flatMap(unplacedStale));
export const selectUnplacedStale = (state: AgendaState): StaleBreak[] => unplaced(plannedDays(state));

const question = memoizeOne(
    (
        all: DayPlan[],
        now: Minute,
        isPro: boolean,
        calendarSettings: UserChoices['calendarSettings'],
        answers: Saved['answers'],
        salt: string | undefined
    ) =>
        findQuestion({
            days: all.filter(({ frame }) => canUse({ kind: 'day', isToday: frame.start <= now }, isPro)),
            now,
            calendarSettings,
            mayAskAboutTitle: title => canUse({ kind: 'hide' }, isPro) && !(salt && answers[hashText(salt, title)]),
        })
);

export const selectQuestion = (state: AgendaState): Question | null =>
    question(
        plannedDays(state),
        state.now,
        selectIsPro(state),
        selectCalendarSettings(state),
        state.saved.answers,
        state.saved.settings.titleSalt
    );
