import { memoizeOne } from 'memoize-one';

import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { lookupOf, onceForEach } from '@shared/lib/collections';
import { hashText, recallText } from '@shared/lib/hash';
import { toMinute, type Minute } from '@shared/lib/time/minutes';

import type { PlanEvent } from './types';

/** One calendar's copy of an event. */
export interface Occurrence {
    event: PlanEvent;
    row: CalendarEvent;
}

export interface EventIndex {
    /** Events that start at this minute, or did before they were moved within their series. */
    at(slot: Minute): Occurrence[];
    /** By row id, and by series id. */
    withId(id: string): Occurrence[];
    withTitle(salt: string, titleHash: string): PlanEvent[];
}

export const slotOf = ({ event, row }: Occurrence): Minute =>
    row.originalStart ? toMinute(Date.parse(row.originalStart)) : event.start;

export const indexEvents = memoizeOne((events: readonly PlanEvent[]): EventIndex => {
    // Three lists in step. Each event's first row comes first; copies and repeats then add what else finds them.
    const occurrences = events.map((event): Occurrence => ({ event, row: event.copies[0] }));
    const slots = events.map((event): Minute | null => event.start);
    const ids = events.map((event): string | null => event.copies[0].id);
    function add(occurrence: Occurrence, slot: Minute | null, id: string | null): void {
        occurrences.push(occurrence);
        slots.push(slot);
        ids.push(id);
    }
    for (const event of events)
        for (const row of event.copies) {
            if (row !== event.copies[0]) add({ event, row }, event.start, row.id);
            if (row.seriesId === null) continue;
            const slot = slotOf({ event, row });
            if (slot !== event.start) add({ event, row }, slot, null);
            if (row.seriesId !== row.id) add({ event, row }, null, row.seriesId);
        }
    const byTitle = lookupOf(
        events.map(event => event.normalizedTitle),
        events
    );
    const byTitleHash = onceForEach((salt: string) =>
        lookupOf(
            events.map(event => hashText(salt, event.normalizedTitle)),
            events
        )
    );
    return {
        at: lookupOf(slots, occurrences),
        withId: lookupOf(ids, occurrences),
        withTitle(salt, titleHash) {
            const title = recallText(titleHash);
            return title === undefined ? byTitleHash(salt)(titleHash) : byTitle(title);
        },
    };
});
