import { z } from 'zod';

import { BREAKS } from '@entities/break/kinds';
import { insightFor, shapesOf } from '@entities/insight/insights';
import insights from '@entities/insight/insights.json';
import { LEVELS } from '@entities/plan/types';
import { positionAt } from '@entities/training/playback';
import { findSession, SESSION_CATEGORIES, SESSIONS, totalSeconds } from '@entities/training/sessions';
import sessions from '@entities/training/sessions.json';

import { row, today } from '../support/planner';

const text = z.string().min(1);
const count = z.int().positive();
const uniqueIds = list => new Set(list.map(({ id }) => id)).size === list.length;

test('the sessions are well formed', () => {
    const phase = z.strictObject({ label: text, seconds: count, motion: z.enum(['grow', 'still', 'shrink']) });
    const session = z.strictObject({
        // The marker in an event's notes can hold only these characters.
        id: z.string().regex(/^[\w-]+$/),
        name: text,
        category: z.enum(SESSION_CATEGORIES),
        durationMin: count,
        purpose: text,
        description: text,
        phases: z.array(phase).min(1),
        cycles: count,
        isFree: z.boolean(),
    });
    const file = z.strictObject({ version: count, sessions: z.array(session).refine(uniqueIds) });
    expect(file.safeParse(sessions).error).toBeUndefined();
    expect(new Set(SESSIONS.map(({ category }) => category))).toEqual(new Set(SESSION_CATEGORIES));
});

test('box breathing and four cycles of 4-7-8 are the free ones', () => {
    const free = SESSIONS.filter(({ isFree }) => isFree);
    expect(free.map(({ phases }) => phases.map(({ seconds }) => seconds).join('-'))).toEqual(['4-4-4-4', '4-7-8']);
    expect(free[1].cycles).toBe(4);
});

test.each(SESSIONS)('$name fits its minutes and ends on a whole cycle', session => {
    const total = totalSeconds(session);
    expect(Math.ceil(total / 60)).toBe(session.durationMin);
    expect(positionAt(session, total - 1)).toMatchObject({
        phase: session.phases.at(-1),
        phaseSecondsLeft: 1,
        cycle: session.cycles,
    });
    expect(positionAt(session, total)).toBeNull();
});

test('a suggested break names a session that fits it', () => {
    for (const { sessionId, minutes } of [BREAKS.breathing_reset, BREAKS.training])
        expect(findSession(sessionId).durationMin).toBeLessThanOrEqual(minutes);
});

test('the insights are well formed', () => {
    const insight = z.strictObject({
        id: text,
        title: text,
        summary: text,
        sourceBook: text,
        author: text,
        chapter: text,
        loadLevels: z.array(z.enum(LEVELS)).min(1),
        tags: z.array(z.enum(['long-run', 'no-lunch-gap', 'late-finish', 'fragmented', 'much-focus', 'clear-day'])),
    });
    const file = z.strictObject({ version: count, insights: z.array(insight).refine(uniqueIds) });
    expect(file.safeParse(insights).error).toBeUndefined();
});

test('nothing makes a medical claim', () => {
    expect(JSON.stringify([sessions, insights])).not.toMatch(
        /\b(cures?|heals?|therapy|anxiety|depression|insomnia|blood pressure)\b/i
    );
});

test.each([
    ['light', 'clear-day', []],
    ['medium', 'long-run', [row('Call', '09:00-12:00')]],
    ['high', 'long-run', [row('Call', '09:00-15:00')]],
])('a %s day gets a card for its level and its shape, %s', (level, shape, rows) => {
    const { loadLevels, tags } = insightFor(today(rows));
    expect(loadLevels).toContain(level);
    expect(tags).toContain(shape);
});

describe.each([undefined, { from: 13 * 60, to: 23 * 60 }])('with break hours of %j, a day’s shape', hours => {
    test.each([
        ['long-run', ['09:00-11:01'], ['09:00-11:00']],
        ['no-lunch-gap', ['11:30-12:30', '12:59-14:00'], ['11:30-12:30', '13:00-14:00']],
        ['late-finish', ['18:00-19:01'], ['18:00-19:00']],
        [
            'fragmented',
            ['09:00-09:10', '10:00-10:10', '11:00-11:10', '15:00-15:10', '16:00-16:10'],
            ['09:00-09:10', '10:00-10:10', '11:00-11:10', '15:00-15:10'],
        ],
        ['much-focus', ['09:00-10:00', '15:00-16:00'], ['09:00-10:59']],
        ['clear-day', ['09:00-10:00'], ['09:00-10:30', '15:00-16:00']],
    ])('is %s only past its threshold', (shape, fits, fallsShort) => {
        const shapes = ranges =>
            shapesOf(
                today(
                    ranges.map(range => row('Focus', range)),
                    { hours }
                )
            );
        expect(shapes(fits)).toContain(shape);
        expect(shapes(fallsShort)).not.toContain(shape);
    });
});
