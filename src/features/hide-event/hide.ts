import type { Agenda } from '@entities/agenda/agenda';
import { selectDay } from '@entities/agenda/plan-selectors';
import { put, remove } from '@entities/agenda/saved';
import { createHide } from '@entities/plan/hides';
import type { Scope } from '@entities/plan/selection';
import type { PlanEvent } from '@entities/plan/types';
import type { IsoDate } from '@shared/lib/time/minutes';

export interface HideOutcome {
    hideId: string;
    /** The change to the day's score, and why if it rose. */
    message: string;
    /** If this rejects, the event is already back. */
    saving: Promise<void>;
}

function describeChange(before: number, after: number, event: PlanEvent): string {
    if (after === before) return `Score stays at ${after}.`;
    const change = `Score ${before} → ${after}.`;
    if (after < before) return change;
    return event.category === 'recovery'
        ? `${change} It rose because that break was lowering it.`
        : `${change} It rose because one long run became two, and each adds points.`;
}

/** Takes effect at once, and touches only the app's own database. */
export function hideEvent(agenda: Agenda, event: PlanEvent, scope: Scope, date: IsoDate): HideOutcome {
    const score = (): number => selectDay(agenda.store.get(), date)?.load.score ?? 0;
    const before = score();
    const hide = createHide(agenda.services.newId(), event, scope, agenda.store.get().now);
    const saving = agenda.save(put('hides', { [hide.id]: hide }));
    const what = scope === 'series' ? 'All repeats hidden.' : 'Hidden.';
    return { hideId: hide.id, saving, message: `${what} ${describeChange(before, score(), event)}` };
}

export const unhide = (agenda: Agenda, ids: readonly string[]): Promise<void> => agenda.save(remove('hides', ids));

export function allowBreaksDuring(agenda: Agenda, id: string, allowBreaks: boolean): Promise<void> {
    return agenda.save(saved => {
        const hide = saved.hides[id];
        return hide ? put('hides', { [id]: { ...hide, allowBreaks } })(saved) : saved;
    });
}
