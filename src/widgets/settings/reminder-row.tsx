import type { ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { NOTIFICATIONS_OFF, switchReminders } from '@features/reminders/reminders';
import { ListRow } from '@shared/ui/list';
import { useAttempt } from '@shared/ui/use-attempt';

export function ReminderRow(): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const on = useAgendaState(state => state.saved.settings.remindersOn ?? false);
    const problem = useAgendaState(state =>
        on && state.canNotify === false ? NOTIFICATIONS_OFF : state.reminderProblem
    );
    const { openExactAlarmSwitch } = agenda.services.notifier;
    return (
        <>
            <ListRow
                icon="Bell"
                kind="switch"
                title="Reminder before sessions"
                detail={problem ?? '5 minutes ahead'}
                on={on}
                onPress={() => void attempt(switchReminders(agenda, !on))}
            />
            {on && openExactAlarmSwitch && (
                <ListRow
                    icon="ExternalLink"
                    kind="action"
                    title="On-Time Reminders"
                    detail="They can come late unless “Alarms & reminders” is on for this app"
                    onPress={() => void attempt(openExactAlarmSwitch(), 'That setting couldn’t be opened.')}
                />
            )}
        </>
    );
}
