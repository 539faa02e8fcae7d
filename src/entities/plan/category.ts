import type { LoadTag } from '@entities/break/kinds';
import { HOUR, lengthOf } from '@shared/lib/time/minutes';

import { ANY_KEYWORD, FOCUS_WORDS, MEETING_WORDS, NEGATIONS } from './title-words';
import type { Category, PlanEvent } from './types';

const MEETING_ATTENDEES = 2;

const withoutNegations = (normalizedTitle: string): string => normalizedTitle.replace(NEGATIONS, '|');

/** The spec's rules, before the user's own choices. */
export function categorize({ normalizedTitle, attendees, booking }: PlanEvent): Category {
    if (booking) return booking.loadTag === 'recovery' ? 'recovery' : 'admin';
    if (attendees >= MEETING_ATTENDEES) return 'meeting';
    if (!ANY_KEYWORD.test(normalizedTitle)) return 'admin';
    const words = withoutNegations(normalizedTitle);
    if (MEETING_WORDS.test(words)) return 'meeting';
    return FOCUS_WORDS.test(words) ? 'focus' : 'admin';
}

/** The word in the title that decided the automatic category, if one did. */
export function keywordOf({ normalizedTitle, attendees, automaticCategory }: PlanEvent): string | undefined {
    if (attendees >= MEETING_ATTENDEES) return undefined;
    return (automaticCategory === 'meeting' ? MEETING_WORDS : FOCUS_WORDS).exec(withoutNegations(normalizedTitle))?.[0];
}

export function loadTagOf(event: PlanEvent): LoadTag {
    if (event.booking) return event.booking.loadTag;
    if (event.category === 'meeting') return lengthOf(event) >= HOUR ? 'high' : 'medium';
    return event.category === 'focus' ? 'high' : 'light';
}
