import type { TimeFormatter } from '@shared/lib/time/format';
import { overlaps, type Minute, type Span } from '@shared/lib/time/minutes';

import { fallsOn, isDayLong } from './events';
import type { HiddenEvent } from './hides';
import { placeBreaks, type Placement } from './placement';
import { scoreDay, type DayScore } from './score';
import { matchSelections } from './selection';
import { freeGaps } from './spans';
import type { DayFrame, PlanEvent } from './types';

export interface PlanInput {
    /** From `prepareEvents`. */
    events: readonly PlanEvent[];
    hides: readonly HiddenEvent[];
    dismissed: ReadonlySet<string>;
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
    hiddenCount: number;
    /** The time that hidden events keep closed. */
    closed: Span[];
    /** Gaps that hold nothing at all, not even a break or a hidden event. */
    freeSlots: Span[];
}

function planDay(frame: DayFrame, hidden: Map<PlanEvent, HiddenEvent[]>, input: PlanInput): DayPlan {
    const events: PlanEvent[] = [];
    const dayLong: PlanEvent[] = [];
    const appBreaks: PlanEvent[] = [];
    const hiddenWork: Span[] = [];
    const closed: Span[] = [];
    let hiddenCount = 0;
    for (const event of input.events) {
        if (!fallsOn(event, frame)) continue;
        const hides = hidden.get(event);
        if (hides) hiddenCount++;
        else (isDayLong(event) ? dayLong : events).push(event);
        if (isDayLong(event)) continue;
        // A hidden break still meets its need; otherwise hiding it would invite a duplicate.
        const isBreak = event.category === 'recovery';
        if (isBreak) appBreaks.push(event);
        if (!hides || (!isBreak && hides.every(hide => hide.allowBreaks))) continue;
        closed.push({ start: event.start, end: event.end });
        if (!isBreak) hiddenWork.push(event);
    }

    const score = scoreDay(events, frame);
    const busy = [...score.covers.work, ...hiddenWork];
    const gaps = freeGaps(busy, frame.breakHours);
    const standingBreaks = appBreaks.filter(event => !busy.some(span => overlaps(span, event)));
    const { now, formatTime, dismissed } = input;
    return {
        ...score,
        ...placeBreaks({ frame, score, events, gaps, standingBreaks, now, formatTime }, appBreaks, dismissed),
        frame,
        events,
        dayLong,
        hiddenCount,
        closed,
        freeSlots: appBreaks.length > 0 ? freeGaps([...busy, ...appBreaks], frame.breakHours) : gaps,
    };
}

/** Scores, gaps and suggestions for each day. It reads no clock and changes nothing. */
export function planDays(input: PlanInput): DayPlan[] {
    const hidden = matchSelections(input.events, input.hides);
    return input.frames.map(frame => planDay(frame, hidden, input));
}
