import { calendarApp } from '../../support/device';
import { drawnTexts, redrawnAmong } from '../../support/redraws';
import { button, openTab, press, setAppState, startPro, wait } from '../../support/screens';

/** Opens a screen over the five tabs, and gives the tabs' texts. */
async function coverTabs(lastTab, ...buttons) {
    calendarApp.add('Call', '09:00-12:00');
    await startPro();
    for (const tab of ['Suggestions', 'Insights', 'Settings', 'Library', lastTab]) await openTab(tab);
    const tabTexts = drawnTexts();
    await press(...buttons);
    await wait(1000);
    return tabTexts;
}

const twoMinutes = () => wait(2 * 60_000);

test('a reread that finds no change redraws nothing', async () => {
    await coverTabs('Today', /^Today:/);
    expect(await redrawnAmong(drawnTexts(), () => setAppState('active'))).toEqual([]);
});

test('idle minutes in Day Detail move its clock, but redraw no event and no covered tab', async () => {
    expect(await redrawnAmong(await coverTabs('Today', /^Today:/), twoMinutes)).toEqual([]);
    const redrawn = await redrawnAmong(drawnTexts(), twoMinutes);
    expect([redrawn.includes('Now, 07:02'), redrawn.includes('Call')]).toEqual([true, false]);
});

test('the player redraws no covered tab, and they catch up afterwards', async () => {
    expect(await redrawnAmong(await coverTabs('Library', /^Box breathing/, 'Start'), twoMinutes)).toEqual([]);
    calendarApp.add('Call', '14:00-15:00');
    await setAppState('active');
    await press('End', 'Back');
    await openTab('Today');
    expect(button(/^Today: medium load, score 55 /)).toBeOnTheScreen();
});
