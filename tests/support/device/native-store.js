import { NativeModule } from 'expo-modules-core';

import { codedError } from './bridge';
import { IS_IOS } from './calendar-app';

// The native module under expo-iap, as the App Store or Google Play.

const PLANS = {
    'pro.monthly': { price: '£3.99', unit: 'month', period: 'P1M' },
    'pro.yearly': { price: '£29.99', unit: 'year', period: 'P1Y' },
};
const MONTH_MS = 30 * 86_400_000;
let lastTransaction = 0;

export const appStore = {
    reset() {
        Object.assign(appStore, {
            purchases: [],
            /** Bought on another install. iOS shows them after a sync; Google Play always does. */
            elsewhere: [],
            /** Also `cancelled`, `pending` or `refused`. */
            nextPurchase: 'purchased',
            offline: false,
            hanging: false,
            /** iOS only: Screen Time or a profile forbids purchases. */
            restricted: false,
            cancelsSignIn: false,
            /** How long the store's own sheet stays open. */
            userTakesMs: 0,
            productsMissing: false,
            /** Android reports a failed acknowledgement as `false`, which the library ignores. */
            acknowledgeFails: false,
            /** iOS can list no active subscription just after launch. */
            activeListEmpty: false,
            graceEnd: null,
            boughtOffers: [],
            syncs: 0,
        });
    },

    purchaseOf(productId, fields) {
        const id = `transaction-${++lastTransaction}`;
        const common = { id, productId, transactionDate: Date.now(), quantity: 1, isAutoRenewing: true };
        const own = IS_IOS
            ? { store: 'apple', transactionId: id, expirationDateIOS: Date.now() + MONTH_MS }
            : { store: 'google', purchaseToken: `token-${id}`, isAcknowledgedAndroid: false };
        return { ...common, ...own, purchaseState: 'purchased', ...fields };
    },

    /** A parent or a bank lets a pending purchase through. */
    approve(productId) {
        const purchase = appStore.purchaseOf(productId);
        appStore.purchases = [...appStore.purchases.filter(other => other.productId !== productId), purchase];
        ExpoIap.emit('purchase-updated', { ...purchase });
    },
    subscribe(fields) {
        appStore.purchases.push(appStore.purchaseOf('pro.monthly', fields));
    },
};

function productOf(id) {
    const { price, unit, period } = PLANS[id];
    if (IS_IOS)
        return {
            id,
            platform: 'ios',
            displayPrice: price,
            subscriptionPeriodUnitIOS: unit,
            subscriptionPeriodNumberIOS: '1',
        };
    const full = { formattedPrice: price, billingPeriod: period };
    const offer = (name, ...pricingPhaseList) => ({
        offerTokenAndroid: `${id} ${name}`,
        pricingPhasesAndroid: { pricingPhaseList },
    });
    const subscriptionOffers = [
        offer('trial', { formattedPrice: 'Free', billingPeriod: 'P1W' }, full),
        offer('base', full),
    ];
    return { id, platform: 'android', displayPrice: 'Free', subscriptionOffers };
}

const storeCall =
    needsNetwork =>
    work =>
    async (...args) => {
        if (appStore.hanging) await new Promise(() => undefined);
        if (appStore.restricted) throw codedError('iap-not-available');
        if (appStore.offline && needsNetwork) throw codedError('network-error');
        return work(...args);
    };
const online = storeCall(true);
/** StoreKit answers from the phone, with expired purchases dropped and no sign of being offline. */
const localOnIos = storeCall(!IS_IOS);

const owned = () => (IS_IOS ? appStore.purchases : [...appStore.purchases, ...appStore.elsewhere]);
const isCurrent = ({ expirationDateIOS }) => !IS_IOS || expirationDateIOS > Date.now();

/** A failure arrives by listener. The call then rejects on iOS, and resolves empty on Android. */
function failPurchase(code) {
    ExpoIap.emit('purchase-error', { code, message: code });
    if (IS_IOS) throw codedError(code);
    return [];
}

async function requestPurchase(request) {
    if (appStore.userTakesMs) await new Promise(resolve => setTimeout(resolve, appStore.userTakesMs));
    const productId = IS_IOS ? request.request.apple.sku : request.skus[0];
    const { nextPurchase } = appStore;
    if (request.type !== 'subs') return failPurchase('developer-error');
    if (nextPurchase === 'cancelled') return failPurchase('user-cancelled');
    if (nextPurchase === 'refused') return failPurchase('purchase-error');
    if (nextPurchase === 'pending' && IS_IOS) return failPurchase('deferred-payment');
    if (!IS_IOS && owned().some(purchase => purchase.productId === productId)) return failPurchase('already-owned');
    if (!IS_IOS) appStore.boughtOffers.push(request.subscriptionOffers[0]?.offerToken ?? `${productId} trial`);
    // StoreKit may answer a second purchase with the first transaction, which the library's listener then drops.
    const current = owned().find(other => other.productId === productId);
    const purchase = current ?? appStore.purchaseOf(productId, { purchaseState: nextPurchase });
    if (!current) appStore.purchases.push(purchase);
    ExpoIap.emit('purchase-updated', { ...purchase });
    return IS_IOS ? { ...purchase } : [{ ...purchase }];
}

function finish(matches) {
    if (appStore.acknowledgeFails) return false;
    Object.assign(owned().find(matches), { finished: true }, !IS_IOS && { isAcknowledgedAndroid: true });
    return true;
}

export const ExpoIap = Object.assign(new NativeModule(), {
    initConnection: async () => !appStore.restricted && localOnIos(() => true)(),
    fetchProducts: online((...args) => {
        const [type, skus] = IS_IOS ? [args[0].type, args[0].skus] : args;
        return type === 'subs' && !appStore.productsMissing ? skus.filter(id => PLANS[id]).map(productOf) : [];
    }),
    requestPurchase: online(requestPurchase),
    finishTransaction: localOnIos(({ id }) => finish(purchase => purchase.id === id)),
    acknowledgePurchaseAndroid: online(token => finish(purchase => purchase.purchaseToken === token)),
    getAvailableItems: localOnIos(options =>
        owned()
            .filter(
                purchase => isCurrent(purchase) && (!purchase.isSuspendedAndroid || options.includeSuspendedAndroid)
            )
            .map(purchase => ({ ...purchase }))
    ),
    getActiveSubscriptions: localOnIos(() =>
        owned()
            .filter(
                ({ purchaseState, isSuspendedAndroid }) =>
                    purchaseState === 'purchased' && !isSuspendedAndroid && !appStore.activeListEmpty
            )
            .map(purchase => ({
                productId: purchase.productId,
                isActive: isCurrent(purchase),
                expirationDateIOS: purchase.expirationDateIOS,
                renewalInfoIOS: IS_IOS ? { gracePeriodExpirationDate: appStore.graceEnd } : undefined,
            }))
    ),
    syncIOS: online(() => {
        if (appStore.cancelsSignIn) throw codedError('user-cancelled');
        appStore.syncs++;
        appStore.purchases.push(...appStore.elsewhere.splice(0));
        return true;
    }),
});
