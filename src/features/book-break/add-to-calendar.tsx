import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectHasPlan } from '@entities/agenda/plan-selectors';
import { useGate } from '@features/subscribe/gate';
import { IconButton } from '@shared/ui/button';

import { AddSheet } from './add-sheet';
import type { AddRequest } from './use-draft-form';

const OpenSheetContext = createContext<((request: AddRequest) => void) | null>(null);

export function AddSheetProvider({ children }: { children: ReactNode }): ReactNode {
    const [request, setRequest] = useState<AddRequest | null>(null);
    return (
        <OpenSheetContext value={setRequest}>
            {children}
            {request && <AddSheet request={request} onClose={() => setRequest(null)} />}
        </OpenSheetContext>
    );
}

export function useAddToCalendar(): (request: AddRequest) => void {
    const open = useContext(OpenSheetContext);
    const gate = useGate();
    if (!open) throw new Error('useAddToCalendar needs an AddSheetProvider above it');
    return useCallback(request => gate({ kind: 'add-to-calendar' }, () => open(request)), [gate, open]);
}

export function AddBreakButton(): ReactNode {
    const add = useAddToCalendar();
    // Without a plan, the screen's own card says what to do first.
    if (!useAgendaState(selectHasPlan)) return null;
    return (
        <IconButton
            icon="Plus"
            label="Add a break"
            variant="primary"

            onPress={() => add({ type: 'breathing_reset' })}
        />
    );
}
