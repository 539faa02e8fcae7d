import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { UserFacingError } from '@shared/lib/errors';
import { quote } from '@shared/lib/text';
import { isTimeZone, wallClockToMs } from '@shared/lib/time/zone';

/** Turns a local time, counted as if it were UTC, into the true one. Both are in milliseconds. */
type Zone = (wall: number) => number;

export interface IcsTime {
    wall: number;
    zone: Zone;
    isDate: boolean;
}

/** A line of the file, as ical.js parses it. */
export type Property = [
    name: string,
    parameters: Record<string, string | undefined>,
    type: string,
    ...values: unknown[],
];
export type Component = [name: string, properties: Property[], components: Component[]];

const UTC: Zone = wall => wall;

export const instantOf = ({ wall, zone }: IcsTime): number => zone(wall);

export const toIcalTime = (wall: number): ICAL.Time =>
    ICAL.Time.fromDateTimeString(new Date(wall).toISOString().slice(0, 19));

export const wallOf = ({ year, month, day, hour, minute, second }: ICAL.Time): number =>
    Date.UTC(year, month - 1, day, hour, minute, second);

function zoneNamed(id: string): Zone | null {
    // Outlook uses Windows names, and Thunderbird puts a path before the usual one.
    const name = [id, ...findIana(id, '001'), id.split('/').slice(-2).join('/')].find(isTimeZone);
    return name ? wall => wallClockToMs(wall, name) : null;
}

export type ReadTime = (written: unknown, zoneId?: string) => IcsTime;

/** Zones come from the file's definitions, or else by name. A time with no zone is in `localZone`. */
export function timeReader(definitions: Component[], localZone: string): ReadTime {
    const zones = new Map<string, Zone | null>();
    for (const definition of definitions.filter(([, , periods]) => periods.length > 0)) {
        const zone = new ICAL.Timezone(new ICAL.Component(definition));
        zones.set(zone.tzid, wall => wall - zone.utcOffset(toIcalTime(wall)) * 1000);
    }
    return (written, zoneId = localZone) => {
        // ical.js leaves "T::" after a date that wasn't marked as one.
        const [, date, clock, utc] = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d:\d\d)(Z)?)?$/.exec(String(written)) ?? [];
        const wall = Date.parse(`${date}T${clock ?? '00:00:00'}Z`);
        if (!date || Number.isNaN(wall) || new Date(date).getUTCDate() !== Number(date.slice(8)))
            throw new UserFacingError('a time is missing or unreadable');
        if (!clock || utc) return { wall, zone: UTC, isDate: !clock };
        if (!zones.has(zoneId)) zones.set(zoneId, zoneNamed(zoneId));
        const zone = zones.get(zoneId);
        if (!zone) throw new UserFacingError(`the time zone ${quote(zoneId)} is unknown`);
        return { wall, zone, isDate: false };
    };
}
