import { selectIsPro } from '@entities/entitlement/entitlement';
import { checkEntitlement, recordLatestTime, restorePurchases, subscribe } from '@features/subscribe/subscription';

import { launch } from '../support/agenda';
import { appStore, disk } from '../support/device';
import { at } from '../support/times';

async function isProOnLaunchAt(time) {
    jest.setSystemTime(time);
    const agenda = await launch();
    await recordLatestTime(agenda);
    await checkEntitlement(agenda);
    return selectIsPro(agenda.store.get());
}

beforeEach(async () => subscribe(await launch(), 'pro.monthly'));

/** The phone never hears of the renewal, so iOS answers with no purchases. */
const goOfflineAcrossRenewal = () => Object.assign(appStore, { offline: true, purchases: [] });

test('Pro holds for seven days without the store, and returns with it', async () => {
    goOfflineAcrossRenewal();
    expect(await isProOnLaunchAt(at('07:00', 7))).toBe(true);
    expect(await isProOnLaunchAt(at('07:01', 7))).toBe(false);
    appStore.offline = false;
    appStore.subscribe();
    expect(await isProOnLaunchAt(at('07:02', 7))).toBe(true);
});

test('setting the clock back doesn’t stretch the seven days', async () => {
    goOfflineAcrossRenewal();
    expect(await isProOnLaunchAt(at('07:00', 6))).toBe(true);
    expect(await isProOnLaunchAt(at('06:30', 6))).toBe(true);
    expect(await isProOnLaunchAt(at('07:00', 1))).toBe(false);
    expect(await isProOnLaunchAt(at('07:00', 8))).toBe(false);
    expect(await isProOnLaunchAt(at('07:00', 6))).toBe(false);
});

test('Pro ends when the store says that it has', async () => {
    appStore.purchases = [];
    expect(await isProOnLaunchAt(at('08:00'))).toBe(false);
});

test('a failed purchase or restore gives a message and changes nothing', async () => {
    const before = disk.records('entitlement');
    jest.setSystemTime(at('09:00'));
    appStore.offline = true;
    const agenda = await launch();
    await expect(subscribe(agenda, 'pro.yearly')).rejects.toThrow('The store couldn’t complete the purchase.');
    await expect(restorePurchases(agenda)).rejects.toThrow('The store couldn’t be reached.');
    expect(disk.records('entitlement')).toEqual(before);
});
