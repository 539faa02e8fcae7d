import { createPhoneServices } from '@app/services/phone-services';
import { rowFor } from '@shared/lib/calendar/rows';
import { createStandInCalendar } from '@shared/lib/calendar/stand-in-calendar';
import { pauseDeadlines, TimeoutError } from '@shared/lib/deadline';

import { bridge, calendarApp } from '../../support/device';
import { during, minuteAt } from '../../support/times';

const TODAY = { start: minuteAt('00:00'), end: minuteAt('24:00') };
const BREAK = { title: '↻ Pause', notes: 'Load: recovery [mark]', start: minuteAt('12:00'), end: minuteAt('12:05') };

const isMarked = ({ notes }) => notes.includes('[mark]');

function phone() {
    calendarApp.calendars = [];
    calendarApp.addCalendar('Work', { id: 'work' });
    calendarApp.addCalendar('Holidays', { id: 'holidays', writable: false });
    return {
        service: createPhoneServices().calendar,
        seed: rows =>
            rows.forEach(({ id, calendarId, title, notes, start, end, seriesId }) =>
                calendarApp.insert({
                    id,
                    calendarId,
                    title,
                    notes,
                    start: Date.parse(start),
                    end: Date.parse(end),
                    repeats: Boolean(seriesId),
                })
            ),
        setAccess: (access, answer) => Object.assign(calendarApp, { access, answer }),
        failReads: () => (bridge.fault = () => 'refuse'),
        failWrites: () => bridge.failEvery('createEvent'),
        hang: () => (bridge.fault = () => 'hang'),
    };
}

function standIn() {
    const calendars = [
        { id: 'work', title: 'Work', allowsWrite: true },
        { id: 'holidays', title: 'Holidays', allowsWrite: false },
    ];
    const service = createStandInCalendar({ calendars });
    return {
        service,
        seed: events => service.state.set({ events }),
        setAccess: (access, answer) => service.state.set({ access, answer }),
        failReads: () => service.state.set({ failReads: true }),
        failWrites: () => service.state.set({ failWrites: true }),
        hang: () => service.state.set({ delayMs: 60_000 }),
    };
}

function row(id, range, { day, ...fields } = {}) {
    const { start, end } = during(range, day);
    const event = { calendarId: 'work', title: id, notes: '', start: start / 60_000, end: end / 60_000 };
    return { ...rowFor(id, event), ...fields };
}

describe.each([
    ['the phone calendar', phone],
    ['the stand-in calendar', standIn],
])('%s', (_, create) => {
    let rig;
    beforeEach(() => (rig = create()));
    const titlesToday = async (query = {}) =>
        (await rig.service.getEvents({ calendarIds: ['work'], ...TODAY, ...query })).rows.map(({ title }) => title);

    test.each(['granted', 'denied'])('asks once for access, and reports %s', async answer => {
        rig.setAccess('undetermined', answer);
        expect(await rig.service.getAccess()).toBe('undetermined');
        expect(await rig.service.requestAccess()).toBe(answer);
        expect(await rig.service.getAccess()).toBe(answer);
    });

    test('rejects a read without access, and one that fails, rather than answering with nothing', async () => {
        rig.setAccess('denied');
        await expect(titlesToday()).rejects.toThrow();
        rig.setAccess('granted');
        rig.failReads();
        await expect(titlesToday()).rejects.toThrow();
        await expect(rig.service.getCalendars()).rejects.toThrow();
        await expect(rig.service.getEvent('a')).rejects.toThrow();
    });

    test('lists calendars and whether they take writes', async () => {
        expect(await rig.service.getCalendars()).toMatchObject([
            { id: 'work', title: 'Work', allowsWrite: true },
            { id: 'holidays', title: 'Holidays', allowsWrite: false },
        ]);
    });

    test('lists what touches the span, on the named calendars only', async () => {
        rig.seed([
            row('runs in', '23:00-25:00', { day: -1 }),
            row('inside', '09:00-10:00'),
            row('runs out', '23:00-25:00'),
            row('yesterday', '09:00-10:00', { day: -1 }),
            row('tomorrow', '00:00-01:00', { day: 1 }),
            row('other calendar', '09:00-10:00', { calendarId: 'holidays' }),
        ]);
        expect(await titlesToday()).toEqual(['runs in', 'inside', 'runs out']);
        expect(await titlesToday({ keep: ({ title }) => title === 'inside' })).toEqual(['inside']);
        expect(await titlesToday({ calendarIds: [] })).toEqual([]);
        expect(await titlesToday({ calendarIds: ['gone'] })).toEqual([]);
    });

    test('reads a created event back by listing and by id, and deletes it', async () => {
        const event = { ...BREAK, calendarId: 'work' };
        const id = await rig.service.createEvent(event);
        const expected = { ...rowFor(id, event), createdAt: undefined };
        expect({ ...(await rig.service.getEvent(id)), createdAt: undefined }).toEqual(expected);
        expect(await titlesToday()).toEqual(['↻ Pause']);
        await rig.service.deleteEvent(id, isMarked);
        expect(await rig.service.getEvent(id)).toBeNull();
        await expect(rig.service.deleteEvent(id, isMarked)).resolves.toBeUndefined();
    });

    test('writes nothing to a read-only or unknown calendar, or when the write fails', async () => {
        for (const calendarId of ['holidays', 'gone'])
            await expect(rig.service.createEvent({ ...BREAK, calendarId })).rejects.toThrow(
                'doesn’t accept new events'
            );
        rig.failWrites();
        await expect(rig.service.createEvent({ ...BREAK, calendarId: 'work' })).rejects.toThrow();
        expect(await titlesToday({ calendarIds: ['work', 'holidays'] })).toEqual([]);
    });

    test('refuses to delete an event without the marker, or one that repeats', async () => {
        rig.seed([row('own', '09:00-10:00'), row('daily', '11:00-12:00', { notes: '[mark]', seriesId: 'daily' })]);
        await expect(rig.service.deleteEvent('own', isMarked)).rejects.toThrow('left in your calendar');

        await expect(rig.service.deleteEvent('daily', isMarked)).rejects.toThrow('repeats');
        expect(await titlesToday()).toEqual(['own', 'daily']);
    });

    test('moves an event in place, keeping its id and title', async () => {
        const id = await rig.service.createEvent({ ...BREAK, calendarId: 'work' });
        await rig.service.updateEvent(
            id,
            { start: minuteAt('15:00'), end: minuteAt('15:10'), notes: 'Moved [mark]' },
            isMarked
        );
        const { rows } = await rig.service.getEvents({ calendarIds: ['work'], ...TODAY });
        expect(rows).toMatchObject([
            {
                id,
                title: '↻ Pause',
                notes: 'Moved [mark]',
                start: '2027-02-09T15:00:00.000Z',
                end: '2027-02-09T15:10:00.000Z',
            },
        ]);
    });

    test.each([
        ['own', 'left in your calendar'],
        ['daily', 'repeats'],
        ['gone', 'no longer in your calendar'],
    ])('refuses to move the event “%s”', async (id, message) => {
        rig.seed([row('own', '09:00-10:00'), row('daily', '11:00-12:00', { notes: '[mark]', seriesId: 'daily' })]);
        await expect(rig.service.updateEvent(id, BREAK, isMarked)).rejects.toThrow(message);
        expect(await titlesToday({ start: BREAK.start + 1 })).toEqual([]);
    });

    test('gives up on a call after 15 seconds in the foreground', async () => {
        rig.hang();
        const failed = jest.fn();
        rig.service.getCalendars().catch(failed);
        await jest.advanceTimersByTimeAsync(14_000);
        pauseDeadlines(true);
        await jest.advanceTimersByTimeAsync(30_000);
        pauseDeadlines(false);
        expect(failed).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1000);
        expect(failed).toHaveBeenCalledWith(expect.any(TimeoutError));
    });

    test('refuses 20,001 events by naming the largest calendar, before asking for any attendee', async () => {
        const many = Array.from({ length: 20_000 }, (_, index) => row(`${index}`, '09:00-10:00'));
        rig.seed([...many, row('one more', '09:00-10:00', { calendarId: 'holidays' })]);
        await expect(titlesToday({ calendarIds: ['work', 'holidays'] })).rejects.toThrow(/more than 20,000 .*Work/);
        expect(bridge.count('getAttendees')).toBe(0);
        const isOwnBreak = ({ title }) => title === 'one more';
        expect(await titlesToday({ calendarIds: ['work', 'holidays'], isOwnBreak })).toHaveLength(20_001);
    });
});
