import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { PRESS_SPRING, SPACE } from './theme';

const STARTS_AT = 10;
const OPAQUE_AT = 80;
const COMMITS_AT = 120;
const CLICK_FOLLOWS_MS = 250;

interface Props {
    icon: IconName;
    label: string;
    onSwipe(): void;
    testID: string;
    /** In a browser a drag ends in a click, so the row asks `wasDragged` before it acts on a press. */
    children(wasDragged: () => boolean): ReactNode;
}

/** A long swipe to the left commits; a short one springs back. */
export function SwipeRow({ icon, label, onSwipe, testID, children }: Props): ReactNode {
    const offset = useSharedValue(0);
    const justDragged = useSharedValue(0);
    const swipe = useMemo(
        () =>
            Gesture.Pan()
                .withTestId(testID)
                .activeOffsetX(-STARTS_AT)
                .failOffsetY([-STARTS_AT, STARTS_AT])
                .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
                .onEnd(({ translationX }, completed) => {
                    justDragged.set(1);
                    justDragged.set(withTiming(0, { duration: CLICK_FOLLOWS_MS, reduceMotion: ReduceMotion.Never }));
                    if (completed && translationX < -COMMITS_AT) scheduleOnRN(onSwipe);
                    offset.set(withSpring(0, { ...PRESS_SPRING, overshootClamping: true }));
                }),
        [offset, justDragged, onSwipe, testID]
    );
    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const reveal = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.get() / OPAQUE_AT) }));
    return (
        <View>
            <Animated.View aria-hidden style={[styles.action, reveal]}>
                <Icon name={icon} />
                <Text variant="small">{label}</Text>
            </Animated.View>
            <GestureDetector gesture={swipe} touchAction="pan-y">
                <Animated.View style={slide}>{children(() => justDragged.get() > 0)}</Animated.View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    action: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        right: SPACE.xl,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
