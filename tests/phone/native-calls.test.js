import { refresh, refreshChanges } from '@entities/agenda/refresh';

import { acceptAll, booked, feed, install, withTimePassing } from '../support/agenda';
import { bridge, calendarApp, USER } from '../support/device';
import { at, during } from '../support/times';

const DECLINED = { guests: [{ email: USER, status: 'declined' }] };

function addEvenings(count) {
    for (let index = 0; index < count; index++)
        calendarApp.add(`Errand ${index}`, '21:00-21:30', { day: index % 3, createdAt: null });
}

test('the two-minute reread asks only about new and changed events, and changes no row', async () => {
    addEvenings(30);
    const agenda = await install();
    const { reading, saved } = agenda.store.get();
    bridge.reset();
    jest.setSystemTime(at('07:02'));
    await refreshChanges(agenda);
    expect(bridge.calls).toEqual(['getPermissions', 'getCalendars', 'listEvents']);
    expect([agenda.store.get().reading === reading, agenda.store.get().saved === saved]).toEqual([true, true]);

    calendarApp.edit(calendarApp.rows[0], during('22:00-22:30'));
    calendarApp.add('New', '10:00-11:00');
    await refreshChanges(agenda);
    expect(bridge.count('getAttendees')).toBe(2);
});

test('a full refresh checks everyone, once for each series', async () => {
    const rows = calendarApp.addSeries('Standup', '09:00-09:15', [0, 1, 2]);
    addEvenings(2);
    const agenda = await install();
    rows.forEach(row => Object.assign(row, DECLINED));
    bridge.reset();
    await refresh(agenda);
    expect([bridge.count('getAttendees'), feed(agenda).flat().length]).toEqual([3, 2]);
});

test('a write interrupts a reread, which then checks the rest', async () => {
    calendarApp.add('Call', '09:00-12:00');
    addEvenings(300);
    const agenda = await install();
    bridge.reset();
    bridge.latencyMs = 20;
    const rereading = refresh(agenda);
    await jest.advanceTimersByTimeAsync(200);
    await withTimePassing(acceptAll(agenda));
    expect(booked()).toHaveLength(2);
    expect(bridge.count('getAttendees')).toBeLessThan(10);
    await withTimePassing(rereading);
    expect(bridge.count('getAttendees')).toBe(301);
});

test('a write asks again about a declined event over its slot, and no other', async () => {
    calendarApp.add('Deep work', '09:00-11:00');
    const over = calendarApp.add('Review', '11:00-11:30', DECLINED);
    calendarApp.add('Party', '18:00-19:00', DECLINED);
    const agenda = await install();
    over.guests = [{ email: USER }];
    bridge.reset();
    await acceptAll(agenda);
    expect([booked(), bridge.count('getAttendees')]).toEqual([[], 1]);
});
