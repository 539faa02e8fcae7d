import type { AgendaState } from '@entities/agenda/agenda';
import { selectCalendars } from '@entities/agenda/calendar-selectors';
import { describeStart } from '@entities/agenda/describe-when';
import { breakName } from '@entities/break/kinds';
import { pushTo } from '@shared/lib/collections';
import { countOf, quote } from '@shared/lib/text';

import { subjectOf, type BreakChange } from './break-change';

const verbOf = ({ before, after }: BreakChange): 'added' | 'moved' | 'removed' =>
    !before ? 'added' : after ? 'moved' : 'removed';

function describeAlike(changes: BreakChange[], state: AgendaState): string {
    const [first] = changes as [BreakChange];
    const subject = subjectOf(first);
    const verb = verbOf(first);
    const calendar = quote(
        selectCalendars(state).find(({ id }) => id === subject.calendarId)?.title ?? 'your calendar'
    );
    if (changes.length > 1)
        return `${countOf(changes.length, 'break')} ${verb}${verb === 'added' ? ` to ${calendar}` : ''}.`;
    const when = describeStart(subject.start, state);
    if (verb === 'added') return `${breakName(subject)} added to ${calendar}, ${when}.`;
    return verb === 'moved'
        ? `${breakName(subject)} moved. It is now ${when}.`
        : `${breakName(subject)} ${when} removed.`;
}

/** A sentence for each kind of change that was made. */
export function describeChanges(changes: readonly BreakChange[], state: AgendaState): string[] {
    const byVerb = new Map<string, BreakChange[]>();
    for (const change of changes) pushTo(byVerb, verbOf(change), change);
    return [...byVerb.values()].map(alike => describeAlike(alike, state));
}
