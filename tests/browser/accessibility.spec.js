const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const { layoutFaults } = require('./support/layout');
const { button, event, open, openTab, press, scenarioOf } = require('./support/preview');
const { tour } = require('./support/tour');

// Each run leaves a picture of every screen in test-results.
for (const [colorScheme, width, textPercent, locale] of [
    ['light', 390, 100, 'en-GB'],
    ['dark', 390, 100, 'en-US'],
    ['light', 320, 100, 'en-US'],
    ['dark', 320, 200, 'en-US'],
]) {
    test.describe(`${colorScheme} at ${width} points with text at ${textPercent}%`, () => {
        test.use({ colorScheme, locale, viewport: { width, height: width === 320 ? 640 : 844 } });

        test('every screen passes axe, clips nothing and has 44-point targets', async ({ page }, info) => {
            test.slow();
            const browser = await page.context().newCDPSession(page);
            await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });
            await tour(page, async name => {
                await page.screenshot({ path: info.outputPath(`${name}.png`) });
                const { violations } = await new AxeBuilder({ page }).analyze();
                const found = violations.flatMap(({ id, nodes }) =>
                    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
                );
                expect.soft([...found, ...(await layoutFaults(page))], name).toEqual([]);
            });
        });
    });
}

test('the keyboard can hide an event, tick a suggestion and flip a switch', async ({ page }) => {
    await open(page, scenarioOf([event('Call', '09:00-12:00'), event('Lunch', '13:00-14:00')]));
    await press(page, /^Today:/);
    await button(page, /^Lunch/).press('Enter');
    await button(page, 'Hide').press('Space');
    await expect(page.getByText('Hidden. Score 50 → 45.')).toBeVisible();
    await button(page, 'Back').press('Enter');

    for (const [tab, role] of [
        ['Suggestions', 'checkbox'],
        ['Settings', 'switch'],
    ]) {
        await openTab(page, tab);
        await page.getByRole(role).first().press('Space');
        await expect(page.getByRole(role).first()).toBeChecked();
    }
});

test('the library’s filters fit on one line at 320 points', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await open(page, scenarioOf([]));
    await openTab(page, 'Library');
    expect((await page.getByRole('radiogroup').boundingBox()).height).toBe(44);
});
