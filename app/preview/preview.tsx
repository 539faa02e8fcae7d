import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStore } from '@shared/lib/store';
import { layout } from '@shared/ui/layout';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { PHONE_WIDTH, SPACE, usePalette } from '@shared/ui/theme';

import type { Seed } from '../../tools/scenario/seed';
import { App } from '../app';
import { ControlPanel } from './control-panel';
import { createOwnCalendarServices } from './own-calendar-services';
import { OwnCalendarSheet } from './own-calendar-sheet';
import { createPreviewServices } from './preview-services';

const running = createStore({ services: createPreviewServices(), exportsLoaded: 0 });
// Browser tests reach the stand-ins through this.
Object.defineProperty(window, 'preview', { configurable: true, get: () => running.get().services });

const restartOnExports = (seed: Seed): void =>
    running.set({ services: createOwnCalendarServices(seed), exportsLoaded: running.get().exportsLoaded + 1 });

function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
    const { services, exportsLoaded } = running.get();
    const { panel } = services;
    const { open } = useSyncExternalStore(panel.subscribe, panel.get);
    const [choosing, setChoosing] = useState(false);
    return (
        <>
            <View style={[layout.spread, { backgroundColor: usePalette().paper }]}>
                <Tappable onPress={() => setChoosing(true)} style={styles.control}>
                    <Text variant="small" tone="secondary" style={styles.caption}>
                        {exportsLoaded > 0 ? 'Preview of your file, in this tab only' : 'Preview, not a real calendar'}
                    </Text>
                    <Text variant="label" tone="tint" style={styles.label}>
                        {exportsLoaded > 0 ? 'Try other files' : 'Try your own calendar'}
                    </Text>
                </Tappable>
                <Tappable onPress={() => panel.set({ open: true })} style={styles.control}>
                    <Text variant="label" style={styles.label}>
                        Controls
                    </Text>
                </Tappable>
            </View>
            <View style={layout.fill}>{children}</View>
            {open && <ControlPanel services={services} />}
            {choosing && <OwnCalendarSheet onLoad={restartOnExports} onClose={() => setChoosing(false)} />}
        </>
    );
}

/** The same app on the stand-ins, at phone width. */
export function Preview(): ReactNode {
    const { services, exportsLoaded } = useSyncExternalStore(running.subscribe, running.get);
    const { canvas, background } = usePalette();
    return (
        <View style={[layout.fill, { backgroundColor: canvas }]}>
            <View role="main" style={[styles.phone, { backgroundColor: background }]}>
                <App key={exportsLoaded} services={services} Frame={PreviewFrame} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center', overflow: 'hidden' },
    control: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
    // Fixed sizes, so that enlarged text takes no room from the app.
    caption: { fontSize: 11, lineHeight: 14 },
    label: { fontSize: 14, lineHeight: 20 },
});
