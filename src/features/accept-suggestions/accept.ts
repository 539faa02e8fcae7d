import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { editLocally, type LocalEdit } from '@entities/agenda/local-edit';
import { selectSuggestions } from '@entities/agenda/plan-selectors';
import { dismiss } from '@entities/agenda/saved';
import type { Suggestion } from '@entities/plan/types';
import { addition, moveOf, type BreakChange } from '@features/book-break/break-change';
import { refFor, requireWriteCalendar, writeBreaks } from '@features/book-break/write-break';
import { countOf } from '@shared/lib/text';

export interface AcceptOutcome {
    done: BreakChange[];
    /** The calendar refused these; they stay pending. */
    failed: Suggestion[];
    /** Why it refused the first of them. */
    error: unknown;
    /** Not written, because the slot is no longer the one shown. `replacement` is the new place, if there is one. */
    overtaken: { shown: Suggestion; replacement: Suggestion | undefined }[];
}

const isBooked = (state: AgendaState, item: Suggestion): boolean =>
    Object.values(state.saved.links).some(({ type, start }) => type === item.type && start === item.start);

/** The same need at another time, or the nearest new need of its kind if its run or block has moved. */
function replacementOf(
    shown: Suggestion,
    sameKind: Suggestion[],
    seenBefore: readonly Suggestion[]
): Suggestion | undefined {
    const distance = ({ start }: Suggestion): number => Math.abs(start - shown.start);
    const fresh = sameKind.filter(({ id }) => !seenBefore.some(item => item.id === id));
    return sameKind.find(({ id }) => id === shown.id) ?? fresh.sort((a, b) => distance(a) - distance(b))[0];
}

function changeFor(agenda: Agenda, { id: needId, type, sessionId, start, end, moves }: Suggestion): BreakChange {
    if (moves) return moveOf(moves.event, { start, end, needId, kept: false });
    const calendarId = requireWriteCalendar(agenda.store.get()).id;
    const ref = refFor(agenda, { needId, sessionId });
    return addition({ ref, type, loadTag: 'recovery', sessionId, needId, calendarId, start, end, kept: false });
}

/** Writes each suggestion only if a fresh read still offers it at the time that the user saw. */
export async function acceptSuggestions(agenda: Agenda, shownItems: readonly Suggestion[]): Promise<AcceptOutcome> {
    const seenBefore = selectSuggestions(agenda.store.get());
    const overtaken: AcceptOutcome['overtaken'] = [];
    const accepted = new Map<BreakChange, Suggestion>();
    const { done, failed } = await writeBreaks(agenda, shownItems, state => {
        for (const shown of shownItems) {
            const sameKind = selectSuggestions(state).filter(
                ({ date, type }) => date === shown.date && type === shown.type
            );
            const current = sameKind.find(({ start }) => start === shown.start);
            if (current) accepted.set(changeFor(agenda, current), current);
            else if (!isBooked(state, shown))
                overtaken.push({ shown, replacement: replacementOf(shown, sameKind, seenBefore) });
        }
        return [...accepted.keys()];
    });
    return { done, failed: failed.map(({ change }) => accepted.get(change)!), error: failed[0]?.error, overtaken };
}

export function dismissSuggestions(agenda: Agenda, items: readonly Suggestion[]): LocalEdit {
    const change = dismiss(
        items.map(({ id }) => id),
        agenda.store.get().now
    );
    return editLocally(agenda, change, () => `${countOf(items.length, 'suggestion')} dismissed.`);
}
