import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { findSession } from '@entities/training/sessions';
import { useOpenSession } from '@features/play-session/use-open-session';
import { closeSheets } from '@shared/ui/sheet';

/** A tapped reminder opens its session. A plain break has none, and opens Today. */
export function useReminderTaps(): void {
    const { notifier } = useAgenda().services;
    const navigation = useNavigation();
    const openSession = useOpenSession();
    const onTap = useEffectEvent((sessionId: string | null) => {
        closeSheets();
        const session = findSession(sessionId);
        if (session) openSession(session);
        else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
    useEffect(() => notifier.onTap(sessionId => onTap(sessionId)), [notifier]);
}
