import type { Entitlement } from '@shared/lib/billing/billing';
import { DAY, HOUR, type Minute } from '@shared/lib/time/minutes';

export interface CachedEntitlement extends Entitlement {
    checkedAt: Minute;
    /** The latest time that the clock has shown since the check. */
    seenAt: Minute;
}

const HOLDS_FOR = 7 * DAY;
const CLOCK_CORRECTION = HOUR;

/** A clock that has gone back can't tell how old the last check is, so Pro waits for the store or for the clock. */
function isProAt(cached: CachedEntitlement | undefined, now: Minute): boolean {
    if (!cached?.isPro) return false;
    return now >= cached.seenAt - CLOCK_CORRECTION && Math.max(now, cached.seenAt) - cached.checkedAt <= HOLDS_FOR;
}

interface EntitlementState {
    now: Minute;
    saved: { entitlement: { cached?: CachedEntitlement } };
}

export const selectIsPro = ({ saved, now }: EntitlementState): boolean => isProAt(saved.entitlement.cached, now);

/** The store last said Pro, but too long ago to go by. */
export const selectIsUnconfirmed = (state: EntitlementState): boolean =>
    state.saved.entitlement.cached?.isPro === true && !selectIsPro(state);
