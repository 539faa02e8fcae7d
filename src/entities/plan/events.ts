import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { isCalledOff } from '@shared/lib/calendar/rows';
import { HOUR, lengthOf, MINUTE_MS, toMinute, utcMidnight, type Span } from '@shared/lib/time/minutes';

import { categorize } from './category';
import { markerReader } from './marker';
import type { AppEventLink, DayFrame, PlanEvent } from './types';

export interface PreparedEvents {
    /** In order of start. */
    events: PlanEvent[];
    /** Rows with an unreadable date, or an end before their start. */
    skipped: number;
}

/** Whole minutes, rounded outward; null when the row's times make no sense. */
export function spanOf(row: CalendarEvent): Span | null {
    const from = Date.parse(row.start);
    const to = Date.parse(row.end);
    if (!(from <= to)) return null;
    const start = toMinute(from);
    return { start, end: from === to ? start : Math.ceil(to / MINUTE_MS) };
}

/** Turns calendar rows into the events that count: one for each title, start and end. */
export function prepareEvents(rows: readonly CalendarEvent[], links: readonly AppEventLink[] = []): PreparedEvents {
    const markerOf = markerReader(links);
    const byKey = new Map<string, PlanEvent>();
    let skipped = 0;
    for (const row of rows) {
        if (isCalledOff(row)) continue;
        const span = spanOf(row);
        if (!span) {
            skipped++;
            continue;
        }
        const { start, end } = span;
        const { allDay, attendees } = row;
        const title = row.title.trim();
        const name = title.toLowerCase();
        const key = `${start}${allDay ? '=' : '+'}${end - start} ${name}`;
        const twin = byKey.get(key);
        if (twin) {
            twin.copies.push(row);
            twin.attendees = Math.max(twin.attendees, attendees);
            twin.marker ??= markerOf(row);
        } else {
            const marker = markerOf(row);
            byKey.set(key, {
                key,
                title,
                name,
                start,
                end,
                allDay,
                attendees,
                marker,
                category: 'admin',
                keyword: null,
                copies: [row],
            });
        }
    }
    const events = [...byKey.values()];
    for (const event of events) Object.assign(event, categorize(event));
    events.sort((a, b) => a.start - b.start || a.end - b.end || (a.key < b.key ? -1 : 1));
    return { events, skipped };
}

/** Trips and terms are often typed as timed events. Like all-day ones they are listed, but not scored. */
export const isDayLong = (event: PlanEvent): boolean => event.allDay || lengthOf(event) >= 23 * HOUR;

export function fallsOn(event: Span & { allDay: boolean }, day: DayFrame): boolean {
    const start = event.allDay ? utcMidnight(day.date) : day.start;
    const end = event.allDay ? start + 1 : day.end;
    return event.start < end && (event.end > start || event.start === start);
}
