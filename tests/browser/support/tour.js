const { button, openTab, press, setStandIn, tap } = require('./preview');

/** The timeline draws only the rows near the view, so it is scrolled as a person would scroll it. */
async function scrollTo(page, target) {
    const isInView = rows => rows.some(row => row.getBoundingClientRect().bottom < innerHeight - 100);
    while (!(await target.evaluateAll(isInView))) {
        await page.getByTestId('timeline').evaluate(list => (list.scrollTop += 300));
        await page.waitForTimeout(50);
    }
}

/** A new user's whole journey on the sample calendar. `visit` is given each screen's name while it shows. */
async function tour(page, visit) {
    const reach = async (name, landmark) => {
        await page.getByText(landmark).filter({ visible: true }).first().waitFor();
        await visit(name);
    };
    await page.clock.setSystemTime(new Date('2027-02-09T10:20:00Z'));
    await page.goto('./');
    await reach('onboarding', 'Next');
    await press(page, 'Next');
    await reach('onboarding-breaks', 'Next');
    await press(page, 'Next');
    await reach('onboarding-privacy', 'Continue');
    await press(page, 'Continue');
    await reach('picker', 'Team holidays');
    await press(page, 'Continue');
    await reach('today-free', 'See it with Pro');
    await press(page, 'Tomorrow is part of Pro.');
    await reach('paywall', 'every year');
    await press(page, 'Subscribe');
    await press(page, 'Close message');
    await reach('day', 'Why this score');
    await scrollTo(page, button(page, /^Lunch/));
    await reach('timeline', 'Lunch');
    await press(page, /^Lunch/);
    await reach('event', 'Counts as');
    await press(page, 'Hide');
    await reach('hidden-toast', 'Undo');
    await press(page, 'Back');
    if (await button(page, 'Close message').isVisible()) await press(page, 'Close message');
    await reach('today', '1 hidden');

    await openTab(page, 'Settings');
    await tap(page, 'switch', 'Reminder before sessions');
    await openTab(page, 'Suggestions');
    await tap(page, 'checkbox', 'Breathing reset');
    await reach('suggestions', 'Accept Selected');
    await press(page, 'Accept Selected', 'Close message');
    await openTab(page, 'Today');
    await press(page, 'Add a break');
    await reach('add', 'Load tag');
    await press(page, 'Close');

    await openTab(page, 'Library');
    await reach('library', 'Box breathing');
    await press(page, /^4-7-8/);
    await reach('session', 'Pattern');
    await press(page, 'Start');
    await reach('player', 'Pause');
    await press(page, 'End', 'Back');
    await openTab(page, 'Insights');
    await reach('insights', 'Today’s load is');

    await openTab(page, 'Settings');
    await reach('settings', 'Restore Purchases');
    await press(page, 'Hidden Events');
    await reach('hidden', 'I’m free then');
    await press(page, 'Back', /^Default Write Calendar/);
    await reach('write-calendar', 'are added here');
    await press(page, 'Back', 'Reset Local Data');
    await reach('reset', 'Cancel');
    await press(page, 'Cancel');

    await setStandIn(page, 'calendar', { failReads: true });
    await page.reload();
    await reach('read-failed', 'No plan to show yet');
    await setStandIn(page, 'calendar', { access: 'denied' });
    await press(page, 'Try Again');
    await reach('no-access', 'Open Settings');
    await press(page, 'Controls');
    await reach('controls', 'Store offline');
}

module.exports = { scrollTo, tour };
