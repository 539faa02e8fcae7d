import { UserFacingError } from '../errors';
import { quote } from '../text';
import { DAY, MINUTE_MS } from '../time/minutes';
import type { CalendarEvent, CalendarSource, EventQuery, OwnerCheck } from './calendar';

const EVENT_LIMIT = 20_000;

export function matchesQuery(event: CalendarEvent, query: EventQuery): boolean {
    if (!query.calendarIds.includes(event.calendarId)) return false;
    const start = Date.parse(event.start) / MINUTE_MS;
    const end = Date.parse(event.end) / MINUTE_MS;
    const margin = event.allDay ? DAY : 0;
    // Written so that an unreadable date is never outside: the planner counts those rows.
    const outside = Math.min(start, end) >= query.end + margin || Math.max(start, end) < query.start - margin;
    return !outside && (query.keep?.(event) ?? true);
}

export function refuseTooMany(rows: CalendarEvent[], query: EventQuery, calendars: () => CalendarSource[]): void {
    if (rows.length <= EVENT_LIMIT) return;
    const events = rows.filter(row => !query.isOwnBreak?.(row));
    if (events.length <= EVENT_LIMIT) return;
    const [largest] = calendars()
        .map(({ id, title }) => ({ title, count: events.filter(event => event.calendarId === id).length }))
        .sort((a, b) => b.count - a.count);
    throw new UserFacingError(
        `These three days hold more than 20,000 events, which is the limit. The largest calendar is ${quote(largest?.title ?? '')}: switch it off under Calendars, and write breaks to another.`
    );
}

export function refuseUnwritable(calendar: CalendarSource | undefined): void {
    if (!calendar?.allowsWrite) throw new UserFacingError('That calendar doesn’t accept new events.');
}

export const BREAK_REPEATS = 'This break repeats, so it can only be changed in your calendar app.';

export function refuseForeign(event: CalendarEvent | null, isOwn: OwnerCheck): asserts event is CalendarEvent {
    if (!event) throw new UserFacingError('That break is no longer in your calendar.');
    if (!isOwn(event)) throw new UserFacingError('That event has been edited, so it was left in your calendar.');
    if (event.seriesId !== null) throw new UserFacingError(BREAK_REPEATS);
}
