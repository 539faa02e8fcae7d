import { capitalize, countOf } from '@shared/lib/text';
import { formatDuration, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, type Span } from '@shared/lib/time/minutes';

import { isDayLong } from './events';
import type { DayPlan } from './plan';
import type { Category, PlanEvent, ScorePart } from './types';

export const titleOf = (event: PlanEvent): string => event.title || 'Untitled event';

export const formatSpan = ({ start, end }: Span, formatTime: TimeFormatter): string =>
    start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;

export const formatPoints = (points: number): string => (points < 0 ? `−${-points}` : points > 0 ? `+${points}` : '0');

export function explainCategory(event: PlanEvent): string {
    if (isDayLong(event))
        return event.allDay ? 'All-day events aren’t scored' : 'Events of 23 hours or more aren’t scored';
    const category = capitalize(event.category);
    if (event.marker) return `${category}: added by this app and tagged ${event.marker.loadTag}`;
    if (event.keyword) return `${category}: ‘${event.keyword}’ in the title`;
    if (event.category === 'meeting') return `${category}: ${countOf(event.attendees, 'attendee')}`;
    return `${category}: fewer than 2 attendees, and no meeting or focus word in the title`;
}

const PART_NAMES: Record<Category, string> = {
    meeting: 'Meetings',
    focus: 'Focus',
    admin: 'Admin',
    recovery: 'Recovery',
};

export function describePart(part: ScorePart, formatTime: TimeFormatter): { name: string; detail: string } {
    if ('run' in part)
        return {
            name: 'Long run',
            detail: `${formatDuration(lengthOf(part.run))}, ${formatSpan(part.run, formatTime)}`,
        };
    if ('minutes' in part) return { name: PART_NAMES[part.kind], detail: formatDuration(part.minutes) };
    return part.kind === 'cap' ? { name: 'Capped at 100', detail: '' } : { name: 'Never below 0', detail: '' };
}

export function describeCounts({ load, hiddenCount }: DayPlan): string[] {
    const counts = [countOf(load.eventCount, 'event'), `${load.focusMinutes} focus min`];
    return hiddenCount > 0 ? [...counts, `${hiddenCount} hidden`] : counts;
}

export const describeSkipped = (count: number): string => `Skipped ${countOf(count, 'event')} with unreadable times.`;
