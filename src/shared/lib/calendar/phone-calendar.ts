import type * as CalendarLibrary from 'expo-calendar';
import type * as LegacyLibrary from 'expo-calendar/legacy';

import { codeOf } from '../errors';
import { createQueue } from '../queue';
import { DAY, toDate } from '../time/minutes';
import type { CalendarAccess, CalendarEvent, CalendarService, EventQuery, NewEvent } from './calendar';
import { matchesQuery, refuseForeign, refuseTooMany, refuseUnwritable } from './guards';
import { copyCalendar, copyEvent, isInvitation, readAttendance } from './phone-fields';
import { isCalledOff } from './rows';

const NOT_FOUND_CODES: unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function accessOf({ granted, status }: CalendarLibrary.PermissionResponse): CalendarAccess {
    if (granted) return 'granted';
    return status === 'undetermined' ? 'undetermined' : 'denied';
}

/**
 * Reads and creates through expo-calendar's object API, since the older names throw from the package root.
 * Lookups and deletes use the legacy API: on iOS the new lookup searches another kind of id than events carry.
 */
export function createPhoneCalendar(
    library: typeof CalendarLibrary,
    legacy: typeof LegacyLibrary,
    timeZone: () => string
): CalendarService {
    // Android shares one date formatter between threads, so overlapping calls can corrupt dates.
    const oneAtATime = createQueue();
    // Without the entity type, iOS also demands access to Reminders.
    const liveCalendars = (): Promise<CalendarLibrary.ExpoCalendar[]> =>
        library.getCalendars(library.EntityTypes.EVENT);

    function defaultCalendarId(): string | null {
        try {
            return library.getDefaultCalendarSync().id;
        } catch {
            // Android has no such call, and an iPhone may have no default.
            return null;
        }
    }

    async function getEvents(query: EventQuery): Promise<CalendarEvent[]> {
        const calendars = (await liveCalendars()).filter(({ id }) => query.calendarIds.includes(id));
        // Given no known id, both phones would read every calendar.
        if (calendars.length === 0) return [];
        const owners = new Map(calendars.map(({ id, ownerAccount }) => [id, ownerAccount]));
        const zone = timeZone();
        // The margin brings in Android's all-day events, which sit on UTC days.
        const listed = await library.listEvents([...owners.keys()], toDate(query.start - DAY), toDate(query.end + DAY));
        const rows = listed
            .map(native => ({ native, event: copyEvent(native, zone) }))
            .filter(({ event }) => matchesQuery(event, query));
        const events = rows.map(({ event }) => event);
        refuseTooMany(
            events,
            calendars.map(calendar => copyCalendar(calendar, null))
        );

        for (const { native, event } of rows) {
            const owner = owners.get(event.calendarId);
            if (isCalledOff(event) || (event.allDay && !isInvitation(native, owner))) continue;
            // One malformed attendee can reject the call; the event still counts, by its title.
            const guests = await native.getAttendees().catch(() => []);
            Object.assign(event, readAttendance(native, guests, owner));
        }
        return events;
    }

    async function getEvent(id: string): Promise<CalendarEvent | null> {
        try {
            return copyEvent(await legacy.getEventAsync(id), timeZone());
        } catch (error) {
            if (NOT_FOUND_CODES.includes(codeOf(error))) return null;
            throw error;
        }
    }

    async function createEvent({ calendarId, title, notes, start, end }: NewEvent): Promise<string> {
        const calendar = (await liveCalendars()).find(({ id }) => id === calendarId);
        refuseUnwritable(calendar && copyCalendar(calendar, null));
        const created = await calendar!.createEvent({
            title,
            notes,
            startDate: toDate(start),
            endDate: toDate(end),
            timeZone: timeZone(),
            availability: library.Availability.BUSY,
        });
        return created.id;
    }

    return {
        getAccess: async () => accessOf(await library.getCalendarPermissions()),
        requestAccess: async () => accessOf(await library.requestCalendarPermissions()),
        getCalendars: () =>
            oneAtATime(async () => {
                const calendars = await liveCalendars();
                const defaultId = defaultCalendarId();
                return calendars.map(calendar => copyCalendar(calendar, defaultId));
            }),
        getEvents: query => oneAtATime(() => getEvents(query)),
        getEvent: id => oneAtATime(() => getEvent(id)),
        createEvent: event => oneAtATime(() => createEvent(event)),
        deleteEvent: (id, marker) =>
            oneAtATime(async () => {
                const event = await getEvent(id);
                if (!event) return;
                refuseForeign(event, marker);
                await legacy.deleteEventAsync(id);
            }),
    };
}
