import { useCallback } from 'react';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgenda } from '@entities/agenda/agenda-context';
import { selectCalendars } from '@entities/agenda/calendar-selectors';
import { describeStart } from '@entities/agenda/describe-when';
import type { AppEventLink } from '@entities/plan/types';
import type { TrainingSession } from '@entities/training/sessions';
import { useGate } from '@features/subscribe/gate';
import { delay } from '@shared/lib/queue';
import { countOf, quote } from '@shared/lib/text';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt, useOneAtATime } from '@shared/ui/useAction';

import { bookNextFreeSlot } from './draft';
import { breakName, undoBreaks, WRITE_FAILED } from './write-break';

/** Two taps this close together mean one booking. */
const DOUBLE_TAP_MS = 600;

function describeBooked(links: AppEventLink[], state: AgendaState): string[] {
    const [first] = links;
    if (!first) return [];
    const calendar = quote(selectCalendars(state).find(({ id }) => id === first.calendarId)?.title ?? 'your calendar');
    return links.length === 1
        ? [`${breakName(first)} added to ${calendar}, ${describeStart(first.start, state)}.`]
        : [`${countOf(links.length, 'break')} added to ${calendar}.`];
}

/** Says what was booked and where, with Undo. `problems` are sentences about what wasn't. */
export function useBookedToast(): (links: AppEventLink[], problems?: string[]) => void {
    const agenda = useAgenda();
    const show = useShowToast();
    const attempt = useAttempt();
    return useCallback(
        (links, problems = []) => {
            const message = [...describeBooked(links, agenda.store.get()), ...problems].join(' ');
            const undo = (): void =>
                void attempt(undoBreaks(agenda, links), 'That couldn’t be undone. You can delete it in your calendar.');
            if (message) show({ message, isError: problems.length > 0, undo: links.length > 0 ? undo : undefined });
        },
        [agenda, attempt, show]
    );
}

export function useQuickBook(): (session: TrainingSession) => void {
    const agenda = useAgenda();
    const gate = useGate();
    const attempt = useAttempt();
    const showBooked = useBookedToast();
    const [, run] = useOneAtATime();
    const book = async (session: TrainingSession): Promise<void> => {
        const booking = bookNextFreeSlot(agenda, session).then(link => showBooked([link]));
        await Promise.all([attempt(booking, WRITE_FAILED), delay(DOUBLE_TAP_MS)]);
    };
    return session => gate({ kind: 'add-to-calendar' }, () => run(() => book(session)));
}
