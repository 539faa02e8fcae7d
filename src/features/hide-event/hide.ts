import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { editLocally, editScore, titleSalt, type LocalEdit } from '@entities/agenda/local-edit';
import { selectDays, selectEvents } from '@entities/agenda/plan-selectors';
import { byId, put, remove, together, type Change } from '@entities/agenda/saved';
import { indexEvents } from '@entities/plan/event-index';
import { absorbs, selectionOf } from '@entities/plan/selection';
import type { PlanEvent, Scope } from '@entities/plan/types';
import { countOf } from '@shared/lib/text';
import type { IsoDate } from '@shared/lib/time/minutes';

const SUMMARIES: Record<Scope, string> = {
    one: 'Hidden.',
    series: 'All repeats hidden.',
    title: 'All with this title hidden.',
};

/** A wider hide takes the place of the narrower ones that it covers. */
export function addHide(
    agenda: Agenda,
    event: PlanEvent,
    scope: Scope,
    allowBreaks: boolean
): { id: string; change: Change } {
    const state = agenda.store.get();
    const hide = {
        ...selectionOf(event, scope, agenda.services.newId(), titleSalt(agenda)),
        allowBreaks,
        hiddenAt: state.now,
    };
    const index = indexEvents(selectEvents(state).events);
    const absorbed = Object.values(state.saved.hides).filter(other => absorbs(hide, event, other, index));
    return {
        id: hide.id,
        change: together(remove('hides', Object.keys(byId(absorbed))), put('hides', { [hide.id]: hide })),
    };
}

/** `date` is the day whose change of score is reported. */
export function hideEvent(
    agenda: Agenda,
    event: PlanEvent,
    scope: Scope,
    date: IsoDate,
    allowBreaks = false
): LocalEdit & { hideId: string } {
    const { id, change } = addHide(agenda, event, scope, allowBreaks);
    return { ...editScore(agenda, change, date, SUMMARIES[scope]), hideId: id };
}

const hiddenCount = (state: AgendaState): number => new Set(selectDays(state).flatMap(day => day.hidden)).size;

export function unhide(agenda: Agenda, ids: readonly string[]): LocalEdit {
    const before = hiddenCount(agenda.store.get());
    return editLocally(agenda, remove('hides', ids), state => {
        const returned = before - hiddenCount(state);
        return returned > 0
            ? `${countOf(returned, 'event')} back in your feed.`
            : 'Unhidden. Nothing changes in the days shown.';
    });
}

const setAllowBreaks =
    (id: string, allowBreaks: boolean): Change =>
    saved => {
        const hide = saved.hides[id];
        return hide ? put('hides', { [id]: { ...hide, allowBreaks } })(saved) : saved;
    };

export const allowBreaksDuring = (agenda: Agenda, id: string, allowBreaks: boolean): Promise<void> =>
    agenda.save(setAllowBreaks(id, allowBreaks));

export const openHiddenTime = (agenda: Agenda, id: string): LocalEdit =>
    editLocally(agenda, setAllowBreaks(id, true), () => 'Breaks may now go in its time.');
