import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { editLocally } from '@entities/agenda/local-edit';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import { breakName } from '@entities/break/kinds';
import type { PlanEvent } from '@entities/plan/types';
import type { TrainingSession } from '@entities/training/sessions';
import { useAddToCalendar } from '@features/book-break/add-to-calendar';
import { keepBreak } from '@features/book-break/keep-break';
import { useChangesToast } from '@features/book-break/use-changes-toast';
import { CHANGE_FAILED, type WriteOutcome } from '@features/book-break/write-break';
import { useGate } from '@features/subscribe/gate';
import { messageOf } from '@shared/lib/errors';
import type { Minute } from '@shared/lib/time/minutes';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/use-attempt';

import { moveToFreeSlot, removeBreaks, removeStaleBreaks } from './change-break';

interface BreakActions {
    /** The write under way, if any. */
    busy: 'move' | 'remove' | null;
    start(session: TrainingSession): void;
    /** Opens the Add to Calendar sheet, filled in. */
    pickTime(event: PlanEvent): void;
    moveTo(event: PlanEvent, start: Minute): void;
    remove(event: PlanEvent): void;
    removeStale(events: PlanEvent[]): void;
    keep(event: PlanEvent): void;
}

export function useBreakActions(): BreakActions {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const gate = useGate();
    const openSheet = useAddToCalendar();
    const attempt = useAttempt();
    const showChanges = useChangesToast();
    const show = useShowToast();
    const showEdit = useShowEdit();
    const [busy, setBusy] = useState<BreakActions['busy']>(null);

    async function write(kind: 'move' | 'remove', start: () => Promise<WriteOutcome>): Promise<void> {
        if (busy) return;
        const report = ({ done, failed }: WriteOutcome): void => {
            const problems = new Set(failed.map(({ error }) => messageOf(error, CHANGE_FAILED)));
            showChanges(
                done,
                done.length + failed.length > 0 ? [...problems] : ['Your calendar has changed, so nothing was removed.']
            );
        };
        setBusy(kind);
        await attempt(start().then(report), CHANGE_FAILED);
        setBusy(null);
    }

    return {
        busy,
        start: ({ id, isFree }) =>
            gate({ kind: 'session', isFree }, () => navigation.navigate('Player', { sessionId: id })),
        pickTime: event => openSheet({ type: event.booking!.type, moving: event }),
        moveTo: (event, start) =>
            gate({ kind: 'add-to-calendar' }, () => void write('move', () => moveToFreeSlot(agenda, event, start))),
        remove(event) {
            show({ message: 'Removing…', isProgress: true });
            void write('remove', () => removeBreaks(agenda, [event]));
        },
        removeStale: events => void write('remove', () => removeStaleBreaks(agenda, events)),
        keep: ({ booking }) =>
            showEdit(
                editLocally(agenda, keepBreak(booking!.ref), () => `${breakName(booking!)} kept.`),
                'It is no longer kept.'
            ),
    };
}
