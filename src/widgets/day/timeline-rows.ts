import { keyOf } from '@entities/plan/events';
import type { DayPlan } from '@entities/plan/plan';
import { earliestStart, freeGaps, intersect } from '@entities/plan/spans';
import type { PlanEvent, StaleBreak, Suggestion } from '@entities/plan/types';
import { lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';

export type TimelineRow = { key: string; at: Minute } & (
    | { kind: 'event'; event: PlanEvent; overlapping: boolean; stale: StaleBreak['why'] | undefined }
    /** `bookable` is the part of the gap still ahead. */
    | { kind: 'gap'; gap: Span; bookable: Span | null }
    | { kind: 'suggestion'; suggestion: Suggestion }
    | { kind: 'now' }
);

/** What is left of a gap beside a suggestion or "now" isn't worth a row below this. */
const SHORTEST_PIECE = 5;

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

/** Gaps are cut at suggestions and at now, so that the rows' times read in order. */
function gapRows(freeSlots: readonly Span[], suggestions: readonly Span[], now: Minute): TimelineRow[] {
    return freeSlots
        .flatMap(slot => freeGaps(suggestions, slot, SHORTEST_PIECE))
        .flatMap(gap => [intersect(gap, { start: gap.start, end: now }), intersect(gap, { start: now, end: gap.end })])
        .filter(gap => lengthOf(gap) >= SHORTEST_PIECE)
        .map(gap => {
            const start = Math.max(gap.start, earliestStart(now));
            return {
                kind: 'gap',
                key: `gap ${gap.end}`,
                at: gap.start,
                gap,
                bookable: start < gap.end ? { start, end: gap.end } : null,
            };
        });
}

export function timelineRows(day: DayPlan, now: Minute, withSuggestions: boolean): TimelineRow[] {
    const overlapping = overlappingEvents(day.events);
    const suggestions = withSuggestions ? day.suggestions : [];
    const eventRow = (event: PlanEvent, at: Minute): TimelineRow => ({
        kind: 'event',
        key: keyOf(event),
        at,
        event,
        overlapping: overlapping.has(event),
        stale: day.stale.find(stale => stale.event === event)?.why,
    });
    const rows: TimelineRow[] = [
        ...day.dayLong.map(event => eventRow(event, 0)),
        ...day.events.map(event => eventRow(event, event.start)),
        ...(day.frame.start <= now && now < day.frame.end ? [{ kind: 'now', key: 'now', at: now } as const] : []),
        ...gapRows(day.freeSlots, suggestions, now),
        ...suggestions.map((suggestion): TimelineRow => ({
            kind: 'suggestion',
            key: suggestion.id,
            at: suggestion.start,
            suggestion,
        })),
    ];
    return rows.sort((a, b) => a.at - b.at);
}
