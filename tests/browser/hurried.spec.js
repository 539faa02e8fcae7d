const { expect, test } = require('@playwright/test');

const {
    button,
    calendarTitles,
    event,
    open,
    openTab,
    press,
    scenarioOf,
    setStandIn,
    tap,
} = require('./support/preview');

const longCalls = day => ['09:00-12:00', '13:00-15:30'].map(range => event('Call', range, { day }));

/** Two taps on one spot, 400 ms apart by the page's own clock. `where` picks the spot from the control's box. */
async function tapTwice(page, name, where = ({ x, y, width, height }) => [x + width / 2, y + height / 2]) {
    await button(page, name).hover();
    const spot = where(await button(page, name).boundingBox());
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    await page.mouse.click(...spot);
    await new Promise(resolve => setTimeout(resolve, 400));
    await page.clock.runFor(400);
    await page.mouse.click(...spot);
    await page.clock.resume();
}

test.describe('a double tap', () => {
    test.beforeEach(async ({ page }) => {
        await page.clock.install();
        await open(page, scenarioOf(longCalls(1)));
    });

    test('on Accept All doesn’t hit Undo', async ({ page }) => {
        await openTab(page, 'Suggestions');
        await tapTwice(page, 'Accept All', ({ x, y }) => [x + 22, y + 10]);
        await expect(page.getByText('4 breaks added')).toBeVisible();
        expect(await calendarTitles(page)).toHaveLength(6);
    });

    test('on + doesn’t close its sheet, and one on Add doesn’t hit a tab', async ({ page }) => {
        await tapTwice(page, 'Add a break');
        await tapTwice(page, 'Add');
        await expect(page.getByText('Breathing reset added')).toBeVisible();
        await expect(page.getByRole('heading', { name: 'today.' })).toBeVisible();
    });
});

test('a slow Accept All shows progress without moving its button', async ({ page }) => {
    await open(page, scenarioOf(longCalls(1)));
    await openTab(page, 'Suggestions');
    const before = await button(page, 'Accept All').boundingBox();
    await setStandIn(page, 'calendar', { delayMs: 10_000 });
    await press(page, 'Accept All');
    await expect(page.getByRole('progressbar', { name: 'Checking your calendar' })).toBeVisible();
    expect(await button(page, 'Accept All').boundingBox()).toEqual(before);
});

test.describe('on a small screen in dark mode', () => {
    test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
    test.beforeEach(({ page }) => open(page, scenarioOf([0, 1, 2].flatMap(longCalls))));

    test('the + lies clear of the days', async ({ page }) => {
        const [plus, first] = await Promise.all(
            ['Add a break', /^Overloaded/].map(name => button(page, name).boundingBox())
        );
        expect(plus.y + plus.height).toBeLessThanOrEqual(first.y);
    });

    test('a past time’s error is brought into view', async ({ page }) => {
        await press(page, 'Add a break', 'An hour earlier', 'An hour earlier');
        await tap(page, 'radio', 'Training');
        await press(page, 'Add');
        await expect(page.getByText('Pick a start time in the future.')).toBeInViewport({ ratio: 1 });
    });

    test('twelve failures fit', async ({ page }) => {
        await openTab(page, 'Suggestions, 12 pending');
        await setStandIn(page, 'calendar', { failWrites: true });
        await press(page, 'Accept All');
        await expect(page.getByText('still pending')).toBeInViewport({ ratio: 1 });
    });

    test('the breathing shape’s edge stands out from its ground by 3 to 1', async ({ page }) => {
        await openTab(page, 'Library');
        await press(page, /^Box breathing/, 'Start');
        const colours = await page
            .getByTestId('breathing-shape')
            .evaluate(shape => [
                getComputedStyle(shape).borderColor,
                getComputedStyle(shape.parentElement).backgroundColor,
            ]);
        // Both are greys, so one channel gives the luminance.
        const [edge, ground] = colours.map(colour => ((colour.match(/\d+/)[0] / 255 + 0.055) / 1.055) ** 2.4 + 0.05);
        expect(edge / ground).toBeGreaterThan(3);
    });
});
