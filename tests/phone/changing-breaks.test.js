import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { refresh } from '@entities/agenda/refresh';
import { saveDraft } from '@features/book-break/draft';
import { undoChanges } from '@features/book-break/write-break';
import { removeBreaks, removeStaleBreaks } from '@features/change-break/change-break';
import { chooseWriteCalendar } from '@features/choose-calendars/choose-calendars';
import { overlaps } from '@shared/lib/time/minutes';

import { acceptAll, booked, days, install, launch, pending, stale, withTimePassing } from '../support/agenda';
import { bridge, calendarApp, disk, newPhone } from '../support/device';
import { clockOf, during, minuteAt } from '../support/times';
const FOUR = ['08:50 ↻ Focus break', '12:00 ↻ Breathing reset', '15:30 ↻ Breathing reset', '16:05 ↻ Box breathing'];
const breakAt = (agenda, clock) =>
    days(agenda)[1].events.find(event => event.booking && clockOf(event.start) === clock);
const offered = agenda => pending(agenda).map(({ start }) => clockOf(start));
const staleEvents = agenda => stale(agenda).map(({ event }) => event);

async function withFourBreaks() {
    calendarApp.add('Call', '09:00-12:00', { day: 1 });
    calendarApp.add('Call', '13:00-15:30', { day: 1 });
    const agenda = await install();
    await acceptAll(agenda);
    return agenda;
}

async function withClash() {
    const agenda = await withFourBreaks();
    calendarApp.add('Call', '16:00-16:30', { day: 1 });
    await refresh(agenda);
    return agenda;
}

describe('moving', () => {
    test('changes the same event, keeps what the user added to it, and can be undone', async () => {
        const agenda = await withFourBreaks();
        const row = calendarApp.breaks()[1];
        Object.assign(row, { title: '↻ Breathe!', notes: `Open the window\n${row.notes}` });
        const before = { ...row };
        calendarApp.edit(calendarApp.rows[0], during('09:00-12:15', 1));
        await refresh(agenda);
        const { done } = await acceptAll(agenda);
        expect(calendarApp.breaks()[1]).toBe(row);
        expect(row).toMatchObject({
            ...during('12:15-12:20', 1),
            title: '↻ Breathe!',
            notes: expect.stringMatching(`^Open the window\n.*\n.*_${minuteAt('12:15', 1)}]$`),
        });
        expect([stale(agenda), pending(agenda)]).toEqual([[], []]);
        await undoChanges(agenda, done);
        expect(row).toEqual(before);
    });

    test('by hand leaves its need met, and keeps a break that is moved to another day', async () => {
        const agenda = await withFourBreaks();
        const moveTo = (from, clock, day) => {
            const event = breakAt(agenda, from);
            return saveDraft(
                agenda,
                {
                    ...event.booking,
                    calendarId: calendarApp.work.id,
                    start: minuteAt(clock, day),
                    minutes: 5,
                    movesFrom: event.start,
                },
                null
            );
        };
        await moveTo('12:00', '18:00', 1);
        expect([stale(agenda), pending(agenda), booked().length]).toEqual([[], [], 4]);
        await moveTo('18:00', '18:00', 2);
        expect([stale(agenda), offered(agenda)]).toEqual([[], ['12:00']]);
    });
});

describe('a break that goes', () => {
    test.each([true, false])('dismisses nothing if it clashed (seen first: %s)', async seen => {
        const agenda = await withFourBreaks();
        calendarApp.add('Call', '16:00-16:30', { day: 1 });
        if (seen) await refresh(agenda);
        calendarApp.remove(calendarApp.breaks()[3]);
        await refresh(agenda);
        expect(offered(agenda)).toEqual(['16:30']);
    });

    test('dismisses the need that it met, and Undo brings back both', async () => {
        const agenda = await withFourBreaks();
        const { done } = await removeBreaks(agenda, [breakAt(agenda, '12:00')]);
        expect([booked().length, pending(agenda), disk.records('dismissals').length]).toEqual([3, [], 1]);
        await undoChanges(agenda, done);
        await undoChanges(agenda, done);
        expect([booked(), disk.records('dismissals')]).toEqual([FOUR, []]);
    });

    test('takes its identical twin with it, but not a copy at another time', async () => {
        const agenda = await withFourBreaks();
        const row = calendarApp.breaks()[1];
        calendarApp.insert({ ...row, id: 'twin' });
        calendarApp.insert({ ...row, id: 'copy', ...during('19:00-19:05', 1) });
        await removeBreaks(agenda, [breakAt(agenda, '12:00')]);
        expect(booked()).toEqual([FOUR[0], FOUR[2], FOUR[3], '19:00 ↻ Breathing reset']);
    });
});

test.each([false, true])('a repeating break is neither moved nor removed (on a Turkish phone: %s)', async turkish => {
    const agenda = await withClash();
    const row = Object.assign(calendarApp.breaks()[3], { repeats: true });
    calendarApp.insert({ ...row, ...during('16:05-16:10', 2) });
    calendarApp.turkish = turkish;
    const { failed } = await removeBreaks(agenda, [breakAt(agenda, '16:05')]);
    expect([failed[0].error.message, booked().length, pending(agenda)[0].moves]).toEqual([
        expect.stringMatching('repeats'),
        5,
        null,
    ]);
});

test('a break that is wanted again by the time of the tap is not removed as stale', async () => {
    const agenda = await withClash();
    calendarApp.rows.pop();
    await removeStaleBreaks(agenda, staleEvents(agenda));
    expect(booked()).toEqual(FOUR);
});

test('a break that version 1 wrote can be moved and removed', async () => {
    await disk.reset(readFileSync('tests/fixtures/version-1.db'));
    const call = calendarApp.add('Call', '09:00-12:00');
    const notes =
        'Load: recovery\nAdded by Calendar Wellness Planner [cwp1/1eb6007c-9371-4452-91a9-f0c46a7e5d08/breathing_reset/recovery/cyclic-sighing/2027-02-09_breathing_reset_30036240]';
    calendarApp.add('↻ Breathing reset', '12:00-12:05', { id: '8', notes, writtenByApp: true });
    const home = calendarApp.addCalendar('Home');
    const agenda = await launch();
    await chooseWriteCalendar(agenda, home);
    calendarApp.edit(call, during('09:00-12:30'));
    await refresh(agenda);
    await acceptAll(agenda);
    expect(booked()).toEqual(['12:30 ↻ Breathing reset']);
    await removeBreaks(agenda, [days(agenda)[0].breaks[0].event]);
    expect(booked()).toEqual([]);
});

describe.each(['refuse', 'lose-answer', 'die', 'hang', 'late'])('when each call in turn meets a fault (%s)', kind => {
    const MOVED = [...FOUR.slice(0, 3), '16:30 ↻ Box breathing'];
    test.each([
        ['Move', acceptAll, MOVED],
        ['Remove', agenda => removeStaleBreaks(agenda, staleEvents(agenda)), FOUR.slice(0, 3)],
    ])('%s happens whole or not at all, says which, and works when tried again', async (_, write, expected) => {
        const healthy = await withClash();
        bridge.reset();
        await write(healthy);
        const calls = [...bridge.calls];
        expect(booked()).toEqual(expected);

        for (const [index, name] of calls.entries()) {
            // The database has no deadline, and SQLite never reports a commit that landed as failed.
            if (name === 'sql' && kind !== 'refuse' && kind !== 'die') continue;
            await newPhone();
            const agenda = await withClash();
            const own = calendarApp.ownEvents();
            bridge.reset();
            bridge.fault = (__, number) => number === index + 1 && kind;
            const outcome = await withTimePassing(write(agenda)).catch(() => ({ done: [] }));
            expect({ index, booked: booked() }).toEqual({ index, booked: outcome.done.length > 0 ? expected : FOUR });
            bridge.landLateCalls();
            await jest.advanceTimersByTimeAsync(1000);
            await write(await launch());
            expect({
                index,
                booked: booked(),
                own: calendarApp.ownEvents(),
                dismissals: disk.records('dismissals'),
            }).toEqual({ index, booked: expected, own, dismissals: [] });
        }
    });
});

test('after any edits, Accept All and removing what is stale leave a clean day and the user’s events as they were', async () => {
    const meeting = fc.tuple(
        fc.constantFrom('Call', 'Focus', 'Errand'),
        fc.nat(2),
        fc.nat(72),
        fc.integer({ min: 1, max: 24 })
    );
    const meetings = fc.array(fc.noBias(meeting), { maxLength: 12, size: 'max' });
    const add = ([title, day, from, length]) =>
        calendarApp.add(title, `7:${from * 10}-7:${(from + length) * 10}`, { day });
    let moves = 0;
    const property = fc.asyncProperty(meetings, meetings, fc.nat(4095), async (first, added, keptMask) => {
        await newPhone();
        const rows = first.map(add);
        const agenda = await install();
        await acceptAll(agenda);
        calendarApp.remove(...rows.filter((_, index) => !((keptMask >> index) & 1)));
        added.forEach(add);
        const own = calendarApp.ownEvents();
        await refresh(agenda);
        moves += pending(agenda).filter(item => item.moves).length;

        for (let round = 0; round < 4 && pending(agenda).length + stale(agenda).length > 0; round++) {
            await acceptAll(agenda);
            await removeStaleBreaks(agenda, staleEvents(agenda));
        }
        const clashing = calendarApp
            .breaks()
            .filter(row => calendarApp.rows.some(other => other !== row && overlaps(row, other)));
        expect([clashing, pending(agenda), stale(agenda), calendarApp.ownEvents()]).toEqual([[], [], [], own]);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
    expect(moves).toBeGreaterThan(20);
});
