import type { LoadTag } from '@entities/break/kinds';
import { HOUR, lengthOf } from '@shared/lib/time/minutes';

import { ANY_KEYWORD, FOCUS_WORDS, MEETING_WORDS, NEGATIONS } from './title-words';
import type { Category, PlanEvent } from './types';

const MEETING_ATTENDEES = 2;

type Verdict = Pick<PlanEvent, 'category' | 'keyword'>;

const withoutKeyword = (category: Category): Verdict => ({ category, keyword: null });

/** The spec's rules, before the user's own choices. */
export function categorize({ normalizedTitle, attendees, booking }: PlanEvent): Verdict {
    if (booking) return withoutKeyword(booking.loadTag === 'recovery' ? 'recovery' : 'admin');
    if (attendees >= MEETING_ATTENDEES) return withoutKeyword('meeting');
    if (!ANY_KEYWORD.test(normalizedTitle)) return withoutKeyword('admin');
    const words = normalizedTitle.replace(NEGATIONS, '|');
    const meeting = MEETING_WORDS.exec(words);
    if (meeting) return { category: 'meeting', keyword: meeting[0] };
    const focus = FOCUS_WORDS.exec(words);
    return focus ? { category: 'focus', keyword: focus[0] } : withoutKeyword('admin');
}

export function loadTagOf(event: PlanEvent): LoadTag {
    if (event.booking) return event.booking.loadTag;
    if (event.category === 'meeting') return lengthOf(event) >= HOUR ? 'high' : 'medium';
    return event.category === 'focus' ? 'high' : 'light';
}
