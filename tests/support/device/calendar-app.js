import { Platform } from 'react-native';

import { during } from '../times';

export const IS_IOS = Platform.OS === 'ios';
export const USER = 'me@example.com';
const DAY_MS = 86_400_000;

let lastId = 0;
const newId = () => (IS_IOS ? `EK-${++lastId}` : String(++lastId));

/** The phone's calendar database, edited as the user's own calendar app or a sync would edit it. */
export const calendarApp = {
    reset() {
        lastId = 0;
        Object.assign(calendarApp, {
            /** Also `undetermined`, `denied`, or on iOS `write-only`. */
            access: 'granted',
            answer: 'granted',
            calendars: [],
            /** One for each occurrence. */
            rows: [],
            /** Android writes dates in the phone's own digits. */
            zeroDigit: '0',
            /** In Turkish, Android reports a daily series with no rule. */
            turkish: false,
            /** The calendars that the last listing asked for. */
            listedIds: [],
        });
        calendarApp.work = calendarApp.addCalendar('Work', { isPrimary: true });
    },

    addCalendar(title, fields) {
        const calendar = { id: newId(), title, account: USER, color: '#336699', writable: true, ...fields };
        calendarApp.calendars.push(calendar);
        return calendar;
    },

    insert(fields) {
        const row = { id: newId(), calendarId: calendarApp.work.id, notes: null, guests: [], ...fields };
        // Distinct even while a test's clock stands still.
        if (row.createdAt === undefined) row.createdAt = Date.now() - DAY_MS + lastId;
        calendarApp.rows.push(row);
        return row;
    },

    add: (title, range, { day, ...fields } = {}) => calendarApp.insert({ title, ...during(range, day), ...fields }),

    /** `start` and `end` hold the days' UTC midnights. */
    addAllDay: (title, day, fields) => calendarApp.add(title, '00:00-24:00', { day, allDay: true, ...fields }),

    addSeries(title, range, days, fields) {
        const shared = { id: newId(), createdAt: Date.now() - DAY_MS + lastId, repeats: true, ...fields };
        return days.map(day =>
            calendarApp.add(title, range, { day, originalStart: during(range, day).start, ...shared })
        );
    },

    /** Editing one occurrence detaches it on iOS; on Android it becomes a row of its own that names its series. */
    edit(row, change) {
        if (row.repeats && IS_IOS) row.detached = true;
        else if (row.repeats) Object.assign(row, { originalId: row.id, id: newId(), repeats: false });
        Object.assign(row, change);
    },

    remove(...rows) {
        calendarApp.rows = calendarApp.rows.filter(row => !rows.includes(row));
    },

    /** Deletes and reinserts everything. iOS replaces the calendars' ids too. */
    resync() {
        const ids = new Map();
        const renew = id => ids.get(id) ?? ids.set(id, newId()).get(id);
        for (const row of calendarApp.rows) {
            row.id = renew(row.id);
            row.createdAt += 1000 * lastId;
            row.originalId &&= renew(row.originalId);
            if (IS_IOS) row.calendarId = renew(row.calendarId);
        }
        if (IS_IOS) for (const calendar of calendarApp.calendars) calendar.id = renew(calendar.id);
    },

    breaks: () => calendarApp.rows.filter(row => row.writtenByApp).sort((a, b) => a.start - b.start),
    ownEvents: () => JSON.parse(JSON.stringify(calendarApp.rows.filter(row => !row.writtenByApp))),
};
