import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import type { Agenda } from '@entities/agenda/agenda';
import { AgendaContext } from '@entities/agenda/agenda-context';
import { AddSheetProvider } from '@features/book-break/add-to-calendar';
import { useStayCurrent } from '@features/stay-current/use-stay-current';
import { GatedActionProvider } from '@features/subscribe/gate';
import { usePalette } from '@shared/ui/theme';
import { ToastProvider } from '@shared/ui/toast';

export function Providers({ agenda, children }: { agenda: Agenda; children: ReactNode }): ReactNode {
    useStayCurrent(agenda);
    const { background } = usePalette();
    const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
    return (
        <AgendaContext value={agenda}>
            <ToastProvider>
                <GatedActionProvider>
                    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
                        <AddSheetProvider>{children}</AddSheetProvider>
                    </NavigationContainer>
                </GatedActionProvider>
            </ToastProvider>
        </AgendaContext>
    );
}
