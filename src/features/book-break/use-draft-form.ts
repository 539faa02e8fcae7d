import { useState } from 'react';

import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { selectFrames } from '@entities/agenda/plan-selectors';
import { BREAKS, type BreakType } from '@entities/break/kinds';
import { earliestStart } from '@entities/plan/spans';
import type { PlanEvent } from '@entities/plan/types';
import { findSession } from '@entities/training/sessions';
import { logFailure } from '@shared/lib/log';
import { lengthOf, utcMidnight, type Minute, type Span } from '@shared/lib/time/minutes';
import { fromWallClock, minuteOfDay } from '@shared/lib/time/zone';
import { errorToast } from '@shared/ui/toast';
import { useInlineMessage } from '@shared/ui/use-inline-message';
import { useIsMounted } from '@shared/ui/use-is-mounted';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

import { stateOfBreak } from './break-change';
import { describeClash, nextFreeStart, saveDraft, type Draft, type DraftErrors } from './draft';
import { useChangesToast } from './use-changes-toast';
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
    errors: DraftErrors;
    /** Why the last save failed. */
    failure: string | undefined;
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

/** Once midnight has passed, a start that was "today" keeps its time on the new today. */
function withinThreeDays(start: Minute, state: AgendaState): Minute {
    const [today] = selectFrames(state);
    return start >= today.start
        ? start
        : fromWallClock(utcMidnight(today.date) + minuteOfDay(start, state.timeZone), state.timeZone);
}

export function useDraftForm(request: AddRequest, onSaved: () => void): DraftForm {
    const agenda = useAgenda();
    const [failure, say] = useInlineMessage();
    const isOpen = useIsMounted();
    const showChanges = useChangesToast();
    const [entries, setEntries] = useState(() => firstEntries(agenda, request));
    const [errors, setErrors] = useState<DraftErrors>({});
    const [busy, startTask] = useOneAtATime();
    const room = request.slot ? lengthOf(request.slot) : Infinity;
    const start = useAgendaState(state => withinThreeDays(entries.start, state));
    const draft = { minutes: Math.min(usualMinutes(entries), room), ...entries, start };
    const clash = useAgendaState(state => describeClash(draft, state));

    function clearErrors(): void {
        setErrors({});
        say(null);
    }

    async function save(): Promise<void> {
        clearErrors();
        try {
            const result = await saveDraft(agenda, draft, clash);
            if ('changes' in result) {
                if (isOpen()) onSaved();
                showChanges(result.changes);
            } else if (isOpen()) setErrors(result.errors);
            else say({ message: `The break wasn’t saved. ${Object.values(result.errors).join(' ')}`, isError: true });
        } catch (error) {
            logFailure('Saving a break')(error);
            say(errorToast(error, request.moving ? CHANGE_FAILED : WRITE_FAILED));
        }
    }

    return {
        draft,
        errors,
        failure: failure?.message,
        clash,
        busy,
        change(fields) {
            setEntries(old => ({ ...old, ...fields }));
            clearErrors();
        },
        save: () => startTask(save),
    };
}
