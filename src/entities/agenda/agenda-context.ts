import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

import type { Agenda, AgendaState } from './agenda';

export const AgendaContext = createContext<Agenda | null>(null);

export function useAgenda(): Agenda {
    const agenda = useContext(AgendaContext);
    if (!agenda) throw new Error('useAgenda needs an AgendaContext above it');
    return agenda;
}

/**
 * `select` must return the same value until something that it depends on changes.
 * A covered screen isn't redrawn; it catches up when it shows again.
 */
export function useAgendaState<Value>(select: (state: AgendaState) => Value): Value {
    const { store } = useAgenda();
    const screen = useContext(NavigationContext);
    const subscribe = useCallback(
        (redraw: () => void) => {
            const stopChanges = store.subscribe(() => screen?.isFocused() !== false && redraw());
            const stopFocus = screen?.addListener('focus', redraw);
            return () => {
                stopChanges();
                stopFocus?.();
            };
        },
        [screen, store]
    );
    return useSyncExternalStore(subscribe, () => select(store.get()));
}
