import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Agenda, AgendaState } from './agenda';

export const AgendaContext = createContext<Agenda | null>(null);

export function useAgenda(): Agenda {
    const agenda = useContext(AgendaContext);
    if (!agenda) throw new Error('useAgenda needs an AgendaContext above it');
    return agenda;
}

/** `select` must return the same value until something that it depends on changes. */
export function useAgendaState<Value>(select: (state: AgendaState) => Value): Value {
    const { store } = useAgenda();
    return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
