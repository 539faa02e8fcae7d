import type { CalendarEvent } from '@shared/lib/calendar/calendar';

import { wasBookedHere, type AppEventLink } from './link';
import { markerReader, type Marker } from './marker';

/** One of the user's breaks, and what the app may do with it. */
export interface Booking extends Marker {
    /** It is on the write calendar or was booked from this phone, so the app may move, remove and remind of it. */
    managed: boolean;
    /** The user wants it even if it meets no need. */
    kept: boolean;
}

/** A marker on any other calendar than these is someone else's break. */
export function bookingReader(
    links: Record<string, AppEventLink>,
    chosenIds: readonly string[],
    writeCalendarId: string | undefined
): (row: CalendarEvent) => Booking | null {
    const markerOf = markerReader(Object.values(links));
    return row => {
        const marker = markerOf(row);
        if (!marker) return null;
        const link = links[marker.ref];
        const managed =
            row.calendarId === writeCalendarId ||
            (wasBookedHere(link, chosenIds) && link?.calendarId === row.calendarId);
        return managed || chosenIds.includes(row.calendarId)
            ? Object.assign(marker, { managed, kept: link?.kept ?? false })
            : null;
    };
}
