const { expect, test } = require('@playwright/test');

const { button, chooseFiles, expectStored, onboard, openTab, press, tap } = require('./support/preview');

async function flip(page, name) {
    await press(page, 'Controls');
    await tap(page, 'switch', name);
    await press(page, 'Close');
}

test('the controls set the stand-ins', async ({ page }) => {
    await onboard(page);
    await flip(page, 'Pro subscription');
    await expect(button(page, /^Tomorrow: high load/)).toBeVisible();
    await flip(page, 'Calendar writes fail');
    await openTab(page, 'Suggestions');
    await press(page, 'Accept All');
    await expect(page.getByText('still pending')).toBeVisible();
    await flip(page, 'Calendar permission');
    await expect(page.getByRole('heading', { name: 'Calendar access is off' })).toBeVisible();
    await flip(page, 'Store offline');
    await openTab(page, 'Settings');
    await press(page, 'Restore Purchases');
    await expect(page.getByText('The store couldn’t be reached.')).toBeVisible();
    await press(page, 'Controls', 'Start over as a fresh install');
    await expect(button(page, 'Next')).toBeVisible();
});

test('a scenario file loads, and a bad one is named', async ({ page }) => {
    await onboard(page);
    await press(page, 'Controls');
    const load = file => chooseFiles(page, 'Load a scenario file', file);
    await load({ name: 'bad.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
    await expect(page.getByText('bad.json: timeZone')).toBeVisible();
    await load('tests/fixtures/scenario.json');
    await expect(button(page, /^Today: medium load, score 45 .*1 hidden/)).toBeVisible();
});

test('a second tab is told that the app is open elsewhere, and takes over once it closes', async ({
    page,
    context,
}) => {
    await onboard(page);
    await expectStored(page, 'onboardingDone');
    const second = await context.newPage();
    await second.goto('./');
    await expect(second.getByText('The app is open in another tab.')).toBeVisible();
    await page.close();
    await press(second, 'Try Again');
    await expect(button(second, /^Today: medium load/)).toBeVisible();
});
