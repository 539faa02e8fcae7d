import * as fc from 'fast-check';

import { threeDays } from '@entities/plan/day-frame';
import { findQuestion } from '@entities/plan/question';
import { uncappedScore } from '@entities/plan/score';
import { SCOPES } from '@entities/plan/selection';
import { USER_CATEGORIES } from '@entities/plan/types';
import { overlaps, toMinute } from '@shared/lib/time/minutes';

import { bookedRow, correctionOf, hideOf, plan, rowAt } from '../support/planner';

const loads = days => days.map(day => day.load);
const suggestionsOf = days => days.flatMap(day => day.suggestions);

// Each of the first four has a clock change within its three days: Santiago's is at midnight, Lord Howe's half an hour.
describe.each([
    ['Europe/Berlin', '2027-10-30T05:00Z'],
    ['America/New_York', '2027-03-13T15:07Z'],
    ['America/Santiago', '2027-09-04T09:00Z'],
    ['Australia/Lord_Howe', '2027-04-02T20:00Z'],
    ['Asia/Kathmandu', '2027-02-09T04:00Z'],
])('in %s', (zone, time) => {
    const now = toMinute(Date.parse(time));
    const [{ start: origin }] = threeDays(now, zone);
    const planOf = (rows, options) => plan(rows, { now, zone, ...options });
    const event = fc
        .tuple(fc.nat(4300), fc.nat(240), fc.constantFrom('Call', 'Focus', 'Lunch'), fc.boolean())
        .map(([from, length, title, repeats]) =>
            rowAt(
                title,
                { start: origin + from, end: origin + from + length },
                repeats && { id: title, seriesId: title }
            )
        );
    const calendar = fc.uniqueArray(fc.noBias(event), { maxLength: 30, size: 'max', selector: row => row.start });
    const always = (name, check) =>
        test(name, () => fc.assert(fc.property(calendar, fc.nat(), check), { seed: 1, numRuns: 60 }));

    always('the score is a whole number from 0 to 100, and its parts add up', rows => {
        for (const { load, breakdown } of planOf(rows)) {
            expect(Number.isInteger(load.score) && load.score >= 0 && load.score <= 100).toBe(true);
            expect(breakdown.reduce((sum, part) => sum + part.points, 0)).toBe(load.score);
        }
    });

    always('order and copies don’t matter', rows => {
        const copies = rows.map(row => ({ ...row, calendarId: 'home', title: ` ${row.title.toUpperCase()}` }));
        const [plain, shuffled] = [planOf(rows), planOf([...rows, ...copies].reverse())];
        expect([loads(shuffled), suggestionsOf(shuffled)]).toEqual([loads(plain), suggestionsOf(plain)]);
    });

    always('at most four suggestions a day, in the future, within 08:00–20:00 and overlapping nothing', rows => {
        const hourOf = minute => new Date(minute * 60_000).toLocaleTimeString('en-GB', { timeZone: zone });
        for (const { suggestions, events } of planOf(rows)) {
            expect(suggestions.length).toBeLessThanOrEqual(4);
            for (const item of suggestions) {
                expect([...events, ...suggestions].filter(other => overlaps(item, other))).toEqual([item]);
                expect([item.start > now, hourOf(item.start) >= '08', hourOf(item.end) <= '20:00:00']).not.toContain(
                    false
                );
            }
        }
    });

    always('accepting or dismissing one suggestion moves no other', rows => {
        const all = suggestionsOf(planOf(rows));
        for (const chosen of all) {
            const others = all.filter(item => item !== chosen);
            expect(suggestionsOf(planOf([...rows, bookedRow(chosen)]))).toEqual(others);
            expect(suggestionsOf(planOf(rows, { dismissed: [chosen.id] }))).toEqual(others);
        }
    });

    always('every event can be hidden at once', rows => {
        const events = [...new Set(planOf(rows).flatMap(day => day.events))];
        // Hides of events long gone, so that the search outgrows its first, short form.
        const past = Array.from({ length: 40 }, (_, start) =>
            hideOf({ ...events[0], start, end: start, copies: [rowAt('Old', { start, end: start })] })
        );
        expect(
            planOf(rows, { hides: [...past, ...events.map(event => hideOf(event))] }).flatMap(day => day.events)
        ).toEqual([]);
    });

    always('accepting all leaves none', rows => {
        expect(suggestionsOf(planOf([...rows, ...suggestionsOf(planOf(rows)).map(bookedRow)]))).toEqual([]);
    });

    always('with any correction the parts add up, and the time stays closed', (rows, pick) => {
        const events = planOf(rows).flatMap(day => day.events);
        fc.pre(events.length > 0);
        const event = events[pick % events.length];
        const category = USER_CATEGORIES[pick % 4];
        const days = planOf(rows, { corrections: [correctionOf(event, category, SCOPES[pick % 3])] });
        for (const { load, breakdown } of days)
            expect(breakdown.reduce((sum, part) => sum + part.points, 0)).toBe(load.score);
        expect(days.flatMap(day => day.events).find(other => other.copies[0] === event.copies[0]).category).toBe(
            category
        );
        expect(days.map(day => [day.freeSlots, day.load.eventCount])).toEqual(
            planOf(rows).map(day => [day.freeSlots, day.load.eventCount])
        );
    });

    always('a question’s figure is what its answer does to that day’s score', rows => {
        const days = planOf(rows);
        const question = findQuestion({ days, now, calendarSettings: new Map(), mayAskAboutTitle: () => true });
        const lunch = days.flatMap(day => day.events).find(({ title }) => title === 'Lunch');
        const answered = planOf(rows, { corrections: lunch ? [correctionOf(lunch, 'personal', 'title')] : [] });
        const moves = days.map((day, index) =>
            day.events.some(({ title, end }) => title === 'Lunch' && end > now)
                ? uncappedScore(answered[index]) - uncappedScore(day)
                : 0
        );
        const largest = Math.max(...moves.map(Math.abs));
        expect(Math.abs(question?.points ?? 0)).toBe(largest >= 5 ? largest : 0);
    });

    always('hiding gives the score without that event, keeps its time closed and touches no other', (rows, pick) => {
        const events = planOf(rows).flatMap(day => day.events);
        fc.pre(events.length > 0);
        const hidden = events[pick % events.length];
        const hide = hideOf(hidden);
        const after = planOf(rows, { hides: [hide] });
        const without = planOf(rows.filter(row => !hidden.copies.includes(row)));
        expect(after.map(day => [day.load, day.events])).toEqual(without.map(day => [day.load, day.events]));
        expect(suggestionsOf(after).filter(item => overlaps(item, hidden))).toEqual([]);
        expect(suggestionsOf(planOf(rows, { hides: [{ ...hide, allowBreaks: true }] }))).toEqual(
            suggestionsOf(without)
        );
    });
});
