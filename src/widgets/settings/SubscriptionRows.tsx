import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro } from '@entities/agenda/plan-selectors';
import { restorePurchases } from '@features/subscribe/subscription';
import { formatFullDate } from '@shared/lib/time/format';
import { toMinute } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';
import { ListGroup, ListRow } from '@shared/ui/list';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt, useOneAtATime } from '@shared/ui/useAction';

function describeStatus(state: AgendaState): string {
    const { cached } = state.saved.entitlement;
    if (!cached?.isPro) return 'Today’s load and two sessions';
    if (!selectIsPro(state)) return 'Go online so the store can confirm your subscription';
    const end = cached.expiresAt && toMinute(cached.expiresAt);
    return end && end > state.now ? `Current period ends ${formatFullDate(localDate(end, state.timeZone))}` : 'Active';
}

export function SubscriptionRows(): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const isPro = useAgendaState(selectIsPro);
    const show = useShowToast();
    const attempt = useAttempt();
    const [busy, run] = useOneAtATime();
    const restore = (): Promise<void> =>
        attempt(restorePurchases(agenda).then(() => show({ message: 'Pro is restored.' })));
    return (
        <ListGroup label="Subscription">
            <ListRow
                icon="CreditCard"
                title={isPro ? 'Pro' : 'Free plan'}
                detail={useAgendaState(describeStatus)}
                onPress={isPro ? undefined : () => navigation.navigate('Paywall')}
            />
            <ListRow
                icon="RotateCcw"
                kind="action"
                title="Restore Purchases"
                disabled={busy}
                onPress={() => run(restore)}
            />
            <ListRow
                icon="ExternalLink"
                kind="action"
                title="Manage in the Store"
                onPress={() => void attempt(agenda.services.openStoreSubscriptions(), 'The store couldn’t be opened.')}
            />
        </ListGroup>
    );
}
