import { screen } from '@testing-library/react-native';

import { bridge, calendarApp } from '../../support/device';
import { button, openTab, press, startPro, tap, text } from '../../support/screens';
import { at, during } from '../../support/times';

async function openSuggestions(range = '09:00-12:00') {
    calendarApp.add('Call', range);
    await startPro();
    await openTab('Suggestions');
}

const offered = () => screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel.split(',')[0]);
const BOTH = ['Focus break today at 08:50', 'Breathing reset today at 12:00'];

test('Accept Selected writes only what is ticked, and Undo deletes it', async () => {
    await openSuggestions();
    expect(button('Accept Selected')).toBeDisabled();
    await tap('checkbox', /^Breathing reset/);
    await press('Accept Selected');
    expect(text(/^Breathing reset added to .*Work.*, today at 12:00\.$/)).toBeOnTheScreen();
    expect([offered(), calendarApp.breaks().length]).toEqual([[BOTH[0]], 1]);
    await press('Undo');
    expect([offered(), calendarApp.breaks()]).toEqual([BOTH, []]);
});

test('Dismiss takes a suggestion off the list, and Undo puts it back', async () => {
    await openSuggestions();
    await tap('checkbox', /^Focus break/);
    await press('Dismiss');
    expect(offered()).toEqual([BOTH[1]]);
    await press('Undo');
    expect(offered()).toEqual(BOTH);
});

test('a failed write is named, and stays pending', async () => {
    await openSuggestions();
    bridge.failNth('createEvent', 2);
    await press('Accept All');
    expect(text(/still pending: Breathing reset today at 12:00\./)).toBeOnTheScreen();
    expect(offered()).toEqual([BOTH[1]]);
});

test('a slot taken since it was shown gives way to the new place', async () => {
    await openSuggestions();
    calendarApp.add('Errand', '12:00-12:30');
    await press('Accept All');
    expect(text(/your calendar has changed\. It now fits today at 12:30\./)).toBeOnTheScreen();
    expect(offered()).toEqual(['Breathing reset today at 12:30']);
});

test('a need with no room stops the day passing for balanced', async () => {
    await openSuggestions('08:00-11:00');
    await press('Accept All');
    expect(text('Your break hours leave no room for a focus break before your 08:00 meeting.')).toBeOnTheScreen();
    expect(text(/looks balanced/)).toBeNull();
});

test('with no writable calendar, accepting and adding are disabled with a notice', async () => {
    calendarApp.work.writable = false;
    await openSuggestions();
    expect(button('Accept All')).toBeDisabled();
    await openTab('Today');
    await press('Add a break');
    expect(button('Add')).toBeDisabled();
    expect(text('None of your calendars accepts new events.')).toBeOnTheScreen();
});

test('Day Detail accepts a suggestion in its gap, on the default write calendar', async () => {
    const home = calendarApp.addCalendar('Home');
    await openSuggestions();
    await openTab('Settings');
    await press(/^Default Write Calendar/);
    await tap('radio', /^Home/);
    await press('Back');
    await openTab('Today');
    await press(/^Today:/, 'Accept Breathing reset at 12:00');
    expect(calendarApp.breaks()).toMatchObject([{ calendarId: home.id, ...during('12:00-12:05') }]);
});

test('a gap’s + fills in its time; the sheet points out a clash and keeps its entries after a failed write', async () => {
    calendarApp.add('Call', '09:00-10:00');
    await startPro();
    await press(/^Today:/, 'Add a break at 10:00', '5 minutes earlier', 'Longer');
    await tap('radio', 'Light');
    expect(text(/^This overlaps .*Call/)).toBeOnTheScreen();
    bridge.failNth('createEvent', 1);
    await press('Add Anyway');
    expect(text('That couldn’t be added to your calendar. Try again.')).toBeOnTheScreen();
    await press('Add Anyway');
    expect(calendarApp.breaks()).toMatchObject([{ title: '○ Breathing reset', start: at('09:55'), end: at('10:05') }]);
});
