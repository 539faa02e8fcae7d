import {
    array,
    boolean,
    enums,
    is,
    nullable,
    number,
    optional,
    refine,
    size,
    string,
    type,
    type Struct,
} from 'superstruct';

import { BREAK_TYPES, LOAD_TAGS } from '@entities/break/kinds';
import { areValidBreakHours } from '@entities/plan/day-frame';
import { SCOPES } from '@entities/plan/selection';
import { USER_CATEGORIES } from '@entities/plan/types';
import type { DatabaseFile } from '@shared/lib/database/connection';
import { openDatabase, type Database } from '@shared/lib/database/database';
import { DAY, utcDate, type Minute } from '@shared/lib/time/minutes';

import { NOTHING_SAVED, type Saved } from './saved';

const createTables = (...names: string[]): string =>
    names.map(name => `CREATE TABLE ${name} (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL)`).join(';\n');

/** Released entries never change; a new format is a new entry. */
export const MIGRATIONS: readonly string[] = [
    createTables('settings', 'hides', 'dismissals', 'links', 'runs', 'entitlement'),
    `${createTables('corrections', 'answers')};
    CREATE TABLE set_aside (name TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL)`,
];

/** Any minute that a `Date` can show as a year of four digits. */
const minute = size(number(), -1e9, 4e9);
const span = { start: minute, end: minute };
const category = enums([...USER_CATEGORIES, 'automatic']);
const calendarRef = { id: string(), titleHash: string(), sourceHash: string(), namesakeIds: optional(array(string())) };
const anchor = type({
    ...span,
    eventId: string(),
    calendarId: string(),
    seriesId: nullable(string()),
    slot: minute,
    allDay: boolean(),
    titleHash: string(),
    createdAt: nullable(string()),
});
const selection = {
    id: string(),
    salt: optional(string()),
    scope: enums(SCOPES),
    anchors: size(array(anchor), 1, Infinity),
};

type Check = (record: unknown, id: string) => boolean;

const shaped =
    <Value, Schema>(struct: Struct<Value, Schema>): Check =>
    record =>
        is(record, struct);

/** A record that holds its own id must be filed under it, or it could never be removed. */
const filedBy =
    (field: string, check: Check): Check =>
    (record, id) =>
        check(record, id) && (record as Record<string, unknown>)[field] === id;

const SETTINGS: Record<keyof Saved['settings'], Check> = {
    selectedCalendars: shaped(array(type({ ...calendarRef, label: optional(string()) }))),
    calendarSettings: shaped(array(type({ ...calendarRef, category }))),
    defaultWriteCalendar: shaped(nullable(type(calendarRef))),
    breakHours: shaped(refine(type({ from: number(), to: number() }), 'hours', areValidBreakHours)),
    titleSalt: shaped(string()),
    remindersOn: shaped(boolean()),
    remindersOffered: shaped(boolean()),
    onboardingDone: shaped(boolean()),
};

const link = type({
    ...span,
    ref: string(),
    type: enums(BREAK_TYPES),
    loadTag: enums(LOAD_TAGS),
    sessionId: nullable(string()),
    needId: nullable(string()),
    calendarEventId: string(),
    calendarId: string(),
    calendar: optional(type(calendarRef)),
    createdAt: minute,
    bookedHere: optional(boolean()),
    kept: optional(boolean()),
});

const entitlement = type({ isPro: boolean(), expiresAt: nullable(number()), checkedAt: minute, seenAt: minute });

/** A past event can still be moved into the coming days, so what is known of it is used for this long. */
const REMEMBERED_FOR = 30 * DAY;

export function openSaved(file: DatabaseFile, now: Minute): Promise<Database<Saved>> {
    const longAgo = now - REMEMBERED_FOR;
    const oneOffLongAgo = `record ->> '$.scope' = 'one' AND max(record ->> '$.anchors[0].end', record ->> '$.anchors[#-1].end') < ${longAgo}`;
    return openDatabase(file, MIGRATIONS, NOTHING_SAVED, {
        settings: { isValid: (record, id) => SETTINGS[id as keyof typeof SETTINGS]?.(record, id) ?? false },
        hides: {
            isValid: filedBy('id', shaped(type({ ...selection, allowBreaks: boolean(), hiddenAt: minute }))),
            expired: oneOffLongAgo,
        },
        corrections: {
            isValid: filedBy('id', shaped(type({ ...selection, category, correctedAt: minute }))),
            dormant: oneOffLongAgo,
        },
        answers: { isValid: shaped(type({ answeredAt: minute })) },
        // A need's id begins with its date, which has passed in every zone once it is two UTC days old.
        dismissals: { isValid: shaped(type({ dismissedAt: minute })), expired: `id < '${utcDate(now - DAY)}'` },
        links: { isValid: filedBy('ref', shaped(link)), dormant: `record ->> '$.end' < ${longAgo}` },
        // No screen shows past sessions.
        runs: null,
        entitlement: { isValid: shaped(entitlement) },
    });
}
