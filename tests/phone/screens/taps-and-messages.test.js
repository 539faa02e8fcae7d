import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { booked } from '../../support/agenda';
import { bridge, calendarApp, disk, notificationCenter } from '../../support/device';
import { button, openTab, press, setAppState, start, startPro, swipe, tap, text, wait } from '../../support/screens';
import { at, during } from '../../support/times';

// Each test's clock starts again, so each taps a spot of its own.
let pageX = 0;
beforeEach(() => void (pageX += 50));

async function touch(name, pageY = 700) {
    fireEvent.press(button(name), { nativeEvent: { pageX, pageY } });
    await wait();
}

/** Two taps on one spot, where the second finds `second` under the finger. */
async function tapTwice(first, second) {
    await touch(first);
    await wait(400);
    await touch(second, 705);
}

async function openWithCall(tab) {
    calendarApp.add('Call', '09:00-12:00');
    await startPro();
    await openTab(tab);
    await wait(1000);
}

describe('a second tap doesn’t land on what the first revealed:', () => {
    test('Undo after Accept All, though a later tap does', async () => {
        await openWithCall('Suggestions');
        await tapTwice('Accept All', 'Undo');
        expect(booked()).toHaveLength(2);
        await wait(400);
        await touch('Undo');
        expect(booked()).toEqual([]);
    });

    test('an Undo that was slow to come', async () => {
        await openWithCall('Suggestions');
        bridge.latencyMs = 100;
        await touch('Accept All');
        while (!button('Undo')) await wait(100);
        await touch('Undo');
        await wait(5000);
        expect(booked()).toHaveLength(2);
    });

    test('the next entry after Unhide', async () => {
        calendarApp.add('Lunch', '12:00-13:00');
        await openWithCall('Today');
        await press(/^Today:/);
        await swipe('Call');
        await swipe('Lunch');
        await press('2 hidden');
        await wait(1000);
        await tapTwice('Unhide Call', 'Unhide Lunch');
        expect(disk.records('hides')).toHaveLength(1);
    });

    test('a second booking after a Library +', async () => {
        await openWithCall('Library');
        await tapTwice(/^Add Box breathing/, /^Add Box breathing/);
        expect(booked()).toHaveLength(1);
    });

    test('the next card in onboarding', async () => {
        await start();
        await wait(1000);
        await tapTwice('Next', 'Next');
        expect(text('Breaks that fit')).toBeOnTheScreen();
    });

    test('Pause after Start, and Add to Calendar after End', async () => {
        await openWithCall('Library');
        await press(/^4-7-8/);
        await wait(1000);
        await tapTwice('Start', 'Pause');
        expect(text('Paused')).toBeNull();
        await wait(1000);
        await tapTwice('End', 'Add to Calendar');
        expect(button('Add')).toBeNull();
    });

    test('but a stepper takes every tap, and so does a control elsewhere', async () => {
        await openWithCall('Today');
        await touch('Add a break', 50);
        await tapTwice('Longer', 'Longer');
        expect(text('15 min')).toBeOnTheScreen();
    });
});

describe('an error leaves with its cause:', () => {
    test('notifications', async () => {
        notificationCenter.answer = 'denied';
        await openWithCall('Settings');
        await tap('switch', /^Reminder before sessions/);
        await setAppState('active');
        expect(text(/^Notifications are off/)).toBeOnTheScreen();
        notificationCenter.status = 'granted';
        await setAppState('active');
        expect(text(/^Notifications are off/)).toBeNull();
    });

    test('calendar access', async () => {
        await openWithCall('Suggestions');
        calendarApp.access = 'denied';
        await press('Accept All');
        expect(text('Calendar access is off.')).toBeOnTheScreen();
        calendarApp.access = 'granted';
        await setAppState('active');
        expect(text(/access is off/)).toBeNull();
    });

    test('suggestions that are no longer pending', async () => {
        await openWithCall('Suggestions');
        bridge.failEvery('createEvent');
        await press('Accept All');
        calendarApp.rows = [];
        expect(text(/still pending/)).toBeOnTheScreen();
        await setAppState('active');
        expect(text(/still pending/)).toBeNull();
    });
});

test('Reset Local Data takes a pending Undo away', async () => {
    await openWithCall('Today');
    await press(/^Today:/, /^Call,/, 'Hide', '1 hidden', 'Unhide Call', 'Back', 'Back');
    await openTab('Settings');
    await press('Reset Local Data', 'Reset');
    expect([button('Next'), button('Undo')]).toEqual([expect.anything(), null]);
});

test('a write that fails after its sheet was closed says so', async () => {
    await openWithCall('Today');
    bridge.latencyMs = 100;
    bridge.failEvery('createEvent');
    await press('Add a break', 'Add', 'Close');
    await wait(2000);
    expect(text('That couldn’t be added to your calendar. Try again.')).toBeOnTheScreen();
});

test('a write that ends after its sheet was closed leaves the next sheet open', async () => {
    await openWithCall('Today');
    bridge.latencyMs = 100;
    await press('Add a break', 'Add', 'Close', 'Add a break');
    await wait(3000);
    expect([booked().length, text('Add to Calendar')]).toEqual([1, expect.anything()]);
});

test('Undo says what it did, and a failed one can be tried again', async () => {
    await openWithCall('Suggestions');
    await press('Accept All');
    bridge.failNth('deleteEvent', 2);
    await press('Undo');
    expect([text('That couldn’t be undone.'), booked().length]).toEqual([expect.anything(), 1]);
    await press('Try Again');
    expect([text('Undone. 2 breaks removed.'), booked()]).toEqual([expect.anything(), []]);
});

test.each([
    ['Suggestions', 'Accept All'],
    ['Library', /^Add Box breathing/],
])('a write from %s that never answers isn’t called failed', async (tab, name) => {
    await openWithCall(tab);
    bridge.failEvery('createEvent', 'hang');
    await press(name);
    await wait(15_000);
    expect(text('Your calendar didn’t answer. If the change still goes through, it will show here.')).toBeOnTheScreen();
});

test('twelve failures are counted, not listed', async () => {
    for (const range of ['09:00-12:00', '13:00-15:30']) calendarApp.addSeries('Call', range, [0, 1, 2]);
    await openWithCall('Suggestions');
    bridge.failEvery('createEvent');
    await press('Accept All');
    expect(text('Couldn’t be added, and still pending: 12 breaks.')).toBeOnTheScreen();
});

test('a second Library + during the first books its session too', async () => {
    await openWithCall('Library');
    bridge.latencyMs = 100;
    await press(/^Add Box breathing/, /^Add 4-7-8/);
    await wait(5000);
    expect(booked()).toEqual(['08:00 ↻ Box breathing', expect.stringMatching(/^08:0\d ↻ 4-7-8/)]);
});

test('the Add sheet keeps a chosen length when the type changes, and a valid date after midnight', async () => {
    jest.setSystemTime(at('23:58'));
    await openWithCall('Today');
    await press('Add a break', 'Longer', 'Longer');
    await tap('radio', 'Focus break');
    await tap('radio', 'Today');
    await wait(3 * 60_000);
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    await press('Add');
    expect(calendarApp.breaks()).toMatchObject([during('08:00-08:15', 1)]);
});

test('a screen reader hears steppers, field errors and toasts', async () => {
    await openWithCall('Today');
    await press('Add a break');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await press('An hour earlier', 'Add', 'An hour later', 'Add');
    expect(announce.mock.calls.flat()).toEqual([
        '07',
        'Pick a start time in the future.',
        '08',
        expect.stringMatching(/^Breathing reset added/),
    ]);
});
