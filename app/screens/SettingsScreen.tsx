import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectChosenIds, selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { resetLocalData } from '@features/reset-data/reset-data';
import { countOf, shorten } from '@shared/lib/text';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Page, Screen } from '@shared/ui/screen';
import { ConfirmSheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { useAttempt } from '@shared/ui/useAction';
import { ReminderRow } from '@widgets/settings/ReminderRow';
import { SubscriptionRows } from '@widgets/settings/SubscriptionRows';

export function SettingsScreen(): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const chosen = useAgendaState(selectChosenIds).length;
    const writeCalendar = useAgendaState(selectWriteCalendar);
    const [confirming, setConfirming] = useState(false);
    return (
        <Screen title="Settings">
            <Page>
                <ListGroup label="Planning">
                    <ListRow
                        icon="CalendarDays"
                        title="Calendars"
                        detail={`Reading ${countOf(chosen, 'calendar')}`}
                        onPress={() => navigation.navigate('Calendars')}
                    />
                    <ListRow icon="EyeOff" title="Hidden Events" onPress={() => navigation.navigate('HiddenEvents')} />
                    <ListRow
                        icon="CalendarPlus"
                        title="Default Write Calendar"
                        detail={shorten(writeCalendar?.title ?? 'None available', 60)}
                        onPress={() => navigation.navigate('WriteCalendar')}
                    />
                    <ReminderRow />
                </ListGroup>
                <SubscriptionRows />
                <ListGroup label="Your data">
                    <ListRow
                        icon="Trash2"
                        kind="action"
                        tone="error"
                        title="Reset Local Data"
                        onPress={() => setConfirming(true)}
                    />
                </ListGroup>
                <Text variant="caption" tone="secondary" center>
                    No account, no server, no tracking. Event titles are never stored.
                </Text>
            </Page>
            {confirming && (
                <ConfirmSheet
                    title="Reset local data?"
                    message="This forgets your calendar choices, hidden events, dismissed suggestions and session history, and cancels reminders. Your calendar and your subscription stay as they are."
                    confirmLabel="Reset"
                    onConfirm={() => void attempt(resetLocalData(agenda))}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Screen>
    );
}
