import { bridged, codedError } from './bridge';
import { calendarApp, IS_IOS } from './calendar-app';
import { calendarFields, eventFields, guestFields, timesOf } from './calendar-fields';

// The two native modules under expo-calendar. The library's own JavaScript runs on top of them.

let inFlight = 0;

const guarded = (name, work) =>
    bridged(name, async (...args) => {
        if (calendarApp.access !== 'granted') throw codedError('ERR_MISSING_PERMISSIONS');
        // On Android, overlapping calls corrupt each other's dates.
        const overlapping = inFlight++ > 0;
        await Promise.resolve();
        inFlight--;
        if (overlapping && !IS_IOS) throw codedError('ERR_OVERLAPPING_CALLS');
        return work(...args);
    });

function parseDate(text) {
    if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(text)) throw codedError('ERR_INVALID_DATE');
    return Date.parse(text);
}

const rowOf = new WeakMap();

class ExpoCalendarEvent {
    getAttendees() {
        return guarded('getAttendees', ({ guests }) => {
            if (guests.some(guest => guest.malformed)) throw codedError('ERR_UNEXPECTED');
            return guests.map(guestFields);
        })(rowOf.get(this));
    }

    /** Changes only the fields that it is given. */
    update({ startDate, endDate, timeZone, ...fields }) {
        return guarded('updateEvent', row => {
            if (!calendarApp.rows.includes(row)) throw codedError('ERR_EVENT_NOT_FOUND');
            if (!calendarApp.calendars.find(({ id }) => id === row.calendarId)?.writable)
                throw codedError('ERR_NOT_EDITABLE');
            Object.assign(row, fields, { start: parseDate(startDate), end: parseDate(endDate) });
        })(rowOf.get(this));
    }
}

/** Fields are getters on a live object, so spreading one copies nothing. */
function liveObject(Class, fields) {
    const object = new Class();
    for (const [name, value] of Object.entries(fields)) Object.defineProperty(object, name, { get: () => value });
    return object;
}

function eventObject(row) {
    const event = liveObject(ExpoCalendarEvent, eventFields(row));
    rowOf.set(event, row);
    return event;
}

const createEvent = guarded('createEvent', (calendarId, { startDate, endDate, title, notes, ...options }) => {
    if (!calendarApp.calendars.find(({ id }) => id === calendarId)?.writable) throw codedError('ERR_NOT_EDITABLE');
    if (IS_IOS && !/^(UTC|\w+\/[\w/]+)$/.test(options.timeZone)) throw codedError('ERR_INVALID_TIME_ZONE');
    const times = { start: parseDate(startDate), end: parseDate(endDate) };
    return eventObject(calendarApp.insert({ calendarId, title, notes, ...times, options, writtenByApp: true }));
});

class ExpoCalendar {
    createEvent(details) {
        return createEvent(this.id, details);
    }
}

const calendarObject = calendar => liveObject(ExpoCalendar, calendarFields(calendar));

function permission() {
    const status = calendarApp.access === 'write-only' ? 'denied' : calendarApp.access;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export const CalendarNext = {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: bridged('getPermissions', permission),
    async requestCalendarPermissions() {
        if (calendarApp.access === 'undetermined') calendarApp.access = calendarApp.answer;
        return permission();
    },
    getDefaultCalendarSync() {
        const calendar = calendarApp.calendars.find(({ isPrimary }) => isPrimary);
        if (!calendar) throw codedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
        return calendarObject(calendar);
    },
    async getCalendars(entityType) {
        if (IS_IOS && entityType !== 'event') throw codedError('ERR_MISSING_REMINDERS_PERMISSION');
        if (calendarApp.access === 'write-only') return [calendarObject({ id: 'virtual', title: 'Calendar' })];
        return guarded('getCalendars', () => calendarApp.calendars.map(calendarObject))();
    },
    listEvents: guarded('listEvents', (calendarIds, from, to) => {
        const named = calendarApp.calendars.filter(({ id }) => calendarIds.includes(id));
        const readsAll = IS_IOS ? named.length === 0 : calendarIds.length === 0;
        const read = (readsAll ? calendarApp.calendars : named).filter(
            ({ isVisible }) => IS_IOS || isVisible !== false
        );
        const window = { start: parseDate(from), end: parseDate(to) };
        calendarApp.listedIds = calendarIds;
        const rows = calendarApp.rows.filter(row => {
            const { start, end } = timesOf(row);
            return read.some(({ id }) => id === row.calendarId) && !(start > window.end || end < window.start);
        });
        if (!IS_IOS && rows.some(row => row.malformedRule)) throw codedError('ERR_UNEXPECTED');
        return rows.map(eventObject);
    }),
    // iOS searches another kind of id than events carry.
    getEventById: guarded('getEventById', () => Promise.reject(codedError('ERR_EVENT_NOT_FOUND'))),
};

const NOT_FOUND = IS_IOS ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

export const LegacyCalendar = {
    getEventByIdAsync: guarded('getEvent', id => {
        const row = calendarApp.rows.find(candidate => candidate.id === id);
        if (!row) throw codedError(NOT_FOUND);
        return { ...eventFields(row), ...(!IS_IOS && { status: undefined }) };
    }),
    deleteEventAsync: guarded('deleteEvent', ({ id }) => {
        const rows = calendarApp.rows.filter(row => row.id === id);
        if (rows.length === 0 && !IS_IOS) throw codedError('E_EVENT_NOT_DELETED');
        calendarApp.remove(...(IS_IOS ? rows.slice(0, 1) : rows));
    }),
};
