import { toDate, type Minute } from '../time/minutes';
import type { CalendarEvent, EventChange, NewEvent } from './calendar';

export function plainEvent(
    fields: Pick<CalendarEvent, 'id' | 'calendarId' | 'title' | 'start' | 'end'> & Partial<CalendarEvent>
): CalendarEvent {
    return {
        notes: '',
        allDay: false,
        attendees: 0,
        declined: false,
        attendanceUnknown: false,
        cancelled: false,
        free: false,
        seriesId: null,
        edited: false,
        originalStart: null,
        createdAt: null,
        modifiedAt: null,
        ...fields,
    };
}

export const isoOf = (minute: Minute): string => toDate(minute).toISOString();

/** How a newly created event reads back. */
export const rowFor = (id: string, { start, end, ...text }: NewEvent): CalendarEvent =>
    plainEvent({ ...text, id, start: isoOf(start), end: isoOf(end) });

export const changedRow = (row: CalendarEvent, { start, end, notes }: EventChange): CalendarEvent => ({
    ...row,
    notes,
    start: isoOf(start),
    end: isoOf(end),
});

// Feeds from Outlook and others cancel a meeting by renaming it.
const CANCELLED =
    '(?:cancell?ed(?: event)?|abgesagt|annul(?:é|e\u0301)e?|cancelad[oa]|annullat[oa]|geannuleerd|キャンセル済み|已取消)';
const CANCELLED_TITLE = new RegExp(
    `^\\s*(?:\\(${CANCELLED}\\)|\\[${CANCELLED}\\]|${CANCELLED}(?:\\s*[:：]|\\s+[-\u2010-\u2015]\\s))`,
    'i'
);

export const isCancelled = (row: CalendarEvent): boolean => row.cancelled || CANCELLED_TITLE.test(row.title);

export const isCalledOff = (row: CalendarEvent): boolean => row.declined || isCancelled(row);
