import { BREAKS } from '@entities/break/kinds';
import type { Minute, Span } from '@shared/lib/time/minutes';

import type { DayToFill, Need } from './needs';
import { freeGaps } from './spans';
import type { RoomNote } from './types';

/** What takes a day's room, apart from its visible events and its breaks. */
export interface Obstacles {
    hidden: readonly Span[];
    writeCalendar: readonly Span[];
}

const MESSAGES: Record<Exclude<RoomNote['cause'], 'overnight'>, (need: string) => string> = {
    events: need => `Your events leave no room for ${need}. Shorten or move one to make some.`,
    hidden: need => `A hidden event takes the room for ${need}.`,
    'write-calendar': need => `An event on your write calendar takes the room for ${need}.`,
    hours: need => `Your break hours leave no room for ${need}.`,
    breaks: need => `Another break takes the room for ${need}. Move it to make some.`,
    dismissed: need => `The room for ${need} went to a suggestion that you dismissed.`,
    limit: need => `The limit of four breaks a day leaves out ${need}.`,
};

const noteOf = (need: Need, cause: keyof typeof MESSAGES, slot: Span | null): RoomNote => ({
    id: need.id,
    type: need.type,
    cause,
    message: MESSAGES[cause](need.describe()),
    slot,
});

export const overLimitNote = (need: Need, slot: Span): RoomNote => noteOf(need, 'limit', slot);

/** Finds the cause by taking obstacles away until the need fits. `breaks` are those booked or on offer. */
export function noRoomNote(need: Need, day: DayToFill, obstacles: Obstacles, breaks: readonly Span[]): RoomNote {
    if (need.overnightNote)
        return { id: need.id, type: need.type, cause: 'overnight', message: need.overnightNote(), slot: null };
    const { frame, gaps } = day;
    const visible = day.score.covers.workAndPersonal;
    const startIn = (open: readonly Span[], taken: readonly Span[] = []): Minute | undefined =>
        need.findStart({ gaps: open, taken, pauses: [] });
    const fitsIn = (open: readonly Span[]): boolean => startIn(open) !== undefined;

    const start = startIn(gaps, breaks);
    if (start !== undefined) return noteOf(need, 'dismissed', { start, end: start + BREAKS[need.type].minutes });
    if (fitsIn(gaps)) return noteOf(need, 'breaks', null);
    if (obstacles.hidden.length > 0 && fitsIn(freeGaps([...visible, ...obstacles.writeCalendar], frame.breakHours)))
        return noteOf(need, 'hidden', null);
    if (obstacles.writeCalendar.length > 0 && fitsIn(freeGaps(visible, frame.breakHours)))
        return noteOf(need, 'write-calendar', null);
    return noteOf(need, fitsIn(freeGaps(visible, frame)) ? 'hours' : 'events', null);
}
