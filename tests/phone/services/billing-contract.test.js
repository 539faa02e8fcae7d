import { createPhoneServices } from '@app/services/phone-services';
import { createStandInBilling } from '@shared/lib/billing/stand-in-billing';
import { TimeoutError } from '@shared/lib/deadline';

import { withTimePassing } from '../../support/agenda';
import { appStore, IS_IOS } from '../../support/device';

const DAY_MS = 86_400_000;

const phone = () => ({
    billing: createPhoneServices().billing,
    set: change => Object.assign(appStore, change),
    boughtElsewhere: () => appStore.elsewhere.push(appStore.purchaseOf('pro.yearly')),
});

function standIn() {
    const billing = createStandInBilling({});
    return {
        billing,
        set: billing.state.set,
        boughtElsewhere: () => billing.state.set({ subscription: 'restorable' }),
    };
}

const buy = async billing => billing.purchase((await billing.getPackages())[0].id);
const isPro = async billing => (await billing.getEntitlement()).isPro;

describe.each([
    ['the phone billing', phone],
    ['the stand-in billing', standIn],
])('%s', (_, create) => {
    test('offers a monthly and a yearly package with prices', async () => {
        const price = expect.stringMatching(/\d\.99$/);
        expect(await create().billing.getPackages()).toEqual([
            { id: expect.any(String), price, period: 'month' },
            { id: expect.any(String), price, period: 'year' },
        ]);
    });

    test('grants Pro on a purchase', async () => {
        const { billing } = create();
        expect(await isPro(billing)).toBe(false);
        expect(await buy(billing)).toMatchObject({ status: 'purchased', entitlement: { isPro: true } });
        expect(await isPro(billing)).toBe(true);
    });

    test.each(['cancelled', 'pending'])('grants nothing when the purchase is %s', async status => {
        const { billing, set } = create();
        set({ nextPurchase: status });
        expect(await buy(billing)).toEqual({ status });
        expect(await isPro(billing)).toBe(false);
    });

    test('rejects a refused purchase and an unknown package', async () => {
        const { billing, set } = create();
        await expect(billing.purchase('unknown')).rejects.toThrow();
        set({ nextPurchase: 'refused' });
        await expect(buy(billing)).rejects.toMatchObject({ message: expect.any(String) });
        expect(await isPro(billing)).toBe(false);
    });

    test('restores a subscription bought on another install, and nothing else', async () => {
        const { billing, boughtElsewhere } = create();
        expect((await billing.restore()).isPro).toBe(false);
        boughtElsewhere();
        expect((await billing.restore()).isPro).toBe(true);
    });

    test('gives up on a call that never answers, but waits for the user', async () => {
        const { billing, set } = create();
        const [{ id }] = await billing.getPackages();
        set({ hanging: true, delayMs: 60_000 });
        for (const call of ['getPackages', 'getEntitlement'])
            await expect(withTimePassing(billing[call]())).rejects.toThrow(TimeoutError);
        set({ hanging: false, userTakesMs: 60_000 });
        expect((await withTimePassing(billing.purchase(id))).status).toBe('purchased');
    });

    test('rejects every call while offline, and recovers', async () => {
        const { billing, set } = create();
        const [{ id }] = await billing.getPackages();
        set({ offline: true });
        for (const call of ['getPackages', 'purchase', 'restore', 'getEntitlement'])
            await expect(billing[call](id)).rejects.toThrow();
        set({ offline: false });
        expect((await billing.purchase(id)).status).toBe('purchased');
    });
});

describe('what the stores do', () => {
    test('an empty product list counts as unavailable', async () => {
        appStore.productsMissing = true;
        await expect(phone().billing.getPackages()).rejects.toThrow('no subscriptions');
    });

    test('a purchase is acknowledged, and a failed acknowledgement is retried at the next check', async () => {
        const { billing } = phone();
        appStore.acknowledgeFails = true;
        await buy(billing);
        expect(appStore.purchases[0].finished).toBeUndefined();
        appStore.acknowledgeFails = false;
        await billing.getEntitlement();
        expect(appStore.purchases[0].finished).toBe(true);
        appStore.purchases = [];
        await billing.purchase('pro.yearly');
        expect(appStore.purchases[0].finished).toBe(true);
    });

    test('a subscriber is Pro at launch even if the list of active subscriptions is empty', async () => {
        appStore.subscribe();
        appStore.activeListEmpty = true;
        expect(await isPro(phone().billing)).toBe(true);
        expect(appStore.syncs).toBe(0);
    });

    test('buying what is already owned unlocks Pro', async () => {
        const { billing } = phone();
        await buy(billing);
        expect((await buy(billing)).status).toBe('purchased');
    });

    test('another product grants nothing', async () => {
        appStore.subscribe({ productId: 'tip.jar' });
        appStore.activeListEmpty = true;
        expect(await isPro(phone().billing)).toBe(false);
    });

    if (IS_IOS) {
        test('an expired subscription is Pro only during its billing grace', async () => {
            appStore.subscribe({ expirationDateIOS: Date.now() - DAY_MS });
            expect(await isPro(phone().billing)).toBe(false);
            appStore.graceEnd = Date.now() + DAY_MS;
            expect(await phone().billing.getEntitlement()).toEqual({ isPro: true, expiresAt: appStore.graceEnd });
        });
    } else {
        test('the offer bought is the one whose price was shown', async () => {
            await buy(phone().billing);
            expect(appStore.boughtOffers).toEqual(['pro.monthly base']);
        });

        test('a pending purchase is acknowledged only once it is paid', async () => {
            const { billing } = phone();
            appStore.nextPurchase = 'pending';
            await buy(billing);
            await billing.getEntitlement();
            expect(appStore.purchases[0].finished).toBeUndefined();
            appStore.purchases[0].purchaseState = 'purchased';
            expect(await isPro(billing)).toBe(true);
            expect(appStore.purchases[0].finished).toBe(true);
        });
    }
});
