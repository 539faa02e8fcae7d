import initSqlJs from 'sql.js';

import { openAgenda } from '@entities/agenda/agenda';
import { refresh } from '@entities/agenda/refresh';
import { chooseCalendars } from '@features/choose-calendars/choose-calendars';
import { plainEvent } from '@shared/lib/calendar/rows';
import { createStandInCalendar } from '@shared/lib/calendar/stand-in-calendar';

const WORK = {
    id: 'work',
    title: 'Work',
    source: 'Test',
    color: null,
    allowsWrite: true,
    isPrimary: true,
    problem: null,
};
const at = hour => new Date(Date.UTC(2027, 1, 9, hour)).toISOString();

export const call = (id, from, to) =>
    plainEvent({ id, calendarId: 'work', title: 'Call', start: at(from), end: at(to) });

/** The stand-in calendar and a real SQLite database. Each `launch` is a restart; `faults.failAt` fails the nth write. */
export async function createPhone(events) {
    const sqlite = new (await initSqlJs()).Database();
    const faults = { failAt: 0 };
    const fallible =
        work =>
        async (...args) => {
            if (--faults.failAt === 0) throw new Error('injected');
            return work(...args);
        };
    const connection = {
        execAsync: async sql => void sqlite.exec(sql),
        runAsync: fallible((sql, params) => sqlite.run(sql, params)),
        getAllAsync: async sql =>
            sqlite
                .exec(sql)
                .flatMap(({ columns, values }) =>
                    values.map(row => Object.fromEntries(columns.map((name, i) => [name, row[i]])))
                ),
    };
    const calendar = createStandInCalendar({ calendars: [WORK], events });
    let ids = 0;
    const services = {
        calendar: { ...calendar, createEvent: fallible(calendar.createEvent) },
        databaseFile: { open: async () => connection },
        clock: { now: () => Date.parse(at(7)), timeZone: () => 'UTC', uses24Hour: () => true },
        newId: () => `id-${++ids}`,
    };
    async function launch() {
        const agenda = await openAgenda(services);
        await refresh(agenda);
        await chooseCalendars(agenda, [WORK], true);
        return agenda;
    }
    return { calendar: calendar.state, faults, launch };
}
