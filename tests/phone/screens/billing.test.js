import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { appStore, calendarApp, IS_IOS } from '../../support/device';
import {
    button,
    openTab,
    press,
    restart,
    setAppState,
    startFree,
    startPro,
    tap,
    text,
    wait,
} from '../../support/screens';
import { at } from '../../support/times';

let openURL;
beforeEach(() => {
    calendarApp.addSeries('Call', '09:00-10:00', [0, 1, 2, 8]);
    openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
});

async function openPaywall() {
    await startFree();
    await press('Tomorrow is part of Pro.');
}

test('the Paywall names its plans, and it and Settings lead to Privacy and the store’s standard Terms', async () => {
    await openPaywall();
    expect([text('Pro Monthly'), text('Pro Yearly')]).not.toContain(null);
    await press('Terms', 'Privacy');
    expect(text(/no server, account, analytics/)).toBeOnTheScreen();
    await press('Back', 'Close');
    await openTab('Settings');
    await press('Terms', 'Privacy');
    expect([text('privacy.'), button('Read It Online')]).toEqual([expect.anything(), null]);
    expect(openURL.mock.calls).toEqual(Array(2).fill([expect.stringContaining(IS_IOS ? 'stdeula' : 'play-terms')]));
});

test('both addresses come from the app config', async () => {
    const { extra } = Constants.expoConfig;
    const config = jest.replaceProperty(Constants.expoConfig, 'extra', {
        ...extra,
        termsUrl: 'https://example.com/terms',
        privacyUrl: 'https://example.com/privacy',
    });
    await openPaywall();
    config.restore();
    await press('Terms', 'Privacy', 'Read It Online');
    expect(openURL.mock.calls).toEqual([['https://example.com/terms'], ['https://example.com/privacy']]);
});

test('a subscriber who is offline across a renewal keeps Pro, marked unconfirmed', async () => {
    appStore.subscribe({ expirationDateIOS: at('07:00', 1) });
    await startFree();
    appStore.offline = true;
    jest.setSystemTime(at('07:00', 2));
    await restart();
    expect(button(/^Tomorrow: light load/)).toBeOnTheScreen();
    await openTab('Settings');
    expect(text('Renewal unconfirmed. The last known period ended 10 Feb 2027')).toBeOnTheScreen();
});

test('a pending purchase that is approved with the app open unlocks, and carries on', async () => {
    appStore.nextPurchase = 'pending';
    await openPaywall();
    await press('Subscribe');
    act(() => appStore.approve('pro.monthly'));
    await wait();
    expect(text('tomorrow.')).toBeOnTheScreen();
});

if (!IS_IOS)
    test.each([{ purchaseState: 'pending' }, { isSuspendedAndroid: true }])(
        'with a monthly plan that is %j, yearly leads to the store instead',
        async fields => {
            appStore.subscribe(fields);
            await openPaywall();
            await tap('radio', /Pro Yearly/);
            await press('Subscribe', /already have a subscription/);
            expect([appStore.purchases.length, openURL.mock.lastCall]).toEqual([
                1,
                [expect.stringContaining('account/subscriptions')],
            ]);
        }
    );

test('after eight days offline a subscriber is asked to confirm, not to buy, and is let in when the store answers', async () => {
    await startPro();
    appStore.offline = true;
    appStore.restricted = IS_IOS;
    jest.setSystemTime(at('07:00', 8));
    await restart();
    await openTab('Insights');
    expect([text('We need to confirm your subscription'), button('Subscribe')]).toEqual([expect.anything(), null]);
    expect(text(IS_IOS ? /^Purchases are restricted/ : /Go online/)).toBeOnTheScreen();
    Object.assign(appStore, { offline: false, restricted: false });
    await wait(5000);
    expect(text('insights.')).toBeOnTheScreen();
});

test.each([
    ['purchased', 'Pro is unlocked.'],
    ['refused', /couldn’t complete the purchase/],
    ['pending', /waiting for approval/],
])(
    'a slow purchase shows progress, and says that it was %s after the Paywall has closed',
    async (nextPurchase, message) => {
        Object.assign(appStore, { nextPurchase, userTakesMs: 60_000 });
        await openPaywall();
        await press('Subscribe');
        expect(text('Waiting for the store…')).toBeOnTheScreen();
        await press('Close');
        await wait(60_000);
        expect([text('today.'), text(message)]).not.toContain(null);
    }
);

test('“No subscription was found” leaves once there is one', async () => {
    await startFree();
    await openTab('Settings');
    await press('Restore Purchases');
    await setAppState('active');
    expect(text(/^No subscription was found/)).toBeOnTheScreen();
    appStore.subscribe();
    await setAppState('active');
    expect(text(/^No subscription was found/)).toBeNull();
});

if (IS_IOS) {
    test('cancelling the sign-in for Restore says nothing', async () => {
        appStore.cancelsSignIn = true;
        await startFree();
        await openTab('Settings');
        await press('Restore Purchases');
        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('restricted purchases are named as the cause', async () => {
        appStore.restricted = true;
        await openPaywall();
        expect(text(/^Purchases are restricted/)).toBeOnTheScreen();
        await press('Close');
        await openTab('Settings');
        await press('Restore Purchases');
        expect(text(/^Purchases are restricted/)).toBeOnTheScreen();
    });
}
