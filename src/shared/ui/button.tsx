import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette, type Tone } from './theme';

const VARIANTS = {
    primary: { fill: 'text', ink: 'background' },
    outline: { ink: 'text', line: 'stone' },
    ghost: { ink: 'text' },
    danger: { fill: 'error', ink: 'background' },
} satisfies Record<string, { fill?: Tone; line?: Tone; ink: Tone }>;

interface Common {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    disabled?: boolean;
    /** Its work is under way, so it shows a spinner and takes no press. */
    busy?: boolean;
}

function useLook(variant: keyof typeof VARIANTS): { ink: Tone; surface: ViewStyle } {
    const palette = usePalette();
    const { ink, fill, line }: { fill?: Tone; line?: Tone; ink: Tone } = VARIANTS[variant];
    return {
        ink,
        surface: { backgroundColor: fill && palette[fill], borderColor: line ? palette[line] : 'transparent' },
    };
}

const Spinner = ({ tone }: { tone: Tone }): ReactNode => (
    <ActivityIndicator aria-hidden color={usePalette()[tone]} style={StyleSheet.absoluteFill} />
);

interface ButtonProps extends Common {
    small?: boolean;
    icon?: IconName;
    /** A fuller name for screen readers, where the label repeats down a list. */
    spokenLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    spokenLabel,
    variant = 'primary',
    small,
    icon,
    style,
    ...press
}: ButtonProps): ReactNode {
    const { ink, surface } = useLook(variant);
    return (
        <Tappable
            aria-label={spokenLabel}
            style={[styles.pill, small ? styles.small : styles.regular, surface, style]}
            {...press}
        >
            {/* The label keeps its room under the spinner, so that nothing moves. */}
            <View style={[styles.content, press.busy && styles.unseen]}>
                {icon && <Icon name={icon} tone={ink} size={18} />}
                <Text variant={small ? 'label' : 'strong'} tone={ink} center style={layout.shrink}>
                    {label}
                </Text>
            </View>
            {press.busy && <Spinner tone={ink} />}
        </Tappable>
    );
}

interface IconButtonProps extends Common {
    icon: IconName;
    size?: number;
    repeatable?: boolean;
}

export function IconButton({
    icon,
    label,
    variant = 'ghost',
    size = TOUCH_TARGET,
    ...press
}: IconButtonProps): ReactNode {
    const { ink, surface } = useLook(variant);
    return (
        <Tappable
            aria-label={label}
            haptic={icon === 'Plus' ? 'medium' : 'light'}
            style={[styles.pill, surface, { width: size, height: size }]}
            {...press}
        >
            {press.busy ? <Spinner tone={ink} /> : <Icon name={icon} tone={ink} size={size / 2} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        maxWidth: '100%',
    },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1 },
    unseen: { opacity: 0 },
    regular: { minHeight: 56, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm },
    small: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
