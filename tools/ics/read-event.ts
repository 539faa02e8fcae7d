import ICAL from 'ical.js';

import type { Guest } from '@shared/lib/calendar/attendance';
import { UserFacingError } from '@shared/lib/errors';
import { DAY_MS } from '@shared/lib/time/minutes';

import { instantOf, type Component, type IcsTime, type Property, type ReadTime } from './times';

/** An RRULE as ical.js parses it, with lower-case keys such as `byday`. */
export interface RuleParts extends Record<string, unknown> {
    freq: string;
    interval?: number;
    count?: number;
}

interface RepeatRule {
    parts: RuleParts;
    /** The last moment at which it may start. */
    until: IcsTime | null;
}

/** One VEVENT: a single event, a series, or a changed occurrence of one. */
export interface IcsEvent {
    uid: string;
    sequence: number;
    title: string;
    start: IcsTime;
    end: IcsTime;
    rules: RepeatRule[];
    extraDates: { start: IcsTime; end?: IcsTime }[];
    exceptions: IcsTime[];
    /** The occurrence of its series that this takes the place of. */
    replaces: IcsTime | undefined;
    organizerEmail: string;
    guests: Guest[];
    cancelled: boolean;
    free: boolean;
}

export const lengthBetween = (start: IcsTime, end: IcsTime): number => instantOf(end) - instantOf(start);

const after = (start: IcsTime, duration: string): IcsTime => ({
    ...start,
    wall: start.wall + ICAL.Duration.fromString(duration).toSeconds() * 1000,
});

function readRule({ until, ...parts }: RuleParts, start: IcsTime, readTime: ReadTime): RepeatRule {
    if (!parts.freq) throw new UserFacingError('a repeat rule has no frequency');
    if (!until) return { parts, until: null };
    const last = readTime(until);
    const zone = String(until).endsWith('Z') ? last.zone : start.zone;
    return { parts, until: { wall: last.wall + (last.isDate ? DAY_MS - 1000 : 0), zone, isDate: false } };
}

/** Throws if the event can't be placed in time. */
export function readEvent([, properties]: Component, readTime: ReadTime): IcsEvent {
    const all = (name: string): Property[] => properties.filter(property => property[0] === name);
    const first = (name: string): Property | undefined => properties.find(property => property[0] === name);
    const text = (name: string): string => String(first(name)?.[3] ?? '').trim();
    const is = (name: string, value: string): boolean => text(name).toUpperCase() === value;
    const time = (property: Property | undefined): IcsTime => readTime(property?.[3], property?.[1].tzid);
    const listed = <Value>(name: string, read: (value: unknown, zoneId?: string) => Value): Value[] =>
        all(name).flatMap(([, { tzid }, , ...values]) => values.map(value => read(value, tzid)));

    const start = time(first('dtstart'));
    const replaces = first('recurrence-id');
    if (replaces?.[1].range) throw new UserFacingError('a change to “this and future” occurrences isn’t supported');
    return {
        uid: text('uid'),
        sequence: Number(text('sequence')) || 0,
        title: text('summary'),
        start,
        end: first('dtend') ? time(first('dtend')) : after(start, text('duration') || (start.isDate ? 'P1D' : 'PT0S')),
        rules: replaces ? [] : listed('rrule', rule => readRule(rule as RuleParts, start, readTime)),
        extraDates: listed('rdate', (value, zoneId) => {
            const [from, to] = [value].flat().map(String);
            const extra = readTime(from, zoneId);
            return { start: extra, end: !to ? undefined : to.includes('P') ? after(extra, to) : readTime(to, zoneId) };
        }),
        exceptions: listed('exdate', readTime),
        replaces: replaces && time(replaces),
        organizerEmail: first('organizer')?.[1].email ?? text('organizer'),
        // Apple gives the address as a parameter, and an id of its own as the value.
        guests: all('attendee').map(([, { email, cutype = '', partstat = '' }, , address]) => ({
            email: email ?? String(address),
            type: cutype.toLowerCase(),
            status: partstat.toLowerCase(),
        })),
        cancelled: is('status', 'CANCELLED'),
        free: is('transp', 'TRANSPARENT') || is('x-microsoft-cdo-busystatus', 'FREE'),
    };
}
