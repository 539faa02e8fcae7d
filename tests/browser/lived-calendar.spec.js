const { expect, test } = require('@playwright/test');

const { MISREAD_DAYS } = require('../support/misread-days');
const {
    button,
    changeCalendar,
    editEvents,
    event,
    expectStored,
    open,
    openTab,
    press,
    scenarioOf,
    tap,
} = require('./support/preview');

const shown = (page, text) => page.getByText(text).filter({ visible: true });

for (const [problem, notice] of [
    ['gone', /Work.* is no longer on this phone/],
    ['hidden', /Work.* is hidden in your calendar app/],
    ['unsynced', /Work.* isn’t syncing/],
]) {
    test(`a chosen calendar that is ${problem} is named, and no day is called calm`, async ({ page }) => {
        const scenario = scenarioOf([event('Call', '09:00-17:00')]);
        await open(page, { ...scenario, calendars: [...scenario.calendars, { id: 'home', title: 'Home' }] });
        await expect(button(page, /^Today: high load/)).toBeVisible();
        await changeCalendar(page, ({ calendars: [work, home] }) => ({
            calendars: problem === 'gone' ? [home] : [{ ...work, problem }, home],
            events: [],
        }));
        for (const go of [
            () => undefined,
            () => press(page, /^Today:/),
            () => press(page, 'Back').then(() => openTab(page, 'Suggestions')),
        ]) {
            await go();
            await expect(shown(page, notice)).toBeVisible();
            await expect(shown(page, /are clear|looks balanced|Nothing is scheduled/)).toHaveCount(0);
        }
    });
}

test('a calendar call that never answers ends in a notice, and the next read works', async ({ page }) => {
    await page.clock.install();
    await open(page, scenarioOf([event('Call', '09:00-12:00')]));
    await expect(button(page, /^Today: medium load/)).toBeVisible();
    await changeCalendar(page, () => ({ delayMs: 1e9 }));
    await expect(page.getByRole('progressbar', { name: 'Checking your calendar' })).toBeVisible();
    await page.clock.runFor(15_000);
    await expect(page.getByText('Your calendar didn’t answer. This is how it looked')).toBeVisible();
    await changeCalendar(page, () => ({ delayMs: 0, events: [] }));
    await expect(page.getByText('Your next three days are clear')).toBeVisible();
});

for (const {
    name,
    events,
    stake,
    answer,
    scores: [from, to],
    reset,
} of MISREAD_DAYS) {
    test(`one answer puts right ${name}, for good`, async ({ page }) => {
        await open(page, scenarioOf(events.map(([title, range]) => event(title, range, { day: 1 }))));
        await expect(page.getByText(stake)).toBeVisible();
        await press(page, answer);
        await expect(page.getByText(`Score ${from} → ${to}.`)).toBeVisible();
        await expectStored(page, answer === 'Meetings' ? '"category":"meeting"' : 'answeredAt');
        await page.reload();
        await press(page, new RegExp(`^Tomorrow: \\w+ load, score ${to} `));
        await expect(page.getByTestId('question')).toHaveCount(0);
        if (reset) await expect(button(page, reset)).toBeAttached();
    });
}

test.describe('with two long calls tomorrow', () => {
    const tomorrow = (range, fields) => event('Call', range, { day: 1, ...fields });
    const addLateMeeting = events => [...events, { ...events[0], ...tomorrow('16:00-16:30') }];
    const expectBreaks = (page, ...starts) =>
        expect
            .poll(() =>
                page.evaluate(() => {
                    const { calendar, notifier } = window.preview;
                    const breaks = calendar.state
                        .get()
                        .events.filter(({ notes }) => notes)
                        .map(({ start }) => start);
                    const reminded = notifier.state
                        .get()
                        .reminders.map(({ at }) => new Date((at + 5) * 60_000).toISOString());
                    return [breaks, reminded].map(times => times.map(time => time.slice(11, 16)).sort());
                })
            )
            .toEqual([starts, starts]);

    async function acceptFourAndThen(page, edit) {
        await press(page, 'Accept All', 'Remind Me');
        await expectBreaks(page, '08:50', '12:00', '15:30', '16:05');
        await editEvents(page, edit);
    }

    test.beforeEach(async ({ page }) => {
        await open(page, scenarioOf([tomorrow('09:00-12:00'), tomorrow('13:00-15:30')]));
        await openTab(page, 'Suggestions');
    });

    test('a break that a meeting covers moves as one event with one reminder', async ({ page }) => {
        await acceptFourAndThen(page, addLateMeeting);
        await press(page, /^Move to 16:30/);
        await expectBreaks(page, '08:50', '12:00', '15:30', '16:30');
    });

    test('deleting a clashing break in the calendar leaves its replacement on offer', async ({ page }) => {
        await acceptFourAndThen(page, addLateMeeting);
        await expect(page.getByText('Your 16:00 meeting now covers it.')).toBeVisible();
        await editEvents(page, events => events.filter(({ start }) => !start.includes('16:05')));
        await expect(page.getByRole('checkbox', { name: 'Training tomorrow at 16:30' })).toBeVisible();
    });

    test('the breaks around a moved call are offered as moves', async ({ page }) => {
        await acceptFourAndThen(page, ([morning, ...others]) => [
            { ...morning, ...tomorrow('16:30-19:30', { id: morning.id }) },
            ...others,
        ]);
        await expect(button(page, /^Move to/)).toHaveCount(2);
        await press(page, 'Accept All');
        await expectBreaks(page, '15:30', '16:05', '16:20', '19:30');
    });

    test('when every meeting is cancelled, the breaks can be kept or removed', async ({ page }) => {
        await acceptFourAndThen(page, events => events.slice(2));
        await expect(page.getByText('No longer needed')).toHaveCount(4);
        await press(page, 'Keep: Focus break at 08:50', 'Remove 3 That No Longer Fit');
        await expectBreaks(page, '08:50');
    });

    test('four resets added by hand after 20:00 use none of the limit', async ({ page }) => {
        await openTab(page, 'Today');
        for (let hoursBack = 9; hoursBack <= 12; hoursBack++) {
            await press(page, 'Add a break', ...Array(hoursBack).fill('An hour earlier'), '5 minutes later');
            await tap(page, 'radio', 'Tomorrow');
            await press(page, 'Add', hoursBack === 9 ? 'Remind Me' : 'Close message');
        }
        await expectBreaks(page, '20:05', '21:05', '22:05', '23:05');
        await expect(page.getByRole('tab', { name: 'Suggestions, 4 pending' })).toBeVisible();
    });
});
