const { expect } = require('@playwright/test');

const at = (clock, day = 0) => `2027-02-${String(9 + day).padStart(2, '0')}T${clock.padStart(5, '0')}:00Z`;

let lastId = 0;

function event(title, range, { day, ...fields } = {}) {
    const [start, end] = range.split('-').map(clock => at(clock, day));
    return { id: `${++lastId}`, calendarId: 'work', title, start, end, ...fields };
}

const scenarioOf = (events, now = '07:00') => ({
    timeZone: 'Europe/London',
    now: at(now),
    calendars: [{ id: 'work', title: 'Work' }],
    events,
});

/** Opens the preview as a subscriber, on a scenario. A reload keeps what happened since. */
async function open(page, scenario) {
    await page.addInitScript(
        text => localStorage.length || localStorage.setItem('preview.scenario', text),
        JSON.stringify(scenario)
    );
    await page.goto('./');
    await page.getByRole('heading', { name: 'today.' }).waitFor();
}

const lastSpots = new WeakMap();

/** The app takes a quick second tap on one spot for an accident, so this pauses first, as a person who means it would. */
async function click(control, { isStepper = false } = {}) {
    const page = control.page();
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    const [spot, last] = [{ x: x + width / 2, y: y + height / 2 }, lastSpots.get(page)];
    if (!isStepper && Math.hypot(spot.x - last?.x, spot.y - last?.y) < 44) await page.waitForTimeout(650);
    lastSpots.set(page, spot);
    await control.click();
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tap = (page, role, name) => click(page.getByRole(role, { name }).first());
const openTab = (page, name) => tap(page, 'tab', name);

async function press(page, ...names) {
    for (const [index, name] of names.entries())
        await click(button(page, name).first(), { isStepper: name === names[index - 1] && /earlier|later/.test(name) });
}

async function chooseFiles(page, buttonName, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
    await chooser.setFiles(files);
}

/** Opens the preview as a fresh install on the sample calendar, and goes through onboarding. */
async function onboard(page) {
    await page.goto('./');
    await press(page, 'Next', 'Next', 'Continue', 'Continue');
}

const setStandIn = (page, name, change) =>
    page.evaluate(([standIn, state]) => window.preview[standIn].state.set(state), [name, change]);

/** Changes the stand-in calendar, as if the user had left the app to do so and then returned. */
async function changeCalendar(page, change) {
    await setStandIn(page, 'calendar', change(await page.evaluate(() => window.preview.calendar.state.get())));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

const editEvents = (page, edit) => changeCalendar(page, ({ events }) => ({ events: edit(events) }));

const calendarTitles = page =>
    page.evaluate(() => window.preview.calendar.state.get().events.map(({ title }) => title));

async function swipe(page, row, distance) {
    const { x, y, width } = await row.boundingBox();
    await page.mouse.move(x + width - 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 20 - distance, y + 20, { steps: 12 });
    await page.mouse.up();
}

/** Every byte of the database's files, as text. */
const storedText = page =>
    page.evaluate(async () => {
        async function read(entry) {
            if (entry.kind === 'file') return (await entry.getFile()).text();
            return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join('');
        }
        return read(await navigator.storage.getDirectory());
    });

const expectStored = (page, text) => expect.poll(async () => (await storedText(page)).includes(text)).toBe(true);

module.exports = {
    button,
    calendarTitles,
    changeCalendar,
    chooseFiles,
    click,
    editEvents,
    event,
    expectStored,
    onboard,
    open,
    openTab,
    press,
    scenarioOf,
    setStandIn,
    storedText,
    swipe,
    tap,
};
