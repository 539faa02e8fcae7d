import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

interface Props {
    delay?: number;
    /** How far it rises, in points. */
    rise?: number;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Fades its children in. Reanimated skips this when the user has asked for less motion. */
export function Appear({ delay = 0, rise = 12, style, children }: Props): ReactNode {
    const shown = useSharedValue(0);
    useEffect(
        () => shown.set(withDelay(delay, withTiming(1, { duration: 400, easing: Easing.out(Easing.cubic) }))),
        [delay, shown]
    );
    const motion = useAnimatedStyle(() => ({
        opacity: shown.get(),
        transform: [{ translateY: (1 - shown.get()) * rise }],
    }));
    return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
