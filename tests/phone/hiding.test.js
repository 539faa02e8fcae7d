import * as fc from 'fast-check';

import { refresh } from '@entities/agenda/refresh';
import { scopesFor } from '@entities/plan/selection';
import { nextFreeStart } from '@features/book-break/draft';
import { allowBreaksDuring, hideEvent, unhide } from '@features/hide-event/hide';
import { listSelections, lookUpSelections } from '@features/review-selections/selection-list';

import { choose, days, feed, install, launch, pending, scores } from '../support/agenda';
import { bridge, calendarApp, disk, IS_IOS, newPhone, settings } from '../support/device';
import { at, clockOf, during } from '../support/times';

async function hide(agenda, title, { scope = 'one', day = 0 } = {}) {
    const { events, dayLong, frame } = days(agenda)[day];
    const event = [...events, ...dayLong].find(candidate => candidate.title === title);
    const outcome = hideEvent(agenda, event, scope, frame.date);
    await outcome.saving;
    return outcome;
}

const installAndHide = async (title, options) => hide(await install(), title, options);
const shownAfterRestart = async () => feed(await launch()).flat();
const goToDay = day => jest.setSystemTime(at('07:00', day));
async function listed(agenda) {
    const hides = Object.values(agenda.store.get().saved.hides);
    const unknown = listSelections(agenda.store.get(), hides, {}).filter(({ event }) => event === 'searching');
    return listSelections(
        agenda.store.get(),
        hides,
        await lookUpSelections(
            agenda,
            unknown.map(({ selection }) => selection)
        )
    );
}

describe('hiding', () => {
    test('changes the plan at once, with no calendar call, and stores no title', async () => {
        calendarApp.add('Secret call', '09:00-12:00');
        const agenda = await install();
        bridge.reset();
        expect((await hide(agenda, 'Secret call')).message).toBe('Hidden. Score 45 → 0.');
        expect(days(agenda)[0]).toMatchObject({ events: [], hidden: [{}], suggestions: [], breakdown: [] });
        expect([...new Set(bridge.calls)]).toEqual(['sql']);
        expect(disk.bytes().toString('latin1')).not.toMatch(/secret|example\.com/i);
    });

    test('and then unhiding restores any plan exactly, and neither reaches the calendar', async () => {
        const event = fc.tuple(fc.constantFrom('Call', 'Focus', 'Lunch'), fc.nat(60), fc.nat(18), fc.boolean());
        const calendar = fc.array(event, { minLength: 1, maxLength: 12 });
        const property = fc.asyncProperty(
            calendar,
            fc.nat(),
            fc.constantFrom('one', 'series', 'title'),
            async (events, pick, scope) => {
                await newPhone();
                for (const [title, from, length, repeats] of events)
                    (repeats ? calendarApp.addSeries : calendarApp.add)(
                        title,
                        `8:${from * 10}-8:${(from + length) * 10}`,
                        repeats ? [0, 1, 2] : {}
                    );
                const agenda = await install();
                const before = days(agenda);
                bridge.reset();
                const { hideId, saving } = hideEvent(
                    agenda,
                    before[0].events[pick % before[0].events.length],
                    scope,
                    ''
                );
                await saving;
                expect(days(agenda)[0].hidden.length).toBeGreaterThan(0);
                await unhide(agenda, [hideId]).saving;
                expect(days(agenda)).toEqual(before);
                expect([...new Set(bridge.calls)]).toEqual(['sql']);
            }
        );
        await fc.assert(property, { seed: 1, numRuns: 40 });
    });

    test('says why when the score rises', async () => {
        calendarApp.add('Admin', '08:00-10:30');
        calendarApp.add('Lunch', '10:30-11:00');
        calendarApp.add('Admin', '11:00-13:30');
        expect((await installAndHide('Lunch')).message).toMatch(
            /^Hidden\. Score 43 → 55\. It rose because one long run/
        );
    });

    test('brings the event back when saving fails', async () => {
        calendarApp.add('Call', '09:00-12:00');
        const agenda = await install();
        bridge.failEvery('sql');
        await expect(hide(agenda, 'Call')).rejects.toThrow();
        expect(scores(agenda)).toEqual([45, 0, 0]);
    });

    test('keeps the time closed to breaks until they are allowed during it', async () => {
        calendarApp.add('Working hours', '08:00-13:00');
        calendarApp.add('Call', '09:00-12:00');
        const agenda = await install();
        const { hideId } = await hide(agenda, 'Working hours');
        const starts = () => pending(agenda).map(({ start }) => clockOf(start));
        expect(starts()).toEqual(['13:00']);
        expect(clockOf(nextFreeStart(agenda.store.get(), 5))).toBe('13:05');
        await allowBreaksDuring(agenda, hideId, true);
        expect(starts()).toEqual(['08:50', '12:00']);
    });

    test('covers copies on other calendars, but only that occurrence', async () => {
        calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1]);
        calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1], { calendarId: calendarApp.addCalendar('Home').id });
        await installAndHide('Lunch');
        expect(feed(await launch())).toEqual([[], ['12:00 Lunch'], []]);
    });

    test.each(['series', 'title'])(
        'by %s absorbs a narrower hide and its “free then”, and Undo brings that back',
        async scope => {
            calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1, 2]);
            const agenda = await install();
            await allowBreaksDuring(agenda, (await hide(agenda, 'Lunch')).hideId, true);
            const before = disk.records('hides');
            await (await hide(agenda, 'Lunch', { scope, day: 1 })).undo();
            expect(disk.records('hides')).toEqual(before);

            const { hideId } = await hide(agenda, 'Lunch', { scope, day: 1 });
            expect(disk.records('hides')).toMatchObject([{ scope, allowBreaks: false }]);
            expect(unhide(agenda, [hideId]).message).toBe('3 events back in your feed.');
            expect(feed(agenda).flat()).toHaveLength(3);
        }
    );

    test('by title covers later events on any calendar, follows the title alone, and spares the app’s breaks', async () => {
        const first = calendarApp.add('Lunch', '12:00-13:00');
        const home = calendarApp.addCalendar('Home');
        await installAndHide('Lunch', { scope: 'title' });
        calendarApp.add(' LUNCH', '13:00-13:30', { day: 1, calendarId: home.id });
        calendarApp.edit(first, { title: 'Lunch meeting' });
        expect(await shownAfterRestart()).toEqual(['12:00 Lunch meeting']);
        expect(disk.records('hides')).toMatchObject([{ anchors: [{ calendarId: home.id }] }]);
        expect(disk.bytes().toString('latin1')).not.toMatch(/lunch/i);
    });

    test('and unhiding a deleted event claims no return', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        const { hideId } = await installAndHide('Dentist');
        calendarApp.remove(row);
        expect(unhide(await launch(), [hideId]).message).toBe('Unhidden. Nothing changes in the days shown.');
    });

    test('knows a series that a Turkish phone reports with no rule', async () => {
        calendarApp.turkish = true;
        const [first] = calendarApp.addSeries('Standup', '09:00-09:15', [0, 1]);
        const agenda = await install();
        expect(scopesFor(days(agenda)[0].events[0])).toContain('series');
        await hide(agenda, 'Standup');
        calendarApp.remove(first);
        expect(await shownAfterRestart()).toEqual(['09:00 Standup']);
    });
});

describe('a hidden event stays hidden after', () => {
    const EDITS = {
        'a restart': () => undefined,
        'a rename': row => calendarApp.edit(row, { title: `${row.title} again` }),
        'a move': row => calendarApp.edit(row, { start: row.start + 3_600_000, end: row.end + 3_600_000 }),
        'a move to another calendar': row => calendarApp.edit(row, { calendarId: calendarApp.calendars[1].id }),
        'a resync': () => calendarApp.resync(),
        'a change of zone': () => (settings.timeZone = 'Asia/Tokyo'),
    };

    beforeEach(() => calendarApp.addCalendar('Home'));

    test.each(Object.keys(EDITS))('%s', async edit => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        calendarApp.add('Dentist', '14:00-15:00');
        await installAndHide('Dentist');
        EDITS[edit](row);
        expect(await shownAfterRestart()).toEqual(['14:00 Dentist']);
    });

    test('all of those, one after another', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        for (const edit of [...Object.values(EDITS), ...Object.values(EDITS).reverse()]) {
            edit(row);
            expect(await shownAfterRestart()).toEqual([]);
        }
    });

    test('a move out of the three days and back', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.edit(row, during('11:00-12:00', 9));
        await launch();
        calendarApp.edit(row, during('16:00-17:00', 1));
        expect(await shownAfterRestart()).toEqual([]);
    });

    test('a move out of the three days, and the days catching up with it', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.edit(row, during('11:00-12:00', 9));
        goToDay(5);
        await launch();
        goToDay(9);
        expect(await shownAfterRestart()).toEqual([]);
    });

    test('its calendar is switched off, resynced and switched on', async () => {
        calendarApp.add('Dentist', '09:00-10:00');
        const agenda = await install();
        await hide(agenda, 'Dentist');
        await choose(agenda, 'Work', false);
        calendarApp.resync();
        await refresh(agenda);
        await choose(agenda, 'Work', true);
        expect(days(agenda)[0]).toMatchObject({ events: [], hidden: [{}] });
    });

    test('a change of zone, for an all-day event', async () => {
        calendarApp.addAllDay('Birthday', 1);
        await installAndHide('Birthday', { day: 1 });
        settings.timeZone = 'America/Los_Angeles';
        calendarApp.resync();
        expect(await shownAfterRestart()).toEqual([]);
    });

    test.each([
        ['is renamed', row => calendarApp.edit(row, { title: 'Team lunch' }), true],
        ['is resynced', () => calendarApp.resync(), true],
        // Android reports no original time for a moved occurrence.
        ['is moved', row => calendarApp.edit(row, during('15:00-16:00')), IS_IOS],
        ['is moved and given a new id', row => calendarApp.edit(row, { ...during('15:00-16:00'), id: 'new' }), IS_IOS],
    ])('its occurrence of a series %s, where the phone allows', async (_, edit, kept) => {
        const [today] = calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1]);
        await installAndHide('Lunch');
        edit(today);
        expect(feed(await launch())).toEqual([kept ? [] : ['15:00 Lunch'], ['12:00 Lunch'], []]);
    });

    test('a rename and a move at once, on iOS only', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.edit(row, { title: 'Doctor', ...during('15:00-16:00') });
        expect(await shownAfterRestart()).toEqual(IS_IOS ? [] : ['15:00 Doctor']);
    });
});

describe('where the phone gives nothing to go by, the event comes back after', () => {
    test('a resync and a rename at once', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.resync();
        calendarApp.edit(row, { title: 'Doctor' });
        expect(await shownAfterRestart()).toEqual(['09:00 Doctor']);
    });

    test('a new time for the series of one hidden occurrence', async () => {
        const [row] = calendarApp.addSeries('Lunch', '12:00-13:00', [0]);
        await installAndHide('Lunch');
        Object.assign(row, during('13:00-14:00'), { originalStart: at('13:00') });
        expect(await shownAfterRestart()).toEqual(['13:00 Lunch']);
    });

    test('a hidden series is split', async () => {
        const [, later] = calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1]);
        await installAndHide('Lunch', { scope: 'series' });
        calendarApp.remove(later);
        calendarApp.addSeries('Lunch', '13:00-14:00', [1]);
        expect(await shownAfterRestart()).toEqual(['13:00 Lunch']);
    });
});

describe('a hide never catches', () => {
    test.each([
        ['another time and title', 'Call', '15:00-16:00'],
        ['the same start but another title and length', 'Call', '09:00-11:00'],
    ])('a new event that reuses the id, with %s', async (_, title, range) => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.remove(row);
        calendarApp.add(title, range, { id: row.id });
        expect(await shownAfterRestart()).toEqual([`${range.slice(0, 5)} ${title}`]);
    });

    test('an event that a resync gave the hidden one’s id', async () => {
        const [first, second] = [calendarApp.add('Call', '09:00-10:00'), calendarApp.add('Call', '14:00-15:00')];
        await installAndHide('Call');
        [first.id, second.id] = [second.id, first.id];
        expect(await shownAfterRestart()).toEqual(['14:00 Call']);
    });

    test.each([false, true])('next week’s event with the same title and time (after a resync: %s)', async resync => {
        calendarApp.add('Dentist', '09:00-10:00');
        calendarApp.add('Dentist', '09:00-10:00', { day: 7 });
        calendarApp.addSeries('Lunch', '12:00-13:00', [0, 7]);
        const agenda = await install();
        await hide(agenda, 'Dentist');
        await hide(agenda, 'Lunch');
        if (resync) calendarApp.resync();
        goToDay(7);
        expect(await shownAfterRestart()).toEqual(['09:00 Dentist', '12:00 Lunch']);
    });

    test('another series with the same title', async () => {
        calendarApp.addSeries('1:1', '09:00-09:30', [0, 7]);
        calendarApp.addSeries('1:1', '15:00-15:30', [1, 4]);
        await installAndHide('1:1', { scope: 'series' });
        goToDay(3);
        expect(await shownAfterRestart()).toEqual(['15:00 1:1']);
    });
});

describe('all repeats stay hidden a week later, after', () => {
    test.each([
        ['no change', () => undefined],
        ['a resync', () => calendarApp.resync()],
        ['a rename of the series', rows => rows.forEach(row => (row.title = 'Break'))],
        [
            'a new time for the series',
            rows => rows.forEach((row, week) => Object.assign(row, during('13:00-14:00', week * 7))),
        ],
        ['a rename of the occurrence that was hidden', rows => calendarApp.edit(rows[0], { title: 'Team lunch' })],
        [
            'a rename of the series, with that occurrence deleted',
            rows => {
                rows.forEach(row => (row.title = 'Break'));
                calendarApp.remove(rows[0]);
            },
        ],
        ['a move of one occurrence', rows => calendarApp.edit(rows[1], during('16:00-17:00', 7))],
    ])('%s', async (_, edit) => {
        const rows = calendarApp.addSeries('Lunch', '12:00-13:00', [0, 7, 14]);
        await installAndHide('Lunch', { scope: 'series' });
        edit(rows);
        goToDay(7);
        expect(await shownAfterRestart()).toEqual([]);
        goToDay(14);
        expect(await shownAfterRestart()).toEqual([]);
    });

    test.each([
        ['a one-off', row => Object.assign(row, { id: 'new', repeats: false, createdAt: 1 })],
        ['an edit with a new id', row => calendarApp.edit(row, IS_IOS ? { id: 'new', createdAt: 1 } : {})],
    ])('that occurrence is replaced by %s', async (_, replace) => {
        const rows = calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1, 7]);
        await installAndHide('Lunch', { scope: 'series' });
        replace(rows[0]);
        expect([await shownAfterRestart(), await shownAfterRestart()]).toEqual([[], []]);
        goToDay(7);
        expect(await shownAfterRestart()).toEqual([]);
    });

    test('one occurrence is renamed, and later deleted', async () => {
        const rows = calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1, 7]);
        await installAndHide('Lunch', { scope: 'series' });
        calendarApp.edit(rows[0], { title: 'Team lunch' });
        await launch();
        calendarApp.remove(rows[0]);
        goToDay(7);
        expect(await shownAfterRestart()).toEqual([]);
    });

    test.each([false, true])('they were hidden from an occurrence with its own title (resynced: %s)', async resync => {
        const rows = calendarApp.addSeries('Lunch', '12:00-13:00', resync ? [0, 1, 7] : [0, 7]);
        calendarApp.edit(rows[0], { title: 'Team lunch' });
        await installAndHide('Team lunch', { scope: 'series' });
        if (resync) {
            calendarApp.resync();
            await launch();
        }
        goToDay(7);
        expect(await shownAfterRestart()).toEqual([]);
    });

    test('and a lookalike costs one extra listing a launch, even when the series is gone', async () => {
        const rows = calendarApp.addSeries('1:1', '09:00-09:30', [0]);
        calendarApp.addSeries('1:1', '15:00-15:30', [4]);
        await installAndHide('1:1', { scope: 'series' });
        calendarApp.remove(...rows);
        goToDay(3);
        const agenda = await launch();
        bridge.reset();
        await refresh(agenda);
        expect(bridge.count('listEvents')).toBe(1);
    });
});

describe('the list of hidden events', () => {
    test('looks up an event outside the three days, or on a calendar that is off', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        calendarApp.add('Gym', '11:00-12:00', { calendarId: calendarApp.addCalendar('Home').id });
        const agenda = await install();
        await hide(agenda, 'Dentist');
        await hide(agenda, 'Gym');
        calendarApp.edit(row, during('09:00-10:00', 9));
        await choose(agenda, 'Home', false);
        expect(await listed(agenda)).toMatchObject([
            { event: { title: 'Gym' }, calendars: 'Home' },
            { event: { title: 'Dentist' }, calendars: 'Work', when: { start: at('09:00', 9) / 60_000 } },
        ]);
    });

    test('keeps an entry whose event is gone, and drops it once it is past', async () => {
        const row = calendarApp.add('Dentist', '09:00-10:00');
        await installAndHide('Dentist');
        calendarApp.remove(row);
        expect(await listed(await launch())).toMatchObject([{ event: 'not-found', calendars: 'Work' }]);
        goToDay(1);
        expect(await listed(await launch())).toEqual([]);
    });
});
