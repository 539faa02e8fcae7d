import { coverOf } from '@entities/plan/spans';
import { describePart } from '@entities/plan/wording';

import { appFields, correctionOf, eventNamed, plan, row, rowAt, today } from '../support/planner';
import { clockOf } from '../support/times';

const calls = (...ranges) => ranges.map(range => row('Call', range));

test.each([
    ['an empty day', [], 0],
    ['exactly two hours, which is no long run', calls('09:00-11:00'), 20],
    ['a minute more', calls('09:00-11:01'), 35],
    ['a 9-minute gap, which joins a run', calls('09:00-10:00', '10:09-11:09'), 35],
    ['a 10-minute gap, which ends one', calls('09:00-10:00', '10:10-11:10'), 20],
    ['three hours of meetings', calls('09:00-12:00'), 45],
    ['four hours of meetings, which earn run points twice', calls('09:00-13:00'), 70],
    ['six hours of meetings', calls('09:00-15:00'), 100],
    ['six hours of focus, which earn them once', [row('Focus', '09:00-15:00')], 63],
    [
        'overlaps, where the heaviest counts',
        [row('Call', '09:00-10:00'), row('Focus', '09:00-10:30'), row('Errand', '09:00-11:00')],
        17,
    ],
    ['a half, which rounds up', calls('09:00-09:03'), 1],
    ['a break', [...calls('09:00-10:00'), row('Pause', '11:00-12:00', appFields('training'))], 5],
    ['a break alone', [row('Pause', '11:00-12:00', appFields('training'))], 0],
    [
        'a break, which joins no run',
        [...calls('09:00-10:00', '10:10-11:10'), row('Pause', '10:00-10:10', appFields('training'))],
        19,
    ],
    ['a 23-hour event', calls('00:30-23:30'), 0],
    ['a reminder of no length', calls('09:00-09:00'), 0],
])('scores %s', (_, rows, score) => expect(today(rows).load.score).toBe(score));

test.each([
    [39, 'light', '09:00-11:24'],
    [40, 'medium', '09:00-11:30'],
    [69, 'medium', '09:00-12:54', '14:00-15:30'],
    [70, 'high', '09:00-13:00'],
])('%i is %s', (score, level, ...ranges) => expect(today(calls(...ranges)).load).toMatchObject({ score, level }));

test('the breakdown shows the cap', () => {
    expect(today(calls('09:00-15:00')).breakdown).toMatchObject([
        { kind: 'meeting', minutes: 360, points: 60 },
        { kind: 'run', points: 45 },
        { kind: 'cap', points: -5 },
    ]);
});

test('seconds round outward', () => {
    const times = { start: '2027-02-09T09:00:59.000Z', end: '2027-02-09T09:29:01.000Z' };
    expect(today([row('Call', '09:00-10:00', times)]).load.meetingMinutes).toBe(30);
});

test('an event across midnight is split between its days', () => {
    expect(plan(calls('23:00-24:30')).map(({ load }) => load.meetingMinutes)).toEqual([60, 30, 0]);
});

test.each([
    ['2027-03-28', '00:00+01:00', '04:00+02:00', 180],
    ['2027-10-31', '00:00+02:00', '04:00+01:00', 300],
])('midnight to 04:00 on %s in Berlin is measured in elapsed minutes', (date, from, to, minutes) => {
    const [start, end] = [from, to].map(time => Date.parse(`${date}T${time}`) / 60_000);
    const { load } = today([rowAt('Call', { start, end })], { now: start, zone: 'Europe/Berlin' });
    expect(load).toMatchObject({ date, meetingMinutes: minutes });
});

test('each part says how it comes about', () => {
    const rows = [...calls('08:00-14:00'), row('Errand', '15:00-17:30'), row('Lunch', '14:00-15:00')];
    const { breakdown } = today(rows, { corrections: [correctionOf(eventNamed(rows, 'Lunch'), 'personal')] });
    const lines = breakdown.map(part => [...Object.values(describePart(part, clockOf)), part.points].join(' | '));
    expect(lines).toEqual([
        'Meetings | 6h × 1 | 60',
        'Admin | 2h 30m × 0.5 | 13',
        'Personal | 1h × 0 | 0',
        'Long run | 08:00–14:00, 15 for each 2h of its 6h of meetings | 45',
        'Long run | 15:00–17:30, 15 for going over 2h | 15',
        'Capped at 100 |  | -33',
    ]);
});

test('events are ordered and their copies merged, however early another began', () => {
    const rows = [
        ...calls('11:00-14:00', '09:00-12:00', '09:00-11:30', '09:00-12:00'),
        rowAt('Term', { start: 0, end: 40_000_000 }),
    ];
    for (const some of [rows, rows.slice(0, -1)])
        expect(today(some).events.map(({ end }) => clockOf(end))).toEqual(['11:30', '12:00', '14:00']);
});

test('a cover takes in every span, however long the stretch', () => {
    const spans = [0, 5000, 100_000].map(start => ({ start, end: start + 70_000 * Number(start > 5000) + 10 }));
    expect(coverOf(spans, { start: 0, end: 200_000 })).toEqual(spans);
});
