import { UserFacingError } from '../errors';

export interface Offer {
    id: string;
    /** As the store formats it, in the user's currency. */
    price: string;
    /** "month", "year", "3 months". */
    period: string;
}

export interface Entitlement {
    isPro: boolean;
    /** Milliseconds since 1970. Google Play doesn't say. */
    expiresAt: number | null;
}

/** `unsettled`: nothing was bought, because an earlier subscription is waiting for payment or on hold. */
export type PurchaseOutcome =
    { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' | 'unsettled' };

export class PurchasesRestrictedError extends UserFacingError {
    constructor() {
        super(
            'Purchases are restricted on this phone, so the store won’t answer. Check Screen Time, or ask whoever manages it.'
        );
    }
}

/** Every call rejects when the store can't be reached or refuses. */
export interface Billing {
    getPackages(): Promise<Offer[]>;
    purchase(id: string): Promise<PurchaseOutcome>;
    /** Null if the user cancels the sign-in. */
    restore(): Promise<Entitlement | null>;
    getEntitlement(): Promise<Entitlement>;
    /** Reports a purchase that goes through outside `purchase`. Returns a function that stops listening. */
    onLatePurchase(listener: (entitlement: Entitlement) => void): () => void;
}

export const NOT_PRO: Entitlement = { isPro: false, expiresAt: null };
