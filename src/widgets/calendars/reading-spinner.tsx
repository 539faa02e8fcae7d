import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { usePalette } from '@shared/ui/theme';

/** For a screen's header, where it moves nothing else. */
export function ReadingSpinner(): ReactNode {
    const color = usePalette().secondary;
    return (
        useAgendaState(state => state.isReadSlow) && (
            <ActivityIndicator aria-label="Checking your calendar" color={color} />
        )
    );
}
