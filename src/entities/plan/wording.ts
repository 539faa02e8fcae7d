import { breakName } from '@entities/break/kinds';
import { capitalize, countOf, listOf } from '@shared/lib/text';
import { dayName, formatDuration, type TimeFormatter } from '@shared/lib/time/format';
import type { IsoDate, Span } from '@shared/lib/time/minutes';

import { keywordOf } from './category';
import { isDayLong } from './events';
import type { DayPlan } from './plan';
import { RUN_POINTS, WEIGHTS } from './score';
import type { Category, PlanEvent, Scope, ScorePart, StaleBreak } from './types';

/** A break's symbol is drawn beside its title, so it is left off here. */
export const titleOf = ({ title, booking }: PlanEvent): string =>
    booking ? title.replace(/^.\ufe0f?\s*/, '') || breakName(booking) : title || 'Untitled event';

export const STALE_LABELS: Record<StaleBreak['why'], string> = { clash: 'Clashes', outdated: 'No longer needed' };

export const formatSpan = ({ start, end }: Span, formatTime: TimeFormatter): string =>
    start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;

export const formatPoints = (points: number): string => (points < 0 ? `−${-points}` : points > 0 ? `+${points}` : '0');

export const SCOPE_NAMES: Record<Scope, string> = {
    one: 'this one',
    series: 'all repeats',
    title: 'all with this title',
};

export function explainCategory(event: PlanEvent): string {
    if (isDayLong(event))
        return event.allDay ? 'All-day events aren’t scored' : 'Events of 23 hours or more aren’t scored';
    const category = capitalize(event.category);
    if (event.booking) return 'A break that this app added';
    if (event.correction && event.correction.category !== 'automatic')
        return `${category}. You set this${event.correction.scope === 'one' ? '' : ` for ${SCOPE_NAMES[event.correction.scope]}`}.`;
    if (event.settingCalendarId !== null) return `${category}. You set this for its calendar.`;
    const keyword = keywordOf(event);
    if (keyword) return `${category}: ‘${keyword}’ in the title`;
    if (event.category === 'meeting') return `${category}: ${countOf(event.attendees, 'attendee')}`;
    return `${category}: fewer than 2 attendees, and no meeting or focus word in the title`;
}

export const PART_NAMES: Record<Category, string> = {
    meeting: 'Meetings',
    focus: 'Focus',
    admin: 'Admin',
    personal: 'Personal',
    recovery: 'Recovery',
};

const formatWeight = (category: Category): string => String(WEIGHTS[category] / 10).replace('-', '−');

export function describePart(part: ScorePart, formatTime: TimeFormatter): { name: string; detail: string } {
    if ('run' in part) {
        const rule =
            part.points > RUN_POINTS
                ? `${RUN_POINTS} for each 2h of its ${formatDuration(part.meetingMinutes)} of meetings`
                : `${RUN_POINTS} for going over 2h`;
        return { name: 'Long run', detail: `${formatSpan(part.run, formatTime)}, ${rule}` };
    }
    if ('minutes' in part)
        return { name: PART_NAMES[part.kind], detail: `${formatDuration(part.minutes)} × ${formatWeight(part.kind)}` };
    return part.kind === 'cap' ? { name: 'Capped at 100', detail: '' } : { name: 'Never below 0', detail: '' };
}

export function describeCounts({ load, hidden }: DayPlan): string[] {
    const counts = [countOf(load.eventCount, 'event'), `${load.focusMinutes} focus min`];
    return hidden.length > 0 ? [...counts, `${hidden.length} hidden`] : counts;
}

export const describeSkipped = (count: number): string => `Skipped ${countOf(count, 'event')} with unreadable times.`;

/** "Today and tomorrow have", to be followed by "a high load". Null if no day is high. */
export function describeHighDays(days: readonly DayPlan[], today: IsoDate): string | null {
    const names = days.filter(day => day.load.level === 'high').map(day => dayName(day.frame.date, today));
    if (names.length === 0) return null;
    const list = listOf(names).replace(' Tomorrow', ' tomorrow');
    return `${list} ${names.length > 1 ? 'have' : 'has'}`;
}
