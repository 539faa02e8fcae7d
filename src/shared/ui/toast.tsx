import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Button, IconButton } from './button';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { RADIUS, SPACE, usePalette } from './theme';

export interface Toast {
    message: string;
    isError?: boolean;
    undo?(): void;
}

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);

const READING_MS_PER_CHARACTER = 50;
const SHORTEST_MS = 6000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    useEffect(() => {
        if (!toast) return undefined;
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
        if (toast.isError) return undefined;
        const timer = setTimeout(() => setToast(null), SHORTEST_MS + toast.message.length * READING_MS_PER_CHARACTER);
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        <ShowToastContext value={setToast}>
            <ToastContext value={toast}>{children}</ToastContext>
        </ShowToastContext>
    );
}

export function useShowToast(): (toast: Toast | null) => void {
    const show = useContext(ShowToastContext);
    if (!show) throw new Error('useShowToast needs a ToastProvider above it');
    return show;
}

/** The focused screen draws the toast, which keeps it off that screen's buttons. An error stays until closed. */
export function ToastSlot(): ReactNode {
    const toast = useContext(ToastContext);
    const show = useShowToast();
    const palette = usePalette();
    const stacked = useLargeText();
    if (!toast) return null;
    const undo = (): void => {
        show(null);
        toast.undo?.();
    };
    return (
        <View
            style={[
                styles.toast,
                { backgroundColor: palette.background, borderColor: toast.isError ? palette.error : palette.stone },
            ]}
        >
            {toast.isError && <Icon name="TriangleAlert" tone="error" />}
            <Text variant="caption" role="alert" aria-live="polite" style={stacked ? styles.ownLine : layout.fill}>
                {toast.message}
            </Text>
            {toast.undo && <Button small label="Undo" onPress={undo} />}
            <IconButton icon="X" label="Close message" onPress={() => show(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACE.sm,
        paddingVertical: SPACE.md,
        paddingLeft: SPACE.lg,
        paddingRight: SPACE.xs,
        borderRadius: RADIUS.tile,
        borderWidth: 1,
        boxShadow: '0 4px 24px #00000026',
    },
    ownLine: { width: '100%' },
});
