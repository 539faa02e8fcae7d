import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { messageOf, UserFacingError } from '../lib/errors';
import { logFailure } from '../lib/log';
import type { Watch } from '../lib/store';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { RADIUS, SPACE, usePalette } from './theme';

export interface Toast {
    message: string;
    /** Stays until it is closed or replaced, or `until` reports that its cause has gone. */
    isError?: boolean;
    until?: Watch;
    /** Stays until the next toast replaces it. */
    isProgress?: boolean;
    /** A next step that is offered beside Undo. */
    action?: { label: string; onPress(): void };
    /** Resolves to a sentence on what it did. It must be safe to call again after a failure. */
    undo?(): Promise<string>;
}

export const errorToast = (error: unknown, otherwise?: string): Toast => ({
    message: messageOf(error, otherwise),
    isError: true,
    until: error instanceof UserFacingError ? error.until : undefined,
});

type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

const READING_MS_PER_CHARACTER = 50;
const SHORTEST_MS = 6000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        if (toast.isError || toast.isProgress)
            return toast.until?.(() => setToast(shown => (shown === toast ? null : shown)));
        const timer = setTimeout(() => setToast(null), SHORTEST_MS + toast.message.length * READING_MS_PER_CHARACTER);
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        <ShowToastContext value={setToast}>
            <ToastContext value={toast}>{children}</ToastContext>
        </ShowToastContext>
    );
}

export function useShowToast(): ShowToast {
    const show = useContext(ShowToastContext);
    if (!show) throw new Error('useShowToast needs a ToastProvider above it');
    return show;
}

async function runUndo(undo: () => Promise<string>, show: ShowToast): Promise<void> {
    show({ message: 'Undoing…', isProgress: true });
    try {
        show({ message: await undo() });
    } catch (error) {
        logFailure('Undoing')(error);
        show({
            message: `That couldn’t be undone. ${messageOf(error, '')}`.trim(),
            isError: true,
            action: { label: 'Try Again', onPress: () => void runUndo(undo, show) },
        });
    }
}

/** The focused screen draws the toast, which keeps it off that screen's buttons. */
export function ToastSlot(): ReactNode {
    const toast = useContext(ToastContext);
    const show = useShowToast();
    const palette = usePalette();
    // Enlarged text scrolls, so that the buttons stay on screen.
    const maxHeight = useWindowDimensions().height / 4;
    const largeText = useLargeText();
    if (!toast) return null;
    const { message, isError, action, undo } = toast;
    const act = (): void => {
        show(null);
        action?.onPress();
    };
    return (
        // The key makes a new toast's buttons new, so that they ignore the second half of a double tap.
        <View
            key={message}
            style={[
                styles.toast,
                { backgroundColor: palette.background, borderColor: isError ? palette.error : palette.stone },
            ]}
        >
            <View style={[layout.row, largeText || action ? styles.ownLine : layout.fill]}>
                {isError && <Icon name="TriangleAlert" tone="error" />}
                <ScrollView style={[layout.fill, { maxHeight }]}>
                    <Text variant="caption" role="alert" aria-live="polite">
                        {message}
                    </Text>
                </ScrollView>
            </View>
            {action && <Button small variant="outline" label={action.label} onPress={act} />}
            {undo && <Button small label="Undo" onPress={() => void runUndo(undo, show)} />}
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
    ownLine: { width: '100%', paddingRight: SPACE.md },
});
