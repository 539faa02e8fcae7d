import type { Agenda } from '@entities/agenda/agenda';
import { editLocally, editScore, titleSalt, type LocalEdit } from '@entities/agenda/local-edit';
import { selectEvents } from '@entities/agenda/plan-selectors';
import { byId, put, remove, together, type Change } from '@entities/agenda/saved';
import { indexEvents } from '@entities/plan/event-index';
import { isNarrower, selectedEvents, selectionOf } from '@entities/plan/selection';
import type { CategoryChoice, PlanEvent, Scope } from '@entities/plan/types';
import { countOf } from '@shared/lib/text';
import type { IsoDate } from '@shared/lib/time/minutes';

const SUBJECTS: Record<Scope, string> = {
    one: 'It now counts',
    series: 'All repeats now count',
    title: 'All with this title now count',
};

export const countsAs = (category: CategoryChoice): string =>
    category === 'automatic' ? 'automatically' : `as ${category === 'meeting' ? 'a meeting' : category}`;

/** The new choice replaces those on this event that are no wider, so that it is the one that holds. */
export function addCorrection(agenda: Agenda, event: PlanEvent, scope: Scope, category: CategoryChoice): Change {
    const state = agenda.store.get();
    const index = indexEvents(selectEvents(state).events);
    const reaching = Object.values(state.saved.corrections).filter(other =>
        selectedEvents(other, index).some(({ copies }) => copies[0] === event.copies[0])
    );
    const replaced = reaching.filter(other => !isNarrower(scope, other.scope));
    const removal = remove('corrections', Object.keys(byId(replaced)));
    // "Automatic" needs a record only to make an exception to a wider choice.
    if (category === 'automatic' && replaced.length === reaching.length) return removal;
    const correction = {
        ...selectionOf(event, scope, agenda.services.newId(), titleSalt(agenda)),
        category,
        correctedAt: state.now,
    };
    return together(removal, put('corrections', { [correction.id]: correction }));
}

/** `date` is the day whose change of score is reported. */
export const correctEvent = (
    agenda: Agenda,
    event: PlanEvent,
    scope: Scope,
    category: CategoryChoice,
    date: IsoDate
): LocalEdit =>
    editScore(agenda, addCorrection(agenda, event, scope, category), date, `${SUBJECTS[scope]} ${countsAs(category)}.`);

export const removeCorrections = (agenda: Agenda, ids: readonly string[]): LocalEdit =>
    editLocally(agenda, remove('corrections', ids), () => `${countOf(ids.length, 'correction')} removed.`);
