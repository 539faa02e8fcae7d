import { useAgenda } from '@entities/agenda/agenda-context';
import type { TrainingSession } from '@entities/training/sessions';
import { useGate } from '@features/subscribe/gate';
import { delay } from '@shared/lib/queue';
import { useAttempt, useOneAtATime } from '@shared/ui/useAction';

import { useAddToCalendar } from './add-to-calendar';
import { bookNextFreeSlot, selectKnowsFreeSlots } from './draft';
import { useChangesToast } from './useChangesToast';
import { WRITE_FAILED } from './write-break';

/** Two taps this close together mean one booking. */
const DOUBLE_TAP_MS = 600;

/** Books the session in the next free slot. With no plan to go by, it opens the sheet instead. */
export function useQuickBook(session: TrainingSession): [busy: boolean, book: () => void] {
    const agenda = useAgenda();
    const gate = useGate();
    const attempt = useAttempt();
    const openSheet = useAddToCalendar();
    const showChanges = useChangesToast();
    const [busy, run] = useOneAtATime();
    function book(): void {
        if (!selectKnowsFreeSlots(agenda.store.get())) return openSheet({ type: 'training', sessionId: session.id });
        run(() =>
            attempt(bookNextFreeSlot(agenda, session).then(showChanges), WRITE_FAILED).then(() => delay(DOUBLE_TAP_MS))
        );
    }
    return [busy, () => gate({ kind: 'add-to-calendar' }, book)];
}
