import type { Booking } from '@entities/break/booking';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { isCancelled } from '@shared/lib/calendar/rows';
import { onceForEach } from '@shared/lib/collections';
import { HOUR, lengthOf, MINUTE_MS, toMinute, utcMidnight, type Span } from '@shared/lib/time/minutes';

import { categorize } from './category';
import { compareEvents, inOrder } from './event-order';
import type { DayFrame, HiddenEvent, PlanEvent } from './types';

export interface PreparedEvents {
    /** In order of start. */
    events: PlanEvent[];
    /** Time taken by events on the write calendar, where that isn't chosen. */
    blocked: Span[];
    /** Rows with an unreadable date, or an end before their start. */
    skipped: number;
}

export interface RowRules {
    bookingOf(row: CalendarEvent): Booking | null;
    /** Rows on other calendars are not listed or scored, unless they are the user's breaks. */
    isChosen(calendarId: string): boolean;
}

const NO_HIDES: readonly HiddenEvent[] = [];

/** Whole minutes, rounded outward; null when the row's times make no sense. */
export function spanOfRow(row: CalendarEvent, parse = Date.parse): Span | null {
    const from = parse(row.start);
    const to = parse(row.end);
    if (!(from <= to)) return null;
    const start = toMinute(from);
    return { start, end: from === to ? start : Math.ceil(to / MINUTE_MS) };
}

function eventOf(row: CalendarEvent, { start, end }: Span): PlanEvent {
    const title = row.title.trim();
    return {
        start,
        end,
        title,
        normalizedTitle: title.toLowerCase(),
        allDay: row.allDay,
        attendees: 0,
        automaticCategory: 'admin',
        category: 'admin',
        correction: null,
        settingCalendarId: null,
        hides: NO_HIDES,
        booking: null,
        copies: [row],
    };
}

/** Tells an event from every other in the same read. */
export const keyOf = ({ start, end, allDay, normalizedTitle }: PlanEvent): string =>
    `${start} ${end} ${allDay} ${normalizedTitle}`;

/** A decline covers the copies on other calendars too, unless its own calendar also holds a live one. */
const isDeclined = (copies: CalendarEvent[]): boolean =>
    copies.some(row => row.declined && !copies.some(other => !other.declined && other.calendarId === row.calendarId));

/** Turns calendar rows into the events that count: one for each title, start and end. */
export function prepareEvents(rows: readonly CalendarEvent[], rules?: RowRules): PreparedEvents {
    const { bookingOf, isChosen } = rules ?? { bookingOf: () => null, isChosen: () => true };
    const prepared: PreparedEvents = { events: [], blocked: [], skipped: 0 };
    const unmerged: PlanEvent[] = [];
    // Events share their starts and ends, and parsing is the largest cost of a plan.
    const parse = onceForEach(Date.parse);
    for (const row of rows) {
        if (isCancelled(row)) continue;
        const span = spanOfRow(row, parse);
        if (span) unmerged.push(eventOf(row, span));
        else if (!row.declined && isChosen(row.calendarId)) prepared.skipped++;
    }
    const sorted = inOrder(unmerged);

    const counts = (row: CalendarEvent): boolean =>
        !row.declined && (isChosen(row.calendarId) || bookingOf(row) !== null);
    for (let next = 0; next < sorted.length;) {
        const event = sorted[next++]!;
        while (next < sorted.length && compareEvents(event, sorted[next]!) === 0)
            event.copies.push(sorted[next++]!.copies[0]);
        if (event.copies.length > 1 || !counts(event.copies[0])) {
            if (isDeclined(event.copies)) continue;
            const [first, ...others] = event.copies.filter(counts);
            if (!first) {
                if (!isDayLong(event)) prepared.blocked.push({ start: event.start, end: event.end });
                continue;
            }
            event.copies = [first, ...others];
        }
        for (const row of event.copies) {
            event.attendees = Math.max(event.attendees, row.attendees);
            if (!event.booking?.managed) event.booking = bookingOf(row) ?? event.booking;
        }
        event.category = event.automaticCategory = categorize(event);
        prepared.events.push(event);
    }
    return prepared;
}

/** Trips and terms are often typed as timed events. Like all-day ones they are listed, but not scored. */
export const isDayLong = (event: Span & { allDay: boolean }): boolean => event.allDay || lengthOf(event) >= 23 * HOUR;

export const repeats = (event: PlanEvent): boolean => event.copies.some(row => row.seriesId !== null);

export function fallsOn(event: Span & { allDay: boolean }, day: DayFrame): boolean {
    const start = event.allDay ? utcMidnight(day.date) : day.start;
    const end = event.allDay ? start + 1 : day.end;
    return event.start < end && (event.end > start || event.start === start);
}
