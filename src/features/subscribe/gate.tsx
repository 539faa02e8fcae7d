import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { tick } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro, selectIsUnconfirmed } from '@entities/entitlement/entitlement';
import { canUse, type Feature } from '@entities/entitlement/access';
import { createStore, type Store } from '@shared/lib/store';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { Page } from '@shared/ui/screen';

import { UnconfirmedCard } from './UnconfirmedCard';

type Detour = Store<{ resume: (() => void) | null }>;

const DetourContext = createContext<Detour | null>(null);

/** Remembers where the user was going when the Paywall opened. */
export function DetourProvider({ children }: { children: ReactNode }): ReactNode {
    const [detour] = useState<Detour>(() => createStore({ resume: null }));
    return <DetourContext value={detour}>{children}</DetourContext>;
}

export function useDetour(): Detour {
    const detour = useContext(DetourContext);
    if (!detour) throw new Error('useDetour needs a DetourProvider above it');
    return detour;
}

export type Gate = (feature: Feature, proceed?: () => void) => void;

/** Proceeds if the feature is open to this user; otherwise opens the Paywall, and proceeds once they subscribe. */
export function useGate(): Gate {
    const agenda = useAgenda();
    const detour = useDetour();
    const navigation = useNavigation();
    return useCallback(
        (feature, proceed) => {
            tick(agenda);
            if (canUse(feature, selectIsPro(agenda.store.get()))) return proceed?.();
            detour.set({ resume: proceed ?? null });
            navigation.navigate('Paywall');
        },
        [agenda, detour, navigation]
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
