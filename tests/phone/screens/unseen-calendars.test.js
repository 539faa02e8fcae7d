import { screen } from '@testing-library/react-native';

import { install } from '../../support/agenda';
import { bridge, calendarApp, disk, IS_IOS } from '../../support/device';
import {
    button,
    openTab,
    press,
    restart,
    setAppState,
    start,
    startPro,
    swipe,
    text,
    wait,
} from '../../support/screens';

const CALM = /are clear|looks balanced|Nothing is scheduled/;

async function expectOnEveryPlanScreen(notice) {
    const check = () => expect([text(notice), text(CALM)]).toEqual([expect.anything(), null]);
    check();
    await press(/^Today:/);
    check();
    await press('Back');
    await openTab('Suggestions');
    check();
}

test.each([
    ['leaves the phone', /Work.* is no longer on this phone/, () => calendarApp.calendars.shift()],
    // iOS reports neither of these.
    ...(IS_IOS
        ? []
        : [
              ['is hidden', /Work.* is hidden in your calendar app/, () => (calendarApp.work.isVisible = false)],
              [
                  'stops syncing',
                  /Work.* isn’t syncing/,
                  () => (Object.assign(calendarApp, { rows: [] }).work.isSynced = false),
              ],
          ]),
])('a chosen calendar that %s is named, and no day is called calm', async (_, notice, happen) => {
    calendarApp.addCalendar('Home');
    calendarApp.add('Call', '09:00-17:00');
    await startPro();
    happen();
    await setAppState('active');
    expect(text('Light load')).toBeNull();
    await expectOnEveryPlanScreen(notice);
    await openTab('Insights');
    expect(text(/^Today’s load is/)).toBeNull();
});

test('a calendar that is gone for good can be forgotten', async () => {
    calendarApp.addCalendar('Home');
    await startPro();
    calendarApp.calendars.shift();
    await restart();
    await press('Forget It');
    await restart();
    expect(text('Your next three days are clear')).toBeOnTheScreen();
});

test('no day is called calm when rows were skipped', async () => {
    calendarApp.add('Backwards', '12:00-11:00');
    await startPro();
    await expectOnEveryPlanScreen('Skipped 1 event with unreadable times.');
});

test('events whose guests were never known are said to be unchecked', async () => {
    calendarApp.add('Review', '09:00-10:00', { guests: [{ malformed: true }] });
    await startPro();
    await expectOnEveryPlanScreen(/^1 event couldn’t be checked/);
});

test('a read that never answers shows progress, then a notice, and Accept and Reset still work', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await startPro();
    bridge.failNth('listEvents', 1, 'hang');
    await setAppState('active');
    await wait(500);
    expect(screen.getByLabelText('Checking your calendar')).toBeOnTheScreen();
    await wait(14_500);
    await expectOnEveryPlanScreen(/^Your calendar didn’t answer\. This is how it looked today at 07:00/);
    await press('Accept All');
    expect([calendarApp.breaks().length, text(/didn’t answer/)]).toEqual([2, null]);

    bridge.failNth('listEvents', 1, 'hang');
    await setAppState('active');
    await openTab('Settings');
    await press('Reset Local Data', 'Reset');
    expect(text('Resetting…')).toBeOnTheScreen();
    await wait(15_000);
    expect([button('Next'), text('Resetting…')]).toEqual([expect.anything(), null]);
});

test('when reads fail at launch, Settings and Hidden Events say so, and a Library + doesn’t guess', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await startPro();
    await press(/^Today:/);
    await swipe('Call');
    bridge.failEvery('getCalendars');
    await restart();
    await openTab('Settings');
    expect([screen.getAllByText('Your calendar couldn’t be read').length, text(/^Reading/)]).toEqual([2, null]);
    await press('Hidden Events');
    await wait();
    expect([text('Your calendar couldn’t be read'), text('Event not found')]).toEqual([expect.anything(), null]);
    await press('Back');
    await openTab('Library');
    await press('Add Box breathing to the next free slot');
    expect([text(/check that this time is free/), calendarApp.breaks()]).toEqual([expect.anything(), []]);
});

test('a stored record of the wrong shape is reported, and the rest opens', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await install();
    disk.run(`INSERT INTO hides VALUES ('odd', '{"id":"odd"}')`);
    await start();
    expect(button(/^Today: medium load/)).toBeOnTheScreen();
    await press(/set aside 1 saved record .*hidden events/);
    expect(text(/set aside/)).toBeNull();
});
