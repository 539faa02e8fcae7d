import type { ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { askForAccess } from '@features/choose-calendars/choose-calendars';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { useAttempt } from '@shared/ui/use-attempt';

export function AccessCard(): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    // iOS shows no switch in Settings until the app has asked once.
    const neverAsked = useAgendaState(state => state.access === 'undetermined');
    return (
        <MessageCard
            icon="CalendarOff"
            title="Calendar access is off"
            message="Allow full calendar access to see your load. The library works without it."
        >
            {neverAsked ? (
                <Button label="Continue" onPress={() => void attempt(askForAccess(agenda))} />
            ) : (
                <Button label="Open Settings" onPress={() => void attempt(agenda.services.openSystemSettings())} />
            )}
        </MessageCard>
    );
}
