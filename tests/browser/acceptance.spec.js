const { expect, test } = require('@playwright/test');

const at = (hour, day = '09') => `2027-02-${day}T${String(hour).padStart(2, '0')}:00:00Z`;
const hours = (count, day, title = 'Call') =>
    Array.from({ length: count }, (_, i) => ({
        id: `${day}-${i}`,
        calendarId: 'work',
        title,
        start: at(9 + i, day),
        end: at(10 + i, day),
    }));

async function open(page, events) {
    const scenario = { timeZone: 'Europe/London', now: at(7), calendars: [{ id: 'work', title: 'Work' }], events };
    await page.addInitScript(
        text => localStorage.length || localStorage.setItem('preview.scenario', text),
        JSON.stringify(scenario)
    );
    await page.goto('./');
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });
const press = async (page, ...names) => {
    for (const name of names) await button(page, name).click();
};
const titles = page => page.evaluate(() => window.preview.calendar.state.get().events.map(({ title }) => title));
const setStore = (page, state) => page.evaluate(change => window.preview.billing.state.set(change), state);

async function onboard(page) {
    await page.goto('./');
    await press(page, 'Next', 'Next', 'Connect Calendar', 'Continue');
}

test('acceptance 1: denied access ends on the Library, and Today offers Settings', async ({ page }) => {
    await page.goto('./');
    await page.evaluate(() => window.preview.calendar.state.set({ answer: 'denied' }));
    await press(page, 'Next', 'Next', 'Connect Calendar', 'Continue to the Library');
    await expect(page.getByText('library.', { exact: true })).toBeVisible();
    await tab(page, 'Today').click();
    await expect(page.getByRole('heading', { name: 'Calendar access is off' })).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
});

test('acceptance 2: three calls score 45', async ({ page }) => {
    await open(page, hours(3));
    await expect(button(page, /^Today: medium load, score 45 /).getByTestId('symbol-medium')).toBeVisible();
});

test('acceptance 3: six back-to-back hours score 100', async ({ page }) => {
    await open(page, hours(6));
    await expect(button(page, /^Today: high load, score 100 /)).toBeVisible();
    await expect(page.getByText('Overloaded day ahead')).toBeVisible();
});

test('acceptance 4: a reset follows a three-hour block', async ({ page }) => {
    await open(page, hours(3, '10'));
    await tab(page, 'Suggestions').click();
    await expect(page.getByRole('checkbox', { name: 'Breathing reset tomorrow at 12:00, 5 min' })).toBeVisible();
});

test('acceptance 5: Accept All writes five events', async ({ page }) => {
    await open(page, [...hours(3), ...hours(6, '10')]);
    await tab(page, 'Suggestions, 5 pending').click();
    await press(page, 'Accept All');
    await expect(page.getByText('Nothing to add')).toBeVisible();
    expect((await titles(page)).filter(title => title.startsWith('↻ '))).toHaveLength(5);
});

test('acceptance 6: a past time is refused', async ({ page }) => {
    await open(page, []);
    await tab(page, 'Library').click();
    await press(page, /^Box breathing/, 'Add to Calendar', 'An hour earlier', 'An hour earlier', 'Add');
    await expect(page.getByText('Pick a start time in the future.')).toBeVisible();
    expect(await titles(page)).toEqual([]);
});

test('acceptance 7: a swipe hides an event until it is unhidden', async ({ page }) => {
    await open(page, hours(1));
    await press(page, /^Today: light load, score 10 /);
    const { x, y, width } = await button(page, /^Call,/).boundingBox();
    await page.mouse.move(x + width - 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByText('Hidden. Score 10 → 0.')).toBeVisible();
    await expect(button(page, /^Call,/)).toHaveCount(0);
    // The screen changes before the write ends, and nothing on it marks that moment.
    await page.waitForTimeout(1500);
    await page.reload();
    await expect(button(page, /^Today: light load, score 0 .*1 hidden/)).toBeVisible();
    expect(await titles(page)).toEqual(['Call']);
    await tab(page, 'Settings').click();
    await press(page, 'Hidden Events', 'Unhide Call', 'Back');
    await tab(page, 'Today').click();
    await expect(button(page, /^Today: light load, score 10 /)).toBeVisible();
});

test('acceptance 9: a free user meets the Paywall on tomorrow', async ({ page }) => {
    await onboard(page);
    await press(page, 'Tomorrow is part of Pro.');
    await expect(button(page, 'Subscribe')).toBeVisible();
});

test('acceptance 11: Restore Purchases unlocks Pro', async ({ page }) => {
    await onboard(page);
    await setStore(page, { subscription: 'restorable' });
    await tab(page, 'Settings').click();
    await press(page, 'Restore Purchases');
    await tab(page, 'Today').click();
    await expect(button(page, /^Tomorrow: high load/)).toBeVisible();
});

test('acceptance 12: a sync leaves the user’s own event alone', async ({ page }) => {
    await open(page, hours(1, '09', 'Standup'));
    await expect(button(page, /^Today: .* 1 event,/)).toBeVisible();
    expect(await titles(page)).toEqual(['Standup']);
});
