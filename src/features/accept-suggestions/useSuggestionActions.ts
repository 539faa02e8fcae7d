import { useCallback } from 'react';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgenda } from '@entities/agenda/agenda-context';
import { describeStart } from '@entities/agenda/describe-when';
import { BREAKS } from '@entities/plan/needs';
import type { Suggestion } from '@entities/plan/types';
import { useBookedToast } from '@features/book-break/useBooking';
import { WRITE_FAILED } from '@features/book-break/write-break';
import { useGate } from '@features/subscribe/gate';
import { countOf } from '@shared/lib/text';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt, useOneAtATime } from '@shared/ui/useAction';

import { acceptSuggestions, dismissSuggestions, undoDismissals, type AcceptOutcome } from './accept';

export const describeSuggestion = (item: Suggestion, state: AgendaState): string =>
    `${BREAKS[item.type].name} ${describeStart(item.start, state)}`;

function problemsOf({ failed, stale }: AcceptOutcome, state: AgendaState): string[] {
    const refused = failed.map(item => describeSuggestion(item, state)).join(', ');
    return [
        ...(refused ? [`Couldn’t be added, and still pending: ${refused}.`] : []),
        ...stale.map(({ shown, moved }) => {
            const cause = shown.start <= state.now ? 'that time has passed' : 'your calendar has changed';
            const next = moved ? ` It now fits ${describeStart(moved.start, state)}.` : '';
            return `${describeSuggestion(shown, state)} wasn’t added: ${cause}.${next}`;
        }),
    ];
}

interface SuggestionActions {
    busy: boolean;
    accept(items: Suggestion[]): void;
    dismiss(items: Suggestion[]): void;
}

export function useSuggestionActions(): SuggestionActions {
    const agenda = useAgenda();
    const gate = useGate();
    const show = useShowToast();
    const attempt = useAttempt();
    const showBooked = useBookedToast();
    const [busy, run] = useOneAtATime();

    const accept = useCallback(
        (items: Suggestion[]) => {
            const write = (): Promise<void> =>
                acceptSuggestions(agenda, items).then(outcome =>
                    showBooked(outcome.added, problemsOf(outcome, agenda.store.get()))
                );
            gate({ kind: 'suggestions' }, () => run(() => attempt(write(), WRITE_FAILED)));
        },
        [agenda, attempt, gate, run, showBooked]
    );

    const dismiss = (items: Suggestion[]): void => {
        const ids = items.map(({ id }) => id);
        show({
            message: `${countOf(ids.length, 'suggestion')} dismissed.`,
            undo: () => void attempt(undoDismissals(agenda, ids)),
        });
        void attempt(dismissSuggestions(agenda, ids));
    };
    return { busy, accept, dismiss };
}
