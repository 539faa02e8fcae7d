import type { Minute } from '@shared/lib/time/minutes';

import { selectionOf, type Scope, type Selection } from './selection';
import type { PlanEvent } from './types';

export interface HiddenEvent extends Selection {
    allowBreaks: boolean;
    hiddenAt: Minute;
}

export function createHide(id: string, event: PlanEvent, scope: Scope, hiddenAt: Minute): HiddenEvent {
    return { ...selectionOf(id, event, scope), allowBreaks: false, hiddenAt };
}
