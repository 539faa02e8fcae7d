import type { Span } from '../time/minutes';

export type CalendarAccess = 'granted' | 'denied' | 'undetermined';

export interface CalendarSource {
    id: string;
    title: string;
    /** The account that holds the calendar. */
    source: string;
    color: string | null;
    allowsWrite: boolean;
    isPrimary: boolean;
    /** Android lists nothing from a hidden calendar, and old events from an unsynced one. */
    problem: 'hidden' | 'unsynced' | null;
}

export interface Attendance {
    /** People, the organizer included. */
    attendees: number;
    declined: boolean;
}

/** One occurrence on one calendar. */
export interface CalendarEvent extends Attendance {
    /** Shared by the occurrences of a series, and replaced by a resync. */
    id: string;
    calendarId: string;
    title: string;
    notes: string;
    /** ISO instants, or for an all-day event dates with the end exclusive. A bad row keeps its unreadable text. */
    start: string;
    end: string;
    allDay: boolean;
    /** `attendees` and `declined` are only defaults until `getAttendance` has answered. */
    attendanceUnknown: boolean;
    cancelled: boolean;
    /** Shown as free rather than busy. */
    free: boolean;
    /** Null unless the event repeats. Differs from `id` for an occurrence edited on Android. */
    seriesId: string | null;
    /** An occurrence that was changed apart from its series. */
    edited: boolean;
    /** iOS only: where a repeating event's occurrence sat before any move. */
    originalStart: string | null;
    /** iOS only. */
    createdAt: string | null;
    /** iOS only. */
    modifiedAt: string | null;
}

export interface EventQuery extends Span {
    calendarIds: string[];
    /** Drops events before they count toward the limit. */
    keep?(event: CalendarEvent): boolean;
    /** Kept, but not counted toward the limit. */
    isOwnBreak?(event: CalendarEvent): boolean;
}

export interface Listing {
    rows: CalendarEvent[];
    /** Calendars that couldn't be listed while others could. */
    failedCalendarIds: string[];
}

export interface EventChange extends Span {
    notes: string;
}

export interface NewEvent extends EventChange {
    calendarId: string;
    title: string;
}

/** Asked about the event as the calendar holds it just before it is changed. */
export type OwnerCheck = (event: CalendarEvent) => boolean;

/** Every call but `requestAccess` rejects with a `TimeoutError` if the phone doesn't answer. */
export interface CalendarService {
    getAccess(): Promise<CalendarAccess>;
    requestAccess(): Promise<CalendarAccess>;
    getCalendars(): Promise<CalendarSource[]>;
    /** Timed events that touch the span, and all-day events within a day of it. */
    getEvents(query: EventQuery): Promise<Listing>;
    /** For a row that `getEvents` returned. On a phone, each costs a native call. */
    getAttendance(row: CalendarEvent): Promise<Attendance>;
    /** Null only when the calendar says that the event doesn't exist. */
    getEvent(id: string): Promise<CalendarEvent | null>;
    /** Resolves to the new event's id. */
    createEvent(event: NewEvent): Promise<string>;
    /** Changes the event in place. Refuses one that repeats, is gone, or fails `isOwn`. */
    updateEvent(id: string, change: EventChange, isOwn: OwnerCheck): Promise<void>;
    /** Refuses an event that repeats or fails `isOwn`. One already gone is no error. */
    deleteEvent(id: string, isOwn: OwnerCheck): Promise<void>;
}
