import type { DayPlan } from '@entities/plan/plan';
import { freeGaps } from '@entities/plan/spans';
import type { Level } from '@entities/plan/types';
import { DAY, HOUR, utcMidnight } from '@shared/lib/time/minutes';

import content from './insights.json';

type DayShape = 'long-run' | 'no-lunch-gap' | 'late-finish' | 'fragmented' | 'much-focus' | 'clear-day';

export interface Insight {
    id: string;
    title: string;
    summary: string;
    sourceBook: string;
    author: string;
    chapter: string;
    loadLevels: Level[];
    tags: DayShape[];
}

export const INSIGHTS = content.insights as Insight[];

/** The most telling first. */
export function shapesOf({ load, runs, covers, frame }: DayPlan): DayShape[] {
    const hour = (hourOfDay: number): number => frame.noon + (hourOfDay - 12) * HOUR;
    const shapes: [DayShape, boolean][] = [
        ['long-run', load.longestStreakMinutes > 2 * HOUR],
        ['no-lunch-gap', freeGaps(covers.work, { start: hour(11.5), end: hour(14) }, 30).length === 0],
        ['late-finish', runs.some(run => run.end > hour(19))],
        ['fragmented', runs.length >= 5],
        ['much-focus', load.focusMinutes >= 2 * HOUR],
        ['clear-day', load.score < 20],
    ];
    return shapes.filter(([, applies]) => applies).map(([shape]) => shape);
}

/** A card for the day's level and its most telling shape. Equally good cards take turns by date. */
export function insightFor(day: DayPlan): Insight {
    const ofLevel = INSIGHTS.filter(insight => insight.loadLevels.includes(day.load.level));
    const fitting =
        shapesOf(day)
            .map(shape => ofLevel.filter(insight => insight.tags.includes(shape)))
            .find(cards => cards.length > 0) ?? ofLevel;
    return fitting[(utcMidnight(day.frame.date) / DAY) % fitting.length]!;
}
