import { createPhoneServices } from '@app/services/phone-services';
import { openAgenda } from '@entities/agenda/agenda';
import { selectCalendarProblems } from '@entities/agenda/calendar-problems';
import { selectChosenIds } from '@entities/agenda/calendar-selectors';
import { selectEvents, selectIsComplete } from '@entities/agenda/plan-selectors';
import { refresh, refreshChanges } from '@entities/agenda/refresh';
import { newEventFor } from '@entities/break/marker';
import { findSession } from '@entities/training/sessions';
import { bookNextFreeSlot } from '@features/book-break/draft';
import { removeBreaks } from '@features/change-break/change-break';
import {
    calendarSettingChange,
    chooseCalendars,
    chooseWriteCalendar,
} from '@features/choose-calendars/choose-calendars';

import {
    acceptAll,
    booked,
    choose,
    days,
    feed,
    install,
    launch,
    links,
    pending,
    scores,
    stale,
    withTimePassing,
} from '../support/agenda';
import { bridge, calendarApp, disk, IS_IOS, USER } from '../support/device';
import { at, during } from '../support/times';

const problems = agenda => selectCalendarProblems(agenda.store.get()).map(({ kind, name }) => `${kind} ${name}`);
const isComplete = agenda => selectIsComplete(agenda.store.get());
const GUESTS = [{ email: USER }, { email: 'colleague@example.com' }];

describe('a chosen calendar', () => {
    beforeEach(() => {
        calendarApp.addCalendar('Home');
        calendarApp.add('Call', '09:00-17:00');
    });

    test('that leaves the phone is named, after a restart too, and counts again when it returns', async () => {
        await install();
        const [work] = calendarApp.calendars.splice(0, 1);
        const agenda = await launch();
        expect([problems(agenda), isComplete(agenda)]).toEqual([['missing Work'], false]);
        calendarApp.calendars.push(work);
        await refresh(agenda);
        expect([scores(agenda)[0], isComplete(agenda)]).toEqual([100, true]);
    });

    test('that is named after an address is remembered without the person', async () => {
        calendarApp.work.title = 'sam.smith@example.org';
        await install();
        calendarApp.calendars.shift();
        expect(problems(await launch())).toEqual(['missing …@example.org']);
        expect(disk.bytes().toString('latin1')).not.toContain('smith');
    });

    test('that leaves calls none of the booked breaks outdated or deleted', async () => {
        const agenda = await install();
        await chooseWriteCalendar(agenda, agenda.store.get().calendars[1]);
        await acceptAll(agenda);
        calendarApp.calendars.shift();
        await refresh(agenda);
        expect([stale(agenda), links(agenda).length]).toEqual([[], 3]);
    });

    test('that can’t be listed is named, keeps its last events, and doesn’t stop the others', async () => {
        const agenda = await install();
        calendarApp.add('Gym', '18:00-19:00', { calendarId: calendarApp.calendars[1].id });
        // Only Android rejects a malformed rule, so on iOS the same two calls are failed.
        calendarApp.add('Odd', '07:00-07:30', { malformedRule: true });
        bridge.reset();
        if (IS_IOS) bridge.fault = name => name === 'listEvents' && bridge.count(name) <= 2 && 'refuse';
        await refresh(agenda);
        expect([problems(agenda), feed(agenda)[0]]).toEqual([['failed Work'], ['09:00 Call', '18:00 Gym']]);
    });

    test('is read though a calendar that is off holds a malformed rule', async () => {
        const agenda = await install();
        await choose(agenda, 'Home', false);
        calendarApp.add('Odd', '07:00-07:30', { malformedRule: true, calendarId: calendarApp.calendars[1].id });
        await refresh(agenda);
        expect([scores(agenda)[0], isComplete(agenda)]).toEqual([100, true]);
    });
});

describe('two calendars with one name', () => {
    async function withTwins(secondChosen) {
        calendarApp.work.title = 'Calendar';
        const second = calendarApp.addCalendar('Calendar');
        calendarApp.add('Call', '09:00-17:00', { calendarId: second.id });
        const agenda = await install();
        await chooseCalendars(agenda, [agenda.store.get().calendars[1]], secondChosen);
        return agenda;
    }
    function replaceIds() {
        for (const calendar of calendarApp.calendars) calendar.id += '-new';
        for (const row of calendarApp.rows) row.calendarId += '-new';
    }

    test.each([
        [true, 1, 100],
        [false, 0, 0],
    ])('stay apart when one is missing for a read (the second chosen: %s)', async (chosen, missing, score) => {
        const agenda = await withTwins(chosen);
        const [gone] = calendarApp.calendars.splice(missing, 1);
        await refresh(agenda);
        expect([problems(agenda), feed(agenda).flat()]).toEqual([['missing Calendar'], []]);
        calendarApp.calendars.splice(missing, 0, gone);
        expect(scores(await launch())[0]).toBe(score);
    });

    test('both stay chosen when a resync replaces both ids', async () => {
        await withTwins(true);
        replaceIds();
        const agenda = await launch();
        expect([scores(agenda)[0], problems(agenda), selectChosenIds(agenda.store.get()).length]).toEqual([100, [], 2]);
    });

    test('make the app ask which was chosen, and one tap settles it', async () => {
        await withTwins(false);
        replaceIds();
        const agenda = await launch();
        expect([problems(agenda), selectChosenIds(agenda.store.get())]).toEqual([['ambiguous Calendar'], []]);
        await chooseCalendars(agenda, [agenda.store.get().calendars[0]], true);
        expect([problems(agenda), scores(agenda)[0]]).toEqual([[], 0]);
    });

    test('make the app ask which had a setting', async () => {
        const first = await withTwins(true);
        await first.save(calendarSettingChange(first.store.get(), calendarApp.work.id, 'personal'));
        replaceIds();
        const agenda = await launch();
        expect([problems(agenda), scores(agenda)[0]]).toEqual([['ambiguous-setting Calendar'], 100]);
    });
});

describe('when attendee calls fail', () => {
    beforeEach(() => {
        calendarApp.add('Review', '09:00-17:00', { guests: GUESTS });
        calendarApp.add('Party', '18:00-19:00', { guests: [{ email: USER, status: 'declined' }] });
    });

    test('what was last known stands, for an event that moved too', async () => {
        const agenda = await install();
        calendarApp.edit(calendarApp.rows[0], during('08:00-16:00'));
        bridge.failEvery('getAttendees');
        await refresh(agenda);
        expect([scores(agenda)[0], feed(agenda)[0], isComplete(agenda)]).toEqual([100, ['08:00 Review'], true]);
    });

    test('with nothing known, the read is incomplete until the next one works', async () => {
        await install();
        const agenda = await openAgenda(createPhoneServices());
        bridge.reset();
        bridge.failEvery('getAttendees', 'hang');
        await withTimePassing(refresh(agenda));
        expect([bridge.count('getAttendees'), selectEvents(agenda.store.get()).unchecked, isComplete(agenda)]).toEqual([
            1,
            2,
            false,
        ]);
        bridge.reset();
        await refreshChanges(agenda);
        expect([scores(agenda)[0], isComplete(agenda)]).toEqual([100, true]);
    });

    test('the cause is logged without the event’s text', async () => {
        const agenda = await install();
        jest.spyOn(agenda.services.calendar, 'getAttendance').mockRejectedValue(
            Object.assign(new Error('No guests for Review'), { code: 'ERR_ODD' })
        );
        await refresh(agenda);
        expect(console.info).toHaveBeenCalledWith('Reading attendees failed: Error ERR_ODD');
    });
});

describe('a call that never answers', () => {
    test.each(['getPermissions', 'getCalendars', 'listEvents'])(
        'fails the read (%s), changes nothing when it lands, and the next read works',
        async call => {
            const row = calendarApp.add('Call', '09:00-12:00');
            const agenda = await install();
            bridge.failNth(call, 1, 'late');
            await withTimePassing(refresh(agenda));
            expect([agenda.store.get().readError, Date.now()]).toEqual([
                'Your calendar didn’t answer.',
                at('07:00') + 15_000,
            ]);
            calendarApp.remove(row);
            await refresh(agenda);
            calendarApp.rows.push(row);
            bridge.landLateCalls();
            await jest.advanceTimersByTimeAsync(1000);
            expect([agenda.store.get().readError, scores(agenda)[0]]).toEqual([null, 0]);
        }
    );

    test('is not the same as a long read of many calls', async () => {
        for (let hour = 9; hour < 15; hour++)
            calendarApp.add('Review', `${hour}:00-${hour + 1}:00`, { guests: GUESTS });
        await install();
        bridge.latencyMs = 10_000;
        expect(scores(await withTimePassing(launch()))[0]).toBe(100);
    });

    test.each([false, true])(
        'is adopted when it was a write that lands late, and never doubled (tried again: %s)',
        async retried => {
            calendarApp.add('Deep work', '09:00-11:00');
            const agenda = await install();
            bridge.failNth('createEvent', 1, 'late');
            expect((await withTimePassing(acceptAll(agenda))).failed).toHaveLength(1);
            if (retried) await acceptAll(agenda);
            bridge.landLateCalls();
            await jest.advanceTimersByTimeAsync(1000);
            expect([booked(), pending(agenda)]).toEqual([['11:00 ↻ Breathing reset'], []]);
            expect(links(agenda)).toMatchObject([{ calendarEventId: calendarApp.breaks()[0].id, bookedHere: true }]);
        }
    );
});

describe('other people’s breaks', () => {
    async function withColleague(chosen) {
        const { id: calendarId } = calendarApp.addCalendar('Sam', { owner: 'sam@example.com' });
        calendarApp.add('Call', '09:00-12:00');
        const agenda = await install();
        await choose(agenda, 'Sam', chosen);
        const before = days(agenda);
        for (const [index, { type, id, start, end }] of pending(agenda).entries()) {
            const { title, notes } = newEventFor(
                { ref: `sam-${index}`, type, loadTag: 'recovery', sessionId: null, needId: id },
                { start, end },
                calendarId
            );
            calendarApp.insert({ calendarId, title, notes, start: start * 60_000, end: end * 60_000 });
        }
        await refresh(agenda);
        return { agenda, before };
    }

    test('on a calendar that is off change nothing, and aren’t fetched', async () => {
        const { agenda, before } = await withColleague(false);
        expect([days(agenda), links(agenda), calendarApp.listedIds]).toEqual([before, [], [calendarApp.work.id]]);
        expect(agenda.store.get().calendars).toHaveLength(2);
    });

    test('on a chosen calendar are never called stale or removed', async () => {
        const { agenda } = await withColleague(true);
        calendarApp.rows.shift();
        const { failed } = await removeBreaks(
            agenda,
            days(agenda)[0].breaks.map(({ event }) => event)
        );
        expect([failed.length, calendarApp.rows.length, stale(agenda)]).toEqual([2, 2, []]);
    });
});

describe('a write calendar that isn’t chosen', () => {
    async function writingToHome() {
        calendarApp.add('Call', '08:00-10:00', { calendarId: calendarApp.addCalendar('Home').id });
        const agenda = await install();
        await choose(agenda, 'Home', false);
        await chooseWriteCalendar(agenda, agenda.store.get().calendars[1]);
        return agenda;
    }

    test('closes its events’ time, and adds nothing to the feed', async () => {
        const agenda = await writingToHome();
        expect(feed(agenda).flat()).toEqual([]);
        await bookNextFreeSlot(agenda, findSession('box-breathing'));
        expect(booked()).toEqual(['10:00 ↻ Box breathing']);
    });

    test('keeps the breaks booked on it once it is no longer the write calendar, through a resync', async () => {
        const agenda = await writingToHome();
        await bookNextFreeSlot(agenda, findSession('box-breathing'));
        await chooseWriteCalendar(agenda, agenda.store.get().calendars[0]);
        calendarApp.resync();
        expect(feed(await launch())[0]).toEqual(['10:00 ↻ Box breathing']);
    });
});
