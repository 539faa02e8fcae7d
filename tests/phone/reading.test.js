import { selectChosenIds, selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { selectEvents, selectStatus } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';

import { acceptAll, choose, days, feed, install, launch, links, scores } from '../support/agenda';
import { bridge, calendarApp, IS_IOS, settings, USER } from '../support/device';
import { at } from '../support/times';

const OTHER = 'colleague@example.com';
const firstEvent = async () => days(await install())[0].events[0];
const status = agenda => selectStatus(agenda.store.get());

describe('which events count', () => {
    test('each occurrence of a daily meeting shows, though they share an id', async () => {
        calendarApp.addSeries('Standup', '09:00-09:15', [0, 1, 2]);
        expect(feed(await install())).toEqual([['09:00 Standup'], ['09:00 Standup'], ['09:00 Standup']]);
    });

    test('an event that began before the three days counts from midnight', async () => {
        calendarApp.add('Night call', '22:00-26:00', { day: -1 });
        expect(days(await install())[0].load).toMatchObject({ eventCount: 1, meetingMinutes: 120 });
    });

    test('a declined invitation leaves its slot free, whatever the case of the address', async () => {
        const guests = [{ email: OTHER }, { email: USER.toUpperCase(), status: 'declined' }];
        calendarApp.add('Review', '09:00-12:00', { guests, organizer: OTHER });
        calendarApp.addAllDay('Offsite', 0, { guests, organizer: OTHER });
        const agenda = await install();
        expect(feed(agenda)[0]).toEqual([]);
        expect(days(agenda)[0].freeSlots).toEqual([days(agenda)[0].frame.breakHours]);
    });

    test('the user is the account’s own address, on a shared calendar too', async () => {
        const { id: calendarId } = calendarApp.addCalendar('Team', { owner: OTHER });
        const invitation = (mine, theirs) => ({
            calendarId,
            organizer: OTHER,
            guests: [
                { email: USER, status: mine },
                { email: OTHER, status: theirs },
            ],
        });
        calendarApp.add('Review', '09:00-12:00', invitation('declined', 'accepted'));
        calendarApp.add('Retro', '13:00-14:00', invitation('accepted', 'declined'));
        calendarApp.add('Demo', '15:00-16:00', { calendarId });
        calendarApp.add('Demo', '15:00-16:00', {
            ...invitation('declined', 'accepted'),
            calendarId: calendarApp.work.id,
        });
        expect(feed(await install())[0]).toEqual(['13:00 Retro']);
    });

    test('someone else declining changes nothing', async () => {
        calendarApp.add('Review', '09:00-10:00', { guests: [{ email: USER }, { email: OTHER, status: 'declined' }] });
        expect((await firstEvent()).category).toBe('meeting');
    });

    test.each([
        [
            'a room is not a person',
            { guests: [{ email: USER }, { email: OTHER }, { email: 'r@example.com', type: 'room' }] },
            2,
        ],
        ['a room alone makes no meeting', { guests: [{ email: 'r@example.com', type: 'room' }], organizer: USER }, 1],
        ['an organizer left off the list is added', { guests: [{ email: USER }], organizer: OTHER }, 2],
        ['a listed organizer counts once', { guests: [{ email: USER }, { email: OTHER }], organizer: OTHER }, 2],
        ['Gmail is no organizer', { guests: [{ email: USER }], organizer: 'unknownorganizer@calendar.google.com' }, 1],
        [
            'a shared calendar is no organizer',
            { guests: [{ email: USER }], organizer: 'x@group.calendar.google.com' },
            1,
        ],
    ])('%s', async (_, fields, attendees) => {
        calendarApp.add('Review', '09:00-10:00', fields);
        expect(await firstEvent()).toMatchObject({ attendees, category: attendees > 1 ? 'meeting' : 'admin' });
    });

    test('an event whose attendees can’t be read still counts by its title', async () => {
        calendarApp.add('Call', '09:00-10:00', { guests: [{ malformed: true }] });
        expect((await firstEvent()).category).toBe('meeting');
    });

    test('one invitation on two calendars is listed once, with the larger attendee count', async () => {
        calendarApp.add('Review', '09:00-10:00');
        const guests = [{ email: USER }, { email: OTHER }];
        calendarApp.add(' review ', '09:00-10:00', { calendarId: calendarApp.addCalendar('Home').id, guests });
        expect(days(await install())[0].load).toMatchObject({ eventCount: 1, meetingMinutes: 60 });
    });

    test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'])(
        'an all-day event belongs to its own date only, and is not scored, in %s',
        async timeZone => {
            settings.timeZone = timeZone;
            jest.setSystemTime(at('09:00'));
            for (const day of [-1, 1, 3]) calendarApp.addAllDay(`Day ${day}`, day);
            const agenda = await install();
            expect(feed(agenda)).toEqual([[], ['all day Day 1'], []]);
            expect(scores(agenda)).toEqual([0, 0, 0]);
        }
    );

    test('a cancelled meeting is left out, by status or by its title', async () => {
        calendarApp.add('Call', '09:00-10:00', { cancelled: true });
        calendarApp.add('Canceled: Call', '10:00-11:00');
        calendarApp.add('CANCELLED: Call', '11:00-12:00');
        calendarApp.add('Free call', '12:00-13:00', { availability: 'free' });
        expect(feed(await install())[0]).toEqual(['12:00 Free call']);
    });

    test('null fields get defaults, and a bad row is counted rather than blanking the day', async () => {
        const bare = calendarApp.addCalendar(null, { color: null, account: null });
        calendarApp.add(null, '09:00-10:00', { calendarId: bare.id });
        calendarApp.add('Backwards', '12:00-11:00');
        calendarApp.add('Unreadable', '13:00-14:00', { start: 'soon' });
        const agenda = await install();
        expect(feed(agenda)[0]).toEqual(['09:00 ']);
        expect(selectEvents(agenda.store.get()).skipped).toBe(2);
        expect(agenda.store.get().calendars[1]).toMatchObject({ title: 'Untitled calendar', source: 'This phone' });
    });

    test.each(['٠', '۰', '०', '০', '၀'])('dates in the digits that start at %s are read', async zero => {
        calendarApp.zeroDigit = zero;
        calendarApp.add('Call', '09:35-10:48');
        expect(days(await install())[0].load.meetingMinutes).toBe(73);
    });
});

describe('calendars', () => {
    test('a deselected calendar’s events go before any read', async () => {
        calendarApp.add('Gym', '09:00-10:00', { calendarId: calendarApp.addCalendar('Home').id });
        calendarApp.add('Call', '11:00-12:00');
        const agenda = await install();
        const choosing = choose(agenda, 'Home', false);
        expect(feed(agenda)[0]).toEqual(['11:00 Call']);
        await choosing;
        await choose(agenda, 'Work', false);
        expect(status(agenda)).toBe('no-calendar');
    });

    test('the choice outlives a resync, and a rename of the calendar', async () => {
        calendarApp.add('Call', '11:00-12:00');
        await install();
        calendarApp.resync();
        expect(scores(await launch())).toEqual([10, 0, 0]);
        calendarApp.work.title = 'Office';
        expect(scores(await launch())).toEqual([10, 0, 0]);
    });

    test('breaks go to the phone’s primary calendar, or a writable one where there is none', async () => {
        calendarApp.addCalendar('Holidays', { writable: false });
        calendarApp.addCalendar('Home');
        calendarApp.calendars.reverse();
        expect(selectWriteCalendar((await install()).store.get()).title).toBe('Work');
        calendarApp.work.isPrimary = false;
        expect(selectWriteCalendar((await launch()).store.get()).title).toBe('Home');
    });

    if (IS_IOS) {
        test('write-only access counts as denied, and forgets nothing', async () => {
            calendarApp.add('Call', '09:00-12:00');
            await acceptAll(await install());
            calendarApp.access = 'write-only';
            expect(status(await launch())).toBe('no-access');
            calendarApp.access = 'granted';
            const agenda = await launch();
            expect(selectChosenIds(agenda.store.get())).toEqual([calendarApp.work.id]);
            expect(links(agenda)).toHaveLength(2);
        });
    } else {
        test('a hidden or unsynced calendar is flagged, and never written to', async () => {
            calendarApp.addCalendar('Hidden', { isVisible: false });
            calendarApp.addCalendar('Stale', { isSynced: false });
            expect((await install()).store.get().calendars.slice(1)).toMatchObject([
                { problem: 'hidden', allowsWrite: false },
                { problem: 'unsynced', allowsWrite: false },
            ]);
        });
    }
});

describe('refreshing', () => {
    test('costs one listing, and an attendee call only for events that could count', async () => {
        calendarApp.add('Call', '09:00-10:00');
        calendarApp.add('Cancelled', '10:00-11:00', { cancelled: true });
        calendarApp.add('Canceled: Call', '10:00-11:00');
        calendarApp.add('Yesterday', '10:00-11:00', { day: -1 });
        calendarApp.addAllDay('Birthday', 0);
        calendarApp.add('Gym', '09:00-10:00', { calendarId: calendarApp.addCalendar('Home').id });
        const agenda = await install();
        await choose(agenda, 'Home', false);
        bridge.reset();
        await refresh(agenda);
        expect(['listEvents', 'getAttendees', 'sql'].map(bridge.count)).toEqual([1, 1, 0]);
    });

    test.each(['getPermissions', 'getCalendars', 'listEvents'])(
        'keeps the last good days and the choice of calendars when %s fails',
        async call => {
            calendarApp.add('Call', '09:00-12:00');
            const agenda = await install();
            bridge.failEvery(call);
            await refresh(agenda);
            expect(scores(agenda)).toEqual([45, 0, 0]);
            expect(agenda.store.get().readError).toMatch(/^Your calendar .*couldn’t be read\.$/);
            bridge.reset();
            await refresh(agenda);
            expect(agenda.store.get().readError).toBeNull();
        }
    );

    test('never passes off an unread day as a clear one', async () => {
        const agenda = await install();
        bridge.failEvery('listEvents');
        jest.setSystemTime(at('07:00', 1));
        await refresh(agenda);
        expect(days(agenda).map(day => day.frame.date)).toEqual(['2027-02-10', '2027-02-11']);
        jest.setSystemTime(at('07:00', 3));
        await refresh(agenda);
        expect(status(agenda)).toBe('failed');
    });

    test('a slow old read never replaces a newer one', async () => {
        const call = calendarApp.add('Call', '09:00-10:00');
        const agenda = await install();
        const { calendar } = agenda.services;
        const { getEvents } = calendar;
        let deliver;
        const listed = new Promise(resolve =>
            jest.spyOn(calendar, 'getEvents').mockImplementationOnce(async query => {
                const old = await getEvents(query);
                await new Promise(release => resolve((deliver = release)));
                return old;
            })
        );
        const slow = refresh(agenda);
        await listed;
        calendarApp.edit(call, { title: 'Renamed call' });
        const fresh = refresh(agenda);
        await new Promise(setImmediate);
        deliver();
        await Promise.all([slow, fresh]);
        expect(feed(agenda)[0]).toEqual(['09:00 Renamed call']);
    });

    test('overlapping calls reach the library one at a time', async () => {
        const { calendar } = (await install()).services;
        const answers = await Promise.all([calendar.getCalendars(), calendar.getCalendars(), calendar.getEvent('0')]);
        expect(answers).toMatchObject([[{ title: 'Work' }], [{ title: 'Work' }], null]);
    });
});
