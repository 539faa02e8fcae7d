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

export type PurchaseOutcome = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

/** Every call rejects when the store can't be reached or refuses. */
export interface Billing {
    getPackages(): Promise<Offer[]>;
    purchase(id: string): Promise<PurchaseOutcome>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
}

export const NOT_PRO: Entitlement = { isPro: false, expiresAt: null };
