import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { layout } from './layout';
import { SectionLabel } from './list';
import { Text } from './text';
import { RADIUS, usePalette } from './theme';

interface FieldProps {
    label: string;
    error?: string;
    children: ReactNode;
}

export function Field({ label, error, children }: FieldProps): ReactNode {
    return (
        <View style={layout.stack}>
            <SectionLabel>{label}</SectionLabel>
            {children}
            {error && (
                <Text variant="caption" tone="error" role="alert" aria-live="polite">
                    {error}
                </Text>
            )}
        </View>
    );
}

interface StepperProps {
    value: string;
    downLabel: string;
    upLabel: string;
    /** Leave one out at the end of the range. */
    onDown?(): void;
    onUp?(): void;
}

export function Stepper({ value, downLabel, upLabel, onDown, onUp }: StepperProps): ReactNode {
    return (
        <View style={[styles.stepper, { backgroundColor: usePalette().paper }]}>
            <IconButton icon="Minus" label={downLabel} disabled={!onDown} onPress={() => onDown?.()} />
            <Text variant="strong" center aria-live="polite">
                {value}
            </Text>
            <IconButton icon="Plus" label={upLabel} disabled={!onUp} onPress={() => onUp?.()} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flexGrow: 1,
        minWidth: 136,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: RADIUS.pill,
    },
});
