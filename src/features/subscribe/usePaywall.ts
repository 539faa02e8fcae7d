import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro } from '@entities/entitlement/entitlement';
import type { Offer } from '@shared/lib/billing/billing';
import { logFailure } from '@shared/lib/log';
import { errorToast, useShowToast, type Toast } from '@shared/ui/toast';
import { useAttempt, useOneAtATime } from '@shared/ui/useAction';
import { useInlineMessage } from '@shared/ui/useInlineMessage';

import { useDetour } from './gate';
import { restorePurchases, subscribe } from './subscription';

export interface Paywall {
    notice: Toast | null;
    busy: boolean;
    buy(offer: Offer): void;
    restore(): void;
}

export const STORE_OUTCOMES = {
    purchased: 'Pro is unlocked.',
    restored: 'Pro is restored.',
    pending: 'Your purchase is waiting for approval. Pro unlocks once the store confirms it.',
    unsettled: 'You already have a subscription that is waiting for payment or on hold. Open the store to settle it.',
};

export function useOpenStore(): () => void {
    const { services } = useAgenda();
    const attempt = useAttempt();
    return () => void attempt(services.openStoreSubscriptions(), 'The store couldn’t be opened.');
}

/** Once the user is Pro, closes the Paywall and carries on to where they were going. */
function useCarryOn(isStoreDone: boolean): void {
    const detour = useDetour();
    const navigation = useNavigation();
    const isPro = useAgendaState(selectIsPro);
    const isReady = useIsFocused() && isPro && isStoreDone;
    useEffect(() => {
        if (!isReady) return;
        const { resume } = detour.get();
        navigation.goBack();
        resume?.();
    }, [isReady, detour, navigation]);
    useEffect(() => () => detour.set({ resume: null }), [detour]);
}

export function usePaywall(): Paywall {
    const agenda = useAgenda();
    const show = useShowToast();
    const openStore = useOpenStore();
    const [notice, say] = useInlineMessage();
    const [busy, run] = useOneAtATime();
    // Waiting for `busy` means that the purchase has been stored, not just shown.
    useCarryOn(!busy);

    function report(outcome: keyof typeof STORE_OUTCOMES | 'cancelled'): void {
        if (outcome === 'cancelled') return;
        const message = STORE_OUTCOMES[outcome];
        if (outcome === 'purchased' || outcome === 'restored') show({ message });
        else
            say({
                message,
                action: outcome === 'unsettled' ? { label: 'Open the Store', onPress: openStore } : undefined,
            });
    }

    function reportFailure(error: unknown): void {
        logFailure('Asking the store')(error);
        say(errorToast(error));
    }

    const ask = (request: () => Promise<Parameters<typeof report>[0]>): void =>
        run(() => {
            say(null);
            return request().then(report, reportFailure);
        });

    return {
        notice,
        busy,
        buy: offer => ask(() => subscribe(agenda, offer.id)),
        restore: () => ask(() => restorePurchases(agenda)),
    };
}
