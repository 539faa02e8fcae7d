import type * as StoreLibrary from 'expo-iap';

import { codeOf } from '../errors';
import { NOT_PRO, type Billing, type Entitlement, type PurchaseOutcome } from './billing';
import { offerOf, type StoreOffer } from './store-offers';

type Purchase = StoreLibrary.Purchase;

/** Talks to the App Store or Google Play directly. The library's own verification service is never called. */
export function createPhoneBilling(library: typeof StoreLibrary, productIds: string[], now: () => number): Billing {
    let connection: Promise<void> | undefined;
    let listening = false;
    let offers: StoreOffer[] = [];
    let buying: { id: string; onPurchase(purchase: Purchase): void; onError(error: unknown): void } | undefined;

    const isPaid = (purchase: Purchase): boolean =>
        productIds.includes(purchase.productId) &&
        purchase.purchaseState === 'purchased' &&
        !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

    // Google refunds what isn't acknowledged in three days. A failure is tried again at the next check.
    const acknowledge = (purchase: Purchase): Promise<unknown> =>
        library.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);

    async function connect(): Promise<void> {
        if (!listening) {
            listening = true;
            library.purchaseUpdatedListener(purchase => {
                if (isPaid(purchase)) void acknowledge(purchase);
                if (purchase.productId === buying?.id) buying.onPurchase(purchase);
            });
            library.purchaseErrorListener(error => buying?.onError(error));
        }
        if (!(await library.initConnection())) throw new Error('The store is not available');
    }

    async function connected<T>(call: () => Promise<T>): Promise<T> {
        try {
            await (connection ??= connect());
            return await call();
        } catch (error) {
            connection = undefined;
            throw error;
        }
    }

    async function getEntitlement(): Promise<Entitlement> {
        const paid = (await library.getAvailablePurchases()).filter(isPaid);
        for (const purchase of paid)
            if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) await acknowledge(purchase);
        for (const subscription of await library.getActiveSubscriptions(productIds)) {
            const graceEnd = subscription.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
            if (graceEnd > now()) return { isPro: true, expiresAt: graceEnd };
            if (subscription.isActive && subscription.expirationDateIOS)
                return { isPro: true, expiresAt: subscription.expirationDateIOS };
        }
        // That list can be empty just after launch, and on Android it has no dates, so the purchases decide the rest.
        return paid.map(entitlementOf).find(({ expiresAt }) => expiresAt === null || expiresAt > now()) ?? NOT_PRO;
    }

    const entitlementOf = (purchase: Purchase): Entitlement => ({
        isPro: true,
        expiresAt: ('expirationDateIOS' in purchase && purchase.expirationDateIOS) || null,
    });

    async function loadOffers(): Promise<StoreOffer[]> {
        const products = ((await library.fetchProducts({ skus: productIds, type: 'subs' })) ??
            []) as StoreLibrary.ProductSubscription[];
        offers = productIds.flatMap(id =>
            products.filter(product => product.id === id).flatMap(product => offerOf(product) ?? [])
        );
        if (offers.length === 0) throw new Error('The store offers no subscriptions');
        return offers;
    }

    async function purchase(id: string): Promise<PurchaseOutcome> {
        const offer = (offers.length > 0 ? offers : await loadOffers()).find(candidate => candidate.id === id);
        if (!offer) throw new Error(`The store doesn't offer ${id}`);
        const { offerToken } = offer;
        // The answer comes by listener, from the call or both, and the promise takes the first.
        // On iOS the listener drops a transaction that it has seen before.
        return new Promise<PurchaseOutcome>((resolve, reject) => {
            const onError = (error: unknown): void => {
                const code = codeOf(error);
                if (code === 'user-cancelled') resolve({ status: 'cancelled' });
                else if (code === 'deferred-payment' || code === 'pending') resolve({ status: 'pending' });
                else if (code === 'already-owned')
                    getEntitlement().then(
                        entitlement =>
                            entitlement.isPro ? resolve({ status: 'purchased', entitlement }) : reject(error),
                        reject
                    );
                else reject(error);
            };
            const onPurchase = (bought: Purchase): void =>
                resolve(
                    isPaid(bought) ? { status: 'purchased', entitlement: entitlementOf(bought) } : { status: 'pending' }
                );
            buying = { id, onPurchase, onError };
            const google = { skus: [id], subscriptionOffers: offerToken ? [{ sku: id, offerToken }] : null };
            library
                .requestPurchase({ type: 'subs', request: { apple: { sku: id }, google } })
                .then(result => [result ?? []].flat().forEach(onPurchase), onError);
        }).finally(() => (buying = undefined));
    }

    return {
        getPackages: async () => (await connected(loadOffers)).map(({ id, price, period }) => ({ id, price, period })),
        purchase: id => connected(() => purchase(id)),
        restore: () => connected(() => library.restorePurchases().then(getEntitlement)),
        getEntitlement: () => connected(getEntitlement),
    };
}
