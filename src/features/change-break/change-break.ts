import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { selectDays, selectStale } from '@entities/agenda/plan-selectors';
import type { PlanEvent } from '@entities/plan/types';
import { findBreak, moveOf, stateOfBreak } from '@features/book-break/break-change';
import { requireBreak, requireFreeSlot } from '@features/book-break/draft';
import { writeBreaks, type WriteOutcome } from '@features/book-break/write-break';
import { UserFacingError } from '@shared/lib/errors';
import { lengthOf, type Minute } from '@shared/lib/time/minutes';

const metNeedIds = (state: AgendaState, event: PlanEvent): string[] =>
    selectDays(state).flatMap(day => day.breaks.flatMap(booked => (booked.event === event ? booked.metNeedIds : [])));

/** Removing a break dismisses the need that it met, if it met one. */
export function removeBreaks(agenda: Agenda, shown: readonly PlanEvent[]): Promise<WriteOutcome> {
    return writeBreaks(agenda, [], state =>
        shown.map(stateOfBreak).map(before => {
            const event = findBreak(state, before);
            const dismisses = event ? metNeedIds(state, event).filter(id => !state.saved.dismissals[id]) : [];
            return { before: event ? stateOfBreak(event) : before, after: null, dismisses, revives: [] };
        })
    );
}

/** Leaves any that a fresh read shows to be wanted again. */
export function removeStaleBreaks(agenda: Agenda, shown: readonly PlanEvent[]): Promise<WriteOutcome> {
    return writeBreaks(agenda, [], state => {
        const stillStale = selectStale(state).map(({ event }) => event);
        return stillStale
            .filter(event => shown.some(other => findBreak(state, stateOfBreak(other)) === event))
            .map(event => ({ before: stateOfBreak(event), after: null, dismisses: [], revives: [] }));
    });
}

/** Moves a break to the free slot that the user was shown, if that is still the next one. */
export function moveToFreeSlot(agenda: Agenda, shown: PlanEvent, start: Minute): Promise<WriteOutcome> {
    return writeBreaks(agenda, [{ start, end: start + lengthOf(shown) }], state => {
        const event = requireBreak(state, stateOfBreak(shown));
        const slot = requireFreeSlot(state, lengthOf(event), event.start);
        if (slot.start !== start)
            throw new UserFacingError('That time has just been taken, so the break wasn’t moved.');
        return [moveOf(event, slot)];
    });
}
