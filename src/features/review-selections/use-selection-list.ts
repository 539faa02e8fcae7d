import { useEffect, useEffectEvent, useState } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectStatus } from '@entities/agenda/plan-selectors';
import type { Saved } from '@entities/agenda/saved';
import type { Selection } from '@entities/plan/types';
import type { IsoDate } from '@shared/lib/time/minutes';

import { listSelections, lookUpSelections, type ListedSelection, type LookedUp } from './selection-list';

/** The hides or corrections to show. Each that is out of view is looked up once, and again if the calendar comes back. */
export function useSelectionList<Entry extends Selection>(
    table: (saved: Saved) => Record<string, Entry>,
    date?: IsoDate
): ListedSelection<Entry>[] {
    const agenda = useAgenda();
    const state = useAgendaState(current => current);
    const isReadable = state.reading !== null && state.readError === null;
    const [lookups, setLookups] = useState({ isReadable, found: {} as LookedUp });
    const entries = listSelections(
        state,
        Object.values(table(state.saved)),
        lookups.isReadable === isReadable ? lookups.found : {},
        date
    );

    const wanted = entries.filter(({ event }) => event === 'searching').map(({ selection }) => selection);
    const wantedIds = selectStatus(state) === 'loading' ? '' : wanted.map(({ id }) => id).join();
    const lookUpWanted = useEffectEvent(() => lookUpSelections(agenda, wanted));
    useEffect(() => {
        if (wantedIds === '') return;
        void lookUpWanted().then(found =>
            setLookups(old => ({ isReadable, found: { ...(old.isReadable === isReadable && old.found), ...found } }))
        );
    }, [wantedIds, isReadable]);
    return entries;
}
