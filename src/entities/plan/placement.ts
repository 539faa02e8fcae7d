import type { Span } from '@shared/lib/time/minutes';

import { BREAKS, needsOf, type DayToFill } from './needs';
import type { ShutOutNeed, Suggestion } from './types';

const BREAKS_PER_DAY = 4;

export interface Placement {
    suggestions: Suggestion[];
    shutOut: ShutOutNeed[];
}

/** `appBreaks` includes those that were booked over: they meet no need, but nothing goes on top of them. */
export function placeBreaks(day: DayToFill, appBreaks: readonly Span[], dismissed: ReadonlySet<string>): Placement {
    const { date } = day.frame;
    const placed: { suggestion: Suggestion; weight: number }[] = [];
    const shutOut: ShutOutNeed[] = [];
    // Dismissed needs take their room and their share of the limit, so a dismissal moves and brings up nothing.
    for (const need of needsOf(day)) {
        const { type, weight } = need;
        const id = `${date}_${type}_${need.anchor}`;
        const slots = placed.map(({ suggestion }) => suggestion);
        const start = need.findStart([...appBreaks, ...slots], [...day.standingBreaks, ...slots]);
        if (start === undefined) {
            const message = need.noRoom();
            if (message && !dismissed.has(id)) shutOut.push({ id, message });
        } else {
            const { minutes, sessionId } = BREAKS[type];
            const slot = { start, end: start + minutes };
            placed.push({ weight, suggestion: { id, date, type, sessionId, reason: need.reason(slot), ...slot } });
        }
    }
    const suggestions = placed
        .sort((a, b) => b.weight - a.weight || a.suggestion.start - b.suggestion.start)
        .slice(0, Math.max(0, BREAKS_PER_DAY - day.standingBreaks.length))
        .map(({ suggestion }) => suggestion)
        .filter(({ id }) => !dismissed.has(id))
        .sort((a, b) => a.start - b.start);
    return { suggestions, shutOut };
}
