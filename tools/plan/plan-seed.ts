import { initialState, type AgendaState } from '@entities/agenda/agenda';
import { selectDays, selectEvents, selectQuestion } from '@entities/agenda/plan-selectors';
import { markerReader } from '@entities/break/marker';
import { threeDays } from '@entities/plan/day-frame';
import type { DayPlan } from '@entities/plan/plan';
import type { Question } from '@entities/plan/question';
import { createStandInCalendar } from '@shared/lib/calendar/stand-in-calendar';
import { toMinute } from '@shared/lib/time/minutes';

import type { Seed } from '../scenario/seed';

export interface SeedPlan {
    days: DayPlan[];
    question: Question | null;
    skipped: number;
    state: AgendaState;
}

/** Takes the screens' path: the calendar service, then the selectors. */
export async function planSeed({ timeZone, nowMs, calendars, events, saved }: Seed): Promise<SeedPlan> {
    const now = toMinute(nowMs);
    const [first, , last] = threeDays(now, timeZone);
    const query = { calendarIds: calendars.map(({ id }) => id), start: first.start, end: last.end };
    const markerOf = markerReader([]);
    const listing = await createStandInCalendar({ calendars, events }).getEvents({
        ...query,
        isOwnBreak: row => markerOf(row) !== null,
    });
    const state: AgendaState = {
        ...initialState({ now, timeZone, uses24Hour: true }, saved),
        access: 'granted',
        calendars,
        reading: { ...query, ...listing },
    };
    return { days: selectDays(state), question: selectQuestion(state), skipped: selectEvents(state).skipped, state };
}
