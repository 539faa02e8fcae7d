import type * as StoreLibrary from 'expo-iap';
import { Platform } from 'react-native';

import { withDeadline } from '../deadline';
import { codeOf } from '../errors';
import { logFailure } from '../log';
import { NOT_PRO, PurchasesRestrictedError, type Billing, type Entitlement, type PurchaseOutcome } from './billing';
import { offerOf, type StoreOffer } from './store-offers';
import { entitlementOf, isAcknowledged, isPaid } from './store-purchases';

type Purchase = StoreLibrary.Purchase;

/** Talks to the App Store or Google Play directly. The library's own verification service is never called. */
export function createPhoneBilling(library: typeof StoreLibrary, productIds: string[], now: () => number): Billing {
    const listeners = new Set<(entitlement: Entitlement) => void>();
    let connection: Promise<void> | undefined;
    let listening = false;
    let offers: StoreOffer[] = [];
    let buying: { id: string; onPurchase(purchase: Purchase): void; onError(error: unknown): void } | undefined;

    const isOurs = ({ productId }: Purchase): boolean => productIds.includes(productId);
    const isCurrent = ({ expiresAt }: Entitlement): boolean => expiresAt === null || expiresAt > now();

    // Google refunds what isn't acknowledged in three days. A failure is tried again at the next check.
    const acknowledge = (purchase: Purchase): Promise<unknown> =>
        withDeadline(library.finishTransaction({ purchase, isConsumable: false })).catch(
            logFailure('Acknowledging a purchase')
        );

    function onUpdate(purchase: Purchase): void {
        if (!isOurs(purchase)) return;
        if (isPaid(purchase)) void acknowledge(purchase);
        const entitlement = entitlementOf(purchase);
        if (purchase.productId === buying?.id) buying.onPurchase(purchase);
        else if (isPaid(purchase) && isCurrent(entitlement)) listeners.forEach(listener => listener(entitlement));
    }

    async function connect(): Promise<void> {
        if (!listening) {
            listening = true;
            library.purchaseUpdatedListener(onUpdate);
            library.purchaseErrorListener(error => buying?.onError(error));
        }
        // Only iOS answers false, and only when the phone may make no payments.
        if (!(await withDeadline(library.initConnection()))) throw new PurchasesRestrictedError();
    }

    async function connected<T>(call: () => Promise<T>): Promise<T> {
        try {
            await (connection ??= connect());
            return await call();
        } catch (error) {
            connection = undefined;
            throw codeOf(error) === 'iap-not-available' ? new PurchasesRestrictedError() : error;
        }
    }

    async function loadOffers(): Promise<StoreOffer[]> {
        const products = ((await withDeadline(library.fetchProducts({ skus: productIds, type: 'subs' }))) ??
            []) as StoreLibrary.ProductSubscription[];
        offers = productIds.flatMap(id =>
            products.filter(product => product.id === id).flatMap(product => offerOf(product) ?? [])
        );
        if (offers.length === 0) throw new Error('The store offers no subscriptions');
        return offers;
    }

    const ownPurchases = async (): Promise<Purchase[]> =>
        (await withDeadline(library.getAvailablePurchases({ includeSuspendedAndroid: true }))).filter(isOurs);

    async function findSubscription(): Promise<Entitlement | undefined> {
        const paid = (await ownPurchases()).filter(isPaid);
        for (const purchase of paid) if (!isAcknowledged(purchase)) await acknowledge(purchase);
        for (const subscription of await withDeadline(library.getActiveSubscriptions(productIds))) {
            const graceEnd = subscription.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
            if (graceEnd > now()) return { isPro: true, expiresAt: graceEnd };
            if (subscription.isActive && subscription.expirationDateIOS)
                return { isPro: true, expiresAt: subscription.expirationDateIOS };
        }
        // That list can be empty just after launch, and on Android it has no dates, so the purchases decide the rest.
        return paid.map(entitlementOf).find(isCurrent);
    }

    // Purchases are listed from the phone's own copy, so "none" counts only once prices show that the store is reachable.
    const getEntitlement = async (): Promise<Entitlement> =>
        (await findSubscription()) ?? (await loadOffers().then(findSubscription)) ?? NOT_PRO;

    /** Google Play would sell a second plan beside the first. The App Store swaps them. */
    async function outcomeOfEarlierPlan(): Promise<PurchaseOutcome | undefined> {
        const earlier = Platform.OS === 'android' ? await ownPurchases() : [];
        if (earlier.length === 0) return undefined;
        return earlier.some(isPaid)
            ? { status: 'purchased', entitlement: await getEntitlement() }
            : { status: 'unsettled' };
    }

    // The answer comes by listener, from the call or both, and the promise takes the first.
    // On iOS the listener drops a transaction that it has seen before.
    const request = ({ id, offerToken }: StoreOffer): Promise<PurchaseOutcome> =>
        new Promise<PurchaseOutcome>((resolve, reject) => {
            const onError = (error: unknown): void => {
                const code = codeOf(error);
                if (code === 'user-cancelled') resolve({ status: 'cancelled' });
                else if (code === 'deferred-payment' || code === 'pending') resolve({ status: 'pending' });
                else if (code === 'already-owned')
                    findSubscription().then(
                        entitlement => (entitlement ? resolve({ status: 'purchased', entitlement }) : reject(error)),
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

    async function purchase(id: string): Promise<PurchaseOutcome> {
        const offer = (offers.length > 0 ? offers : await loadOffers()).find(candidate => candidate.id === id);
        if (!offer) throw new Error(`The store doesn't offer ${id}`);
        return (await outcomeOfEarlierPlan()) ?? request(offer);
    }

    async function restore(): Promise<Entitlement | null> {
        try {
            // This waits for the user to sign in, so it has no deadline. Google Play needs no such step.
            if (Platform.OS === 'ios') await library.syncIOS();
        } catch (error) {
            if (codeOf(error) === 'user-cancelled') return null;
            throw error;
        }
        return getEntitlement();
    }

    return {
        getPackages: async () => (await connected(loadOffers)).map(({ id, price, period }) => ({ id, price, period })),
        purchase: id => connected(() => purchase(id)),
        restore: () => connected(restore),
        getEntitlement: () => connected(getEntitlement),
        onLatePurchase(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
