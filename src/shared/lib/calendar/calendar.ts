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

/** One occurrence on one calendar. */
export interface CalendarEvent {
    /** Shared by the occurrences of a series, and replaced by a resync. */
    id: string;
    calendarId: string;
    title: string;
    notes: string;
    /** ISO instants, or for an all-day event dates with the end exclusive. A bad row keeps its unreadable text. */
    start: string;
    end: string;
    allDay: boolean;
    /** People, the organizer included. */
    attendees: number;
    declined: boolean;
    cancelled: boolean;
    /** Null unless the event repeats. Differs from `id` for an occurrence edited on Android. */
    seriesId: string | null;
    /** An occurrence that was changed apart from its series. */
    edited: boolean;
    /** iOS only: where a repeating event's occurrence sat before any move. */
    originalStart: string | null;
    /** iOS only. */
    createdAt: string | null;
}

export interface EventQuery extends Span {
    calendarIds: string[];
    /** Drops events before their attendees are fetched and before they count toward the limit. */
    keep?: (event: CalendarEvent) => boolean;
}

export interface NewEvent extends Span {
    calendarId: string;
    title: string;
    notes: string;
}

export interface CalendarService {
    getAccess(): Promise<CalendarAccess>;
    requestAccess(): Promise<CalendarAccess>;
    getCalendars(): Promise<CalendarSource[]>;
    /** Timed events that touch the span, and all-day events within a day of it. */
    getEvents(query: EventQuery): Promise<CalendarEvent[]>;
    /** Null only when the calendar says that the event doesn't exist. Attendees are not fetched. */
    getEvent(id: string): Promise<CalendarEvent | null>;
    /** Resolves to the new event's id. */
    createEvent(event: NewEvent): Promise<string>;
    /** Refuses a repeating event, and one whose notes lack `marker`. An event already gone is no error. */
    deleteEvent(id: string, marker: string): Promise<void>;
}
