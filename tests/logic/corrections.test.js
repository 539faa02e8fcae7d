import { findQuestion } from '@entities/plan/question';

import { appFields, correctionOf, eventNamed, hideOf, plan, row, today } from '../support/planner';
import { minuteAt } from '../support/times';

const categories = (rows, options) => plan(rows, options).flatMap(day => day.events.map(({ category }) => category));

test('the narrowest correction wins: one, then repeats, then title, then calendar', () => {
    const series = { id: 'series', seriesId: 'series' };
    const rows = [
        row('Slot', '09:00-10:00', series),
        row('Slot', '09:00-10:00', { day: 1, ...series }),
        row('slot ', '09:00-10:00', { day: 2 }),
        row('Other', '11:00-12:00', { day: 2 }),
    ];
    const first = eventNamed(rows, 'Slot');
    const corrections = [
        correctionOf(first, 'meeting'),
        correctionOf(first, 'focus', 'series'),
        correctionOf(first, 'admin', 'title'),
    ];
    for (const order of [corrections, [...corrections].reverse()])
        expect(categories(rows, { corrections: order, calendarSettings: [['work', 'personal']] })).toEqual([
            'meeting',
            'focus',
            'admin',
            'personal',
        ]);
});

test('a meeting mirrored on a personal calendar is still a meeting', () => {
    const rows = [
        row('Call', '09:00-10:00', { calendarId: 'home' }),
        row('Call', '09:00-10:00'),
        row('Call', '11:00-12:00', { calendarId: 'home' }),
    ];
    expect(categories(rows, { calendarSettings: [['home', 'personal']] })).toEqual(['meeting', 'personal']);
});

test('no correction reaches a break', () => {
    const rows = [row('', '09:00-09:05', appFields('training'))];
    const corrections = [correctionOf(today(rows).events[0], 'meeting')];
    expect(categories(rows, { corrections, calendarSettings: [['work', 'focus']] })).toEqual(['recovery']);
});

describe('the question', () => {
    function asked(rows, options = {}) {
        const { now = minuteAt('07:00'), calendarSettings } = options;
        const question = findQuestion({
            days: plan(rows, options),
            now,
            calendarSettings: new Map(calendarSettings),
            mayAskAboutTitle: () => true,
        });
        return (
            question &&
            [question.calendarId ?? question.event.title, question.points, ...(question.answers ?? [])].join(' ')
        );
    }
    const clients = (count, fields) =>
        Array.from({ length: count }, (_, i) => row(`Client ${i}`, `${9 + i}:00-${9 + i}:50`, fields));

    test.each([
        [
            'time off',
            [row('Call', '10:00-12:00'), row('Lunch', '12:00-13:00'), row('Call', '13:00-15:00')],
            'Lunch -35 personal label work',
        ],
        ['a place of work', [row('Home office', '08:00-18:00', { free: true })], 'Home office -65 label personal work'],
        [
            'a long free invitation',
            [row('Sam away', '08:00-12:00', { free: true, attendees: 5 })],
            'Sam away -70 personal label work',
        ],
        ['a calendar of admin events', clients(8), 'work 34'],
        [
            'the larger move',
            [row('Gym', '08:00-09:00'), row('Dinner', '18:00-20:00')],
            'Dinner -10 personal label work',
        ],
        [
            'the earlier of equal moves',
            [row('Gym', '18:00-19:00'), row('Yoga', '08:00-09:00')],
            'Yoga -5 personal label work',
        ],
        ['a title before a calendar', [...clients(8), row('Gym', '07:30-08:30')], 'Gym -5 personal label work'],
    ])('is about %s', (_, rows, question) => expect(asked(rows)).toBe(question));

    test.each([
        ['a move under 5 points', [row('Lunch', '12:00-12:45')]],
        [
            'a title that is also a meeting',
            [row('Lunch', '12:00-14:00'), row('Lunch', '12:00-14:00', { day: 1, attendees: 2 })],
        ],
        ['a word inside another', [row('Snapshot', '09:00-12:00')]],
        ['an event that has ended', [row('Lunch', '12:00-14:00')], { now: minuteAt('14:00') }],
        ['three admin events', clients(3)],
        ['a calendar left as it is', clients(8), { calendarSettings: [['work', 'automatic']] }],
    ])('is not raised by %s', (_, rows, options = {}) => expect(asked(rows, options)).toBeNull());

    test('is not raised by an event that is hidden or corrected', () => {
        const rows = [row('Lunch', '12:00-14:00')];
        const lunch = eventNamed(rows, 'Lunch');
        expect([
            asked(rows, { hides: [hideOf(lunch)] }),
            asked(rows, { corrections: [correctionOf(lunch, 'admin')] }),
        ]).toEqual([null, null]);
    });
});
