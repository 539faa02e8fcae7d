import { useNavigation } from '@react-navigation/native';

import type { TrainingSession } from '@entities/training/sessions';
import { useGate } from '@features/subscribe/gate';

export function useOpenSession(): (session: TrainingSession) => void {
    const gate = useGate();
    const navigation = useNavigation();
    return ({ id, isFree }) =>
        gate({ kind: 'session', isFree }, () => navigation.navigate('Session', { sessionId: id }));
}
