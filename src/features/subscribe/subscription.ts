import { tick, type Agenda } from '@entities/agenda/agenda';
import { put } from '@entities/agenda/saved';
import type { Entitlement, PurchaseOutcome } from '@shared/lib/billing/billing';
import { PlainError } from '@shared/lib/errors';

/** How stale the stored high-water mark of the clock may get, in minutes. */
const CLOCK_MARK_INTERVAL = 10;

function remember(agenda: Agenda, entitlement: Entitlement): Promise<void> {
    const now = tick(agenda);
    return agenda.save(put('entitlement', { cached: { ...entitlement, checkedAt: now, seenAt: now } }));
}

const failWith =
    (message: string) =>
    (cause: unknown): never => {
        throw new PlainError(message, { cause });
    };

/** If the store can't be reached, the last answer stands and keeps ageing. */
export const checkEntitlement = (agenda: Agenda): Promise<void> =>
    agenda
        .storeTurn(async () => remember(agenda, await agenda.services.billing.getEntitlement()))
        .catch(() => undefined);

/** Records how far the clock has got, so that setting it back is noticed. */
export async function markClock(agenda: Agenda): Promise<void> {
    const {
        now,
        saved: { entitlement },
    } = agenda.store.get();
    if (!entitlement.cached?.isPro || now < entitlement.cached.seenAt + CLOCK_MARK_INTERVAL) return;
    await agenda
        .save(saved => {
            const { cached } = saved.entitlement;
            return cached
                ? put('entitlement', { cached: { ...cached, seenAt: Math.max(now, cached.seenAt) } })(saved)
                : saved;
        })
        .catch(() => undefined);
}

export function subscribe(agenda: Agenda, offerId: string): Promise<PurchaseOutcome['status']> {
    return agenda.storeTurn(async () => {
        const outcome = await agenda.services.billing
            .purchase(offerId)
            .catch(
                failWith(
                    'The store couldn’t complete the purchase. Check your connection and payment method, then try again.'
                )
            );
        if (outcome.status === 'purchased')
            await remember(agenda, outcome.entitlement).catch(
                failWith(
                    'Your purchase went through, but couldn’t be saved on this phone. Free some storage, then tap Restore.'
                )
            );
        return outcome.status;
    });
}

/** Rejects, with a message for the user, unless Pro was found. */
export function restorePurchases(agenda: Agenda): Promise<void> {
    return agenda.storeTurn(async () => {
        const entitlement = await agenda.services.billing
            .restore()
            .catch(failWith('The store couldn’t be reached. Check your connection and try again.'));
        await remember(agenda, entitlement);
        if (!entitlement.isPro) throw new PlainError('No subscription was found for this store account.');
    });
}
