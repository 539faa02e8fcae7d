import { keepIfEqual, pushTo } from '@shared/lib/collections';
import type { Minute } from '@shared/lib/time/minutes';

import {
    anchorOf,
    indexEvents,
    locate,
    locateRepeat,
    typicalRepeat,
    type EventIndex,
    type HideAnchor,
    type Sighting,
} from './hide-anchor';
import type { PlanEvent } from './types';

export type HideScope = 'one' | 'series';

export interface HiddenEvent {
    /** Also salts the title hashes. */
    id: string;
    scope: HideScope;
    allowBreaks: boolean;
    hiddenAt: Minute;
    /** One for each calendar that holds a copy. */
    anchors: HideAnchor[];
}

export const repeats = (event: PlanEvent): boolean => event.copies.some(row => row.seriesId !== null);

export function createHide(id: string, event: PlanEvent, scope: HideScope, hiddenAt: Minute): HiddenEvent {
    return { id, scope, allowBreaks: false, hiddenAt, anchors: event.copies.map(row => anchorOf({ event, row }, id)) };
}

export function sight(hide: HiddenEvent, anchor: HideAnchor, index: EventIndex): Sighting | undefined {
    return (
        locate(anchor, index, hide.id) ?? (hide.scope === 'series' ? locateRepeat(anchor, index, hide.id) : undefined)
    );
}

/** The indexed events that this entry hides. */
export function eventsHiddenBy(hide: HiddenEvent, index: EventIndex): PlanEvent[] {
    const events = hide.anchors.flatMap(anchor => {
        const found = sight(hide, anchor, index);
        if (!found) return [];
        const { seriesId } = found.row;
        if (hide.scope === 'one' || seriesId === null) return [found.event];
        return (index.byId.get(seriesId) ?? []).map(({ event }) => event);
    });
    return [...new Set(events)];
}

/** Each hidden event, with the entries that hide it. */
export function matchHides(events: readonly PlanEvent[], hides: readonly HiddenEvent[]): Map<PlanEvent, HiddenEvent[]> {
    const hidden = new Map<PlanEvent, HiddenEvent[]>();
    if (hides.length === 0) return hidden;
    const index = indexEvents(events);
    for (const hide of hides) for (const event of eventsHiddenBy(hide, index)) pushTo(hidden, event, hide);
    return hidden;
}

/** Brings the anchors up to date, so that edits are survived one after another. */
export function followHide(hide: HiddenEvent, index: EventIndex, liveCalendarIds: ReadonlySet<string>): HiddenEvent {
    const anchors = hide.anchors.map(anchor => {
        const found = sight(hide, anchor, index);
        if (!found) return anchor;
        const { calendarId } = found.row;
        // A copy mustn't take over the anchor of a calendar that is merely switched off.
        const isCopy =
            calendarId !== anchor.calendarId && liveCalendarIds.has(anchor.calendarId) && hide.anchors.length > 1;
        return isCopy ? anchor : anchorOf(hide.scope === 'series' ? typicalRepeat(found, index) : found, hide.id);
    });
    return keepIfEqual(hide, { ...hide, anchors });
}
