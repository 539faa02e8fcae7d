import { useAgenda } from '@entities/agenda/agenda-context';
import type { TrainingSession } from '@entities/training/sessions';
import { useGate } from '@features/subscribe/gate';
import { useAttempt } from '@shared/ui/use-attempt';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

import { useAddToCalendar } from './add-to-calendar';
import { bookNextFreeSlot, selectKnowsFreeSlots } from './draft';
import { useChangesToast } from './use-changes-toast';
import { WRITE_FAILED } from './write-break';

/** Books the session in the next free slot. With no plan to go by, it opens the sheet instead. */
export function useQuickBook(session: TrainingSession): [busy: boolean, book: () => void] {
    const agenda = useAgenda();
    const gate = useGate();
    const attempt = useAttempt();
    const openSheet = useAddToCalendar();
    const showChanges = useChangesToast();
    const [busy, startTask] = useOneAtATime();
    function book(): void {
        if (!selectKnowsFreeSlots(agenda.store.get())) return openSheet({ type: 'training', sessionId: session.id });
        startTask(() => attempt(bookNextFreeSlot(agenda, session).then(showChanges), WRITE_FAILED));
    }
    return [busy, () => gate({ kind: 'add-to-calendar' }, book)];
}
