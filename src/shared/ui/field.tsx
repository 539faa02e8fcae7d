import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { layout } from './layout';
import { SectionLabel } from './list';
import { LiveText } from './live-text';
import { ScrollSheetContext } from './sheet';
import { RADIUS, usePalette } from './theme';

interface FieldProps {
    label: string;
    error?: string;
    children: ReactNode;
}

export function Field({ label, error, children }: FieldProps): ReactNode {
    const scrollTo = useContext(ScrollSheetContext);
    return (
        // An error makes the field taller, and it is then brought into view.
        <View style={layout.stack} onLayout={({ nativeEvent }) => error && scrollTo?.(nativeEvent.layout.y)}>
            <SectionLabel>{label}</SectionLabel>
            {children}
            {error && (
                <LiveText variant="caption" tone="error" role="alert">
                    {error}
                </LiveText>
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
            <IconButton repeatable icon="Minus" label={downLabel} disabled={!onDown} onPress={() => onDown?.()} />
            <LiveText variant="strong" center>
                {value}
            </LiveText>
            <IconButton repeatable icon="Plus" label={upLabel} disabled={!onUp} onPress={() => onUp?.()} />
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
