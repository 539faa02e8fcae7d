import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, Fragment, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { openAgenda, type Agenda } from '@entities/agenda/agenda';
import { StorageError } from '@shared/lib/database/storage-error';
import type { Services } from '@shared/lib/services';
import { FONT_FILES } from '@shared/ui/fonts';

import { RootNavigator } from './navigation/root-navigator';
import { ErrorBoundary } from './startup/error-boundary';
import { FailurePage } from './startup/failure-page';
import { Providers } from './startup/providers';

interface Props {
    services: Services;
    /** Wraps the running app, as the preview does with its label and controls. */
    Frame?: ComponentType<{ children: ReactNode }>;
}

type Launch = { agenda: Agenda } | { error: unknown } | null;

export function App({ services, Frame = Fragment }: Props): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [launch, setLaunch] = useState<Launch>(null);
    const fail = useCallback((error: unknown) => setLaunch({ error }), []);
    const open = useCallback(
        () => void openAgenda(services).then(agenda => setLaunch({ agenda }), fail),
        [fail, services]
    );
    useEffect(open, [open]);

    const ready = launch !== null && (fontsLoaded || fontError !== null);
    useEffect(() => {
        if (ready) hideSplash();
    }, [ready]);
    if (!ready) return null;

    const reopen = (before?: () => Promise<void>) => (): void => {
        setLaunch(null);
        void Promise.resolve(before?.()).then(open, fail);
    };
    const damaged = 'error' in launch && launch.error instanceof StorageError && launch.error.problem === 'damaged';
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style="auto" />
                {'error' in launch ? (
                    <FailurePage
                        error={launch.error}
                        onRetry={reopen()}
                        onErase={damaged ? reopen(services.databaseFile.erase) : undefined}
                    />
                ) : (
                    <ErrorBoundary>
                        <Providers agenda={launch.agenda}>
                            <Frame>
                                <RootNavigator />
                            </Frame>
                        </Providers>
                    </ErrorBoundary>
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
