import { DAY, HOUR, utcDate, utcMidnight, type Minute } from '@shared/lib/time/minutes';
import { fromWallClock, localDate } from '@shared/lib/time/zone';

import type { BreakHours, DayFrame } from './types';

export type ThreeDays = [DayFrame, DayFrame, DayFrame];

export const DEFAULT_BREAK_HOURS: BreakHours = { from: 8 * HOUR, to: 20 * HOUR };
export const BREAK_HOURS_STEP = 30;
const SHORTEST_BREAK_HOURS = 2 * HOUR;

const AFTERNOON = { from: 15 * HOUR, to: 18.5 * HOUR, target: 16 * HOUR };
const SHORTEST_TRAINING_WINDOW = 30;

export const areValidBreakHours = ({ from, to }: BreakHours): boolean =>
    from >= 0 &&
    to <= DAY &&
    to - from >= SHORTEST_BREAK_HOURS &&
    from % BREAK_HOURS_STEP === 0 &&
    to % BREAK_HOURS_STEP === 0;

/** The late afternoon if the break hours hold enough of it, and otherwise their last three hours. */
function trainingWindow(hours: BreakHours): typeof AFTERNOON & { inAfternoon: boolean } {
    const from = Math.max(hours.from, AFTERNOON.from);
    const to = Math.min(hours.to, AFTERNOON.to);
    if (to - from >= SHORTEST_TRAINING_WINDOW)
        return { from, to, target: Math.min(Math.max(AFTERNOON.target, from), to), inAfternoon: true };
    const lastHours = Math.max(hours.from, hours.to - 3 * HOUR);
    return { from: lastHours, to: hours.to, target: lastHours + HOUR, inAfternoon: false };
}

export function threeDays(now: Minute, timeZone: string, hours = DEFAULT_BREAK_HOURS): ThreeDays {
    const today = utcMidnight(localDate(now, timeZone));
    const { from, to, target, inAfternoon } = trainingWindow(hours);
    const frame = (daysAhead: number): DayFrame => {
        const midnight = today + daysAhead * DAY;
        const at = (clock: number): Minute => fromWallClock(midnight + clock, timeZone);
        return {
            date: utcDate(midnight),
            start: at(0),
            end: at(DAY),
            noon: at(12 * HOUR),
            breakHours: { start: at(hours.from), end: at(hours.to) },
            training: { start: at(from), end: at(to), target: at(target), inAfternoon },
        };
    };
    return [frame(0), frame(1), frame(2)];
}
