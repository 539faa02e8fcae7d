import { formatDuration, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, type Span } from '@shared/lib/time/minutes';

import type { DayScore } from './score';
import { contains, minutesIn } from './spans';
import type { PlanEvent } from './types';

const isOneEvent = (stretch: Span, events: readonly PlanEvent[]): boolean =>
    events.some(event => contains(event, stretch) && event.category !== 'personal' && !event.booking);

/** "3h of back-to-back meetings". Each word is used only where it is true of the whole run. */
export function describeRun(run: Span, { covers }: DayScore, events: readonly PlanEvent[]): string {
    const length = formatDuration(lengthOf(run));
    const work = minutesIn(covers.work, run);
    const meetings = minutesIn(covers.meetings, run);
    const chained = !isOneEvent(run, events);
    if (meetings === work) return `${length} of ${chained ? 'back-to-back ' : ''}meetings`;
    if (meetings === 0 && minutesIn(covers.meetingsAndFocus, run) === work) return `${length} of focus work`;
    return chained ? `${length} of back-to-back events` : `${length} without a break`;
}

/** "your 15:00 meetings" */
export function describeBlock(block: Span, meetings: readonly PlanEvent[], formatTime: TimeFormatter): string {
    return `your ${formatTime(block.start)} meeting${isOneEvent(block, meetings) ? '' : 's'}`;
}
