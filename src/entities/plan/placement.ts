import { BREAKS } from '@entities/break/kinds';
import type { IsoDate, Span } from '@shared/lib/time/minutes';

import { repeats } from './events';
import type { DayToFill, Need } from './needs';
import { noRoomNote, overLimitNote, type Obstacles } from './room-notes';
import type { BookedBreak } from './stale-breaks';
import type { RoomNote, StaleBreak, Suggestion } from './types';

const BREAKS_PER_DAY = 4;

export interface Placement {
    suggestions: Suggestion[];
    roomNotes: RoomNote[];
}

export interface PlacementInput {
    needs: readonly Need[];
    breaks: readonly BookedBreak[];
    stale: readonly StaleBreak[];
    dismissed: ReadonlySet<string>;
    obstacles: Obstacles;
}

type Placed = Span & { need: Need };

/** Each suggestion, in time order, takes the earliest stale break of its type that is left. */
function toSuggestions(placed: Placed[], stale: readonly StaleBreak[], date: IsoDate): Suggestion[] {
    const movable = stale.filter(({ event }) => event.booking?.needId && !repeats(event));
    return placed
        .sort((a, b) => a.start - b.start)
        .map(({ need, start, end }) => {
            const { id, type } = need;
            const index = movable.findIndex(({ event }) => event.booking?.type === type);
            const moves = index < 0 ? null : movable.splice(index, 1)[0]!;
            return {
                id,
                date,
                type,
                sessionId: BREAKS[type].sessionId,
                reason: need.reason({ start, end }),
                start,
                end,
                moves,
            };
        });
}

/** A dismissed need takes its room and its share of the limit, so a dismissal moves and brings up nothing. */
export function placeBreaks(day: DayToFill, { needs, breaks, stale, dismissed, obstacles }: PlacementInput): Placement {
    const booked: Span[] = breaks.map(({ event }) => event);
    const standing = booked.filter(event => !stale.some(other => other.event === event));
    const unmet = needs.filter(need => !breaks.some(({ metNeedIds }) => metNeedIds.includes(need.id)));
    const isWanted = ({ id }: { id: string }): boolean => !dismissed.has(id);

    const placed: Placed[] = [];
    const roomNotes: RoomNote[] = [];
    for (const need of unmet) {
        const start = need.findStart({
            gaps: day.gaps,
            taken: booked.concat(placed),
            pauses: standing.concat(placed),
        });
        if (start !== undefined) placed.push({ need, start, end: start + BREAKS[need.type].minutes });
        else if (need.isAhead && isWanted(need))
            roomNotes.push(noRoomNote(need, day, obstacles, booked.concat(placed.filter(slot => isWanted(slot.need)))));
    }

    placed.sort((a, b) => b.need.priority - a.need.priority || a.start - b.start);
    const cut = placed.splice(Math.max(0, BREAKS_PER_DAY - (needs.length - unmet.length)));
    cut.sort((a, b) => a.start - b.start);
    for (const { need, start, end } of cut) if (isWanted(need)) roomNotes.push(overLimitNote(need, { start, end }));
    return { suggestions: toSuggestions(placed, stale, day.frame.date).filter(isWanted), roomNotes };
}
