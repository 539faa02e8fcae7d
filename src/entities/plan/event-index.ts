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

/** Files each occurrence under its key, and under its other key where that differs. */
function fileUnder<Key>(
    occurrences: Occurrence[],
    keyOf: (occurrence: Occurrence) => Key,
    otherKeyOf: typeof keyOf
): (key: Key) => Occurrence[] {
    const [keys, values]: [Key[], Occurrence[]] = [[], []];
    for (const occurrence of occurrences) {
        const key = keyOf(occurrence);
        keys.push(key);
        values.push(occurrence);
        if (otherKeyOf(occurrence) === key) continue;
        keys.push(otherKeyOf(occurrence));
        values.push(occurrence);
    }
    return lookupOf(keys, values);
}

export const indexEvents = memoizeOne((events: readonly PlanEvent[]): EventIndex => {
    const occurrences: Occurrence[] = [];
    for (const event of events) for (const row of event.copies) occurrences.push({ event, row });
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
        at: fileUnder(occurrences, ({ event }) => event.start, slotOf),
        withId: fileUnder(
            occurrences,
            ({ row }) => row.id,
            ({ row }) => row.seriesId ?? row.id
        ),
        withTitle(salt, titleHash) {
            const title = recallText(titleHash);
            return title === undefined ? byTitleHash(salt)(titleHash) : byTitle(title);
        },
    };
});
