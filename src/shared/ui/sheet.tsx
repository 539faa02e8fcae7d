import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from './appear';
import { Button, IconButton } from './button';
import { layout } from './layout';
import { Page } from './screen';
import { Text } from './text';
import { PHONE_WIDTH, RADIUS, SPACE, TOUCH_TARGET, usePalette } from './theme';
import { useTapGuard } from './use-tap-guard';

export const ScrollSheetContext = createContext<((y: number) => void) | null>(null);

const closers = new Set<() => void>();

/** A sheet lies above every screen, so it must go before a screen is opened from outside the app. */
export const closeSheets = (): void => closers.forEach(close => close());

interface SheetProps {
    title: string;
    onClose(): void;
    /** Pinned below the content. */
    footer?: ReactNode;
    children: ReactNode;
}

/** Slides up over the screen for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const isMeant = useTapGuard();
    const scroller = useRef<ScrollView>(null);
    useEffect(() => {
        closers.add(onClose);
        return () => void closers.delete(onClose);
    }, [onClose]);
    const surface = {
        backgroundColor: palette.background,
        borderColor: palette.canvas,
        paddingBottom: insets.bottom + SPACE.md,
    };
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <View style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={event => isMeant(event) && onClose()}
                    style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
                />
                <Appear rise={160} style={[styles.sheet, surface]}>
                    <View style={styles.header} onAccessibilityEscape={onClose}>
                        <Text variant="subtitle" center headingLevel={1} style={layout.fill}>
                            {title}
                        </Text>
                        <IconButton icon="X" label="Close" onPress={onClose} />
                    </View>
                    <Page ref={scroller} style={styles.scroller} contentContainerStyle={styles.content}>
                        <ScrollSheetContext value={y => scroller.current?.scrollTo({ y })}>
                            {children}
                        </ScrollSheetContext>
                    </Page>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Appear>
            </View>
        </Modal>
    );
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose'> {
    message: string;
    confirmLabel: string;
    onConfirm(): void;
}

export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }: ConfirmProps): ReactNode {
    const confirm = (): void => {
        sheet.onClose();
        onConfirm();
    };
    return (
        <Sheet {...sheet}>
            <Text center>{message}</Text>
            <Button variant="danger" label={confirmLabel} onPress={confirm} />
            <Button variant="outline" label="Cancel" onPress={sheet.onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
    sheet: {
        width: '100%',
        maxWidth: PHONE_WIDTH,
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.tile,
        borderTopRightRadius: RADIUS.tile,
        borderTopWidth: 1,
    },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: TOUCH_TARGET + SPACE.sm },
    scroller: { flexGrow: 0 },
    content: { paddingBottom: SPACE.md },
    footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
