import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { PHONE_WIDTH, SPACE, usePalette } from '@shared/ui/theme';

import { App } from '../App';
import { ControlPanel } from './ControlPanel';
import { createPreviewServices } from './preview-services';

const services = createPreviewServices();
// Browser tests reach the stand-ins through this.
Object.assign(window, { preview: services });

function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
    const { panel } = services;
    const { open } = useSyncExternalStore(panel.subscribe, panel.get);
    return (
        <>
            <View style={[layout.row, styles.label, { backgroundColor: usePalette().paper }]}>
                <Text variant="small" tone="secondary" numberOfLines={1} style={[layout.fill, styles.fixedSize]}>
                    Preview, not a real calendar
                </Text>
                <Button small variant="ghost" label="Controls" onPress={() => panel.set({ open: true })} />
            </View>
            <View style={layout.fill}>{children}</View>
            {open && <ControlPanel services={services} />}
        </>
    );
}

/** The same app on the stand-ins, at phone width. */
export function Preview(): ReactNode {
    const { canvas, background } = usePalette();
    return (
        <View style={[layout.fill, { backgroundColor: canvas }]}>
            <View role="main" style={[styles.phone, { backgroundColor: background }]}>
                <App services={services} Frame={PreviewFrame} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center', overflow: 'hidden' },
    label: { paddingLeft: SPACE.lg, gap: 0 },
    fixedSize: { fontSize: 11, lineHeight: 16 },
});
