import { onceForEach } from '../collections';
import { DAY, MINUTE_MS, toDate, toMinute, utcDate, type IsoDate, type Minute } from './minutes';

// Zones go through Intl by name: Hermes can keep Date's local offset after the phone changes zone,
// and lacks the `longOffset` format that @date-fns/tz needs.

// Clocks only change on a quarter hour, so one lookup serves the whole quarter.
const QUARTER_HOUR = 15;

export function isTimeZone(timeZone: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
}

function createOffsetReader(timeZone: string): (at: Minute) => number {
    // Android can report a zone that Intl doesn't list, such as GMT+08:00.
    if (!isTimeZone(timeZone)) return at => -toDate(at).getTimezoneOffset();
    const n = 'numeric';
    const wallClock = new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: n,
        month: n,
        day: n,
        hour: n,
        minute: n,
    });
    const offsets = new Map<Minute, number>();
    return at => {
        const quarter = Math.floor(at / QUARTER_HOUR) * QUARTER_HOUR;
        let offset = offsets.get(quarter);
        if (offset === undefined) {
            const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = wallClock
                .format(toDate(quarter))
                .split(/\D+/)
                .map(Number);
            offset = toMinute(Date.UTC(year, month - 1, day, hour % 24, minute)) - quarter;
            offsets.set(quarter, offset);
        }
        return offset;
    };
}

const offsetReader = onceForEach(createOffsetReader);
const offsetAt = (at: Minute, timeZone: string): number => offsetReader(timeZone)(at);

export const localDate = (at: Minute, timeZone: string): IsoDate => utcDate(at + offsetAt(at, timeZone));

/** What the wall clock shows, in minutes after 00:00. */
export const minuteOfDay = (at: Minute, timeZone: string): number => (at + offsetAt(at, timeZone)) % DAY;

/** `wall` is a local time counted as if it were UTC. A repeated time gives its first pass; a skipped one moves forward. */
export function fromWallClock(wall: Minute, timeZone: string): Minute {
    const before = offsetAt(wall - DAY, timeZone);
    if (offsetAt(wall - before, timeZone) === before) return wall - before;
    const after = offsetAt(wall + DAY, timeZone);
    return offsetAt(wall - after, timeZone) === after ? wall - after : wall - before;
}

/** As `fromWallClock`, in milliseconds. */
export const wallClockToMs = (wall: number, timeZone: string): number =>
    wall + (fromWallClock(toMinute(wall), timeZone) - toMinute(wall)) * MINUTE_MS;
