import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro } from '@entities/agenda/plan-selectors';
import type { Offer } from '@shared/lib/billing/billing';
import { messageOf } from '@shared/lib/errors';
import { useOneAtATime } from '@shared/ui/useAction';

import { useDetour } from './gate';
import { restorePurchases, subscribe } from './subscription';

interface Paywall {
    offers: Offer[] | 'loading' | 'failed';
    notice: { tone: 'tint' | 'error'; message: string } | null;
    busy: boolean;
    retry(): void;
    buy(offer: Offer): void;
    restore(): void;
}

const PENDING = 'Your purchase is waiting for approval. Pro unlocks once the store confirms it.';

export function usePaywall(): Paywall {
    const agenda = useAgenda();
    const detour = useDetour();
    const navigation = useNavigation();
    const isPro = useAgendaState(selectIsPro);
    const [offers, setOffers] = useState<Paywall['offers']>('loading');
    const [notice, setNotice] = useState<Paywall['notice']>(null);
    const [busy, run] = useOneAtATime();

    const load = useCallback(
        () => void agenda.services.billing.getPackages().then(setOffers, () => setOffers('failed')),
        [agenda]
    );
    useEffect(load, [load]);

    // Waiting for `busy` means that the purchase has been stored, not just shown.
    useEffect(() => {
        if (!isPro || busy) return;
        const { resume } = detour.get();
        navigation.goBack();
        resume?.();
    }, [isPro, busy, detour, navigation]);
    useEffect(() => () => detour.set({ resume: null }), [detour]);

    const ask = (request: () => Promise<unknown>): void =>
        run(async () => {
            setNotice(null);
            try {
                if ((await request()) === 'pending') setNotice({ tone: 'tint', message: PENDING });
            } catch (error) {
                setNotice({ tone: 'error', message: messageOf(error) });
            }
        });

    return {
        offers,
        notice,
        busy,
        retry() {
            setOffers('loading');
            load();
        },
        buy: offer => ask(() => subscribe(agenda, offer.id)),
        restore: () => ask(() => restorePurchases(agenda)),
    };
}
