const { button, changeCalendar, editEvents, openTab, press, setStandIn, tap } = require('./preview');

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
    await tap(page, 'button', 'Try your own calendar');
    await reach('own-calendar', 'Where to export');
    await press(page, 'Close');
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
    await press(page, 'Privacy');
    await reach('privacy', 'Nothing is collected');
    await press(page, 'Back', 'Subscribe', 'Close message', 'Back');
    await reach('question', 'Just a label');
    await press(page, 'Personal', 'Close message', /^Tomorrow:/);
    await reach('day', 'Why this score');
    await scrollTo(page, button(page, /^Lunch/));
    await reach('timeline', 'Lunch');
    await press(page, /^Lunch/);
    await reach('event', 'Counts as');
    await tap(page, 'radio', 'This one');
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
    await press(page, 'Accept Selected', 'Close message', 'Accept All', 'Close message');
    await editEvents(page, events =>
        events
            .filter(({ title }) => title !== 'Roadmap workshop')
            .map(event =>
                event.title.startsWith('Deep work') ? { ...event, end: event.end.replace(':30', ':45') } : event
            )
    );
    await reach('stale', 'now covers it');
    await press(page, /^Move to/, 'Close message');
    await openTab(page, 'Today');
    await reach('next-break', 'Next break');
    await press(page, /^Next break/);
    await reach('break', 'Start Cyclic sighing');
    await press(page, 'Move');
    await reach('move', 'Move Break');
    await press(page, 'Close');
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
    await tap(page, 'radio', 'all');
    await reach('insights', 'Today’s load is');

    await openTab(page, 'Settings');
    await reach('settings', 'Restore Purchases');
    await press(page, 'Hidden Events');
    await reach('hidden', 'I’m free then');
    await press(page, 'Back', 'Corrections');
    await reach('corrections', 'all with this title');
    await press(page, 'Back', /^Break Hours/, 'End later');
    await reach('break-hours', 'Back to the Usual Hours');
    await press(page, 'Back', /^Calendars/);
    await reach('calendars', 'Counts as');
    await press(page, /^Counts as/);
    await reach('calendar-setting', 'Half weight');
    await press(page, 'Close', 'Back', /^Default Write Calendar/);
    await reach('write-calendar', 'are added here');
    await press(page, 'Back', 'Reset Local Data');
    await reach('reset', 'Cancel');
    await press(page, 'Cancel');

    await changeCalendar(page, ({ calendars }) => ({ calendars: calendars.slice(1) }));
    await openTab(page, 'Today');
    await reach('calendar-gone', 'Forget It');
    await setStandIn(page, 'calendar', { failReads: true });
    await page.reload();
    await reach('read-failed', 'No plan to show yet');
    await setStandIn(page, 'calendar', { access: 'denied' });
    await press(page, 'Try Again');
    await reach('no-access', 'Open Settings');
    await setStandIn(page, 'billing', { offline: true });
    await page.clock.setSystemTime(new Date('2027-02-17T10:20:00Z'));
    await openTab(page, 'Insights');
    await reach('unconfirmed', 'We need to confirm your subscription');
    await press(page, 'Controls');
    await reach('controls', 'Store offline');
}

module.exports = { scrollTo, tour };
