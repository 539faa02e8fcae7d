import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { pulse } from '../lib/haptics';
import { PRESS_SPRING, TOUCH_TARGET } from './theme';
import { useTapGuard } from './use-tap-guard';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const TARGET = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET };

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
    onPress(): void;
    haptic?: 'light' | 'medium';
    /** Takes no press, but isn't dimmed. */
    busy?: boolean;
    /** Quick taps are each meant, as on a stepper. */
    repeatable?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** In a browser, Space presses only a button by itself; checkboxes, switches and tabs need it too. */
const pressOnSpace = (press: () => void): object => ({
    onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!event.repeat) press();
    },
});

/** Anything that can be pressed: a thumb-sized target that springs and gives a haptic. */
export function Tappable({ onPress, haptic = 'light', style, disabled, busy, repeatable, ...props }: Props): ReactNode {
    const isMeant = useTapGuard(repeatable);
    const scale = useSharedValue(1);
    const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const press = (): void => {
        pulse(haptic);
        onPress();
    };
    return (
        <SpringPressable
            {...(Platform.OS === 'web' && props.role && !disabled && !busy && pressOnSpace(press))}
            role="button"
            disabled={disabled || busy}
            aria-busy={busy}
            onPressIn={() => scale.set(withSpring(0.97, PRESS_SPRING))}
            onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
            onPress={event => isMeant(event) && press()}
            style={[TARGET, style, disabled && { opacity: 0.3 }, springStyle]}
            {...props}
        />
    );
}
