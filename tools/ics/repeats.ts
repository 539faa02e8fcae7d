import ICAL from 'ical.js';

import { DAY_MS, HOUR, MINUTE_MS } from '@shared/lib/time/minutes';

import type { RuleParts } from './read-event';
import { toIcalTime, wallOf } from './times';

const WEEK_MS = 7 * DAY_MS;
const FIXED_PERIODS: Record<string, number> = {
    MINUTELY: MINUTE_MS,
    HOURLY: HOUR * MINUTE_MS,
    DAILY: DAY_MS,
    WEEKLY: WEEK_MS,
};
const WEEKDAY_PARTS = ['freq', 'interval', 'count', 'wkst', 'byday'];

/** A later start that keeps the rule's rhythm, so that years of repeats needn't be walked through. */
function startNear({ freq, interval = 1 }: RuleParts, start: number, from: number): number {
    const period = FIXED_PERIODS[freq];
    // One whole step is left to spare, since ical.js takes its start for an occurrence.
    const steps = (length: number): number =>
        Math.max(0, Math.floor((from - start) / (length * interval)) - 1) * interval;
    if (period) return start + steps(period) * period;
    const date = new Date(start);
    // A monthly rule can be moved only to a month that has its day.
    return freq === 'MONTHLY' && interval === 1 && date.getUTCDate() <= 28
        ? date.setUTCMonth(date.getUTCMonth() + steps(31 * DAY_MS))
        : start;
}

/** A rule that picks only weekdays recurs at least once in each run of `interval` weeks. */
const endsBefore = (parts: RuleParts, start: number, from: number): boolean =>
    parts.count !== undefined &&
    parts.freq in FIXED_PERIODS &&
    Object.keys(parts).every(key => WEEKDAY_PARTS.includes(key)) &&
    start + parts.count * (parts.interval ?? 1) * WEEK_MS < from;

/** ical.js would search for ever for a date that never comes, such as 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
    stopAt = Infinity;

    override check_contracting_rules(): boolean {
        return wallOf(this.last) > this.stopAt || super.check_contracting_rules();
    }
}

/** The rule's starts on the wall clock, up to `to`. Those before `from` can't be relied on, and may be left out. */
export function* repeatsOf(parts: RuleParts, start: number, from: number, to: number): Generator<number> {
    if (start > to || from > to || endsBefore(parts, start, from)) return;
    const dtstart = toIcalTime(parts.count ? start : startNear(parts, start, from));
    const iterator = new BoundedIterator({ rule: ICAL.Recur.fromData(parts as object), dtstart });
    iterator.stopAt = to;
    for (let next = iterator.next(); next && wallOf(next) <= to; next = iterator.next()) yield wallOf(next);
}
