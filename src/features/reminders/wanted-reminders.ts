import { memoizeOne } from 'memoize-one';

import type { AgendaState } from '@entities/agenda/agenda';
import { selectEvents, selectFormatTime, selectMarkedEvents } from '@entities/agenda/plan-selectors';
import { breakName } from '@entities/break/kinds';
import { describeClashOf } from '@entities/plan/stale-breaks';
import type { PlanEvent } from '@entities/plan/types';
import type { Reminder } from '@shared/lib/notifier/notifier';
import { formatDuration, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';

const LEAD_MINUTES = 5;

/** Copies and repeats share a marker, so the start is part of the id. */
const reminderId = (ref: string, start: Minute): string => `${ref}@${start}`;

const reminders = memoizeOne((events: PlanEvent[], blocked: Span[], formatTime: TimeFormatter) =>
    events.flatMap((event): Reminder[] => {
        const { booking, start } = event;
        if (!booking?.managed || describeClashOf(event, { events, blocked }, formatTime)) return [];
        return [
            {
                id: reminderId(booking.ref, start),
                at: start - LEAD_MINUTES,
                title: breakName(booking),
                // The start time is spelled out because Android may deliver late.
                body: `Starts at ${formatTime(start)} and takes ${formatDuration(lengthOf(event))}.`,
                sessionId: booking.sessionId,
            },
        ];
    })
);

/** One for each of the user's breaks that doesn't clash, in time order. Past ones are included, as they may be late. */
export const selectWantedReminders = (state: AgendaState): Reminder[] =>
    reminders(selectMarkedEvents(state), selectEvents(state).blocked, selectFormatTime(state));

/** Whether the reminder's break may still stand, on a calendar that can't be seen just now. */
export function isForUnseenBreak({ id }: Reminder, state: AgendaState): boolean {
    if (!state.reading) return true;
    const link = Object.values(state.saved.links).find(({ ref, start }) => reminderId(ref, start) === id);
    return link !== undefined && !selectMarkedEvents(state).some(({ booking }) => booking?.ref === link.ref);
}
