import { screen, within } from '@testing-library/react-native';

import { INSIGHTS } from '@entities/insight/insights';

import { appStore, calendarApp, disk, settings } from '../../support/device';
import { button, openTab, press, restart, start, startFree, startPro, swipe, text, wait } from '../../support/screens';
import { at, during } from '../../support/times';

function addCalls(hours, day) {
    for (let hour = 9; hour < 9 + hours; hour++) calendarApp.add('Call', `${hour}:00-${hour + 1}:00`, { day });
}

test('acceptance 1: denied access ends on the Library, and Today offers Settings', async () => {
    Object.assign(calendarApp, { access: 'undetermined', answer: 'denied' });
    await start();
    await press('Next', 'Next', 'Continue');
    expect(text('Calendar access is off')).toBeOnTheScreen();
    await press('Continue to the Library');
    expect(text('library.')).toBeOnTheScreen();
    await openTab('Today');
    expect(text('Calendar access is off')).toBeOnTheScreen();
    expect(button('Open Settings')).toBeOnTheScreen();
});

test('acceptance 2: three calls score 45', async () => {
    calendarApp.access = 'undetermined';
    addCalls(3);
    await start();
    await press('Next', 'Next', 'Continue', 'Continue');
    const card = within(button(/^Today: medium load, score 45 /));
    expect(card.getByText('45')).toBeOnTheScreen();
    expect(card.getByTestId('symbol-medium', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('acceptance 3: six back-to-back hours score 100', async () => {
    addCalls(6);
    await startFree();
    expect(button(/^Today: high load, score 100 /)).toBeOnTheScreen();
    expect(text('Overloaded day ahead')).toBeOnTheScreen();
});

test('acceptance 4: a reset sits in the first free gap after a three-hour block', async () => {
    addCalls(3, 1);
    await startPro();
    await openTab('Suggestions');
    const name = 'Breathing reset tomorrow at 12:00, 5 min, after 3h of back-to-back meetings';
    expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
});

test('acceptance 5: Accept All writes five events and empties the list', async () => {
    addCalls(3);
    addCalls(6, 1);
    await startPro();
    await openTab('Suggestions, 5 pending');
    await press('Accept All');
    const written = { title: expect.stringMatching(/^↻ \w/), calendarId: calendarApp.work.id };
    expect(calendarApp.breaks()).toMatchObject(Array(5).fill(written));
    expect(text('Nothing to add — your pacing looks balanced')).toBeOnTheScreen();
});

test('acceptance 6: a past time is refused', async () => {
    await startPro();
    await openTab('Library');
    await press(/^Box breathing/, 'Add to Calendar', 'An hour earlier', 'An hour earlier', 'Add');
    expect(text('Pick a start time in the future.')).toBeOnTheScreen();
    expect(calendarApp.rows).toEqual([]);
});

test('acceptance 7: a swipe hides an event until it is unhidden', async () => {
    addCalls(1);
    await startPro();
    await press(/^Today: light load, score 10 /);
    await swipe('Call');
    expect(text('Hidden. Score 10 → 0.')).toBeOnTheScreen();
    expect(button(/^Call,/)).toBeNull();
    expect(calendarApp.rows).toMatchObject([{ title: 'Call', ...during('09:00-10:00') }]);
    await restart();
    expect(button(/^Today: light load, score 0 .*1 hidden/)).toBeOnTheScreen();
    await openTab('Settings');
    await press('Hidden Events', 'Unhide Call', 'Back');
    await openTab('Today');
    expect(button(/^Today: light load, score 10 /)).toBeOnTheScreen();
});

test('acceptance 8: 4-7-8 runs its phases, pulses at each change and is stored', async () => {
    await startFree();
    await openTab('Library');
    await press(/^4-7-8/, 'Start');
    const began = Date.now();
    const cycle = [...Array(4).fill('Inhale 4'), ...Array(7).fill('Hold 7'), ...Array(8).fill('Exhale 8')];
    for (const label of [...cycle, ...cycle, ...cycle, ...cycle]) {
        expect(screen.getByTestId('phase')).toHaveTextContent(label);
        await wait(1000);
    }
    expect(text('Done')).toBeOnTheScreen();
    const pulses = settings.pulses.filter(({ style }) => style === 'medium').map(pulse => (pulse.at - began) / 1000);
    expect(pulses).toEqual([0, 4, 11, 19, 23, 30, 38, 42, 49, 57, 61, 68, 76]);
    await press('Back');
    expect(disk.records('runs')).toMatchObject([{ completed: true, secondsDone: 76 }]);
});

test('acceptance 9: a free user meets the Paywall on tomorrow', async () => {
    addCalls(1);
    await startFree();
    await press('Tomorrow is part of Pro.');
    expect(button('Subscribe')).toBeOnTheScreen();
});

test('acceptance 10: offline, two days after the last check, Insights match today’s level', async () => {
    addCalls(6, 2);
    await startPro();
    appStore.offline = true;
    jest.setSystemTime(at('07:00', 2));
    await restart();
    await openTab('Insights');
    const shown = INSIGHTS.filter(({ title }) => text(title));
    expect(shown.length).toBeGreaterThan(0);
    expect(shown).toEqual(INSIGHTS.filter(({ loadLevels }) => loadLevels.includes('high')));
});

test('acceptance 11: Restore Purchases unlocks Pro after a reinstall', async () => {
    addCalls(1, 1);
    await startFree();
    await press('Tomorrow is part of Pro.', 'Subscribe');
    appStore.elsewhere = appStore.purchases.splice(0);
    appStore.offline = true;
    await disk.reset();
    await restart();
    await press('Next', 'Next', 'Continue', 'Continue');
    expect(button('Tomorrow is part of Pro.')).toBeOnTheScreen();
    appStore.offline = false;
    await openTab('Settings');
    await press('Restore Purchases');
    await openTab('Today');
    expect(button(/^Tomorrow: light load, score 10 /)).toBeOnTheScreen();
});

test('acceptance 12: a sync leaves the user’s own event alone', async () => {
    calendarApp.add('Standup', '09:00-09:15');
    const before = calendarApp.ownEvents();
    await startPro();
    await wait(2 * 60_000);
    expect(button(/^Today: .* 1 event,/)).toBeOnTheScreen();
    expect(calendarApp.rows).toEqual(before);
});
