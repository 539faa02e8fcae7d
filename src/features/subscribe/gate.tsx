import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { readClock } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { canUse, type Feature } from '@entities/entitlement/access';
import { selectIsPro, selectIsUnconfirmed } from '@entities/entitlement/entitlement';
import { createStore, type Store } from '@shared/lib/store';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { Page } from '@shared/ui/screen';

import { UnconfirmedCard } from './unconfirmed-card';

type GatedAction = Store<{ resume: (() => void) | null }>;

const GatedActionContext = createContext<GatedAction | null>(null);

/** Remembers where the user was going when the Paywall opened. */
export function GatedActionProvider({ children }: { children: ReactNode }): ReactNode {
    const [gatedAction] = useState<GatedAction>(() => createStore({ resume: null }));
    return <GatedActionContext value={gatedAction}>{children}</GatedActionContext>;
}

export function useGatedAction(): GatedAction {
    const gatedAction = useContext(GatedActionContext);
    if (!gatedAction) throw new Error('useGatedAction needs a GatedActionProvider above it');
    return gatedAction;
}

export type Gate = (feature: Feature, proceed?: () => void) => void;

/** Proceeds if the feature is open to this user; otherwise opens the Paywall, and proceeds once they subscribe. */
export function useGate(): Gate {
    const agenda = useAgenda();
    const gatedAction = useGatedAction();
    const navigation = useNavigation();
    return useCallback(
        (feature, proceed) => {
            readClock(agenda);
            if (canUse(feature, selectIsPro(agenda.store.get()))) return proceed?.();
            gatedAction.set({ resume: proceed ?? null });
            navigation.navigate('Paywall');
        },
        [agenda, gatedAction, navigation]
    );
}

export const useCanUse = (feature: Feature): boolean => useAgendaState(state => canUse(feature, selectIsPro(state)));

/** Covers a screen that is already open when Pro lapses. */
export function Gated({ feature, children }: { feature: Feature; children: ReactNode }): ReactNode {
    const gate = useGate();
    const isUnconfirmed = useAgendaState(selectIsUnconfirmed);
    if (useCanUse(feature)) return children;
    return (
        <Page>
            {isUnconfirmed ? (
                <UnconfirmedCard />
            ) : (
                <MessageCard icon="Lock" title="This is part of Pro">
                    <Button label="See Pro" onPress={() => gate(feature)} />
                </MessageCard>
            )}
        </Page>
    );
}
