import { loadTagOf } from '@entities/plan/category';
import { TAG_SYMBOLS } from '@entities/plan/marker';
import { BREAKS } from '@entities/plan/needs';
import type { DayPlan } from '@entities/plan/plan';
import {
    describeCounts,
    describePart,
    describeSkipped,
    explainCategory,
    formatPoints,
    formatSpan,
    titleOf,
} from '@entities/plan/wording';
import { shorten } from '@shared/lib/text';
import { formatDate, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, toDate } from '@shared/lib/time/minutes';

import type { ScenarioPlan } from './plan-scenario';

export function jsonReport({ days, skipped }: ScenarioPlan): string {
    return JSON.stringify({
        days: days.map(day => day.load),
        suggestions: days
            .flatMap(day => day.suggestions)
            .map(({ start, end, ...suggestion }) => ({
                ...suggestion,
                start: toDate(start),
                durationMin: lengthOf({ start, end }),
                status: 'pending',
            })),
        noRoom: days.flatMap(day => day.shutOut.map(({ message }) => ({ date: day.load.date, message }))),
        skipped,
    });
}

/** A title's control characters would be commands to a terminal. */
const printable = (text: string): string => shorten(text.replace(/\p{Cc}/gu, ' '), 60);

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
            item => `  ${formatSpan(item, formatTime)}  Suggested: ${BREAKS[item.type].name}, ${item.reason}`
        ),
        ...day.shutOut.map(({ message }) => `  ${message}`),
    ];
}

export function textReport(heading: string, { days, skipped, formatTime }: ScenarioPlan): string {
    const warning = skipped > 0 ? [describeSkipped(skipped)] : [];
    return [printable(heading), ...warning, ...days.flatMap(day => dayLines(day, formatTime)), ''].join('\n');
}
