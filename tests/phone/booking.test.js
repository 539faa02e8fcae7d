import { refresh } from '@entities/agenda/refresh';
import { findSession } from '@entities/training/sessions';
import { acceptSuggestions, dismissSuggestions } from '@features/accept-suggestions/accept';
import { bookNextFreeSlot, saveDraft } from '@features/book-break/draft';
import { undoChanges } from '@features/book-break/write-break';
import { chooseWriteCalendar } from '@features/choose-calendars/choose-calendars';

import { acceptAll, booked, choose, days, install, launch, links, pending } from '../support/agenda';
import { bridge, calendarApp, disk, newPhone } from '../support/device';
import { at, clockOf, during, minuteAt } from '../support/times';

const FIVE = [
    '08:50 ↻ Focus break',
    '12:00 ↻ Breathing reset',
    '08:50 ↻ Focus break',
    '15:00 ↻ Breathing reset',
    '16:00 ↻ Box breathing',
];

const offered = agenda => pending(agenda).map(({ start }) => clockOf(start));

function withFiveSuggestions() {
    calendarApp.add('Call', '09:00-12:00');
    calendarApp.add('Planning meeting', '09:00-15:00', { day: 1 });
    return install();
}

async function withOneBreak() {
    calendarApp.add('Deep work', '09:00-11:00');
    const agenda = await install();
    const { done: added } = await acceptAll(agenda);
    return { agenda, added, row: calendarApp.breaks()[0] };
}

describe('accepting', () => {
    test('writes the symbol, the load line, the marker, the zone and no alarm', async () => {
        const { agenda, row } = await withOneBreak();
        expect(row).toMatchObject({
            title: '↻ Breathing reset',
            calendarId: calendarApp.work.id,
            ...during('11:00-11:05'),
        });
        expect(row.notes).toMatch(/^Load: recovery\n.*\[cwp1\/[\w-]+\/breathing_reset\/recovery\/.*\]$/);
        expect(row.options).toEqual({ timeZone: 'Europe/London', availability: 'busy' });
        expect(disk.records('links')).toMatchObject([{ calendarEventId: row.id, type: 'breathing_reset' }]);
        expect(pending(agenda)).toEqual([]);
    });

    test('writes nothing into a slot that has been taken, and gives the new place', async () => {
        calendarApp.add('Deep work', '09:00-11:00');
        const agenda = await install();
        calendarApp.add('Errand', '11:00-11:30');
        const { done: added, overtaken } = await acceptAll(agenda);
        expect([added, booked()]).toEqual([[], []]);
        expect(clockOf(overtaken[0].replacement.start)).toBe('11:30');
    });

    test('writes nothing into a slot that has passed', async () => {
        calendarApp.add('Deep work', '09:00-11:00');
        const agenda = await install();
        jest.setSystemTime(at('11:02'));
        const { overtaken } = await acceptAll(agenda);
        expect(booked()).toEqual([]);
        expect(clockOf(overtaken[0].replacement.start)).toBe('11:05');
    });

    test('leaves the third of five pending when its write fails', async () => {
        const agenda = await withFiveSuggestions();
        const third = pending(agenda)[2];
        bridge.failNth('createEvent', 3);
        const { done: added, failed } = await acceptAll(agenda);
        expect([added.length, failed, pending(agenda)]).toEqual([4, [third], [third]]);
    });

    test('refuses when no calendar takes writes', async () => {
        calendarApp.work.writable = false;
        await expect(acceptAll(await withFiveSuggestions())).rejects.toThrow(
            'None of your calendars accepts new events.'
        );
    });
});

describe('each break lands exactly once', () => {
    test('after a double tap during a refresh', async () => {
        const agenda = await withFiveSuggestions();
        const [, , second] = await Promise.all([refresh(agenda), acceptAll(agenda), acceptAll(agenda)]);
        expect(booked()).toEqual(FIVE);
        expect(second).toEqual({ done: [], failed: [], overtaken: [] });
    });

    test.each(['refuse', 'lose-answer', 'die'])(
        'when each call of Accept All in turn meets a fault: %s',
        async kind => {
            const healthy = await withFiveSuggestions();
            bridge.reset();
            await acceptAll(healthy);
            const callCount = bridge.calls.length;
            expect(bridge.calls).toEqual(expect.arrayContaining(['listEvents', 'createEvent', 'sql']));

            for (let failing = 1; failing <= callCount; failing++) {
                await newPhone();
                const first = await withFiveSuggestions();
                const own = calendarApp.ownEvents();
                bridge.reset();
                bridge.fault = (_, number) => number === failing && kind;
                await acceptAll(first).catch(() => undefined);
                const second = await launch();
                await acceptAll(second);
                expect({ failing, booked: booked(), own: calendarApp.ownEvents() }).toEqual({
                    failing,
                    booked: FIVE,
                    own,
                });
                expect(
                    disk
                        .records('links')
                        .map(link => link.calendarEventId)
                        .sort()
                ).toEqual(
                    calendarApp
                        .breaks()
                        .map(({ id }) => id)
                        .sort()
                );
            }
        }
    );

    test('on a write calendar that isn’t being read, also after a reinstall', async () => {
        const { id } = calendarApp.addCalendar('Breaks');
        const agenda = await withFiveSuggestions();
        await choose(agenda, 'Breaks', false);
        await chooseWriteCalendar(agenda, agenda.store.get().calendars[1]);
        await acceptAll(agenda);
        expect(calendarApp.breaks().map(row => row.calendarId)).toEqual(Array(5).fill(id));

        await disk.reset();
        const reinstalled = await launch();
        await choose(reinstalled, 'Work', true);
        await chooseWriteCalendar(reinstalled, reinstalled.store.get().calendars[1]);
        expect([pending(reinstalled), links(reinstalled).length]).toEqual([[], 5]);
    });
});

describe('undo', () => {
    test('deletes the break and offers it again, even after a resync', async () => {
        const { agenda, added } = await withOneBreak();
        calendarApp.resync();
        await undoChanges(agenda, added);
        expect([booked(), links(agenda), offered(agenda)]).toEqual([[], [], ['11:00']]);
    });

    test.each([
        ['strips', () => null],
        ['rewraps', notes => notes.replace(/.{20}/g, '$&\r\n ')],
        ['cuts', notes => notes.slice(0, -12)],
    ])('deletes a break whose notes a server %s', async (_, spoil) => {
        const { agenda, added, row } = await withOneBreak();
        calendarApp.edit(row, { notes: spoil(row.notes) });
        await undoChanges(agenda, added);
        expect([booked(), offered(agenda)]).toEqual([[], ['11:00']]);
    });

    test.each([
        ['edited', row => row],
        ['copied', row => calendarApp.insert({ ...row, id: 'copy' })],
    ])('leaves a break that was %s into the user’s own meeting', async (_, pick) => {
        const { agenda, added, row } = await withOneBreak();
        const meeting = pick(row);
        calendarApp.edit(meeting, { title: 'Client meeting', ...during('14:00-17:00') });
        await undoChanges(agenda, added);
        expect(booked()).toEqual(['14:00 Client meeting']);
        expect(days(agenda)[0].load.meetingMinutes).toBe(180);
    });

    test('never deletes an event that took over the break’s id', async () => {
        const { agenda, added, row } = await withOneBreak();
        calendarApp.remove(row);
        calendarApp.add('Interview', '15:00-16:00', { id: row.id });
        await undoChanges(agenda, added).catch(() => undefined);
        expect(calendarApp.ownEvents().map(({ title }) => title)).toEqual(['Deep work', 'Interview']);
    });

    test('brings back a dismissal, which otherwise outlasts the clock and a restart', async () => {
        calendarApp.add('Deep work', '09:00-11:00');
        const first = await install();
        const { saving, undo } = dismissSuggestions(first, pending(first));
        await saving;
        jest.setSystemTime(at('11:02'));
        expect(offered(await launch())).toEqual([]);
        await undo();
        expect(offered(await launch())).toEqual(['11:05']);
    });
});

describe('a link', () => {
    test('goes when its event is deleted outside the app, which counts as a dismissal', async () => {
        const { agenda, row } = await withOneBreak();
        calendarApp.remove(row);
        await refresh(agenda);
        expect([disk.records('links'), pending(agenda)]).toEqual([[], []]);
    });

    test.each([
        ['within the day', 0],
        ['out of the three days', 9],
    ])('follows a move %s', async (_, day) => {
        const { agenda, row } = await withOneBreak();
        calendarApp.edit(row, during('11:30-11:35', day));
        await refresh(agenda);
        expect(links(agenda)).toMatchObject([{ start: minuteAt('11:30', day) }]);
    });

    test.each([
        ['the listing fails', () => bridge.failEvery('listEvents')],
        ['access is withdrawn', () => (calendarApp.access = 'denied')],
        ['its calendar is deselected', agenda => choose(agenda, 'Work', false)],
        ['its day has passed', () => jest.setSystemTime(at('07:00', 5))],
        ['a resync replaces its id', () => calendarApp.resync()],
        ['its account drops out', () => Object.assign(calendarApp, { calendars: [], rows: [] })],
        ['a server clears its notes', (_, row) => calendarApp.edit(row, { notes: null })],
        [
            'it is out of sight and the lookup fails',
            (_, row) => {
                calendarApp.edit(row, during('11:00-11:05', 9));
                bridge.failEvery('getEvent');
            },
        ],
    ])('stays when %s', async (_, happen) => {
        const { agenda, row } = await withOneBreak();
        await happen(agenda, row);
        await refresh(agenda);
        expect([disk.records('links').length, disk.records('dismissals')]).toEqual([1, []]);
    });
});

describe('adding by hand', () => {
    const draftOf = fields => ({
        ref: 'draft',
        type: 'focus_break',
        sessionId: null,
        loadTag: 'recovery',
        start: minuteAt('14:00'),
        minutes: 10,
        calendarId: calendarApp.work.id,
        ...fields,
    });

    test.each([
        [{ start: minuteAt('07:00') }, 'start'],
        [{ minutes: 0 }, 'minutes'],
        [{ minutes: 61 }, 'minutes'],
        [{ calendarId: 'gone' }, 'calendarId'],
    ])('refuses %j', async (fields, field) => {
        const { errors } = await saveDraft(await install(), draftOf(fields), null);
        expect([Object.keys(errors), booked()]).toEqual([[field], []]);
    });

    test('checks the start against the clock at the moment of saving', async () => {
        const agenda = await install();
        jest.setSystemTime(at('14:00'));
        expect(await saveDraft(agenda, draftOf(), null)).toEqual({
            errors: { start: 'Pick a start time in the future.' },
        });
    });

    test('stops for a clash that the user hasn’t seen', async () => {
        const agenda = await install();
        calendarApp.add('Call', '14:00-15:00');
        expect((await saveDraft(agenda, draftOf(), null)).errors.start).toMatch('just been taken');
    });

    test('writes once when a write that landed is retried', async () => {
        const agenda = await install();
        bridge.failNth('createEvent', 1, 'lose-answer');
        await saveDraft(agenda, draftOf(), null).catch(() => undefined);
        await saveDraft(agenda, draftOf(), null);
        expect(booked()).toEqual(['14:00 ↻ Focus break']);
    });

    test('scores a break tagged high as admin', async () => {
        const agenda = await install();
        await saveDraft(agenda, draftOf({ loadTag: 'high', minutes: 60 }), null);
        expect(calendarApp.breaks()).toMatchObject([
            { title: '● Focus break', notes: expect.stringMatching(/^Load: high\n/) },
        ]);
        expect(days(agenda)[0].load.score).toBe(5);
    });

    test('one tap books the next free slot, and moves no suggestion', async () => {
        calendarApp.add('Deep work', '08:00-11:00');
        const agenda = await install();
        const before = pending(agenda);
        await bookNextFreeSlot(agenda, findSession('box-breathing'));
        expect([booked(), pending(agenda)]).toEqual([['11:05 ↻ Box breathing'], before]);
        await acceptSuggestions(agenda, before);
        expect(booked()).toHaveLength(2);
    });
});
