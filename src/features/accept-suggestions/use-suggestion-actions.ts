import { useAgenda } from '@entities/agenda/agenda-context';
import { selectSuggestions } from '@entities/agenda/plan-selectors';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import type { Suggestion } from '@entities/plan/types';
import { useChangesToast } from '@features/book-break/use-changes-toast';
import { WRITE_FAILED } from '@features/book-break/write-break';
import { useGate } from '@features/subscribe/gate';
import { watchFor } from '@shared/lib/store';
import { countOf } from '@shared/lib/text';
import { useAttempt } from '@shared/ui/use-attempt';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

import { acceptSuggestions, dismissSuggestions } from './accept';
import { describeProblems } from './describe-outcome';

interface SuggestionActions {
    busy: boolean;
    accept(items: Suggestion[]): void;
    dismiss(items: Suggestion[]): void;
}

export function useSuggestionActions(): SuggestionActions {
    const agenda = useAgenda();
    const gate = useGate();
    const attempt = useAttempt();
    const showEdit = useShowEdit();
    const showChanges = useChangesToast();
    const [busy, startTask] = useOneAtATime();

    async function write(items: Suggestion[]): Promise<void> {
        const outcome = await acceptSuggestions(agenda, items);
        const nonePending = watchFor(
            agenda.store,
            state => !selectSuggestions(state).some(({ id }) => outcome.failed.some(item => item.id === id))
        );
        showChanges(
            outcome.done,
            describeProblems(outcome, agenda.store.get()),
            outcome.failed.length > 0 ? nonePending : undefined
        );
    }

    return {
        busy,
        accept: items => gate({ kind: 'suggestions' }, () => startTask(() => attempt(write(items), WRITE_FAILED))),
        dismiss: items =>
            showEdit(dismissSuggestions(agenda, items), `${countOf(items.length, 'suggestion')} no longer dismissed.`),
    };
}
