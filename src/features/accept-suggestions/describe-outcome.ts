import type { AgendaState } from '@entities/agenda/agenda';
import { describeStart } from '@entities/agenda/describe-when';
import { BREAKS } from '@entities/break/kinds';
import type { Suggestion } from '@entities/plan/types';
import { WRITE_UNANSWERED } from '@features/book-break/write-break';
import { messageOf } from '@shared/lib/errors';
import { countOf } from '@shared/lib/text';

import type { AcceptOutcome } from './accept';

/** More than this are counted rather than named, so that the toast fits a small screen. */
const MOST_NAMED = 2;

export const describeSuggestion = (item: Suggestion, state: AgendaState): string =>
    `${BREAKS[item.type].name} ${describeStart(item.start, state)}`;

const verbFor = (items: Suggestion[]): string =>
    [...new Set(items.map(({ moves }) => (moves ? 'moved' : 'added')))].sort().join(' or ');

function describeFailed({ failed, error }: AcceptOutcome, state: AgendaState): string[] {
    if (failed.length === 0) return [];
    const cause = messageOf(error, '');
    // Such a write may still land, so it isn't called failed.
    if (cause === WRITE_UNANSWERED) return [cause];
    const names =
        failed.length > MOST_NAMED
            ? countOf(failed.length, 'break')
            : failed.map(item => describeSuggestion(item, state)).join(', ');
    return [`Couldn’t be ${verbFor(failed)}, and still pending: ${names}. ${cause}`.trim()];
}

function describeOvertaken({ overtaken }: AcceptOutcome, state: AgendaState): string[] {
    if (overtaken.length > MOST_NAMED)
        return [
            `${overtaken.length} breaks weren’t ${verbFor(overtaken.map(({ shown }) => shown))}: their times no longer fit your day.`,
        ];
    return overtaken.map(({ shown, replacement }) => {
        const cause = shown.start <= state.now ? 'that time has passed' : 'your calendar has changed';
        const next = replacement ? ` It now fits ${describeStart(replacement.start, state)}.` : '';
        return `${describeSuggestion(shown, state)} wasn’t ${shown.moves ? 'booked' : 'added'}: ${cause}.${next}`;
    });
}

/** Sentences on the suggestions that weren't written. */
export const describeProblems = (outcome: AcceptOutcome, state: AgendaState): string[] => [
    ...describeFailed(outcome, state),
    ...describeOvertaken(outcome, state),
];
