import { DAY, HOUR, utcDate, utcMidnight, type Minute } from '@shared/lib/time/minutes';
import { fromWallClock, localDate } from '@shared/lib/time/zone';

import type { DayFrame } from './types';

export type ThreeDays = [DayFrame, DayFrame, DayFrame];

export function threeDays(now: Minute, timeZone: string): ThreeDays {
    const today = utcMidnight(localDate(now, timeZone));
    const frame = (daysAhead: number): DayFrame => {
        const midnight = today + daysAhead * DAY;
        const at = (hour: number): Minute => fromWallClock(midnight + hour * HOUR, timeZone);
        return {
            date: utcDate(midnight),
            start: at(0),
            end: at(24),
            breakHours: { start: at(8), end: at(20) },
            trainingHours: { start: at(15), end: at(18.5) },
            trainingTarget: at(16),
        };
    };
    return [frame(0), frame(1), frame(2)];
}
