import { tick, type Agenda } from '@entities/agenda/agenda';
import { selectSuggestions } from '@entities/agenda/plan-selectors';
import { put, remove } from '@entities/agenda/saved';
import type { AppEventLink, Marker, Suggestion } from '@entities/plan/types';
import { requireWriteCalendar, withFreshCalendar, writeBreak } from '@features/book-break/write-break';

export interface AcceptOutcome {
    added: AppEventLink[];
    /** The calendar refused these; they stay pending. */
    failed: Suggestion[];
    /** Not written, because the slot is no longer the one shown. `moved` is the new place, if there is one. */
    stale: { shown: Suggestion; moved: Suggestion | undefined }[];
}

const linkFor = (agenda: Agenda, item: Suggestion): AppEventLink | undefined =>
    Object.values(agenda.store.get().saved.links).find(({ type, start }) => type === item.type && start === item.start);

/** The same need at another time, or the nearest new need of its kind if its run or block has moved. */
function newPlaceOf(
    shown: Suggestion,
    sameKind: Suggestion[],
    seenBefore: readonly Suggestion[]
): Suggestion | undefined {
    const distance = ({ start }: Suggestion): number => Math.abs(start - shown.start);
    const fresh = sameKind.filter(({ id }) => !seenBefore.some(item => item.id === id));
    return sameKind.find(({ id }) => id === shown.id) ?? fresh.sort((a, b) => distance(a) - distance(b))[0];
}

/** Writes each suggestion only if a fresh read still offers it at the time that the user saw. */
export async function acceptSuggestions(agenda: Agenda, shownItems: readonly Suggestion[]): Promise<AcceptOutcome> {
    const seenBefore = selectSuggestions(agenda.store.get());
    const added: AppEventLink[] = [];
    const refused: Suggestion[] = [];
    const stale: AcceptOutcome['stale'] = [];
    await withFreshCalendar(agenda, async () => {
        const calendar = requireWriteCalendar(agenda);
        for (const shown of shownItems) {
            tick(agenda);
            const sameKind = selectSuggestions(agenda.store.get()).filter(
                ({ date, type }) => date === shown.date && type === shown.type
            );
            const current = sameKind.find(({ start }) => start === shown.start);
            if (!current) {
                if (!linkFor(agenda, shown)) stale.push({ shown, moved: newPlaceOf(shown, sameKind, seenBefore) });
                continue;
            }
            const { id: needId, type, sessionId } = current;
            const marker: Marker = { ref: agenda.services.newId(), type, loadTag: 'recovery', sessionId, needId };
            await writeBreak(agenda, marker, current, calendar.id).then(
                link => added.push(link),
                () => refused.push(current)
            );
        }
    });
    // A write can report failure and still land; the closing read has the last word.
    added.push(...refused.flatMap(item => linkFor(agenda, item) ?? []));
    return { added, failed: refused.filter(item => !linkFor(agenda, item)), stale };
}

export function dismissSuggestions(agenda: Agenda, ids: readonly string[]): Promise<void> {
    const dismissedAt = agenda.store.get().now;
    return agenda.save(put('dismissals', Object.fromEntries(ids.map(id => [id, { dismissedAt }]))));
}

export const undoDismissals = (agenda: Agenda, ids: readonly string[]): Promise<void> =>
    agenda.save(remove('dismissals', ids));
