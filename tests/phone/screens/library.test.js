import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { SESSIONS } from '@entities/training/sessions';

import { disk, IS_IOS, notificationCenter, settings } from '../../support/device';
import { button, openTab, press, setAppState, startFree, startPro, tap, text, wait } from '../../support/screens';
import { at } from '../../support/times';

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

test('a long instruction has its count set apart', async () => {
    await startPro();
    await openTab('Library');
    await press(new RegExp(`^${SESSIONS.find(({ phases }) => phases[0].label.startsWith('Recall')).name},`), 'Start');
    expect([text('Recall what you finished'), text('for 60 seconds')]).not.toContain(null);
});

describe('with a reminder set', () => {
    const reminder = () => [...notificationCenter.pending.values()][0];
    const tapReminder = () => act(async () => notificationCenter.tap(reminder().identifier));

    async function book() {
        await startPro();
        await openTab('Library');
        await press(QUICK_ADD, 'Remind Me');
    }

    test('a tap opens its session, on top of an open sheet', async () => {
        await book();
        await openTab('Today');
        await press('Add a break');
        await tapReminder();
        expect([text('box breathing.'), button('Add')]).toEqual([expect.anything(), null]);
    });

    test('a session that it covers stops, and isn’t stored as completed', async () => {
        await book();
        await press(/^4-7-8/, 'Start');
        await wait(5000);
        await tapReminder();
        await wait(90_000);
        expect([disk.records('runs'), settings.keptAwake.size]).toMatchObject([
            [{ completed: false, secondsDone: 5 }],
            0,
        ]);
    });

    if (!IS_IOS) {
        test('one that is merely late isn’t cancelled', async () => {
            notificationCenter.allowsExactAlarms = false;
            await book();
            jest.setSystemTime(at('08:02'));
            await setAppState('active');
            expect(reminder().arrives).toBe(at('08:55'));
        });

        test('Settings leads to the switch for exact alarms, and a return makes the reminder exact', async () => {
            notificationCenter.allowsExactAlarms = false;
            const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
            await book();
            await openTab('Settings');
            await press(/^On-Time Reminders/);
            expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
            notificationCenter.allowsExactAlarms = true;
            await setAppState('active');
            expect(reminder().arrives).toBe(at('07:55'));
        });
    }
});
