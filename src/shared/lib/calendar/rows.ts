import { toDate } from '../time/minutes';
import type { CalendarEvent, NewEvent } from './calendar';

export function plainEvent(
    fields: Pick<CalendarEvent, 'id' | 'calendarId' | 'title' | 'start' | 'end'> & Partial<CalendarEvent>
): CalendarEvent {
    return {
        notes: '',
        allDay: false,
        attendees: 0,
        declined: false,
        cancelled: false,
        seriesId: null,
        edited: false,
        originalStart: null,
        createdAt: null,
        ...fields,
    };
}

/** How a newly created event reads back. */
export const rowFor = (id: string, { start, end, ...text }: NewEvent): CalendarEvent =>
    plainEvent({ ...text, id, start: toDate(start).toISOString(), end: toDate(end).toISOString() });

// Outlook feeds cancel a meeting by renaming it.
const CANCELLED_TITLE = /^\s*cancell?ed:/i;

export const isCalledOff = (row: CalendarEvent): boolean =>
    row.cancelled || row.declined || CANCELLED_TITLE.test(row.title);
