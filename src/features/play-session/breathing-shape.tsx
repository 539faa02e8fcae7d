import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import type { Position } from '@entities/training/playback';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { RADIUS, usePalette } from '@shared/ui/theme';

interface Props {
    position: Position;
    startScale: number;
    paused: boolean;
}

/** With reduced motion the shape keeps still, and the count and the haptics carry the rhythm. */
export function BreathingShape({ position, startScale, paused }: Props): ReactNode {
    const { paper, stone, secondary } = usePalette();
    const still = useReducedMotion();
    const scale = useSharedValue(still ? 0.8 : startScale);
    const animate = useEffectEvent(() =>
        scale.set(
            withTiming(position.targetScale, {
                duration: position.phaseSecondsLeft * 1000,
                easing: Easing.inOut(Easing.sin),
            })
        )
    );
    useEffect(() => {
        if (!paused && !still) animate();
        return () => cancelAnimation(scale);
    }, [position.step, paused, still, scale]);
    const breathing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <View aria-hidden style={[styles.ring, layout.centered, { backgroundColor: paper }]}>
            <Animated.View
                testID="breathing-shape"
                style={[
                    StyleSheet.absoluteFill,
                    styles.shape,
                    { backgroundColor: stone, borderColor: secondary },
                    breathing,
                ]}
            />
            <Text variant="figure">{position.phaseSecondsLeft}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: '80%', maxWidth: 300, aspectRatio: 1, borderRadius: RADIUS.pill },
    shape: { borderRadius: RADIUS.pill, borderWidth: 2 },
});
