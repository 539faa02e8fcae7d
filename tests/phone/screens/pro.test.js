import { screen } from '@testing-library/react-native';

import { SESSIONS } from '@entities/training/sessions';

import { appStore, calendarApp, disk } from '../../support/device';
import { button, openTab, press, setAppState, startFree, startPro, swipe, text } from '../../support/screens';

beforeEach(() => {
    calendarApp.add('Call', '09:00-12:00');
    calendarApp.add('Planning meeting', '09:00-15:00', { day: 1 });
});

const inLibrary = async (...names) => {
    await openTab('Library');
    await press(...names);
};

const PRO_ROUTES = {
    tomorrow: () => press('Tomorrow is part of Pro.'),
    'the day after': () => press('Thursday is part of Pro.'),
    'the banner for tomorrow': () => press(/^Overloaded day ahead/),
    'the floating +': () => press('Add a break'),
    'the Suggestions tab': () => openTab('Suggestions'),
    'the Insights tab': () => openTab('Insights'),
    'a gap’s +': () => press(/^Today:/, 'Add a break at 12:00'),
    'the locked row in Day Detail': () => press(/^Today:/, /^Suggestions and insight/),
    'Hide on an event’s sheet': () => press(/^Today:/, /^Call,/, 'Hide'),
    'a swipe': () => press(/^Today:/).then(() => swipe('Call')),
    'a free session’s +': () => inLibrary('Add Box breathing to the next free slot'),
    'a free session’s Add to Calendar': () => inLibrary(/^Box breathing/, 'Add to Calendar'),
    'Add Session': async () => {
        calendarApp.rows = [];
        await setAppState('active');
        await press('Add Session');
    },
};

test.each(Object.keys(PRO_ROUTES))('a free user meets the Paywall on %s', async route => {
    await startFree();
    await PRO_ROUTES[route]();
    expect(button('Subscribe')).toBeOnTheScreen();
    await press('Close');
    expect([button('Subscribe'), calendarApp.breaks(), disk.records('hides')]).toEqual([null, [], []]);
});

test('a free user meets the Paywall on every session but two', async () => {
    await startFree();
    await openTab('Library');
    for (const { name, isFree } of SESSIONS) {
        await press(new RegExp(`^${name},`));
        expect([name, Boolean(button('Start')), Boolean(button('Subscribe'))]).toEqual([name, isFree, !isFree]);
        await press(isFree ? 'Back' : 'Close');
    }
});

test('a free user sees no other day’s score and no suggestion', async () => {
    await startFree();
    expect([text('100'), screen.queryByRole('tab', { name: /pending/ })]).toEqual([null, null]);
    await press(/^Today:/);
    expect(text('Breathing reset')).toBeNull();
});

test('after subscribing, the user continues where they were going', async () => {
    await startFree();
    await press('Tomorrow is part of Pro.');
    expect(text('£3.99 every month')).toBeOnTheScreen();
    await press('Subscribe');
    expect(text('tomorrow.')).toBeOnTheScreen();
});

test.each([
    ['refused', /couldn’t complete the purchase/],
    ['pending', /waiting for approval/],
    ['cancelled', /renews automatically/],
])('a %s purchase stays on the Paywall and grants nothing', async (nextPurchase, message) => {
    appStore.nextPurchase = nextPurchase;
    await startFree();
    await press('Tomorrow is part of Pro.', 'Subscribe');
    expect(text(message)).toBeOnTheScreen();
    expect(disk.records('entitlement')).toMatchObject([{ isPro: false }]);
});

test('prices that won’t load can be asked for again', async () => {
    appStore.offline = true;
    await startFree();
    await press('Tomorrow is part of Pro.');
    expect(button('Subscribe')).toBeDisabled();
    appStore.offline = false;
    await press('Try Again');
    expect(button('Subscribe')).toBeEnabled();
});

test('when Pro lapses, an open day locks, and what was hidden stays hidden until unhidden', async () => {
    await startPro();
    await press(/^Today:/, /^Call,/, 'Hide', 'Back', /^Tomorrow:/);
    appStore.purchases = [];
    await setAppState('active');
    expect(text('This is part of Pro')).toBeOnTheScreen();
    await press('Back');
    expect(button(/^Today: light load, score 0 /)).toBeOnTheScreen();
    await openTab('Settings');
    await press('Hidden Events', 'Unhide Call');
    expect(disk.records('hides')).toEqual([]);
});

test('Reset Local Data asks first, and a subscriber is still Pro afterwards', async () => {
    await startPro();
    appStore.offline = true;
    await openTab('Settings');
    await press('Reset Local Data', 'Cancel');
    expect(disk.records('settings')).toContain(true);
    await press('Reset Local Data', 'Reset', 'Next', 'Next', 'Continue', 'Continue');
    expect(button(/^Tomorrow: high load/)).toBeOnTheScreen();
});
