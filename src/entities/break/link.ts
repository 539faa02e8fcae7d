import type { CalendarIdentity } from '@entities/calendar/calendar-identity';
import type { OwnerCheck } from '@shared/lib/calendar/calendar';
import type { Minute, Span } from '@shared/lib/time/minutes';

import { markerReader, type Marker } from './marker';

/** Ties a break's marker to the event that carries it. */
export interface AppEventLink extends Marker, Span {
    calendarEventId: string;
    calendarId: string;
    /** Finds the calendar again after a resync. Version 1 didn't store it. */
    calendar?: CalendarIdentity;
    createdAt: Minute;
    /** False for a link adopted from a marker. Version 1 didn't tell the two apart. */
    bookedHere?: boolean;
    /** The user wants it even if it meets no need. */
    kept?: boolean;
}

/** A version 1 link counts as proof where its calendar is chosen. */
export const wasBookedHere = (link: AppEventLink | undefined, chosenIds: readonly string[]): boolean =>
    link !== undefined && (link.bookedHere ?? chosenIds.includes(link.calendarId));

/** Lets the calendar service change an event only while it is still this break. */
export function ownerCheck(ref: string, links: Record<string, AppEventLink>): OwnerCheck {
    const markerOf = markerReader(Object.values(links));
    return row => markerOf(row)?.ref === ref;
}
