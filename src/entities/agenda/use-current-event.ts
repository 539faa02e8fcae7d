import { useState } from 'react';

import { indexEvents } from '@entities/plan/event-index';
import { selectedEvents, selectionOf } from '@entities/plan/selection';
import type { PlanEvent } from '@entities/plan/types';

import type { AgendaState } from './agenda';
import { useAgendaState } from './agenda-context';
import { selectEvents, selectMarkedEvents } from './plan-selectors';

function selectCurrent(state: AgendaState, seen: PlanEvent): PlanEvent | undefined {
    const marked = selectMarkedEvents(state);
    if (marked.includes(seen)) return seen;
    const { events } = selectEvents(state);
    const [found] = selectedEvents(selectionOf(seen, 'one', '', ''), indexEvents(events));
    return found && marked[events.indexOf(found)];
}

/** The event as the calendar has it now, found again as a hide would find it. Undefined once it is gone. */
export function useCurrentEvent(opened: PlanEvent): PlanEvent | undefined {
    const [seen, setSeen] = useState(opened);
    const current = useAgendaState(state => selectCurrent(state, seen));
    if (current && current !== seen) setSeen(current);
    return current;
}
