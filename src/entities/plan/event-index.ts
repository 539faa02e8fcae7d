import { memoizeOne } from 'memoize-one';

import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { pushTo } from '@shared/lib/collections';
import { hashText } from '@shared/lib/hash';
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
    const bySlot = new Map<Minute, Occurrence[]>();
    const byId = new Map<string, Occurrence[]>();
    const titlesBySalt = new Map<string, Map<string, PlanEvent[]>>();
    for (const event of events) {
        for (const row of event.copies) {
            const occurrence = { event, row };
            const slot = slotOf(occurrence);
            pushTo(bySlot, event.start, occurrence);
            if (slot !== event.start) pushTo(bySlot, slot, occurrence);
            pushTo(byId, row.id, occurrence);
            if (row.seriesId !== null && row.seriesId !== row.id) pushTo(byId, row.seriesId, occurrence);
        }
    }
    return {
        at: slot => bySlot.get(slot) ?? [],
        withId: id => byId.get(id) ?? [],
        withTitle(salt, titleHash) {
            let byTitle = titlesBySalt.get(salt);
            if (!byTitle) {
                titlesBySalt.set(salt, (byTitle = new Map()));
                for (const event of events) pushTo(byTitle, hashText(salt, event.normalizedTitle), event);
            }
            return byTitle.get(titleHash) ?? [];
        },
    };
});
