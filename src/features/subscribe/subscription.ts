import { readClock, type Agenda } from '@entities/agenda/agenda';
import { put } from '@entities/agenda/saved';
import { selectIsPro } from '@entities/entitlement/entitlement';
import { PurchasesRestrictedError, type Entitlement, type PurchaseOutcome } from '@shared/lib/billing/billing';
import { messageOf, UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import { watchFor, type Watch } from '@shared/lib/store';

/** How far the stored latest time may fall behind the clock, in minutes. */
const LATEST_TIME_LAG = 10;

const PURCHASE_FAILED =
    'The store couldn’t complete the purchase. Check your connection and payment method, then try again.';
const NOT_SAVED =
    'Your purchase went through, but couldn’t be saved on this phone. Free some storage, then tap Restore.';

export const STORE_OUTCOMES = {
    purchased: 'Pro is unlocked.',
    restored: 'Pro is restored.',
    pending: 'Your purchase is waiting for approval. Pro unlocks once the store confirms it.',
    unsettled: 'You already have a subscription that is waiting for payment or on hold. Open the store to settle it.',
};

function remember(agenda: Agenda, entitlement: Entitlement): Promise<void> {
    const now = readClock(agenda);
    agenda.store.set({ billingObstacle: null, billingAnswerCount: agenda.store.get().billingAnswerCount + 1 });
    return agenda.save(put('entitlement', { cached: { ...entitlement, checkedAt: now, seenAt: now } }));
}

const failWith =
    (message: string, until: Watch) =>
    (cause: unknown): never => {
        throw new UserFacingError(messageOf(cause, message), { cause, until });
    };

/** If the store can't be reached, the last answer stands and keeps ageing. */
export async function checkEntitlement(agenda: Agenda): Promise<void> {
    try {
        await agenda.billingQueue(async () => remember(agenda, await agenda.services.billing.getEntitlement()));
    } catch (error) {
        logFailure('Checking the subscription')(error);
        agenda.store.set({ billingObstacle: error instanceof PurchasesRestrictedError ? error.message : null });
    }
}

/** Unlocks Pro when a pending purchase goes through. Returns a function that stops watching. */
export const watchLatePurchases = (agenda: Agenda): (() => void) =>
    agenda.services.billing.onLatePurchase(
        entitlement =>
            void agenda.billingQueue(() => remember(agenda, entitlement)).catch(logFailure('Saving a purchase'))
    );

/** Records how far the clock has got, so that setting it back is noticed. */
export async function recordLatestTime(agenda: Agenda): Promise<void> {
    const {
        now,
        saved: { entitlement },
    } = agenda.store.get();
    if (!entitlement.cached?.isPro || now < entitlement.cached.seenAt + LATEST_TIME_LAG) return;
    await agenda
        .save(saved => {
            const { cached } = saved.entitlement;
            return cached
                ? put('entitlement', { cached: { ...cached, seenAt: Math.max(now, cached.seenAt) } })(saved)
                : saved;
        })
        .catch(logFailure('Saving the time'));
}

export function subscribe(agenda: Agenda, offerId: string): Promise<PurchaseOutcome['status']> {
    return agenda.billingQueue(async () => {
        const outcome = await agenda.services.billing
            .purchase(offerId)
            .catch(failWith(PURCHASE_FAILED, watchFor(agenda.store, selectIsPro)));
        if (outcome.status === 'purchased')
            await remember(agenda, outcome.entitlement).catch((cause: unknown) =>
                Promise.reject(new UserFacingError(NOT_SAVED, { cause }))
            );
        return outcome.status;
    });
}

/** Rejects, with a message for the user, if Pro wasn't found. */
export function restorePurchases(agenda: Agenda): Promise<'restored' | 'cancelled'> {
    return agenda.billingQueue(async () => {
        const { billingAnswerCount } = agenda.store.get();
        const billingAnswers = watchFor(agenda.store, state => state.billingAnswerCount > billingAnswerCount);
        const entitlement = await agenda.services.billing
            .restore()
            .catch(failWith('The store couldn’t be reached. Check your connection and try again.', billingAnswers));
        if (!entitlement) return 'cancelled';
        await remember(agenda, entitlement);
        if (entitlement.isPro) return 'restored';
        throw new UserFacingError('No subscription was found for this store account.', {
            until: watchFor(agenda.store, selectIsPro),
        });
    });
}
