import { selectFormatTime } from '@entities/agenda/plan-selectors';
import { BREAKS } from '@entities/break/kinds';
import { TAG_SYMBOLS } from '@entities/break/marker';
import { loadTagOf } from '@entities/plan/category';
import type { DayPlan } from '@entities/plan/plan';
import type { StaleBreak } from '@entities/plan/types';
import {
    describeCounts,
    describePart,
    describeSkipped,
    explainCategory,
    formatPoints,
    formatSpan,
    titleOf,
} from '@entities/plan/wording';
import { describeQuestion } from '@features/answer-question/answer';
import { shorten } from '@shared/lib/text';
import { formatDate, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, toDate } from '@shared/lib/time/minutes';

import type { LoadedFile } from './load-file';
import type { SeedPlan } from './plan-seed';

const idOf = ({ event }: StaleBreak): string => event.copies[0].id;

export function jsonReport({ note }: LoadedFile, { days, question, skipped }: SeedPlan): string {
    return JSON.stringify({
        days: days.map(day => day.load),
        suggestions: days
            .flatMap(day => day.suggestions)
            .map(({ start, end, moves, ...suggestion }) => ({
                ...suggestion,
                start: toDate(start),
                durationMin: lengthOf({ start, end }),
                status: 'pending',
                moves: moves && idOf(moves),
            })),
        stale: days.flatMap(day => day.stale.map(stale => ({ date: day.load.date, id: idOf(stale), why: stale.why }))),
        question: question && {
            ...(question.kind === 'title' ? { title: question.event.title } : { calendarId: question.calendarId }),
            date: question.date,
            points: question.points,
        },
        noRoom: days.flatMap(day => day.roomNotes.map(({ message }) => ({ date: day.load.date, message }))),
        skipped,
        note,
    });
}

/** A title's control characters would be commands to a terminal. */
export const forTerminal = (text: string): string => text.replace(/\p{Cc}/gu, ' ').replace(/[\u2068\u2069]/g, '');

const printable = (text: string): string => shorten(forTerminal(text), 60);

function dayLines(day: DayPlan, formatTime: TimeFormatter): string[] {
    const { date, score, level } = day.load;
    return [
        '',
        `${formatDate(date)}  ${TAG_SYMBOLS[level]} ${level} ${score}  (${describeCounts(day).join(', ')})`,
        ...day.breakdown.map(part => {
            const { name, detail } = describePart(part, formatTime);
            return `  ${formatPoints(part.points).padStart(11)}  ${name} ${detail}`.trimEnd();
        }),
        ...day.dayLong.map(event => `  ${'all day'.padEnd(11)}  ${printable(titleOf(event))}`),
        ...day.events.map(
            event =>
                `  ${formatSpan(event, formatTime).padEnd(11)}  ${TAG_SYMBOLS[loadTagOf(event)]} ${printable(titleOf(event))}  (${explainCategory(event)})`
        ),
        ...day.suggestions.map(
            item =>
                `  ${formatSpan(item, formatTime)}  Suggested: ${BREAKS[item.type].name}, ${item.reason}${item.moves ? ` (moves the one at ${formatTime(item.moves.event.start)})` : ''}`
        ),
        ...day.stale.map(({ event, change }) => `  ${formatSpan(event, formatTime)}  Stale: ${change}`),
        ...day.roomNotes.map(({ message }) => `  ${message}`),
    ];
}

export function textReport({ name, note }: LoadedFile, { days, question, skipped, state }: SeedPlan): string {
    return [
        `${printable(name)} (${state.timeZone})`,
        ...(skipped > 0 ? [describeSkipped(skipped)] : []),
        ...days.flatMap(day => dayLines(day, selectFormatTime(state))),
        ...(question ? ['', forTerminal(Object.values(describeQuestion(question, state)).join(' '))] : []),
        ...(note ? ['', note] : []),
        '',
    ].join('\n');
}
