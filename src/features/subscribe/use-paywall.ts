import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro } from '@entities/entitlement/entitlement';
import type { Offer } from '@shared/lib/billing/billing';
import { logFailure } from '@shared/lib/log';
import { errorToast, useShowToast, type Toast } from '@shared/ui/toast';
import { useInlineMessage } from '@shared/ui/use-inline-message';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

import { useGatedAction } from './gate';
import { restorePurchases, STORE_OUTCOMES, subscribe } from './subscription';
import { useOpenStore } from './use-open-store';

export interface Paywall {
    notice: Toast | null;
    busy: boolean;
    buy(offer: Offer): void;
    restore(): void;
}

/** Once the user is Pro, closes the Paywall and carries on to where they were going. */
function useCarryOn(isStoreDone: boolean): void {
    const gatedAction = useGatedAction();
    const navigation = useNavigation();
    const isPro = useAgendaState(selectIsPro);
    const isReady = useIsFocused() && isPro && isStoreDone;
    useEffect(() => {
        if (!isReady) return;
        const { resume } = gatedAction.get();
        navigation.goBack();
        resume?.();
    }, [isReady, gatedAction, navigation]);
    useEffect(() => () => gatedAction.set({ resume: null }), [gatedAction]);
}

export function usePaywall(): Paywall {
    const agenda = useAgenda();
    const show = useShowToast();
    const openStore = useOpenStore();
    const [notice, say] = useInlineMessage();
    const [busy, startTask] = useOneAtATime();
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
        startTask(() => {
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
