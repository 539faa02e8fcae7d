import type { AgendaState } from '@entities/agenda/agenda';
import { selectMarkedEvents } from '@entities/agenda/plan-selectors';
import { markerFields, type Marker } from '@entities/break/marker';
import type { PlanEvent } from '@entities/plan/types';
import type { NewEvent } from '@shared/lib/calendar/calendar';
import type { Span } from '@shared/lib/time/minutes';

/** A break as it stood, or is to stand. */
export interface BreakState extends Marker, Span {
    calendarId: string;
    kept: boolean;
    /** The user's own wording, so that undoing a removal brings it back. */
    text?: Pick<NewEvent, 'title' | 'notes'>;
}

/** Adds a break (`before` is null), removes one (`after` is null) or moves one. */
export interface BreakChange {
    before: BreakState | null;
    after: BreakState | null;
    /** The needs that this dismisses, and those that it offers again. */
    dismisses: string[];
    revives: string[];
}

export const addition = (after: BreakState): BreakChange => ({ before: null, after, dismisses: [], revives: [] });

/** The break that a change is about, where it ends up or else where it was. */
export const subjectOf = ({ before, after }: BreakChange): BreakState => (after ?? before)!;

export function reversed({ before, after, dismisses }: BreakChange): BreakChange {
    // If a delete lands but reports failure, the next read assumes that the user did it and dismisses the need.
    return {
        before: after,
        after: before,
        dismisses: [],
        revives: !before && after?.needId ? [after.needId] : dismisses,
    };
}

export function stateOfBreak({ booking, copies: [{ calendarId, title, notes }], start, end }: PlanEvent): BreakState {
    return { ...markerFields(booking!), kept: booking!.kept, calendarId, start, end, text: { title, notes } };
}

export function moveOf(event: PlanEvent, to: Span & Partial<Pick<BreakState, 'needId' | 'kept'>>): BreakChange {
    const before = stateOfBreak(event);
    return { before, after: { ...before, ...to }, dismisses: [], revives: [] };
}

/** A break is named by its marker and its start, since copies share a marker and a resync replaces ids. */
export const findBreak = (
    state: AgendaState,
    { ref, start }: Pick<BreakState, 'ref' | 'start'>
): PlanEvent | undefined =>
    selectMarkedEvents(state).find(event => event.start === start && event.booking?.ref === ref);

export function isInEffect(state: AgendaState, { before, after }: BreakChange): boolean {
    if (after) return findBreak(state, after)?.end === after.end;
    // A link that remains means that the break's calendar can't be seen, not that the break is gone.
    return !findBreak(state, before!) && state.saved.links[before!.ref]?.start !== before!.start;
}
