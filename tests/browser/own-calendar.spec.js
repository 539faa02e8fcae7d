const { expect, test } = require('@playwright/test');

const { button, chooseFiles, openTab, press, storedText, tap } = require('./support/preview');

const SAMPLE = require('node:fs').readFileSync('tests/fixtures/export.ics', 'utf8');
const HOME =
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:swim-1\nSUMMARY:Swimming\nDTSTART:20270209T180000Z\nDTEND:20270209T190000Z\nEND:VEVENT\nEND:VCALENDAR';

const load = (page, files) =>
    chooseFiles(
        page,
        'Choose .ics Files',
        Object.entries(files).map(([name, text]) => ({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) }))
    );

async function openAt(page, time) {
    await page.clock.setSystemTime(new Date(time));
    await page.goto('./');
    await tap(page, 'button', 'Try your own calendar');
}

test('a newcomer’s exports become calendars, and nothing of them is sent or kept', async ({
    page,
    context,
    baseURL,
}) => {
    const requests = [];
    context.on('request', request => requests.push(`${request.method()} ${request.url()}`));
    await openAt(page, '2027-02-09T06:00Z');
    const kept = async () => [
        await storedText(page),
        await page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
    ];
    await expect.poll(() => storedText(page)).toContain('checkedAt');
    const before = await kept();

    await load(page, { 'work.ics': SAMPLE, 'Home.ics': HOME });
    await press(page, /^Today: medium load, score 50 .* 3 events/, /^Morning sync/, 'Hide', 'Back');
    await openTab(page, 'Suggestions');
    await press(page, 'Accept All');
    await expect(page.getByText(/added to .*me@example\.com/)).toBeVisible();
    await openTab(page, 'Settings');
    await expect(page.getByText('Reading 2 calendars')).toBeVisible();

    expect(await kept()).toEqual(before);
    expect(requests.filter(request => !request.startsWith(`GET ${baseURL}`) || request.includes('?'))).toEqual([]);
    await page.reload();
    await expect(button(page, 'Next')).toBeVisible();
});

test('a bad file is named, an old export offers its last busy days, and another can follow', async ({ page }) => {
    await openAt(page, '2028-05-01T12:00Z');
    await load(page, { 'work.ics': SAMPLE, 'cut.ics': SAMPLE.slice(0, 900) });
    await expect(page.getByText('cut.ics: The file is cut short')).toBeVisible();
    await load(page, { 'work.ics': SAMPLE });
    await expect(
        page.getByText('Nothing is scheduled in the next three days. Its last busy days begin on 9 Feb 2027.')
    ).toBeVisible();
    await press(page, 'Show Those Days');
    await expect(button(page, /^Today: medium load, score 45 /)).toBeVisible();

    await tap(page, 'button', 'Try other files');
    await page.getByRole('textbox').fill('sales@example.com');
    await load(page, { 'work.ics': SAMPLE });
    await press(page, 'Show Those Days');
    await expect(button(page, /^Today: medium load, score 55 /)).toBeVisible();
});
