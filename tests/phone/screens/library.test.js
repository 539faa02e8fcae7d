import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { calendarApp, disk, notificationCenter, settings } from '../../support/device';
import { button, openTab, press, setAppState, startFree, startPro, tap, text, wait } from '../../support/screens';

const QUICK_ADD = 'Add Box breathing to the next free slot';

async function play() {
    await startFree();
    await openTab('Library');
    await press(/^4-7-8/, 'Start');
}

test('the category filter narrows the list', async () => {
    await startFree();
    await openTab('Library');
    await tap('radio', 'focus');
    expect(button(/^Box breathing/)).toBeNull();
    expect(button(/^20-20-20/)).toBeOnTheScreen();
});

test('a double tap on + books once, and Undo deletes it', async () => {
    await startPro();
    await openTab('Library');
    await press(QUICK_ADD, QUICK_ADD);
    expect(calendarApp.breaks()).toHaveLength(1);
    await press('Undo');
    expect(calendarApp.breaks()).toEqual([]);
});

test('the player keeps the screen awake, announces phases, and pauses in the background', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await play();
    await wait(5000);
    expect([settings.keptAwake.size, announce.mock.lastCall]).toEqual([1, ['Hold 7']]);
    await setAppState('background');
    await wait(60_000);
    await setAppState('active');
    expect([settings.keptAwake.size, text(/^1:11 left/)]).toEqual([0, expect.anything()]);
    await press('Resume');
    await wait(6000);
    expect(screen.getByTestId('phase')).toHaveTextContent('Exhale 8');
    await press('End');
    expect(disk.records('runs')).toMatchObject([{ completed: false, secondsDone: 11 }]);
});

test('a late timer doesn’t make the player drift', async () => {
    await play();
    const uptime = performance.now.bind(performance);
    const late = jest.spyOn(performance, 'now').mockImplementation(() => uptime() + 8000);
    await wait(1000);
    expect(text(/^1:07 left/)).toBeOnTheScreen();
    late.mockRestore();
});

test('a tapped reminder opens its session', async () => {
    await startPro();
    await openTab('Settings');
    await tap('switch', /^Reminder before sessions/);
    await openTab('Library');
    await press(QUICK_ADD);
    await act(() => notificationCenter.tap([...notificationCenter.pending.keys()][0]));
    expect(text('box breathing.')).toBeOnTheScreen();
});
