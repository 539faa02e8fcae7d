import { fireEvent, screen } from '@testing-library/react-native';

import { bridge, calendarApp } from '../../support/device';
import { button, openTab, press, startPro, swipe, tap, text, wait } from '../../support/screens';

async function openToday() {
    await startPro();
    await press(/^Today:/);
}

test('a short swipe springs back, and Undo takes back a long one', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await openToday();
    await swipe('Call', 100);
    expect(button(/^Call,/)).toBeOnTheScreen();
    await swipe('Call');
    expect(text('Everything on this day is hidden.')).toBeOnTheScreen();
    await press('Undo');
    expect(button(/^Call,/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /score 45 / })).toBeOnTheScreen();
});

test('a screen reader can hide by its own action', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await openToday();
    fireEvent(button(/^Call,/), 'accessibilityAction', { nativeEvent: { actionName: 'hide' } });
    await wait();
    expect(text('Hidden. Score 45 → 0.')).toBeOnTheScreen();
});

test('the event comes back with an error when saving fails', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await openToday();
    bridge.failEvery('sql');
    await swipe('Call');
    expect(text(/^That event couldn’t be hidden/)).toBeOnTheScreen();
    expect(button(/^Call,/)).toBeOnTheScreen();
});

test('a hidden event’s time is not offered until breaks are allowed during it', async () => {
    calendarApp.addSeries('Working hours', '08:00-17:00', [0, 1]);
    await openToday();
    await press(/^Working hours/);
    await tap('radio', 'All repeats');
    await press('Hide All Repeats');
    expect([button('Add a break at 08:00'), text(/Working hours/)]).toEqual([null, null]);
    expect(button('Add a break at 17:00')).toBeOnTheScreen();
    await press('1 hidden');
    expect(text(/Today, 08:00–17:00\s+Work · all repeats/)).toBeOnTheScreen();
    await tap('switch', /^I’m free then/);
    await press('Back');
    expect(button('Add a break at 08:00')).toBeOnTheScreen();
});

test('Unhide All also clears an entry whose event is gone', async () => {
    const gone = calendarApp.add('Dentist', '09:00-10:00');
    calendarApp.add('Lunch', '12:00-13:00');
    await openToday();
    await swipe('Dentist');
    await swipe('Lunch');
    await press('Back');
    await openTab('Settings');
    await press('Hidden Events');
    calendarApp.remove(gone);
    await wait(2 * 60_000);
    await wait();
    expect(text('Event not found')).toBeOnTheScreen();
    await press('Unhide All');
    expect(text('Nothing is hidden')).toBeOnTheScreen();
});

test('the swipe’s toast can open the time, and a note names a hidden event as the cause', async () => {
    calendarApp.add('Deep work', '10:00-12:00');
    calendarApp.add('Partner away', '12:00-18:00');
    await openToday();
    await swipe('Partner away');
    expect(text('A hidden event takes the room for a reset soon after 12:00.')).toBeOnTheScreen();
    await press('I’m free then');
    expect([button('Accept Breathing reset at 12:00'), text(/^A hidden event/)]).toEqual([expect.anything(), null]);
});

test('a day’s count opens that day’s hidden events only', async () => {
    calendarApp.add('Dentist', '09:00-10:00');
    calendarApp.add('Errand', '09:00-10:00', { day: 1 });
    await openToday();
    await swipe('Dentist');
    await press('Back', /^Tomorrow:/);
    await swipe('Errand');
    await press('1 hidden');
    expect([button('Unhide Errand'), button('Unhide Dentist')]).toEqual([expect.anything(), null]);
});
