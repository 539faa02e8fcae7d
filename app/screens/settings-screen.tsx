import { useState, type ReactNode } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { resetLocalData } from '@features/reset-data/reset-data';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Page, Screen } from '@shared/ui/screen';
import { ConfirmSheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/use-attempt';
import { useLegalLinks } from '@widgets/legal/use-legal-links';
import { PlanningRows } from '@widgets/settings/planning-rows';
import { SubscriptionRows } from '@widgets/settings/subscription-rows';

export function SettingsScreen(): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const { openPrivacy, openTerms } = useLegalLinks();
    const show = useShowToast();
    const [confirming, setConfirming] = useState(false);
    function reset(): void {
        // This also takes away any Undo, which would write erased data back.
        show({ message: 'Resetting…', isProgress: true });
        void attempt(resetLocalData(agenda).then(() => show(null)));
    }
    return (
        <Screen title="Settings">
            <Page>
                <PlanningRows />
                <SubscriptionRows />
                <ListGroup label="Your data">
                    <ListRow icon="ShieldCheck" title="Privacy" onPress={openPrivacy} />
                    <ListRow icon="ExternalLink" kind="action" title="Terms" onPress={openTerms} />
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
                    onConfirm={reset}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Screen>
    );
}
