import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { startScale, type Position } from '@entities/training/playback';
import type { TrainingSession } from '@entities/training/sessions';
import { pulse } from '@shared/lib/haptics';
import { formatCountdown } from '@shared/lib/time/format';
import { Text } from '@shared/ui/text';

import { BreathingShape } from './BreathingShape';

function KeepAwake(): null {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

export function Playing({
    session,
    position,
    paused,
}: {
    session: TrainingSession;
    position: Position;
    paused: boolean;
}): ReactNode {
    const label = `${position.phase.label} ${position.phase.seconds}`;
    useEffect(() => {
        pulse('medium');
        AccessibilityInfo.announceForAccessibility(label);
    }, [position.step, label]);
    return (
        <>
            {!paused && Platform.OS !== 'web' && <KeepAwake />}
            <BreathingShape position={position} startScale={startScale(session.phases)} paused={paused} />
            {/* Browsers ignore the announcement above, and phones would repeat it. */}
            <Text variant="heading" center testID="phase" aria-live={Platform.OS === 'web' ? 'polite' : 'off'}>
                {paused ? 'Paused' : label}
            </Text>
            <Text
                tone="secondary"
                center
            >{`${formatCountdown(position.secondsLeft)} left · cycle ${position.cycle} of ${session.cycles}`}</Text>
        </>
    );
}
