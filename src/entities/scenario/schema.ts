import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { BREAK_TYPES } from '@entities/plan/types';
import { PlainError } from '@shared/lib/errors';
import { MINUTE_MS, toMinute } from '@shared/lib/time/minutes';
import { fromWallClock } from '@shared/lib/time/zone';

const HAS_OFFSET = /[T ]\d.*(Z|[+-]\d\d(:?\d\d)?)$/;

/** Milliseconds, or NaN. A time without an offset is on the scenario's own clock, never this computer's. */
export function parseTime(written: string, timeZone: string): number {
    const text = written.trim().toUpperCase();
    if (!/^\d{4}-\d\d-\d\d([T ]\d[\d:.,]*(Z|[+-]\d\d(:?\d\d)?)?)?$/.test(text)) return NaN;
    if (HAS_OFFSET.test(text)) return parseISO(text).getTime();
    const wall = parseISO(text.length === 10 ? `${text}T00:00Z` : `${text}Z`).getTime();
    return Number.isNaN(wall) ? NaN : fromWallClock(toMinute(wall), timeZone) * MINUTE_MS + (wall % MINUTE_MS);
}

function isTimeZone(timeZone: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
}

const id = z.union([z.string(), z.number()], { error: 'expected text' }).transform(value => String(value).trim());
const count = z.preprocess(
    value => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int().min(0)
);
const flag = z.boolean().nullish();

const schema = z.object({
    name: z.string().nullish(),
    timeZone: z.string().trim().refine(isTimeZone, 'expected a zone name such as Europe/Berlin'),
    now: z.string(),
    calendars: z.array(z.object({ id, title: z.string().nullish() })),
    events: z.array(
        z.object({
            id,
            calendarId: id,
            title: z.string().nullish(),
            start: z.string(),
            end: z.string(),
            attendees: count.nullish(),
            allDay: flag,
            recurring: flag,
            declined: flag,
            cancelled: flag,
            app: z.enum(BREAK_TYPES).nullish(),
        })
    ),
    hidden: z.array(z.object({ id, start: z.string().nullish() })).nullish(),
});

export type Scenario = z.infer<typeof schema>;

const fieldError = (field: string, problem: string): PlainError =>
    new PlainError(`${field || 'top level'}: ${problem}`);

/** Throws a message that names the first wrong field. */
export function parseScenario(json: unknown): Scenario {
    const result = schema.safeParse(json);
    if (!result.success) {
        const { path, message } = result.error.issues[0]!;
        throw fieldError(z.core.toDotPath(path), message);
    }
    const scenario = result.data;
    const checkTime = (field: string, text: string): void => {
        if (Number.isNaN(parseTime(text, scenario.timeZone)))
            throw fieldError(field, `expected a time such as 2027-02-09T07:00:00+01:00, found "${text}"`);
    };
    checkTime('now', scenario.now);
    scenario.hidden?.forEach(({ start }, index) => start && checkTime(`hidden[${index}].start`, start));
    scenario.events.forEach(({ calendarId }, index) => {
        if (!scenario.calendars.some(calendar => calendar.id === calendarId))
            throw fieldError(`events[${index}].calendarId`, `"${calendarId}" is not in calendars`);
    });
    return scenario;
}
