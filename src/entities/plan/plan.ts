import type { TimeFormatter } from '@shared/lib/time/format';
import type { Minute, Span } from '@shared/lib/time/minutes';

import { fallsOn, isDayLong } from './events';
import { meets, needsOf } from './needs';
import { placeBreaks, type Placement } from './placement';
import { scoreDay, type DayScore } from './score';
import { contains, freeGaps } from './spans';
import { describeClashOf, findStale, type BookedBreak, type Occupied } from './stale-breaks';
import type { DayFrame, PlanEvent, StaleBreak } from './types';
import { closesTime, isHidden } from './user-choices';

export interface PlanInput extends Occupied {
    /** From `prepareEvents`, then `applyChoices`. */
    events: readonly PlanEvent[];
    dismissed: ReadonlySet<string>;
    /** Every chosen calendar was read in full. */
    isComplete: boolean;
    frames: readonly DayFrame[];
    now: Minute;
    formatTime: TimeFormatter;
}

export interface DayPlan extends DayScore, Placement {
    frame: DayFrame;
    /** Visible, timed events in order of start. */
    events: PlanEvent[];
    /** Visible events that take the whole day or more. */
    dayLong: PlanEvent[];
    hidden: PlanEvent[];
    /** The app's recovery events, hidden ones included. */
    breaks: BookedBreak[];
    stale: StaleBreak[];
    /** Gaps that hold nothing at all, not even a break or time kept closed. */
    freeSlots: Span[];
}

function planDay(frame: DayFrame, input: PlanInput): DayPlan {
    const { now, formatTime, dismissed, blocked } = input;
    const events: PlanEvent[] = [];
    const dayLong: PlanEvent[] = [];
    const hidden: PlanEvent[] = [];
    const recovery: PlanEvent[] = [];
    for (const event of input.events) {
        if (!fallsOn(event, frame)) continue;
        (isHidden(event) ? hidden : isDayLong(event) ? dayLong : events).push(event);
        if (event.category === 'recovery' && !isDayLong(event)) recovery.push(event);
    }

    const score = scoreDay(events, frame);
    const obstacles = { hidden: hidden.filter(closesTime), writeCalendar: blocked };
    const busy = score.covers.workAndPersonal.concat(obstacles.hidden, blocked);
    const gaps = freeGaps(busy, frame.breakHours);
    const day = { frame, score, events, gaps, now, formatTime };

    const needs = needsOf(day);
    const thisDay = { events: events.concat(hidden), blocked };
    const breaks = recovery.map((event): BookedBreak => {
        const clash = describeClashOf(event, contains(frame, event) ? thisDay : input, formatTime);
        return { event, clash, metNeedIds: clash ? [] : needs.filter(need => meets(event, need)).map(({ id }) => id) };
    });
    const stale = findStale(breaks, day, input.isComplete);
    const { suggestions, roomNotes } = placeBreaks(day, { needs, breaks, stale, dismissed, obstacles });
    const freeSlots = recovery.length > 0 ? freeGaps(busy.concat(recovery), frame.breakHours) : gaps;
    const { load, breakdown, covers, runs, workLevel } = score;
    return {
        frame,
        load,
        breakdown,
        covers,
        runs,
        workLevel,
        events,
        dayLong,
        hidden,
        breaks,
        stale,
        suggestions,
        roomNotes,
        freeSlots,
    };
}

/** Scores, gaps, suggestions and stale breaks for each day. It reads no clock and changes nothing. */
export const planDays = (input: PlanInput): DayPlan[] => input.frames.map(frame => planDay(frame, input));
