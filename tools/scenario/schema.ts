import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { BREAK_TYPES } from '@entities/break/kinds';
import { areValidBreakHours } from '@entities/plan/day-frame';
import { USER_CATEGORIES } from '@entities/plan/types';
import { UserFacingError } from '@shared/lib/errors';
import { HOUR } from '@shared/lib/time/minutes';
import { isTimeZone, wallClockToMs } from '@shared/lib/time/zone';

const HAS_OFFSET = /[T ]\d.*(Z|[+-]\d\d(:?\d\d)?)$/;

/** Milliseconds, or NaN. A time without an offset is on the scenario's own clock, never this computer's. */
export function parseTime(written: string, timeZone: string): number {
    const text = written.trim().toUpperCase();
    if (!/^\d{4}-\d\d-\d\d([T ]\d[\d:.,]*(Z|[+-]\d\d(:?\d\d)?)?)?$/.test(text)) return NaN;
    if (HAS_OFFSET.test(text)) return parseISO(text).getTime();
    const wall = parseISO(text.length === 10 ? `${text}T00:00Z` : `${text}Z`).getTime();
    return Number.isNaN(wall) ? NaN : wallClockToMs(wall, timeZone);
}

const id = z.union([z.string(), z.number()], { error: 'expected text' }).transform(value => String(value).trim());
const count = z.preprocess(
    value => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int().min(0)
);
const flag = z.boolean().nullish();

const pointer = { id: id.nullish(), start: z.string().nullish(), title: z.string().nullish() };
const clock = z
    .string()
    .trim()
    .regex(/^\d?\d:\d\d$/, 'expected a time such as 09:00')
    .transform(text => parseInt(text, 10) * HOUR + Number(text.slice(-2)));

/** Names one occurrence, every event with an id, or every event with a title. */
export type EventPointer = z.infer<z.ZodObject<typeof pointer>>;

const namesEvents = (entry: EventPointer): boolean => Boolean(entry.id) || typeof entry.title === 'string';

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
            free: flag,
            app: z.enum(BREAK_TYPES).nullish(),
            bookedFor: z.string().nullish(),
        })
    ),
    hidden: z.array(z.object({ ...pointer, free: flag }).refine(namesEvents, 'expected an id or a title')).nullish(),
    corrections: z
        .array(
            z
                .object({
                    ...pointer,
                    calendarId: id.nullish(),
                    category: z.string().trim().toLowerCase().pipe(z.enum(USER_CATEGORIES)),
                })
                .refine(
                    entry => namesEvents(entry) || Boolean(entry.calendarId),
                    'expected an id, a title or a calendarId'
                )
        )
        .nullish(),
    breakHours: z
        .object({ from: clock, to: clock })
        .refine(areValidBreakHours, 'expected half hours within one day, at least 2 hours apart')
        .nullish(),
});

export type Scenario = z.infer<typeof schema>;

const fieldError = (field: string, problem: string): UserFacingError =>
    new UserFacingError(`${field || 'top level'}: ${problem}`);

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
    const checkCalendar = (field: string, calendarId: string): void => {
        if (!scenario.calendars.some(calendar => calendar.id === calendarId))
            throw fieldError(field, `"${calendarId}" is not in calendars`);
    };
    for (const list of ['hidden', 'corrections'] as const)
        scenario[list]?.forEach(({ start }, index) => start && checkTime(`${list}[${index}].start`, start));
    scenario.corrections?.forEach(
        ({ calendarId }, index) => calendarId && checkCalendar(`corrections[${index}].calendarId`, calendarId)
    );
    scenario.events.forEach(({ calendarId, bookedFor }, index) => {
        checkCalendar(`events[${index}].calendarId`, calendarId);
        if (bookedFor) checkTime(`events[${index}].bookedFor`, bookedFor);
    });
    return scenario;
}
