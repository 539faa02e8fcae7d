import { useEffect, useState, type ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { NOTIFICATIONS_OFF, switchReminders } from '@features/reminders/reminders';
import { ListRow } from '@shared/ui/list';
import { useAttempt } from '@shared/ui/useAction';

export function ReminderRow(): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const on = useAgendaState(state => state.saved.settings.remindersOn ?? false);
    // A new reading follows every return to the app, which is when the permission may have changed.
    const reading = useAgendaState(state => state.reading);
    const problem = useAgendaState(state => state.reminderProblem);
    const [permitted, setPermitted] = useState(true);
    useEffect(
        () => void agenda.services.notifier.hasPermission().then(setPermitted, () => undefined),
        [agenda, on, reading]
    );
    return (
        <ListRow
            icon="Bell"
            kind="switch"
            title="Reminder before sessions"
            detail={on && !permitted ? NOTIFICATIONS_OFF : (problem ?? '5 minutes ahead')}
            on={on}
            onPress={() => void attempt(switchReminders(agenda, !on))}
        />
    );
}
