import { useAgenda } from '@entities/agenda/agenda-context';
import { useReminderOffer } from '@features/reminders/use-reminder-offer';
import type { Watch } from '@shared/lib/store';
import { useShowToast } from '@shared/ui/toast';

import type { BreakChange } from './break-change';
import { describeChanges } from './describe-changes';
import { undoChanges } from './write-break';

/** Says what was written, with Undo. `problems` say what wasn't, and `until` reports when they stop being true. */
export function useChangesToast(): (changes: BreakChange[], problems?: string[], until?: Watch) => void {
    const agenda = useAgenda();
    const show = useShowToast();
    const takeReminderOffer = useReminderOffer();
    const describe = (changes: BreakChange[]): string[] => describeChanges(changes, agenda.store.get());
    return (changes, problems = [], until) => {
        if (changes.length + problems.length === 0) return;
        const undo = async (): Promise<string> =>
            ['Undone.', ...describe(await undoChanges(agenda, changes))].join(' ');
        show({
            message: [...describe(changes), ...problems].join(' '),
            isError: problems.length > 0,
            until,
            action: changes.some(({ before }) => !before) ? takeReminderOffer() : undefined,
            undo: changes.length > 0 ? undo : undefined,
        });
    };
}
