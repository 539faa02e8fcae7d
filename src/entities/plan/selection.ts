import { keepIfEqual, pushTo } from '@shared/lib/collections';

import { anchorOf, hasTitle, locate, locateRepeat, namesItsSeries } from './event-anchor';
import { indexEvents, type EventIndex, type Occurrence } from './event-index';
import { repeats } from './events';
import type { EventAnchor, PlanEvent, Scope, Selection } from './types';

/** Narrowest first. */
export const SCOPES: readonly Scope[] = ['one', 'series', 'title'];

export const isNarrower = (a: Scope, b: Scope): boolean => SCOPES.indexOf(a) < SCOPES.indexOf(b);

export const saltOf = (selection: Selection): string => selection.salt ?? selection.id;

export function scopesFor(event: PlanEvent): Scope[] {
    return SCOPES.filter(scope => (scope === 'series' ? repeats(event) : scope === 'one' || event.title !== ''));
}

export function selectionOf(event: PlanEvent, scope: Scope, id: string, salt: string): Selection {
    const rows = scope === 'title' ? [event.copies[0]] : event.copies;
    return { id, salt, scope, anchors: rows.map(row => anchorOf({ event, row }, salt)) };
}

/** An occurrence that shows which series this is now, whether or not the anchored one is among these events. */
export function findSeries(selection: Selection, anchor: EventAnchor, index: EventIndex): Occurrence | undefined {
    const anchored = locate(anchor, index, saltOf(selection));
    if (anchored && namesItsSeries(anchored.row, anchor, index)) return anchored;
    // After a resync, an edited occurrence's new id is its series' too.
    return locateRepeat(anchor, index, saltOf(selection)) ?? (anchored?.row.seriesId ? anchored : undefined);
}

/** Most single events that were ever chosen are past, and this spares them the search. */
const isOutOfView = ({ scope, anchors }: Selection, index: EventIndex): boolean =>
    scope === 'one' &&
    anchors.every(
        ({ eventId, seriesId, start, slot }) =>
            index.withId(eventId).length +
                index.withId(seriesId ?? eventId).length +
                index.at(start).length +
                index.at(slot).length ===
            0
    );

export function selectedEvents(selection: Selection, index: EventIndex): PlanEvent[] {
    if (isOutOfView(selection, index)) return [];
    const events = new Set<PlanEvent>();
    for (const anchor of selection.anchors) {
        if (selection.scope === 'title')
            return index.withTitle(saltOf(selection), anchor.titleHash).filter(event => !event.booking);
        const anchored = locate(anchor, index, saltOf(selection));
        if (anchored) events.add(anchored.event);
        const repeat = selection.scope === 'series' && findSeries(selection, anchor, index);
        if (repeat) for (const { event } of index.withId(repeat.row.seriesId ?? repeat.row.id)) events.add(event);
    }
    return [...events].sort((a, b) => a.start - b.start);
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

/** Whether `wide`, just made from `event`, takes in everything that `narrow` selects. */
export function absorbs(wide: Selection, event: PlanEvent, narrow: Selection, index: EventIndex): boolean {
    if (!isNarrower(narrow.scope, wide.scope)) return false;
    const inView = selectedEvents(narrow, index);
    if (inView.length > 0) {
        const covered = selectedEvents(wide, index);
        return inView.every(other => covered.includes(other));
    }
    return narrow.anchors.some(anchor =>
        wide.scope === 'title'
            ? hasTitle(anchor, event, saltOf(narrow))
            : event.copies.some(
                  row =>
                      row.seriesId !== null && row.seriesId === anchor.seriesId && row.calendarId === anchor.calendarId
              )
    );
}

function nextAnchor(selection: Selection, anchor: EventAnchor, index: EventIndex): Occurrence | undefined {
    if (selection.scope === 'one') return locate(anchor, index, saltOf(selection));
    if (selection.scope === 'title') {
        const event = selectedEvents(selection, index).pop();
        return event && { event, row: event.copies[0] };
    }
    const anchored = locate(anchor, index, saltOf(selection));
    // Only this anchor ties a replaced occurrence to its series, so it stays while that is in view.
    if (anchored && !namesItsSeries(anchored.row, anchor, index)) return undefined;
    const found = findSeries(selection, anchor, index);
    // An edited occurrence has a title of its own and may be deleted alone, so an unedited one is a better anchor.
    return found?.row.seriesId ? (index.withId(found.row.seriesId).find(({ row }) => !row.edited) ?? found) : undefined;
}

/** Brings the anchors up to date, so that edits are survived one after another. */
export function reanchor<Entry extends Selection>(
    selection: Entry,
    index: EventIndex,
    liveCalendarIds: ReadonlySet<string>
): Entry {
    if (isOutOfView(selection, index)) return selection;
    const anchors = selection.anchors.map(anchor => {
        const found = nextAnchor(selection, anchor, index);
        if (!found) return anchor;
        // A copy mustn't take over the anchor of a calendar that is merely switched off.
        const isCopy =
            found.row.calendarId !== anchor.calendarId &&
            liveCalendarIds.has(anchor.calendarId) &&
            selection.anchors.length > 1;
        return isCopy ? anchor : keepIfEqual(anchor, anchorOf(found, saltOf(selection)));
    });
    return anchors.every((anchor, at) => anchor === selection.anchors[at]) ? selection : { ...selection, anchors };
}
