import { useCallback } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import type { Scope } from '@entities/plan/selection';
import type { PlanEvent } from '@entities/plan/types';
import { useGate } from '@features/subscribe/gate';
import { messageOf } from '@shared/lib/errors';
import { pulse } from '@shared/lib/haptics';
import type { IsoDate } from '@shared/lib/time/minutes';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/useAction';

import { hideEvent, unhide } from './hide';

export type Hide = (event: PlanEvent, scope: Scope) => void;

/** `date` is the day whose change of score the toast reports. */
export function useHide(date: IsoDate): Hide {
    const agenda = useAgenda();
    const gate = useGate();
    const show = useShowToast();
    const attempt = useAttempt();
    return useCallback(
        (event, scope) =>
            gate({ kind: 'hide' }, () => {
                pulse('medium');
                const { hideId, message, saving } = hideEvent(agenda, event, scope, date);
                show({ message, undo: () => void attempt(unhide(agenda, [hideId])) });
                saving.catch((error: unknown) =>
                    show({ message: `That event couldn’t be hidden. ${messageOf(error, 'Try again.')}`, isError: true })
                );
            }),
        [agenda, attempt, date, gate, show]
    );
}
