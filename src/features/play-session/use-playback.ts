import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAgenda } from '@entities/agenda/agenda-context';
import { put } from '@entities/agenda/saved';
import type { TrainingSession } from '@entities/training/sessions';
import { useAttempt } from '@shared/ui/use-attempt';

import { createPlayer, type Player, type PlayerState } from './player';

/** Plays from mount, and pauses when covered. Leaving the screen by any route ends the session and records it. */
export function usePlayback(session: TrainingSession): [PlayerState, Player] {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const [player] = useState(() =>
        createPlayer(
            session,
            agenda.services,
            sessionRun =>
                void attempt(
                    agenda.save(put('runs', { [sessionRun.id]: sessionRun })),
                    'This session couldn’t be recorded.'
                )
        )
    );
    useEffect(() => {
        player.resume();
        const appState = AppState.addEventListener('change', status => status !== 'active' && player.pause());
        return () => {
            appState.remove();
            player.pause();
        };
    }, [player]);
    useEffect(() => navigation.addListener('blur', player.pause), [navigation, player]);
    return [useSyncExternalStore(player.state.subscribe, player.state.get), player];
}
