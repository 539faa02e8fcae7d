import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from './icon';
import { layout } from './layout';
import { PRESS_SPRING, RADIUS, usePalette } from './theme';

// These only draw a state. The row around them is the control.

export function TickMark({ on }: { on: boolean }): ReactNode {
    const { text, secondary } = usePalette();
    return (
        <View
            style={[
                styles.circle,
                layout.centered,
                on ? { backgroundColor: text, borderColor: text } : { borderColor: secondary },
            ]}
        >
            {on && <Icon name="Check" size={12} tone="background" />}
        </View>
    );
}

export function SwitchMark({ on }: { on: boolean }): ReactNode {
    const { text, secondary, background } = usePalette();
    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(on ? 20 : 0, PRESS_SPRING) }] }));
    return (
        <View style={[styles.track, on ? { backgroundColor: text, borderColor: text } : { borderColor: secondary }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: on ? background : secondary }, slide]} />
        </View>
    );
}

export function ColorDot({ color }: { color: string | null }): ReactNode {
    const { secondary } = usePalette();
    return <View style={[styles.dot, { backgroundColor: color ?? secondary }]} />;
}

const styles = StyleSheet.create({
    circle: { width: 22, height: 22, borderRadius: RADIUS.pill, borderWidth: 1.5 },
    track: { width: 48, height: 28, padding: 2, borderRadius: RADIUS.pill, borderWidth: 1 },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
    dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
});
