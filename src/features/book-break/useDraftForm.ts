import { useState } from 'react';

import type { Agenda } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { BREAKS, type BreakType } from '@entities/break/kinds';
import { earliestStart } from '@entities/plan/spans';
import type { PlanEvent } from '@entities/plan/types';
import { findSession } from '@entities/training/sessions';
import { messageOf } from '@shared/lib/errors';
import { lengthOf, type Span } from '@shared/lib/time/minutes';
import { useOneAtATime } from '@shared/ui/useAction';

import { stateOfBreak } from './break-change';
import { describeClash, nextFreeStart, saveDraft, type Draft, type DraftErrors } from './draft';
import { useChangesToast } from './useChangesToast';
import { CHANGE_FAILED, WRITE_FAILED } from './write-break';

export interface AddRequest {
    type: BreakType;
    /** Fixes the session, as when coming from its own page. */
    sessionId?: string;
    /** Free time to start in. Without it, the next free slot. */
    slot?: Span;
    /** The booked break to move, instead of adding one. */
    moving?: PlanEvent;
}

export interface DraftForm {
    draft: Draft;
    errors: DraftErrors & { write?: string };
    /** What the chosen time overlaps, as a sentence. */
    clash: string | null;
    busy: boolean;
    change(fields: Partial<Draft>): void;
    save(): void;
}

/** Until the user sets a length, it follows the type and the session. */
type Entries = Omit<Draft, 'minutes'> & Partial<Pick<Draft, 'minutes'>>;

const usualMinutes = ({ type, sessionId }: Pick<Draft, 'type' | 'sessionId'>): number =>
    findSession(sessionId)?.durationMin ?? BREAKS[type].minutes;

function firstEntries({ store, services }: Agenda, { type, sessionId, slot, moving }: AddRequest): Entries {
    if (moving) return { ...stateOfBreak(moving), minutes: lengthOf(moving), movesFrom: moving.start };
    const state = store.get();
    const what = { type, sessionId: sessionId ?? BREAKS[type].sessionId };
    return {
        ...what,
        ref: services.newId(),
        loadTag: 'recovery',
        start: slot?.start ?? nextFreeStart(state, usualMinutes(what)) ?? earliestStart(state.now),
        calendarId: selectWriteCalendar(state)?.id ?? '',
    };
}

export function useDraftForm(request: AddRequest, onSaved: () => void): DraftForm {
    const agenda = useAgenda();
    const showChanges = useChangesToast();
    const [entries, setEntries] = useState(() => firstEntries(agenda, request));
    const [errors, setErrors] = useState<DraftForm['errors']>({});
    const [busy, run] = useOneAtATime();
    const room = request.slot ? lengthOf(request.slot) : Infinity;
    const draft = { minutes: Math.min(usualMinutes(entries), room), ...entries };
    const clash = useAgendaState(state => describeClash(draft, state));

    async function save(): Promise<void> {
        try {
            const result = await saveDraft(agenda, draft, clash);
            if ('errors' in result) return setErrors(result.errors);
            onSaved();
            showChanges(result.changes);
        } catch (error) {
            setErrors({ write: messageOf(error, request.moving ? CHANGE_FAILED : WRITE_FAILED) });
        }
    }

    return {
        draft,
        errors,
        clash,
        busy,
        change(fields) {
            setEntries(old => ({ ...old, ...fields }));
            setErrors({});
        },
        save: () => run(save),
    };
}
