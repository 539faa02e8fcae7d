import { screen } from '@testing-library/react-native';

import { booked } from '../../support/agenda';
import { appStore, calendarApp, notificationCenter } from '../../support/device';
import { button, openTab, press, restart, setAppState, startPro, tap, text, wait } from '../../support/screens';
import { at, clockOf, during } from '../../support/times';

const starts = () => booked().map(line => line.slice(0, 5));
const reminders = () =>
    [...notificationCenter.pending.values()].map(({ trigger }) => clockOf(trigger.timestamp / 60_000)).sort();

async function openTomorrowsSuggestions() {
    const calls = ['09:00-12:00', '13:00-15:30'].map(range => calendarApp.add('Call', range, { day: 1 }));
    await startPro();
    await openTab('Suggestions');
    return calls;
}

async function acceptFourAndThen(change = () => undefined) {
    const calls = await openTomorrowsSuggestions();
    await press('Accept All', 'Remind Me');
    expect(starts()).toEqual(['08:50', '12:00', '15:30', '16:05']);
    change(calls);
    await setAppState('active');
}

const addLateMeeting = () => calendarApp.add('Call', '16:00-16:30', { day: 1 });

test('a break that a meeting covers is marked, and moves as one event with one reminder', async () => {
    await acceptFourAndThen(addLateMeeting);
    expect(reminders()).toEqual(['08:45', '11:55', '15:25']);
    expect(text('Your 16:00 meeting now covers it.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Suggestions, 1 pending' })).toBeOnTheScreen();
    await press(/^Move to 16:30/);
    expect([starts().slice(3), reminders().slice(3)]).toEqual([['16:30'], ['16:25']]);
    await press('Undo');
    expect([starts().slice(3), reminders().slice(3)]).toEqual([['16:05'], []]);
});

test('deleting a clashing break in the calendar leaves its replacement on offer', async () => {
    await acceptFourAndThen(addLateMeeting);
    calendarApp.remove(calendarApp.breaks()[3]);
    await setAppState('active');
    expect(screen.getByRole('checkbox', { name: /^Training tomorrow at 16:30/ })).toBeOnTheScreen();
});

test('the breaks around a moved call are offered as moves, which Accept All makes', async () => {
    await acceptFourAndThen(([morning]) => calendarApp.edit(morning, during('16:30-19:30', 1)));
    expect([button(/^Move to 16:20/), button(/^Move to 19:30/)]).not.toContain(null);
    await press('Accept All');
    expect(text('2 breaks moved.')).toBeOnTheScreen();
    expect(starts()).toEqual(['15:30', '16:05', '16:20', '19:30']);
});

test('when every meeting is cancelled, one break can be kept and the rest removed in one tap', async () => {
    await acceptFourAndThen(calls => calendarApp.remove(...calls));
    expect([screen.getAllByText(/^No longer needed/).length, button('Accept All')]).toEqual([4, null]);
    await press('Keep: Focus break at 08:50', 'Remove 3 That No Longer Fit');
    expect([starts(), reminders()]).toEqual([['08:50'], ['08:45']]);
    await restart();
    await openTab('Suggestions');
    expect(text(/looks balanced/)).toBeOnTheScreen();
});

test('four resets added by hand after 20:00 use none of the limit', async () => {
    await openTomorrowsSuggestions();
    await openTab('Today');
    for (let hoursBack = 9; hoursBack <= 12; hoursBack++) {
        await press('Add a break', ...Array(hoursBack).fill('An hour earlier'), '5 minutes later');
        await tap('radio', 'Tomorrow');
        await press('Add');
    }
    expect(starts()).toEqual(['20:05', '21:05', '22:05', '23:05']);
    expect(screen.getByRole('tab', { name: 'Suggestions, 4 pending' })).toBeOnTheScreen();
});

test('a break’s own sheet starts, moves and removes it, and can’t hide it', async () => {
    calendarApp.add('Deep work', '09:00-11:00');
    await startPro();
    await press(/^Today:/, 'Accept Breathing reset at 11:00', /^Breathing reset, 11:00/);
    expect([button('Start Cyclic sighing'), button('Hide'), text(/tagged recovery|↻/)]).toEqual([
        expect.anything(),
        null,
        null,
    ]);
    await press('Move', '5 minutes later');
    expect([text('Type'), text('Calendar')]).toEqual([null, null]);
    await press('Move');
    expect(starts()).toEqual(['11:05']);
    await press(/^Breathing reset, 11:05/, 'Remove');
    expect([starts(), button(/^Accept/)]).toEqual([[], null]);
    await press('Undo');
    expect(starts()).toEqual(['11:05']);
    calendarApp.add('Errand', '11:05-11:15');
    await setAppState('active');
    expect(button(/^Breathing reset, 11:05.*Clashes/)).toBeOnTheScreen();
});

test('a clashing break that was added by hand moves to the next free slot, unless that has just been taken', async () => {
    await startPro();
    await press('Add Session', 'Add');
    const call = calendarApp.add('Call', '08:00-08:30');
    await setAppState('active');
    await openTab('Suggestions');
    calendarApp.edit(call, during('08:00-09:00'));
    await press(/^Move to 08:30/);
    expect([starts(), text(/just been taken/)]).toEqual([['08:00'], expect.anything()]);
    await press(/^Move to 09:00/);
    expect(starts()).toEqual(['09:00']);
});

test('a lapsed subscriber can still remove a break', async () => {
    await acceptFourAndThen(() => (appStore.purchases = []));
    await openTab('Today');
    await press(/^Next break/, 'Remove');
    expect(starts()).toEqual(['12:00', '15:30', '16:05']);
});

test('Today shows the next break, with Start once it is near', async () => {
    await acceptFourAndThen();
    await openTab('Today');
    expect([text('Next break: tomorrow at 08:50'), button(/^Start/)]).toEqual([expect.anything(), null]);
    jest.setSystemTime(at('12:00', 1));
    await setAppState('active');
    expect(text('Next break: now, until 12:05')).toBeOnTheScreen();
    await press('Start Cyclic sighing');
    expect(button('Pause')).toBeOnTheScreen();
});

test('reminders are offered once, and one that couldn’t be set is said', async () => {
    await openTomorrowsSuggestions();
    await press('Accept All', 'Undo', 'Accept All');
    expect(button('Remind Me')).toBeNull();
    notificationCenter.failing = true;
    await openTab('Settings');
    await tap('switch', /^Reminder before sessions/);
    expect(text('4 reminders couldn’t be set.')).toBeOnTheScreen();
    await openTab('Today');
    notificationCenter.failing = false;
    await press(/^4 reminders couldn’t be set/);
    expect([reminders().length, text(/couldn’t be set/)]).toEqual([4, null]);
});

test('break hours move the breaks and the free slots, and a note leads to them', async () => {
    calendarApp.add('Deep work', '18:00-20:00');
    await startPro();
    await press(/^Today:/, 'Change Break Hours', 'End later', 'End later', 'Start later', 'Back');
    await wait();
    expect([button('Accept Breathing reset at 20:00'), button('Add a break at 08:30')]).not.toContain(null);
    await press('Dismiss Breathing reset at 20:00');
    expect(button('Add a break at 20:00')).toBeOnTheScreen();
    await restart();
    await openTab('Settings');
    expect(text('08:30–21:00')).toBeOnTheScreen();
});
