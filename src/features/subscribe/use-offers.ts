import { useEffect, useState } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import type { Offer } from '@shared/lib/billing/billing';
import { messageOf } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';

interface Offers {
    /** Empty until the store has answered. */
    offers: Offer[];
    failure: string | null;
    retry(): void;
}

export function useOffers(): Offers {
    const { billing } = useAgenda().services;
    const [offers, setOffers] = useState<Offer[]>([]);
    const [failure, setFailure] = useState<string | null>(null);
    useEffect(() => {
        if (failure) return;
        billing.getPackages().then(setOffers, (error: unknown) => {
            logFailure('Loading prices')(error);
            setFailure(messageOf(error, 'Subscribing needs a connection to the store.'));
        });
    }, [billing, failure]);
    return { offers, failure, retry: () => setFailure(null) };
}
