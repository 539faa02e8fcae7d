import type * as CalendarLibrary from 'expo-calendar';
import type * as LegacyLibrary from 'expo-calendar/legacy';

import { TimeoutError, withDeadline } from '../deadline';
import { codeOf } from '../errors';
import { logFailure } from '../log';
import { createQueue } from '../queue';
import { DAY, toDate, toMinute, type Span } from '../time/minutes';
import type {
    CalendarAccess,
    CalendarEvent,
    CalendarService,
    EventChange,
    EventQuery,
    Listing,
    NewEvent,
    OwnerCheck,
} from './calendar';
import { matchesQuery, refuseForeign, refuseTooMany, refuseUnwritable } from './guards';
import { isInvitation, readAttendance, userAddressOf } from './attendance';
import { copyCalendar, copyEvent, markUnruledSeries } from './phone-fields';
import { isCancelled, isoOf } from './rows';

type NativeEvent = CalendarLibrary.ExpoCalendarEvent;

const NOT_FOUND_CODES: unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function accessOf({ granted, status }: CalendarLibrary.PermissionResponse): CalendarAccess {
    if (granted) return 'granted';
    return status === 'undetermined' ? 'undetermined' : 'denied';
}

/**
 * Reads, creates and updates through expo-calendar's object API: the older names throw from the package root,
 * and the legacy update blanks every field that it isn't given.
 * Lookups and deletes use the legacy API: on iOS the new lookup searches another kind of id than events carry.
 */
export function createPhoneCalendar(
    library: typeof CalendarLibrary,
    legacy: typeof LegacyLibrary,
    timeZone: () => string
): CalendarService {
    // Android shares one date formatter between threads, so overlapping calls can corrupt dates.
    const oneAtATime = createQueue();
    const call = <Answer>(native: () => Promise<Answer>): Promise<Answer> => oneAtATime(() => withDeadline(native()));
    const origins = new WeakMap<CalendarEvent, { native: NativeEvent; user: string }>();
    let lastCalendars: CalendarLibrary.ExpoCalendar[] | undefined;

    // Without the entity type, iOS also demands access to Reminders.
    const fetchCalendars = async (): Promise<CalendarLibrary.ExpoCalendar[]> =>
        (lastCalendars = await call(() => library.getCalendars(library.EntityTypes.EVENT)));
    // Every read and write begins with `getCalendars`, so its answer is fresh enough.
    const knownCalendars = async (): Promise<CalendarLibrary.ExpoCalendar[]> => lastCalendars ?? fetchCalendars();

    function defaultCalendarId(): string | null {
        try {
            return library.getDefaultCalendarSync().id;
        } catch {
            // Not a failure: Android has no such call, and an iPhone may have no default.
            return null;
        }
    }

    // The margin brings in Android's all-day events, which sit on UTC days.
    const listAround = (ids: string[], { start, end }: Span): Promise<NativeEvent[]> =>
        call(() => library.listEvents(ids, toDate(start - DAY), toDate(end + DAY)));

    /** On Android one malformed repeat rule rejects a whole listing, so the calendars are then tried one by one. */
    async function listEach(
        ids: string[],
        span: Span
    ): Promise<{ listed: NativeEvent[]; failedCalendarIds: string[] }> {
        try {
            return { listed: await listAround(ids, span), failedCalendarIds: [] };
        } catch (error) {
            if (error instanceof TimeoutError || ids.length === 1) throw error;
            const parts = [];
            const failedCalendarIds = [];
            for (const id of ids) {
                const part = await listAround([id], span).catch(logFailure('Listing one calendar'));
                if (part) parts.push(part);
                else failedCalendarIds.push(id);
            }
            if (parts.length === 0) throw error;
            return { listed: parts.flat(), failedCalendarIds };
        }
    }

    async function getEvents(query: EventQuery): Promise<Listing> {
        const all = await knownCalendars();
        const calendars = all.filter(({ id }) => query.calendarIds.includes(id));
        // Given no known id, both phones would read every calendar.
        if (calendars.length === 0) return { rows: [], failedCalendarIds: [] };
        const users = new Map(calendars.map(calendar => [calendar.id, userAddressOf(calendar, all)]));
        const { listed, failedCalendarIds } = await listEach([...users.keys()], query);
        const zone = timeZone();
        const copies = listed.map(native => {
            const row = copyEvent(native, zone);
            const user = users.get(row.calendarId) ?? '';
            row.attendanceUnknown = !isCancelled(row) && (!row.allDay || isInvitation(native, user));
            origins.set(row, { native, user });
            return row;
        });
        markUnruledSeries(copies);
        const rows = copies.filter(row => matchesQuery(row, query));
        refuseTooMany(rows, query, () => calendars.map(calendar => copyCalendar(calendar, null)));
        return { rows, failedCalendarIds };
    }

    async function getEvent(id: string): Promise<CalendarEvent | null> {
        try {
            return copyEvent(await call(() => legacy.getEventAsync(id)), timeZone());
        } catch (error) {
            if (NOT_FOUND_CODES.includes(codeOf(error))) return null;
            throw error;
        }
    }

    // A listed event lacks the library's wrapper that turns dates into text.
    const nativeFields = ({
        notes,
        start,
        end,
    }: EventChange): Record<'notes' | 'startDate' | 'endDate' | 'timeZone', string> => ({
        notes,
        startDate: isoOf(start),
        endDate: isoOf(end),
        timeZone: timeZone(),
    });

    async function createEvent(event: NewEvent): Promise<string> {
        const calendar = (await knownCalendars()).find(({ id }) => id === event.calendarId);
        refuseUnwritable(calendar && copyCalendar(calendar, null));
        const details = { ...nativeFields(event), title: event.title, availability: library.Availability.BUSY };
        return (await call(() => calendar!.createEvent(details))).id;
    }

    async function updateEvent(id: string, change: EventChange, isOwn: OwnerCheck): Promise<void> {
        // Only a listing gives an object that can be updated, and the lookup says where to list.
        const found = await getEvent(id);
        refuseForeign(found, isOwn);
        const start = toMinute(Date.parse(found.start));
        const { rows } = await getEvents({
            calendarIds: [found.calendarId],
            start,
            end: start + 1,
            keep: row => row.id === id,
        });
        const [row = null] = rows;
        refuseForeign(row, isOwn);
        await call(() => origins.get(row)!.native.update(nativeFields(change)));
    }

    return {
        getAccess: async () => accessOf(await withDeadline(library.getCalendarPermissions())),
        requestAccess: async () => accessOf(await library.requestCalendarPermissions()),
        async getCalendars() {
            const calendars = await fetchCalendars();
            const defaultId = defaultCalendarId();
            return calendars.map(calendar => copyCalendar(calendar, defaultId));
        },
        getEvents,
        async getAttendance(row) {
            const { native, user } = origins.get(row)!;
            return readAttendance(native, await call(() => native.getAttendees()), user);
        },
        getEvent,
        createEvent,
        updateEvent,
        async deleteEvent(id, isOwn) {
            const event = await getEvent(id);
            if (!event) return;
            refuseForeign(event, isOwn);
            await call(() => legacy.deleteEventAsync(id));
        },
    };
}
