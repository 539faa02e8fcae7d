import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsPro, selectIsUnconfirmed } from '@entities/entitlement/entitlement';
import { restorePurchases, STORE_OUTCOMES } from '@features/subscribe/subscription';
import { useOpenStore } from '@features/subscribe/use-open-store';
import { formatFullDate } from '@shared/lib/time/format';
import { toMinute } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';
import { ListGroup, ListRow } from '@shared/ui/list';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/use-attempt';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

function describeStatus(state: AgendaState): string {
    const { cached } = state.saved.entitlement;
    if (!cached?.isPro) return 'Today’s load and two sessions';
    if (!selectIsPro(state)) return state.billingObstacle ?? 'Go online so the store can confirm your subscription';
    if (!cached.expiresAt) return 'Active';
    const end = toMinute(cached.expiresAt);
    const date = formatFullDate(localDate(end, state.timeZone));
    return end > state.now ? `Current period ends ${date}` : `Renewal unconfirmed. The last known period ended ${date}`;
}

export function SubscriptionRows(): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const isPro = useAgendaState(selectIsPro);
    const isUnconfirmed = useAgendaState(selectIsUnconfirmed);
    const openStore = useOpenStore();
    const show = useShowToast();
    const attempt = useAttempt();
    const [busy, startTask] = useOneAtATime();
    const restore = (): Promise<void> =>
        attempt(
            restorePurchases(agenda).then(
                outcome => outcome === 'restored' && show({ message: STORE_OUTCOMES.restored })
            )
        );
    return (
        <ListGroup label="Subscription">
            <ListRow
                icon="CreditCard"
                title={isPro ? 'Pro' : isUnconfirmed ? 'Pro, unconfirmed' : 'Free plan'}
                detail={useAgendaState(describeStatus)}
                onPress={isPro ? undefined : () => navigation.navigate('Paywall')}
            />
            <ListRow
                icon="RotateCcw"
                kind="action"
                title="Restore Purchases"
                detail={busy ? 'Waiting for the store…' : undefined}
                onPress={() => startTask(restore)}
            />
            <ListRow icon="ExternalLink" kind="action" title="Manage in the Store" onPress={openStore} />
        </ListGroup>
    );
}
