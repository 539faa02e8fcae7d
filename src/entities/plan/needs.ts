import type { TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';

import { describeBlock, describeRun } from './reasons';
import type { DayScore } from './score';
import { earliestStart, roomFor, runsOf } from './spans';
import type { BreakType, DayFrame, PlanEvent } from './types';

export const BREAKS: Record<BreakType, { name: string; minutes: number; sessionId: string | null }> = {
    breathing_reset: { name: 'Breathing reset', minutes: 5, sessionId: 'cyclic-sighing' },
    focus_break: { name: 'Focus break', minutes: 10, sessionId: null },
    training: { name: 'Training', minutes: 5, sessionId: 'box-breathing' },
};

const RUN_NEEDING_RESET = 90;
const RESET_HELPS_FOR = 90;
const CLOSE_TO_BLOCK = 15;
const TRAINING_CLEARANCE = 30;

export interface DayToFill {
    frame: DayFrame;
    score: DayScore;
    /** Visible, timed events. */
    events: readonly PlanEvent[];
    gaps: readonly Span[];
    /** The app's breaks that nothing has been booked over. */
    standingBreaks: readonly PlanEvent[];
    now: Minute;
    formatTime: TimeFormatter;
}

export interface Need {
    type: BreakType;
    /** The run's end or the block's start. If that moves, this is a new need. */
    anchor: Minute;
    /** The heaviest are kept when the day is over its limit. */
    weight: number;
    /** `taken` must not be overlapped; `breaks` are the pauses already in the day. */
    findStart(taken: readonly Span[], breaks: readonly Span[]): Minute | undefined;
    reason(slot: Span): string;
    /** What to say if there is no room; null once the moment has passed. */
    noRoom(): string | null;
}

const isMet = (day: DayToFill, type: BreakType, meets: (event: Span) => boolean): boolean =>
    day.standingBreaks.some(event => event.marker?.type === type && meets(event));

function resetNeed(day: DayToFill, run: Span, gap: Span | undefined, weight: number): Need {
    const { frame, formatTime } = day;
    const { minutes } = BREAKS.breathing_reset;
    const bounds = { start: earliestStart(day.now), end: run.end + RESET_HELPS_FOR };
    const runText = (): string => describeRun(run, day.score, day.events);
    return {
        type: 'breathing_reset',
        anchor: run.end,
        weight,
        findStart: taken => roomFor(minutes, gap ? [gap] : [], bounds, taken)[0]?.start,
        reason: () => `after ${runText()}`,
        noRoom() {
            if (bounds.start + minutes > Math.min(bounds.end, gap?.end ?? Infinity)) return null;
            const { start: open, end: close } = frame.breakHours;
            const hours =
                run.end < open ? ` from ${formatTime(open)}` : bounds.end > close ? ` before ${formatTime(close)}` : '';
            return `No free gap${hours} for a reset soon after ${runText()}, ending at ${formatTime(run.end)}`;
        },
    };
}

function resetNeeds(day: DayToFill): Need[] {
    const runs = day.score.runs
        .filter(run => lengthOf(run) > RUN_NEEDING_RESET)
        .map(run => ({ run, gap: day.gaps.find(gap => gap.start >= run.end) }));
    return runs.flatMap(({ run, gap }) => {
        const sharing = gap ? runs.filter(other => other.gap === gap).map(other => other.run) : [run];
        if (run !== sharing[sharing.length - 1]) return [];
        if (gap && isMet(day, 'breathing_reset', ({ start }) => gap.start <= start && start < gap.end)) return [];
        return [resetNeed(day, run, gap, Math.max(...sharing.map(lengthOf)))];
    });
}

function focusBreakNeeds(day: DayToFill): Need[] {
    const [block] = runsOf(day.score.covers.meetings).sort((a, b) => lengthOf(b) - lengthOf(a) || a.start - b.start);
    if (!block || day.score.workLevel === 'light' || isMet(day, 'focus_break', ({ end }) => end <= block.start))
        return [];
    const { minutes } = BREAKS.focus_break;
    const beforeBlock = (): string => `before ${describeBlock(block, day.events, day.formatTime)}`;
    return [
        {
            type: 'focus_break',
            anchor: block.start,
            weight: Number.MAX_SAFE_INTEGER,
            findStart(taken) {
                const room = roomFor(
                    minutes,
                    day.gaps,
                    { start: earliestStart(day.now), end: block.start },
                    taken
                ).pop();
                return room && room.end - minutes;
            },
            reason: slot =>
                block.start - slot.end > CLOSE_TO_BLOCK ? `last free gap ${beforeBlock()}` : beforeBlock(),
            noRoom: () => (block.start > day.now ? `No free ${minutes} minutes ${beforeBlock()}` : null),
        },
    ];
}

function trainingNeeds(day: DayToFill): Need[] {
    const { trainingHours: hours, trainingTarget: target } = day.frame;
    if (day.score.workLevel !== 'high' || isMet(day, 'training', ({ start }) => start >= hours.start)) return [];
    const { minutes } = BREAKS.training;
    const bounds = { start: Math.max(hours.start, earliestStart(day.now)), end: hours.end };
    const nearestStart = (taken: readonly Span[]): Minute | undefined =>
        roomFor(minutes, day.gaps, bounds, taken)
            .map(room => Math.min(Math.max(target, room.start), room.end - minutes))
            .sort((a, b) => Math.abs(a - target) - Math.abs(b - target) || a - b)[0];
    const withClearance = ({ start, end }: Span): Span => ({
        start: start - TRAINING_CLEARANCE,
        end: end + TRAINING_CLEARANCE,
    });
    return [
        {
            type: 'training',
            anchor: 0,
            weight: Number.MAX_SAFE_INTEGER - 1,
            findStart: (taken, breaks) => nearestStart([...taken, ...breaks.map(withClearance)]) ?? nearestStart(taken),
            reason: () => 'late afternoon on a high-load day',
            noRoom: () =>
                lengthOf(bounds) >= minutes
                    ? `No free gap for training between ${day.formatTime(bounds.start)} and ${day.formatTime(bounds.end)}`
                    : null,
        },
    ];
}

/** The day's unmet needs, in the order in which they take room. */
export const needsOf = (day: DayToFill): Need[] => [...resetNeeds(day), ...focusBreakNeeds(day), ...trainingNeeds(day)];
