import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { startScale, type Position } from '@entities/training/playback';
import type { TrainingSession } from '@entities/training/sessions';
import { pulse } from '@shared/lib/haptics';
import { countOf } from '@shared/lib/text';
import { formatCountdown } from '@shared/lib/time/format';
import { Text } from '@shared/ui/text';

import { BreathingShape } from './breathing-shape';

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
    const { label, seconds } = position.phase;
    // "Inhale 4" reads well, but a count after a whole instruction runs into it.
    const length = label.includes(' ') ? `for ${countOf(seconds, 'second')}` : null;
    const spoken = `${label} ${length ?? seconds}`;
    useEffect(() => {
        pulse('medium');
        AccessibilityInfo.announceForAccessibility(spoken);
    }, [position.step, spoken]);
    return (
        <>
            {!paused && Platform.OS !== 'web' && <KeepAwake />}
            <BreathingShape position={position} startScale={startScale(session.phases)} paused={paused} />
            {/* Browsers ignore the announcement above, and phones would repeat it. */}
            <Text variant="heading" center testID="phase" aria-live={Platform.OS === 'web' ? 'polite' : 'off'}>
                {paused ? 'Paused' : length ? label : spoken}
            </Text>
            {/* It keeps its line when empty, so that the shape doesn't jump between phases. */}
            <Text variant="strong" center>
                {(!paused && length) || '\u00a0'}
            </Text>
            <Text
                tone="secondary"
                center
            >{`${formatCountdown(position.secondsLeft)} left · cycle ${position.cycle} of ${session.cycles}`}</Text>
        </>
    );
}
