import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { layout } from './layout';
import { Text } from './text';
import { SPACE, TOUCH_TARGET, usePalette } from './theme';
import { ToastSlot } from './toast';

interface ScreenProps {
    /** Shown in lower case with a full stop. */
    title?: string;
    leave?: 'back' | 'close';
    /** A small sign of progress, in a corner of the header. */
    status?: ReactNode;
    /** The header's one control, on the right. */
    control?: ReactNode;
    /** Pinned below the content. */
    footer?: ReactNode;
    children: ReactNode;
}

function Header({ title, leave, status, control }: Omit<ScreenProps, 'footer' | 'children'>): ReactNode {
    const { goBack } = useNavigation();
    const corner = Boolean(leave || status || control) && styles.corner;
    return (
        <View style={[styles.header, !leave && styles.gutters]}>
            <View style={corner}>
                {leave === 'back' ? <IconButton icon="ChevronLeft" label="Back" onPress={goBack} /> : status}
            </View>
            <View style={layout.fill}>
                {title && (
                    <Text variant="title" center headingLevel={1}>
                        {`${title.toLowerCase()}.`}
                    </Text>
                )}
            </View>
            <View style={corner}>
                {leave === 'back' ? status : control}
                {leave === 'close' && <IconButton icon="X" label="Close" onPress={goBack} />}
            </View>
        </View>
    );
}

export function Screen({ title, leave, status, control, footer, children }: ScreenProps): ReactNode {
    const insets = useSafeAreaInsets();
    const homeBar = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
    const focused = useIsFocused();
    const frame = { backgroundColor: usePalette().background, paddingTop: insets.top };
    return (
        // In a browser, a covered tab would stay in the keyboard's path.
        <View style={[layout.fill, frame, Platform.OS === 'web' && !focused && styles.covered]}>
            {(title || leave) && <Header title={title} leave={leave} status={status} control={control} />}
            <View style={layout.fill}>
                {children}
                <View style={[styles.overlay, { bottom: footer ? SPACE.sm : SPACE.lg + homeBar }]}>
                    {focused && <ToastSlot />}
                </View>
            </View>
            {footer && <View style={[styles.footer, { paddingBottom: SPACE.md + homeBar }]}>{footer}</View>}
        </View>
    );
}

/** Scrolling content. In a browser it takes focus, so that the keyboard can scroll it. */
export function Page({
    contentContainerStyle,
    ...props
}: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }): ReactNode {
    return (
        <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[layout.page, contentContainerStyle]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    covered: { display: 'none' },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.sm },
    gutters: { paddingHorizontal: SPACE.lg },
    corner: { width: TOUCH_TARGET },
    overlay: {
        position: 'absolute',
        left: SPACE.lg,
        right: SPACE.lg,

        pointerEvents: 'box-none',
    },
    footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
