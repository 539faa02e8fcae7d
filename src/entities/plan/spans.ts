import { lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';

/** Anything shorter is neither a free gap nor a pause that ends a run. */
export const SHORTEST_GAP = 10;

// Scratch space for `coverOf`, grown as needed. Allocating it each time would cost more than a small day's work.
let reach = new Uint32Array(0);
let starts = new Uint32Array(0);

/**
 * The minutes of `within` that the spans cover: merged and in order.
 * Only the furthest reach from each start minute matters, so only distinct starts are sorted.
 */
export function coverOf(spans: readonly Span[], within: Span): Span[] {
    const origin = within.start;
    const size = within.end - origin;
    if (size > reach.length) [reach, starts] = [new Uint32Array(size), new Uint32Array(size)];
    let count = 0;
    let last = 0;
    for (let i = 0; i < spans.length; i++) {
        const span = spans[i]!;
        const start = Math.max(span.start - origin, 0);
        const end = Math.min(span.end - origin, size);
        if (start >= end) continue;
        // Spans mostly come in order, and one that begins within the last only extends it.
        if (start < last || start > reach[last]!) last = start;
        if (reach[last] === 0) starts[count++] = last;
        if (end > reach[last]!) reach[last] = end;
    }

    if (count > 1) starts.subarray(0, count).sort();
    const cover: Span[] = [];
    let current: Span | undefined;
    for (let i = 0; i < count; i++) {
        const start = origin + starts[i]!;
        const end = origin + reach[starts[i]!]!;
        reach[starts[i]!] = 0;
        if (!current || start > current.end) cover.push((current = { start, end }));
        else if (end > current.end) current.end = end;
    }
    return cover;
}

/** The stretches of `within`, `shortest` minutes or longer, that no span covers. */
export function freeGaps(busy: readonly Span[], within: Span, shortest = SHORTEST_GAP): Span[] {
    const gaps: Span[] = [];
    let start = within.start;
    for (const stretch of coverOf(busy, within)) {
        if (stretch.start - start >= shortest) gaps.push({ start, end: stretch.start });
        start = stretch.end;
    }
    if (within.end - start >= shortest) gaps.push({ start, end: within.end });
    return gaps;
}

/** Joins a cover across pauses too short to count as a gap. */
export function runsOf(cover: readonly Span[]): Span[] {
    const runs: Span[] = [];
    let run: Span | undefined;
    for (const { start, end } of cover) {
        if (run && start - run.end < SHORTEST_GAP) run.end = end;
        else runs.push((run = { start, end }));
    }
    return runs;
}

export const intersect = (a: Span, b: Span): Span => ({
    start: Math.max(a.start, b.start),
    end: Math.min(a.end, b.end),
});

export const contains = (outer: Span, inner: Span): boolean => outer.start <= inner.start && inner.end <= outer.end;

export const minutesIn = (cover: readonly Span[], within: Span): number =>
    cover.reduce(
        (sum, span) => sum + Math.max(0, Math.min(span.end, within.end) - Math.max(span.start, within.start)),
        0
    );

/** The parts of the gaps, inside `bounds` and clear of `taken`, that can hold `minutes`. */
export function roomFor(minutes: number, gaps: readonly Span[], bounds: Span, taken: readonly Span[]): Span[] {
    const room: Span[] = [];
    for (const gap of gaps) {
        const part = intersect(gap, bounds);
        if (lengthOf(part) >= minutes) room.push(...freeGaps(taken, part, minutes));
    }
    return room;
}

/** The next 5-minute mark after now: nothing is offered sooner. */
export const earliestStart = (now: Minute): Minute => now - (now % 5) + 5;
