import { useAgenda } from '@entities/agenda/agenda-context';
import { put } from '@entities/agenda/saved';
import { logFailure } from '@shared/lib/log';
import { useShowToast, type Toast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/use-attempt';

import { switchReminders } from './reminders';

/** Gives a toast's action that turns reminders on: once, and only to a user who has never decided. */
export function useReminderOffer(): () => Toast['action'] {
    const agenda = useAgenda();
    const show = useShowToast();
    const attempt = useAttempt();
    async function turnOn(): Promise<void> {
        await switchReminders(agenda, true);
        show({ message: `Reminders are on. ${agenda.store.get().reminderProblem ?? 'Each comes 5 minutes ahead.'}` });
    }
    return () => {
        const { remindersOn, remindersOffered } = agenda.store.get().saved.settings;
        if (remindersOn !== undefined || remindersOffered) return undefined;
        agenda.save(put('settings', { remindersOffered: true })).catch(logFailure('Saving the offer of reminders'));
        return { label: 'Remind Me', onPress: () => void attempt(turnOn()) };
    };
}
