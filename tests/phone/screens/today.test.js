import { act, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { Root } from '@app/root';
import { INSIGHTS } from '@entities/insight/insights';

import { install } from '../../support/agenda';
import { bridge, calendarApp, disk, settings } from '../../support/device';
import { button, openTab, press, setAppState, start, startPro, tap, text, wait } from '../../support/screens';
import { at } from '../../support/times';

test('the app’s own root starts on the phone services', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await install();
    await start(<Root />);
    expect(button('Today: medium load, score 45 of 100, 1 event, 0 focus min.')).toBeOnTheScreen();
});

test('onboarding demands one calendar', async () => {
    await start();
    await press('Next', 'Next', 'Continue');
    await tap('switch', /^Work/);
    expect(button('Continue')).toBeDisabled();
});

test('three clear days offer Add Session', async () => {
    await startPro();
    expect(text('Your next three days are clear')).toBeOnTheScreen();
    await press('Add Session', 'Add');
    expect(calendarApp.breaks()).toMatchObject([{ title: '↻ Box breathing', start: at('08:00') }]);
});

test('with every calendar off, Today and Suggestions ask for one', async () => {
    await startPro();
    await openTab('Settings');
    await press(/^Calendars/);
    await tap('switch', /^Work/);
    await press('Back');
    for (const tab of ['Today', 'Suggestions']) {
        await openTab(tab);
        expect(text('Choose a calendar to read')).toBeOnTheScreen();
    }
});

test('access withdrawn in the background is noticed, and Open Settings opens them', async () => {
    await startPro();
    calendarApp.access = 'denied';
    await setAppState('active');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the banner names the high day and opens it', async () => {
    calendarApp.add('Call', '09:00-15:00', { day: 2 });
    await startPro();
    await press(/Thursday has a high load/);
    expect(text('thursday.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('score-part')).toHaveLength(3);
    expect(screen.getByTestId('strip-key', { includeHiddenElements: true })).toHaveTextContent('MeetingsLong run');
    expect(text(/^Capped at 100/)).toBeOnTheScreen();
});

test.each([
    ['a return to the app', () => setAppState('active')],
    ['two minutes', () => wait(2 * 60_000)],
    ['a pull', () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())],
])('the calendar is reread after %s', async (_, trigger) => {
    await startPro();
    calendarApp.add('Call', '09:00-10:00');
    await trigger();
    await wait();
    expect(button(/^Today: light load, score 10 /)).toBeOnTheScreen();
});

test('nothing is read in the background', async () => {
    await startPro();
    await setAppState('background');
    bridge.reset();
    await wait(10 * 60_000);
    expect(bridge.calls).toEqual([]);
});

test.each([
    ['at midnight', () => undefined],
    ['on a change of zone', () => (settings.timeZone = 'Asia/Tokyo'), '16:00'],
])('the days roll over %s', async (_, change, clock = '23:59') => {
    jest.setSystemTime(at(clock));
    calendarApp.add('Call', '09:00-12:00', { day: 1 });
    calendarApp.add('Call', '09:00-10:00', { day: 3 });
    await startPro();
    change();
    await wait(60_000);
    expect(button(/^Today: medium load, score 45 /)).toBeOnTheScreen();
    expect(button(/^Friday: light load, score 10 /)).toBeOnTheScreen();
});

test('a failed read says so, and claims neither clear days nor balance', async () => {
    await startPro();
    bridge.failEvery('listEvents');
    await setAppState('active');
    expect(text(/couldn’t be read\. This is how it looked today at 07:00/)).toBeOnTheScreen();
    expect(text('Your next three days are clear')).toBeNull();
    await openTab('Suggestions');
    expect(text(/looks balanced/)).toBeNull();
});

test('damaged data is erased only after a second question', async () => {
    await install();
    disk.run('DROP TABLE hides');
    await start();
    expect(text(/saved data is damaged/)).toBeOnTheScreen();
    await press('Try Again', 'Erase and Start Over', 'Cancel');
    expect(disk.records('settings')).toContain(true);
    await press('Erase and Start Over', 'Erase');
    await wait();
    expect(button('Next')).toBeOnTheScreen();
});

test('data from a newer version can’t be erased by mistake', async () => {
    disk.run('PRAGMA user_version = 99');
    await start();
    expect(text(/Update the app to open it/)).toBeOnTheScreen();
    expect(button('Erase and Start Over')).toBeNull();
});

test.each([
    ['the system’s settings', 'denied', () => ((calendarApp.access = 'granted'), setAppState('active'))],
    ['the card on Today', 'undetermined', () => ((calendarApp.answer = 'granted'), press('Continue'))],
])('access granted after onboarding, in %s, preselects the user’s own calendars', async (_, answer, grant) => {
    Object.assign(calendarApp, { access: 'undetermined', answer });
    calendarApp.add('Call', '09:00-12:00');
    calendarApp.add('Call', '14:00-15:00', { calendarId: calendarApp.addCalendar('Team', { writable: false }).id });
    await start();
    await press('Next', 'Next', 'Continue', 'Continue to the Library');
    await openTab('Today');
    await grant();
    await wait();
    expect(button(/^Today: medium load, score 45 /)).toBeOnTheScreen();
});

test('a zone that has no name goes by the clock’s own offset', async () => {
    settings.timeZone = 'GMT+08:00';
    const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-480);
    calendarApp.add('Call', '17:00-20:00');
    await startPro();
    expect(button(/^Tomorrow: medium load, score 45 /)).toBeOnTheScreen();
    offset.mockRestore();
});

test('insight cards show their levels under “all” only', async () => {
    await startPro();
    await openTab('Insights');
    expect(screen.queryAllByText(/^For .* days$/)).toEqual([]);
    await tap('radio', 'all');
    expect(screen.getAllByText(/^For .* days$/)).toHaveLength(INSIGHTS.length);
});
