import { keepIfEqual, pushTo } from '@shared/lib/collections';

import {
    anchorOf,
    indexEvents,
    locate,
    locateRepeat,
    typicalRepeat,
    type EventAnchor,
    type EventIndex,
    type Occurrence,
} from './event-anchor';
import type { PlanEvent } from './types';

export type Scope = 'one' | 'series';

/** The events that the user picked out, remembered in a way that finds them again after edits. */
export interface Selection {
    /** Also salts the title hashes. */
    id: string;
    scope: Scope;
    /** One for each calendar that holds a copy. */
    anchors: EventAnchor[];
}

export const repeats = (event: PlanEvent): boolean => event.copies.some(row => row.seriesId !== null);

export function selectionOf(id: string, event: PlanEvent, scope: Scope): Selection {
    return { id, scope, anchors: event.copies.map(row => anchorOf({ event, row }, id)) };
}

export function findAnchored(selection: Selection, anchor: EventAnchor, index: EventIndex): Occurrence | undefined {
    return (
        locate(anchor, index, selection.id) ??
        (selection.scope === 'series' ? locateRepeat(anchor, index, selection.id) : undefined)
    );
}

export function selectedEvents(selection: Selection, index: EventIndex): PlanEvent[] {
    const events = selection.anchors.flatMap(anchor => {
        const found = findAnchored(selection, anchor, index);
        if (!found) return [];
        const { seriesId } = found.row;
        if (selection.scope === 'one' || seriesId === null) return [found.event];
        return (index.byId.get(seriesId) ?? []).map(({ event }) => event);
    });
    return [...new Set(events)];
}

/** Each selected event, with the selections that reach it. */
export function matchSelections<Entry extends Selection>(
    events: readonly PlanEvent[],
    selections: readonly Entry[]
): Map<PlanEvent, Entry[]> {
    const matches = new Map<PlanEvent, Entry[]>();
    for (const selection of selections)
        for (const event of selectedEvents(selection, indexEvents(events))) pushTo(matches, event, selection);
    return matches;
}

/** Brings the anchors up to date, so that edits are survived one after another. */
export function reanchor<Entry extends Selection>(
    selection: Entry,
    index: EventIndex,
    liveCalendarIds: ReadonlySet<string>
): Entry {
    const anchors = selection.anchors.map(anchor => {
        const found = findAnchored(selection, anchor, index);
        if (!found) return anchor;
        // A copy mustn't take over the anchor of a calendar that is merely switched off.
        const isCopy =
            found.row.calendarId !== anchor.calendarId &&
            liveCalendarIds.has(anchor.calendarId) &&
            selection.anchors.length > 1;
        return isCopy
            ? anchor
            : anchorOf(selection.scope === 'series' ? typicalRepeat(found, index) : found, selection.id);
    });
    return keepIfEqual(selection, { ...selection, anchors });
}
