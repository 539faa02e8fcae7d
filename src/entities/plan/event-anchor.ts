import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { hashText } from '@shared/lib/hash';
import { DAY, lengthOf } from '@shared/lib/time/minutes';

import { slotOf, type EventIndex, type Occurrence } from './event-index';
import type { EventAnchor, PlanEvent } from './types';

export function anchorOf(occurrence: Occurrence, salt: string): EventAnchor {
    const { start, end, allDay, normalizedTitle } = occurrence.event;
    const { id: eventId, calendarId, seriesId, createdAt } = occurrence.row;
    return {
        eventId,
        calendarId,
        seriesId,
        slot: slotOf(occurrence),
        start,
        end,
        allDay,
        titleHash: hashText(salt, normalizedTitle),
        createdAt,
    };
}

export const hasTitle = (anchor: EventAnchor, event: PlanEvent, salt: string): boolean =>
    hashText(salt, event.normalizedTitle) === anchor.titleHash;

const hasTime = (anchor: EventAnchor, event: PlanEvent): boolean =>
    event.start === anchor.start && event.end === anchor.end && event.allDay === anchor.allDay;

const hasCreation = (anchor: EventAnchor, row: CalendarEvent): boolean =>
    row.createdAt !== null && row.createdAt === anchor.createdAt;

/** Whether the ids say that this is the anchored occurrence. Ids get reused, so that alone proves nothing. */
function hasIdentity(anchor: EventAnchor, occurrence: Occurrence): boolean {
    const { id, seriesId } = occurrence.row;
    if (seriesId === (anchor.seriesId ?? anchor.eventId) && slotOf(occurrence) === anchor.slot) return true;
    // All occurrences share their series' id, so the id identifies only a row that has its own.
    return id === anchor.eventId && seriesId !== id && anchor.seriesId !== id;
}

/** Finds the anchored occurrence, best match first. Two of its id, creation date, time and title must agree. */
export function locate(anchor: EventAnchor, index: EventIndex, salt: string): Occurrence | undefined {
    const titled = ({ event }: Occurrence): boolean => hasTitle(anchor, event, salt);
    const atHome = ({ row }: Occurrence): boolean => row.calendarId === anchor.calendarId;
    const namesakes = index
        .withId(anchor.eventId)
        .concat(anchor.seriesId === null ? [] : index.withId(anchor.seriesId));
    const sameIds = namesakes.filter(occurrence => hasIdentity(anchor, occurrence));
    const twins = index.at(anchor.start).filter(occurrence => hasTime(anchor, occurrence.event) && titled(occurrence));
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
        index.at(anchor.slot).find(detached) ??
        twins[0]
    );
}

/** Whether the row's series id finds the other repeats. It doesn't for a one-off, or one that iOS gave a new id. */
export const namesItsSeries = (
    { id, seriesId, edited }: CalendarEvent,
    anchor: EventAnchor,
    index: EventIndex
): boolean =>
    seriesId !== null && (!edited || seriesId !== id || seriesId === anchor.seriesId || index.withId(id).length > 1);

const hasTimeOfDay = (anchor: EventAnchor, { event, row }: Occurrence): boolean =>
    row.seriesId !== null &&
    !event.allDay &&
    lengthOf(event) === lengthOf(anchor) &&
    (event.start - anchor.start) % DAY === 0;

/** Any occurrence of the anchored series. Its id must agree, and so must its creation, title or time of day. */
export function locateRepeat(anchor: EventAnchor, index: EventIndex, salt: string): Occurrence | undefined {
    if (anchor.seriesId === null) return undefined;
    return index
        .withId(anchor.seriesId)
        .find(
            occurrence =>
                hasCreation(anchor, occurrence.row) ||
                (occurrence.row.calendarId === anchor.calendarId &&
                    (hasTimeOfDay(anchor, occurrence) || hasTitle(anchor, occurrence.event, salt)))
        );
}
