import * as fc from 'fast-check';

import { selectDays, selectSuggestions } from '@entities/agenda/plan-selectors';
import { threeDays } from '@entities/plan/day-frame';
import { prepareEvents } from '@entities/plan/events';
import { planDays } from '@entities/plan/plan';
import { acceptSuggestions } from '@features/accept-suggestions/accept';
import { hideEvent } from '@features/hide-event/hide';
import { overlaps, toDate, toMinute } from '@shared/lib/time/minutes';

import { call, createPhone } from '../support/phone';

const today = agenda => selectDays(agenda.store.get())[0];
const acceptAll = agenda => acceptSuggestions(agenda, selectSuggestions(agenda.store.get()));

test.each([
    ['Europe/Berlin', '2027-10-30T05:00Z'],
    ['America/Santiago', '2027-09-04T09:00Z'],
    ['Asia/Kathmandu', '2027-02-09T04:00Z'],
])('scores and suggestions keep their rules in %s', (zone, time) => {
    const now = toMinute(Date.parse(time));
    const frames = threeDays(now, zone);
    const plan = rows =>
        planDays({ ...prepareEvents(rows), hides: [], dismissed: new Set(), frames, now, formatTime: String });
    const event = fc
        .tuple(fc.nat(4300), fc.nat(300), fc.constantFrom('Call', 'Focus', 'Lunch'))
        .map(([from, length, title]) => {
            const start = frames[0].start + from;
            return {
                ...call(`${from}`, 0, 0),
                title,
                start: toDate(start).toISOString(),
                end: toDate(start + length).toISOString(),
            };
        });
    const property = fc.property(fc.array(event, { maxLength: 40, size: 'max' }), rows => {
        const days = plan(rows);
        expect(plan([...rows, ...rows].reverse()).map(day => day.load)).toEqual(days.map(day => day.load));
        for (const { load, breakdown, suggestions, events, frame } of days) {
            expect(Number.isInteger(load.score) && load.score >= 0 && load.score <= 100).toBe(true);
            expect(breakdown.reduce((sum, part) => sum + part.points, 0)).toBe(load.score);
            expect(suggestions.length).toBeLessThanOrEqual(4);
            for (const item of suggestions) {
                expect([...events, ...suggestions].filter(other => overlaps(item, other))).toEqual([item]);
                expect(
                    item.start > now && item.start >= frame.breakHours.start && item.end <= frame.breakHours.end
                ).toBe(true);
            }
        }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
    'each break lands once after a double tap, a restart and failing write %i',
    async failAt => {
        const own = call('a', 9, 15);
        const phone = await createPhone([own]);
        const first = await phone.launch();
        phone.faults.failAt = failAt;
        await Promise.all([acceptAll(first), acceptAll(first)]);
        const second = await phone.launch();
        await acceptAll(second);
        const [untouched, ...breaks] = phone.calendar.get().events;
        expect(untouched).toEqual(call('a', 9, 15));
        expect(breaks.map(({ title }) => title).sort()).toEqual([
            '↻ Box breathing',
            '↻ Breathing reset',
            '↻ Focus break',
        ]);
        expect(Object.keys(second.store.get().saved.links)).toHaveLength(3);
    }
);

test.each([
    ['a rename', { title: 'Client call' }, 0],
    ['a move', call('a', 13, 16), 0],
    ['a resync', { id: 'new' }, 0],
    ['a stranger with the same id', { ...call('a', 13, 16), title: 'Sync' }, 45],
])('a hide gives the right score after a restart and %s', async (_, edit, score) => {
    const phone = await createPhone([call('a', 9, 12)]);
    const agenda = await phone.launch();
    const { message, saving } = hideEvent(agenda, today(agenda).events[0], 'one', '2027-02-09');
    await saving;
    expect(message).toBe('Hidden. Score 45 → 0.');
    expect(phone.calendar.get().events).toEqual([call('a', 9, 12)]);
    phone.calendar.set({ events: [{ ...call('a', 9, 12), ...edit }] });
    expect(today(await phone.launch()).load.score).toBe(score);
});
