import { HOUR, lengthOf } from '@shared/lib/time/minutes';

import type { LoadTag, PlanEvent } from './types';

// Unlike \b, these edges keep accented words whole ("Calló") and split on underscores ("team_sync").
const WORD_START = '(?<![a-z0-9\u00c0-\u024f])';
const WORD_END = '(?![a-z0-9\u00c0-\u024f])';
const JOIN = '[\\s\u2010\u2011-]+';
const word = (pattern: string): string => `${WORD_START}(?:${pattern})${WORD_END}`;

const NEGATIONS = new RegExp(word(`no${JOIN}(?:meeting|call)s?|meeting${JOIN}free|on${JOIN}call`), 'g');
const MEETING_WORDS = new RegExp(`meeting|${word('(?:call|sync)(?:s|ing|ed)?|syncup')}|(?<![\\d:])1:1(?![\\d:])`);
const FOCUS_WORDS = new RegExp(`${WORD_START}focus|${word('deep\\s+work|write(?:s|up)?')}`);

const MEETING_ATTENDEES = 2;

export function categorize({ name, attendees, marker }: PlanEvent): Pick<PlanEvent, 'category' | 'keyword'> {
    if (marker) return { category: marker.loadTag === 'recovery' ? 'recovery' : 'admin', keyword: null };
    if (attendees >= MEETING_ATTENDEES) return { category: 'meeting', keyword: null };
    const words = name.replace(NEGATIONS, '|');
    const meeting = MEETING_WORDS.exec(words);
    if (meeting) return { category: 'meeting', keyword: meeting[0] };
    const focus = FOCUS_WORDS.exec(words);
    return focus ? { category: 'focus', keyword: focus[0] } : { category: 'admin', keyword: null };
}

export function loadTagOf(event: PlanEvent): LoadTag {
    if (event.marker) return event.marker.loadTag;
    if (event.category === 'meeting') return lengthOf(event) >= HOUR ? 'high' : 'medium';
    return event.category === 'focus' ? 'high' : 'light';
}
