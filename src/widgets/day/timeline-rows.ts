import type { DayPlan } from '@entities/plan/plan';
import { earliestStart } from '@entities/plan/spans';
import type { PlanEvent, Suggestion } from '@entities/plan/types';
import { lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';

export type TimelineRow = { key: string; at: Minute } & (
    | { kind: 'event'; event: PlanEvent; overlapping: boolean }
    /** `bookable` is the part of the gap still ahead. */
    | { kind: 'gap'; gap: Span; bookable: Span | null }
    | { kind: 'suggestion'; suggestion: Suggestion }
    | { kind: 'now' }
);

/** `events` are in order of start, so each need only be held against the one that reaches furthest. */
function overlappingEvents(events: readonly PlanEvent[]): Set<PlanEvent> {
    const overlapping = new Set<PlanEvent>();
    let furthest: PlanEvent | undefined;
    for (const event of events) {
        if (lengthOf(event) === 0) continue;
        if (furthest && event.start < furthest.end) overlapping.add(event).add(furthest);
        if (!furthest || event.end > furthest.end) furthest = event;
    }
    return overlapping;
}

export function timelineRows(day: DayPlan, now: Minute, withSuggestions: boolean): TimelineRow[] {
    const overlapping = overlappingEvents(day.events);
    const eventRow = (event: PlanEvent, at: Minute): TimelineRow => ({
        kind: 'event',
        key: event.key,
        at,
        event,
        overlapping: overlapping.has(event),
    });
    const rows = [
        ...day.dayLong.map(event => eventRow(event, 0)),
        ...day.events.map(event => eventRow(event, event.start)),
        ...day.freeSlots.map((gap): TimelineRow => {
            const start = Math.max(gap.start, earliestStart(now));
            return {
                kind: 'gap',
                key: `gap ${gap.end}`,
                at: gap.start,
                gap,
                bookable: start < gap.end ? { start, end: gap.end } : null,
            };
        }),
        ...(withSuggestions ? day.suggestions : []).map((suggestion): TimelineRow => ({
            kind: 'suggestion',
            key: suggestion.id,
            at: suggestion.start,
            suggestion,
        })),
    ];
    if (day.frame.start <= now && now < day.frame.end) rows.push({ kind: 'now', key: 'now', at: now });
    return rows.sort((a, b) => a.at - b.at);
}
