const { expect, test } = require('@playwright/test');

const { insights } = require('../../src/entities/insight/insights.json');
const {
    button,
    calendarTitles,
    event,
    expectStored,
    onboard,
    open,
    openTab,
    press,
    scenarioOf,
    setStandIn,
    swipe,
} = require('./support/preview');

const calls = (hours, day) =>
    Array.from({ length: hours }, (_, i) => event('Call', `${9 + i}:00-${10 + i}:00`, { day }));

test('acceptance 1: denied access ends on the Library, and Today offers Settings', async ({ page }) => {
    await page.goto('./');
    await setStandIn(page, 'calendar', { answer: 'denied' });
    await press(page, 'Next', 'Next', 'Continue', 'Continue to the Library');
    await expect(page.getByText('library.', { exact: true })).toBeVisible();
    await openTab(page, 'Today');
    await expect(page.getByRole('heading', { name: 'Calendar access is off' })).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
});

test('acceptance 2: three calls score 45', async ({ page }) => {
    await open(page, scenarioOf(calls(3)));
    await expect(button(page, /^Today: medium load, score 45 /).getByTestId('symbol-medium')).toBeVisible();
});

test('acceptance 3: six back-to-back hours score 100', async ({ page }) => {
    await open(page, scenarioOf(calls(6)));
    await expect(button(page, /^Today: high load, score 100 /)).toBeVisible();
    await expect(page.getByText('Overloaded day ahead')).toBeVisible();
});

test('acceptance 4: a reset sits in the first free gap after a three-hour block', async ({ page }) => {
    await open(page, scenarioOf(calls(3, 1)));
    await openTab(page, 'Suggestions');
    await expect(page.getByRole('checkbox', { name: 'Breathing reset tomorrow at 12:00, 5 min' })).toBeVisible();
});

test('acceptance 5: Accept All writes five events and empties the list', async ({ page }) => {
    await open(page, scenarioOf([...calls(3), ...calls(6, 1)]));
    await openTab(page, 'Suggestions, 5 pending');
    await press(page, 'Accept All');
    await expect(page.getByText('5 breaks added')).toBeVisible();
    await expect(page.getByText('Nothing to add')).toBeVisible();
    expect((await calendarTitles(page)).filter(title => title.startsWith('↻ '))).toHaveLength(5);
});

test('acceptance 6: a past time is refused', async ({ page }) => {
    await open(page, scenarioOf([]));
    await openTab(page, 'Library');
    await press(page, /^Box breathing/, 'Add to Calendar', 'An hour earlier', 'An hour earlier', 'Add');
    await expect(page.getByText('Pick a start time in the future.')).toBeVisible();
    expect(await calendarTitles(page)).toEqual([]);
});

test('acceptance 7: a swipe hides an event until it is unhidden', async ({ page }) => {
    await open(page, scenarioOf(calls(1)));
    await press(page, /^Today: light load, score 10 /);
    await swipe(page, button(page, /^Call,/), 200);
    await expect(page.getByText('Hidden. Score 10 → 0.')).toBeVisible();
    await expect(button(page, /^Call,/)).toHaveCount(0);
    await expectStored(page, '"scope":"one"');
    await page.reload();
    await expect(button(page, /^Today: light load, score 0 .*1 hidden/)).toBeVisible();
    expect(await calendarTitles(page)).toEqual(['Call']);
    await openTab(page, 'Settings');
    await press(page, 'Hidden Events', 'Unhide Call', 'Back');
    await openTab(page, 'Today');
    await expect(button(page, /^Today: light load, score 10 /)).toBeVisible();
});

test('acceptance 8: 4-7-8 runs its phases, pulses at each change and is stored', async ({ page }) => {
    await page.clock.install();
    await onboard(page);
    await openTab(page, 'Library');
    await press(page, /^4-7-8/);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    // In a browser, expo-haptics gives a medium pulse as a 50 ms vibration.
    await page.evaluate(() => {
        window.pulses = 0;
        navigator.vibrate = ([length]) => (window.pulses += length === 50);
    });
    await press(page, 'Start');
    const cycle = [
        ['Inhale', 4],
        ['Hold', 7],
        ['Exhale', 8],
    ];
    for (const [step, [label, seconds]] of [...cycle, ...cycle, ...cycle, ...cycle].entries()) {
        await expect(page.getByTestId('phase')).toHaveText(`${label} ${seconds}`);
        await page.clock.runFor(seconds * 1000 - 100);
        await expect(page.getByTestId('phase')).toHaveText(`${label} ${seconds}`);
        await expect.poll(() => page.evaluate(() => window.pulses)).toBe(step + 1);
        await page.clock.runFor(100);
    }
    await page.clock.resume();
    await expect(page.getByText('Done', { exact: true })).toBeVisible();
    await expectStored(page, '"completed":true,"secondsDone":76');
});

test('acceptance 9: a free user meets the Paywall on tomorrow', async ({ page }) => {
    await onboard(page);
    await press(page, 'Tomorrow is part of Pro.');
    await expect(button(page, 'Subscribe')).toBeVisible();
});

test('acceptance 10: offline, two days after the last check, Insights match today’s level', async ({
    page,
    context,
}) => {
    await open(page, scenarioOf(calls(6, 2)));
    await setStandIn(page, 'billing', { offline: true });
    await page.evaluate(() => {
        const { scenario } = window.preview.time.get();
        window.preview.time.set({ scenario: { ...scenario, aheadMs: scenario.aheadMs + 2 * 86_400_000 } });
    });
    await page.reload();
    await expect(button(page, /^Today: high load/)).toBeVisible();
    await context.setOffline(true);
    await openTab(page, 'Insights');
    const titles = insights.filter(({ loadLevels }) => loadLevels.includes('high')).map(({ title }) => title);
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(titles);
});

test('acceptance 11: Restore Purchases unlocks Pro after a reinstall', async ({ page }) => {
    await onboard(page);
    await setStandIn(page, 'billing', { subscription: 'restorable' });
    await openTab(page, 'Settings');
    await press(page, 'Restore Purchases');
    await openTab(page, 'Today');
    await expect(button(page, /^Tomorrow: high load/)).toBeVisible();
});

test('acceptance 12: a sync leaves the user’s own event alone', async ({ page }) => {
    await open(page, scenarioOf([event('Standup', '09:00-09:15')]));
    await expect(button(page, /^Today: .* 1 event,/)).toBeVisible();
    expect(await calendarTitles(page)).toEqual(['Standup']);
});
