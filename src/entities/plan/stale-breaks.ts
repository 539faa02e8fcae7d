import type { BreakType } from '@entities/break/kinds';
import type { TimeFormatter } from '@shared/lib/time/format';
import { overlaps, type Span } from '@shared/lib/time/minutes';

import { isDayLong } from './events';
import { parseNeedId, type DayToFill } from './needs';
import type { PlanEvent, StaleBreak } from './types';
import { closesTime, isHidden } from './user-choices';

/** What a break can clash with, over all the days, since a break can run past midnight. */
export interface Occupied {
    events: readonly PlanEvent[];
    blocked: readonly Span[];
}

const takesTime = (event: PlanEvent): boolean =>
    isHidden(event) ? closesTime(event) : event.category !== 'recovery' && !isDayLong(event);

/** Says what now covers the break, without naming a hidden event. Null if nothing does. */
export function describeClashOf(booked: Span, { events, blocked }: Occupied, formatTime: TimeFormatter): string | null {
    const covers = (event: PlanEvent): boolean => overlaps(event, booked) && event !== booked && takesTime(event);
    const visible = events.find(event => covers(event) && !isHidden(event));
    if (visible)
        return `Your ${formatTime(visible.start)} ${visible.category === 'meeting' ? 'meeting' : 'event'} now covers it`;
    if (events.some(covers)) return 'A hidden event now covers it';
    return blocked.some(span => overlaps(span, booked)) ? 'An event on your write calendar now covers it' : null;
}

function describeLostNeed(type: BreakType, needId: string, { frame, score, formatTime }: DayToFill): string {
    const { date, moment } = parseNeedId(needId);
    if (date !== frame.date) return 'It was booked for another day';
    if (type === 'training') return 'The day’s load is no longer high';
    if (type === 'breathing_reset')
        return score.runs.some(run => run.end === moment)
            ? `The work that ends at ${formatTime(moment)} no longer calls for it`
            : `Your work no longer ends at ${formatTime(moment)}`;
    return score.workLevel === 'light'
        ? 'The day’s load is now light'
        : `Your longest block of meetings no longer starts at ${formatTime(moment)}`;
}

/** One of the app's recovery events, held against its day. */
export interface BookedBreak {
    event: PlanEvent;
    clash: string | null;
    metNeedIds: string[];
}

/** Without a complete read, a need may only seem to have gone, so nothing is called outdated. */
export function findStale(breaks: readonly BookedBreak[], day: DayToFill, isComplete: boolean): StaleBreak[] {
    const stale: StaleBreak[] = [];
    for (const { event, clash, metNeedIds } of breaks) {
        const { type, needId, managed, kept } = event.booking!;
        if (!managed || event.start <= day.now || event.start < day.frame.start) continue;
        if (clash) stale.push({ event, why: 'clash', change: clash });
        else if (needId && !kept && metNeedIds.length === 0 && isComplete)
            stale.push({ event, why: 'outdated', change: describeLostNeed(type, needId, day) });
    }
    return stale;
}
