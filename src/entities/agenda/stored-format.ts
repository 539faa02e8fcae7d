import { array, boolean, literal, number, object, string, union, type Type } from '@badrap/valita';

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

/** An indexed column for when each record's event ended, so that a launch needn't parse a year of records. */
const addEndColumn = (table: string, end: string): string =>
    `ALTER TABLE ${table} ADD COLUMN ends AS (coalesce(CASE WHEN json_valid(record) THEN ${end} END, 1e15));
    CREATE INDEX ${table}_by_end ON ${table} (ends)`;

/** Released entries never change; a new format is a new entry. */
export const MIGRATIONS: readonly string[] = [
    createTables('settings', 'hides', 'dismissals', 'links', 'runs', 'entitlement'),
    [
        createTables('corrections', 'answers'),
        'CREATE TABLE set_aside (name TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL)',
        addEndColumn(
            'hides',
            `CASE record ->> '$.scope' WHEN 'one' THEN max(record ->> '$.anchors[0].end', record ->> '$.anchors[#-1].end') END`
        ),
        addEndColumn('links', `record ->> '$.end'`),
    ].join(';\n'),
];

const oneOf = (values: readonly string[]): Type => union(...values.map(value => literal(value)));

/** Any minute that a `Date` can show as a year of four digits. */
const minute = number().assert(value => value >= -1e9 && value <= 4e9);
const span = { start: minute, end: minute };
const category = oneOf([...USER_CATEGORIES, 'automatic']);
const calendarIdentity = {
    id: string(),
    titleHash: string(),
    sourceHash: string(),
    namesakeIds: array(string()).optional(),
};
const anchor = object({
    ...span,
    eventId: string(),
    calendarId: string(),
    seriesId: string().nullable(),
    slot: minute,
    allDay: boolean(),
    titleHash: string(),
    createdAt: string().nullable(),
});
const selection = {
    id: string(),
    salt: string().optional(),
    scope: oneOf(SCOPES),
    anchors: array(anchor).assert(anchors => anchors.length > 0),
};

type Check = (record: unknown, id: string) => boolean;

const shaped =
    (schema: Type): Check =>
    record =>
        schema.try(record, { mode: 'passthrough' }).ok;

/** A record that holds its own id must be filed under it, or it could never be removed. */
const filedBy =
    (field: string, isShaped: Check): Check =>
    (record, id) =>
        isShaped(record, id) && (record as Record<string, unknown>)[field] === id;

const SETTINGS: Record<keyof Saved['settings'], Check> = {
    selectedCalendars: shaped(array(object({ ...calendarIdentity, label: string().optional() }))),
    calendarSettings: shaped(array(object({ ...calendarIdentity, category }))),
    defaultWriteCalendar: shaped(object(calendarIdentity).nullable()),
    breakHours: shaped(object({ from: number(), to: number() }).assert(areValidBreakHours)),
    titleSalt: shaped(string()),
    remindersOn: shaped(boolean()),
    remindersOffered: shaped(boolean()),
    onboardingDone: shaped(boolean()),
};

const link = object({
    ...span,
    ref: string(),
    type: oneOf(BREAK_TYPES),
    loadTag: oneOf(LOAD_TAGS),
    sessionId: string().nullable(),
    needId: string().nullable(),
    calendarEventId: string(),
    calendarId: string(),
    calendar: object(calendarIdentity).optional(),
    createdAt: minute,
    bookedHere: boolean().optional(),
    kept: boolean().optional(),
});

const entitlement = object({ isPro: boolean(), expiresAt: number().nullable(), checkedAt: minute, seenAt: minute });

/** A past event can still be moved into the coming days, so what is known of it is used for this long. */
const REMEMBERED_FOR = 30 * DAY;

export function openSaved(file: DatabaseFile, now: Minute): Promise<Database<Saved>> {
    const endedLongAgo = { column: 'ends', before: now - REMEMBERED_FOR };
    return openDatabase(file, MIGRATIONS, NOTHING_SAVED, {
        settings: { isValid: (record, id) => SETTINGS[id as keyof typeof SETTINGS]?.(record, id) ?? false },
        hides: {
            isValid: filedBy('id', shaped(object({ ...selection, allowBreaks: boolean(), hiddenAt: minute }))),
            expired: endedLongAgo,
        },
        corrections: {
            isValid: filedBy('id', shaped(object({ ...selection, category, correctedAt: minute }))),
        },
        answers: { isValid: shaped(object({ answeredAt: minute })) },
        // A need's id begins with its date, which has passed in every zone once it is two UTC days old.
        dismissals: {
            isValid: shaped(object({ dismissedAt: minute })),
            expired: { column: 'id', before: `'${utcDate(now - DAY)}'` },
        },
        links: { isValid: filedBy('ref', shaped(link)), dormant: endedLongAgo },
        // No screen shows past sessions.
        runs: null,
        entitlement: { isValid: shaped(entitlement) },
    });
}
