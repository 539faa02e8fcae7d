import { threeDays } from '@entities/plan/day-frame';
import { fallsOn, isDayLong, prepareEvents } from '@entities/plan/events';
import { addDays, DAY_MS, HOUR, MINUTE_MS, toMinute, utcMidnight, type IsoDate } from '@shared/lib/time/minutes';
import { fromWallClock, localDate } from '@shared/lib/time/zone';

import type { Seed } from '../scenario/seed';
import type { Viewpoint } from './export-seed';
import { occurrencesNear } from './occurrences';
import type { IcsEvent } from './read-event';
import type { CalendarExport } from './read-export';
import { instantOf } from './times';

export interface BusyDays {
    /** `first` only where the export lies wholly in the future. */
    which: 'last' | 'first';
    date: IsoDate;
    /** 07:00 on that date. */
    nowMs: number;
}

export const NOTHING_AHEAD = 'Nothing is scheduled in the next three days.';

export function hasNothingToScore({ events, nowMs, timeZone }: Seed): boolean {
    const frames = threeDays(toMinute(nowMs), timeZone);
    return !prepareEvents(events).events.some(
        event => !isDayLong(event) && frames.some(frame => fallsOn(event, frame))
    );
}

const isScored = ({ start, end, cancelled }: IcsEvent): boolean =>
    !cancelled && !isDayLong({ start: toMinute(start.wall), end: toMinute(end.wall), allDay: start.isDate });

/** The three days that end with the export's last event before now. Null if it has no timed event at all. */
export function findBusyDays(files: readonly CalendarExport[], { nowMs, timeZone }: Viewpoint): BusyDays | null {
    const dateOf = (time: number): IsoDate => localDate(toMinute(time), timeZone);
    const from = (which: BusyDays['which'], date: IsoDate): BusyDays => ({
        which,
        date,
        nowMs: fromWallClock(utcMidnight(date) + 7 * HOUR, timeZone) * MINUTE_MS,
    });
    const firstStarts = files
        .flatMap(({ events }) => events.filter(isScored).map(({ start }) => start))
        .sort((a, b) => a.wall - b.wall);
    // Only repeats can come later than the last first start, so the search begins just before that.
    const start = (firstStarts.filter(({ wall }) => wall < nowMs).pop()?.wall ?? nowMs) - 3 * DAY_MS;
    const dates = files
        .flatMap(({ events }) => occurrencesNear(events, { start, end: nowMs }).occurrences)
        .filter(occurrence => isScored(occurrence.event) && occurrence.start < nowMs)
        .map(occurrence => dateOf(occurrence.start))
        .sort();
    const last = dates[dates.length - 1];
    if (last)
        return from(
            'last',
            dates.find(date => date >= addDays(last, -2))!
        );
    const next = firstStarts.find(({ wall }) => wall >= nowMs);
    return next ? from('first', dateOf(instantOf(next))) : null;
}
