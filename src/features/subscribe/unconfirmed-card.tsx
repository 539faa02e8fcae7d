import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';

import { checkEntitlement } from './subscription';

/** The app isn't told when the phone goes online, so it keeps asking while this shows. */
const RETRY_MS = 5000;

/** For a subscriber whose last check is too old to go by. */
export function UnconfirmedCard(): ReactNode {
    const agenda = useAgenda();
    const obstacle = useAgendaState(state => state.billingObstacle);
    const [busy, startTask] = useOneAtATime();
    const check = (): void => startTask(() => checkEntitlement(agenda));
    const onTimer = useEffectEvent(check);
    useEffect(() => {
        const timer = setInterval(onTimer, RETRY_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <MessageCard
            icon="CreditCard"
            title="We need to confirm your subscription"
            message={obstacle ?? 'Go online for a moment. Pro unlocks as soon as the store confirms it.'}
        >
            <Button variant="outline" label="Try Again" busy={busy} onPress={check} />
        </MessageCard>
    );
}
