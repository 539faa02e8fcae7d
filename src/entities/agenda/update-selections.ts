import { indexEvents, type EventIndex } from '@entities/plan/event-index';
import { prepareEvents, spanOfRow } from '@entities/plan/events';
import { findSeries, reanchor, saltOf } from '@entities/plan/selection';
import type { EventAnchor, PlanEvent, Selection } from '@entities/plan/types';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';

import type { Agenda, AgendaState } from './agenda';
import { selectCalendarIdentity, selectChosenIds } from './calendar-selectors';
import { selectEvents } from './plan-selectors';
import { byId, put, together, type Change } from './saved';

/** The rows that now start when the anchored occurrence did. Its own calendar is enough, unless a resync replaced that. */
export async function rowsAtAnchor(agenda: Agenda, anchor: EventAnchor, state: AgendaState): Promise<CalendarEvent[]> {
    const { rows } = await agenda.services.calendar.getEvents({
        calendarIds: selectCalendarIdentity(state, anchor.calendarId) ? [anchor.calendarId] : selectChosenIds(state),
        start: anchor.start,
        end: anchor.start + 1,
        keep: row => spanOfRow(row)?.start === anchor.start,
    });
    return rows;
}

/** Repeating events that have this series' id or its title, but not both: renamed, resynced, or someone else's. */
function lookalikes(selection: Selection, anchor: EventAnchor, index: EventIndex): { key: string; seriesId: string }[] {
    const sameId = index.withId(anchor.seriesId ?? '').map(({ event }) => event);
    return [...sameId, ...index.withTitle(saltOf(selection), anchor.titleHash)].flatMap(event =>
        event.copies.flatMap(({ seriesId }) =>
            seriesId === null
                ? []
                : { key: `${selection.id} ${anchor.seriesId} ${seriesId} ${event.normalizedTitle}`, seriesId }
        )
    );
}

/** When a chosen series may have been renamed or resynced, fetches its last seen occurrence to learn its id now. */
export async function lookUpSeries(agenda: Agenda, state: AgendaState): Promise<PlanEvent[]> {
    const { hides, corrections } = state.saved;
    const series = [...Object.values(hides), ...Object.values(corrections)].filter(({ scope }) => scope === 'series');
    if (series.length === 0) return [];
    const index = indexEvents(selectEvents(state).events);
    const found: PlanEvent[] = [];
    for (const selection of series) {
        for (const anchor of selection.anchors.filter(candidate => !findSeries(selection, candidate, index))) {
            const doubts = lookalikes(selection, anchor, index).filter(({ key }) => !agenda.settledLookups.has(key));
            if (doubts.length === 0 || state.reading?.failedCalendarIds.includes(anchor.calendarId)) continue;
            const rows = await rowsAtAnchor(agenda, anchor, state);
            const anchored = findSeries(selection, anchor, indexEvents(prepareEvents(rows).events));
            if (anchored) found.push(anchored.event);
            // A lookalike with another series id isn't this series, so it needn't be looked up again.
            for (const { key, seriesId } of doubts)
                if (seriesId !== anchored?.row.seriesId) agenda.settledLookups.add(key);
        }
    }
    return found;
}

/** Points each hide and correction at its event as it is now. */
export function updateSelections(events: readonly PlanEvent[], liveCalendarIds: string[]): Change {
    const live = new Set(liveCalendarIds);
    const moved = <Entry extends Selection>(table: Record<string, Entry>): Record<string, Entry> =>
        byId(
            Object.values(table)
                .map(entry => reanchor(entry, indexEvents(events), live))
                .filter(entry => entry !== table[entry.id])
        );
    return saved => together(put('hides', moved(saved.hides)), put('corrections', moved(saved.corrections)))(saved);
}
