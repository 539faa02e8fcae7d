import { useCallback } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import { isDayLong } from '@entities/plan/events';
import type { PlanEvent, Scope } from '@entities/plan/types';
import { useGate } from '@features/subscribe/gate';
import { pulse } from '@shared/lib/haptics';
import type { IsoDate } from '@shared/lib/time/minutes';

import { hideEvent, openHiddenTime } from './hide';

export type Hide = (event: PlanEvent, scope: Scope, isFree?: boolean) => void;

/** `date` is the day whose change of score the toast reports. */
export function useHide(date: IsoDate): Hide {
    const agenda = useAgenda();
    const gate = useGate();
    const showEdit = useShowEdit();
    return useCallback(
        (event, scope, isFree = false) =>
            gate({ kind: 'hide' }, () => {
                pulse('medium');
                const edit = hideEvent(agenda, event, scope, date, isFree);
                const openTime = (): void =>
                    showEdit(openHiddenTime(agenda, edit.hideId), 'Its time is closed to breaks again.');
                showEdit(edit, 'It is back in your feed.', {
                    action: isFree || isDayLong(event) ? undefined : { label: 'I’m free then', onPress: openTime },
                    failure: 'That event couldn’t be hidden.',
                });
            }),
        [agenda, date, gate, showEdit]
    );
}
