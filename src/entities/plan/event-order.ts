import type { PlanEvent } from './types';

const LENGTH_RANKS = 128;

/** Zero for copies of one event. */
export const compareEvents = (a: PlanEvent, b: PlanEvent): number =>
    a.start - b.start ||
    a.end - b.end ||
    Number(a.allDay) - Number(b.allDay) ||
    (a.normalizedTitle < b.normalizedTitle ? -1 : Number(a.normalizedTitle > b.normalizedTitle));

/** Sorting bare numbers is several times faster than comparing events, which is then left to those of equal rank. */
export function inOrder(events: readonly PlanEvent[]): PlanEvent[] {
    // Each key holds a rough rank by start and length, and below it the event's position.
    const positionBits = 32 - Math.clz32(events.length);
    const topRank = 2 ** (31 - positionBits) - 1;
    const earliest = events.reduce((least, { start }) => Math.min(least, start), Infinity);
    const keys = new Int32Array(events.length);
    events.forEach(({ start, end }, at) => {
        const rank = (start - earliest) * LENGTH_RANKS + Math.min(end - start, LENGTH_RANKS - 1);
        keys[at] = (Math.min(rank, topRank) << positionBits) | at;
    });
    keys.sort();
    const sorted = events.map((_, at) => events[keys[at]! & ((1 << positionBits) - 1)]!);
    for (let from = 0, to = 1; from < keys.length; from = to++) {
        while (to < keys.length && keys[to]! >> positionBits === keys[from]! >> positionBits) to++;
        if (to - from > 1) for (const event of sorted.slice(from, to).sort(compareEvents)) sorted[from++] = event;
    }
    return sorted;
}
