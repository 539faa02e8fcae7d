import { hasTitle, indexEvents, type EventAnchor } from '@entities/plan/event-anchor';
import { prepareEvents, spanOf } from '@entities/plan/events';
import type { HiddenEvent } from '@entities/plan/hides';
import { findAnchored, reanchor } from '@entities/plan/selection';
import type { PlanEvent } from '@entities/plan/types';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';

import type { Agenda } from './agenda';
import { put, type Saved } from './saved';

/** The rows that now start when the anchored occurrence did. Its own calendar is enough, unless a resync replaced that. */
export function rowsAtAnchor(
    agenda: Agenda,
    anchor: EventAnchor,
    liveIds: string[],
    chosenIds: string[]
): Promise<CalendarEvent[]> {
    return agenda.services.calendar.getEvents({
        calendarIds: liveIds.includes(anchor.calendarId) ? [...new Set([anchor.calendarId, ...chosenIds])] : chosenIds,
        start: anchor.start,
        end: anchor.start + 1,
        keep: row => spanOf(row)?.start === anchor.start,
    });
}

/** Repeating events that have this series' id or its title, but not both: renamed, resynced, or someone else's. */
function lookalikes(
    hide: HiddenEvent,
    anchor: EventAnchor,
    events: readonly PlanEvent[],
    settled: Set<string>
): { key: string; seriesId: string }[] {
    return events.flatMap(event =>
        event.copies.flatMap(({ seriesId }) => {
            const key = `${hide.id} ${anchor.seriesId} ${seriesId} ${event.name}`;
            if (seriesId === null || settled.has(key)) return [];
            if (seriesId === anchor.seriesId || hasTitle(anchor, event, hide.id)) return [{ key, seriesId }];
            settled.add(key);
            return [];
        })
    );
}

/** Settles doubt about a hidden series by going back to the occurrence last seen, whose time is known for sure. */
export async function lookUpSeries(
    agenda: Agenda,
    events: readonly PlanEvent[],
    liveIds: string[],
    chosenIds: string[]
): Promise<PlanEvent[]> {
    const hides = Object.values(agenda.store.get().saved.hides).filter(({ scope }) => scope === 'series');
    if (hides.length === 0) return [];
    const index = indexEvents(events);
    const found: PlanEvent[] = [];
    for (const hide of hides) {
        for (const anchor of hide.anchors.filter(candidate => !findAnchored(hide, candidate, index))) {
            const doubts = lookalikes(hide, anchor, events, agenda.settledLookups);
            if (doubts.length === 0) continue;
            const rows = await rowsAtAnchor(agenda, anchor, liveIds, chosenIds);
            const seen = findAnchored(hide, anchor, indexEvents(prepareEvents(rows).events));
            if (seen) found.push(seen.event);
            // The rest are strangers, or can't be shown not to be.
            for (const { key, seriesId } of doubts) if (seriesId !== seen?.row.seriesId) agenda.settledLookups.add(key);
        }
    }
    return found;
}

export function followHides(saved: Saved, events: readonly PlanEvent[], liveIds: string[]): Saved {
    const hides = Object.values(saved.hides);
    if (hides.length === 0) return saved;
    const index = indexEvents(events);
    const live = new Set(liveIds);
    const changed = hides.map(hide => reanchor(hide, index, live)).filter(hide => hide !== saved.hides[hide.id]);
    return changed.length > 0 ? put('hides', Object.fromEntries(changed.map(hide => [hide.id, hide])))(saved) : saved;
}
