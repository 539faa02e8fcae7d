import { useAgenda } from '@entities/agenda/agenda-context';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import type { CategoryChoice, PlanEvent, Scope } from '@entities/plan/types';
import { useGate } from '@features/subscribe/gate';
import type { IsoDate } from '@shared/lib/time/minutes';

import { correctEvent } from './correct';

export type Correct = (event: PlanEvent, scope: Scope, category: CategoryChoice) => void;

/** `date` is the day whose change of score the toast reports. */
export function useCorrect(date: IsoDate): Correct {
    const agenda = useAgenda();
    const gate = useGate();
    const showEdit = useShowEdit();
    return (event, scope, category) =>
        gate({ kind: 'hide' }, () =>
            showEdit(correctEvent(agenda, event, scope, category, date), 'It counts as it did before.')
        );
}
