import { memoizeOne } from 'memoize-one';

import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { pushTo } from '@shared/lib/collections';
import { hashText } from '@shared/lib/hash';
import { toMinute, type Minute, type Span } from '@shared/lib/time/minutes';

import type { PlanEvent } from './types';

/** What is remembered of one calendar row in order to find it again. It holds no text. */
export interface EventAnchor extends Span {
    eventId: string;
    calendarId: string;
    seriesId: string | null;
    /** The occurrence's place in its series. */
    slot: Minute;
    allDay: boolean;
    titleHash: string;
    createdAt: string | null;
}

export interface Occurrence {
    event: PlanEvent;
    row: CalendarEvent;
}

export interface EventIndex {
    bySlot: Map<Minute, Occurrence[]>;
    /** By row id, and by series id. */
    byId: Map<string, Occurrence[]>;
}

const slotOf = ({ event, row }: Occurrence): Minute =>
    row.originalStart ? toMinute(Date.parse(row.originalStart)) : event.start;

export function anchorOf(occurrence: Occurrence, salt: string): EventAnchor {
    const { start, end, allDay, name } = occurrence.event;
    const { id: eventId, calendarId, seriesId, createdAt } = occurrence.row;
    return {
        eventId,
        calendarId,
        seriesId,
        slot: slotOf(occurrence),
        start,
        end,
        allDay,
        titleHash: hashText(salt, name),
        createdAt,
    };
}

export const indexEvents = memoizeOne((events: readonly PlanEvent[]): EventIndex => {
    const index: EventIndex = { bySlot: new Map(), byId: new Map() };
    for (const event of events) {
        for (const row of event.copies) {
            const occurrence = { event, row };
            const slot = slotOf(occurrence);
            pushTo(index.bySlot, event.start, occurrence);
            if (slot !== event.start) pushTo(index.bySlot, slot, occurrence);
            pushTo(index.byId, row.id, occurrence);
            if (row.seriesId !== null && row.seriesId !== row.id) pushTo(index.byId, row.seriesId, occurrence);
        }
    }
    return index;
});

export const hasTitle = (anchor: EventAnchor, event: PlanEvent, salt: string): boolean =>
    hashText(salt, event.name) === anchor.titleHash;

const hasTime = (anchor: EventAnchor, event: PlanEvent): boolean =>
    event.start === anchor.start && event.end === anchor.end && event.allDay === anchor.allDay;

const hasCreation = (anchor: EventAnchor, row: CalendarEvent): boolean =>
    row.createdAt !== null && row.createdAt === anchor.createdAt;

/** Whether the ids say that this is the anchored occurrence. Ids get reused, so that alone proves nothing. */
function hasIdentity(anchor: EventAnchor, occurrence: Occurrence): boolean {
    const { id, seriesId } = occurrence.row;
    if (seriesId === (anchor.seriesId ?? anchor.eventId) && slotOf(occurrence) === anchor.slot) return true;
    // Occurrences share their series' id; only a row with an id of its own is named by it.
    return id === anchor.eventId && seriesId !== id;
}

/** Finds the anchored occurrence by the strongest evidence that there is. Two things must always agree. */
export function locate(anchor: EventAnchor, index: EventIndex, salt: string): Occurrence | undefined {
    const titled = ({ event }: Occurrence): boolean => hasTitle(anchor, event, salt);
    const atHome = ({ row }: Occurrence): boolean => row.calendarId === anchor.calendarId;
    const namesakes = [anchor.eventId, anchor.seriesId ?? []].flat().flatMap(id => index.byId.get(id) ?? []);
    const sameIds = namesakes.filter(occurrence => hasIdentity(anchor, occurrence));
    const twins = (index.bySlot.get(anchor.start) ?? []).filter(
        occurrence => hasTime(anchor, occurrence.event) && titled(occurrence)
    );
    // iOS may give an edited occurrence a new id, but it keeps its original slot.
    const detached = (occurrence: Occurrence): boolean =>
        anchor.seriesId !== null &&
        occurrence.row.originalStart !== null &&
        slotOf(occurrence) === anchor.slot &&
        atHome(occurrence) &&
        titled(occurrence);

    return (
        sameIds.find(({ row }) => hasCreation(anchor, row)) ??
        twins.find(({ row }) => row.id === anchor.eventId) ??
        twins.find(atHome) ??
        sameIds.find(occurrence => atHome(occurrence) && (hasTime(anchor, occurrence.event) || titled(occurrence))) ??
        index.bySlot.get(anchor.slot)?.find(detached) ??
        twins[0]
    );
}

/** An edited occurrence has a title of its own and may be deleted alone, so a series is best known by an unedited one. */
export function typicalRepeat(found: Occurrence, index: EventIndex): Occurrence {
    return index.byId.get(found.row.seriesId ?? '')?.find(({ row }) => !row.edited) ?? found;
}

/** Any occurrence of the anchored series, for when the anchored one is not among these events. */
export function locateRepeat(anchor: EventAnchor, index: EventIndex, salt: string): Occurrence | undefined {
    if (anchor.seriesId === null) return undefined;
    return index.byId
        .get(anchor.seriesId)
        ?.find(
            ({ event, row }) =>
                hasCreation(anchor, row) || (row.calendarId === anchor.calendarId && hasTitle(anchor, event, salt))
        );
}
