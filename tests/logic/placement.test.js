import { appFields, correctionOf, eventNamed, hideOf, plan, row, today } from '../support/planner';
import { clockOf, minuteAt } from '../support/times';

const rows = (title, ...ranges) => ranges.map(range => row(title, range));

function placed(events, now = '07:00', options = {}) {
    const { suggestions, roomNotes } = today(events, { now: minuteAt(now), ...options });
    return [
        ...suggestions.map(({ start, type, reason }) => `${clockOf(start)} ${type}: ${reason}`),
        ...roomNotes.map(({ message }) => message),
    ];
}

test('a run needs a reset only past 90 minutes', () => {
    expect(placed(rows('Call', '09:00-10:30'))).toEqual([]);
    expect(placed(rows('Call', '09:00-10:31'))).toEqual(['10:31 breathing_reset: after 1h 31m of meetings']);
});

test.each([
    [rows('Call', '09:00-10:00', '10:00-11:00'), 'after 2h of back-to-back meetings'],
    [rows('Focus', '09:00-11:00'), 'after 2h of focus work'],
    [rows('Errand', '09:00-11:00'), 'after 2h without a break'],
    [[row('Call', '09:00-10:00'), row('Errand', '10:00-11:00')], 'after 2h of back-to-back events'],
])('a reason says only what is true (%#)', (events, reason) =>
    expect(placed(events)).toEqual([`11:00 breathing_reset: ${reason}`])
);

test('a high day gets a focus break, a reset and a training clear of the others', () => {
    expect(placed(rows('Call', '11:00-15:50'))).toEqual([
        '10:50 focus_break: before your 11:00 meeting',
        '15:50 breathing_reset: after 4h 50m of meetings',
        '16:25 training: late afternoon on a high-load day',
    ]);
});

test('a focus break far from its block says so', () => {
    expect(placed([row('Errand', '09:00-10:00'), row('Call', '10:00-13:00')])[0]).toBe(
        '08:50 focus_break: last free gap before your 10:00 meeting'
    );
});

test('a need with no room is said plainly, until its moment passes', () => {
    const events = rows('Call', '08:00-09:30', '09:30-11:00');
    expect(placed(events)).toContain('Your break hours leave no room for a focus break before your 08:00 meetings.');
    expect(placed(events, '08:30')).toEqual(['11:00 breathing_reset: after 3h of back-to-back meetings']);
});

test('a reset waits for the next 5-minute mark, and lapses 90 minutes after its run', () => {
    const events = rows('Focus', '09:00-11:00');
    expect(placed(events, '12:20')).toEqual(['12:25 breathing_reset: after 2h of focus work']);
    expect(placed(events, '12:25')).toEqual([]);
});

test('over the limit of four, the resets after the longest runs are kept', () => {
    const events = rows('Call', '08:30-10:05', '10:30-12:30', '13:00-14:40', '17:00-18:50');
    expect(placed(events).map(line => line.split(': ')[0])).toEqual([
        '10:20 focus_break',
        '12:30 breathing_reset',
        '16:00 training',
        '18:50 breathing_reset',
        'The limit of four breaks a day leaves out a reset soon after 10:05.',
        'The limit of four breaks a day leaves out a reset soon after 14:40.',
    ]);
});

test('a break meets its need until something is booked over it', () => {
    const events = [row('Focus', '09:00-11:00'), row('↻ Reset', '11:00-11:05', appFields('breathing_reset'))];
    expect(placed(events)).toEqual([]);
    expect(placed([...events, row('Focus', '11:00-11:30')])).toEqual([
        '11:30 breathing_reset: after 2h 30m of focus work',
    ]);
});

test('breaks that meet no need use none of the limit', () => {
    const work = rows('Call', '09:00-12:00', '13:00-15:30');
    const late = ['20:10-20:15', '20:30-20:35', '21:00-21:05', '21:30-21:35'].map(range =>
        row('', range, appFields('breathing_reset'))
    );
    expect(placed([...work, ...late])).toEqual(placed(work));
    expect(placed(work)).toHaveLength(4);
});

test('a break tagged light earns no reset of its own, and joins no run', () => {
    const light = range => row('', range, appFields('focus_break', { loadTag: 'light' }));
    expect(placed([row('Focus', '09:00-10:00'), light('10:00-11:00')])).toEqual([]);
});

test.each([
    ['11:09-11:19', 0],
    ['10:30-11:10', 0],
    ['11:10-12:00', 1],
    ['11:00-11:09', 1],
])('personal time at %s after a run to 11:00 leaves %i resets', (range, count) => {
    const events = [row('Focus', '09:00-11:00'), row('Walk', range)];
    expect(
        placed(events, '07:00', { corrections: [correctionOf(eventNamed(events, 'Walk'), 'personal')] })
    ).toHaveLength(count);
});

test.each([
    [8, 17.5, '16:00 training: late afternoon on a high-load day'],
    [17, 23, '17:00 training: late afternoon on a high-load day'],
    [6, 15, '13:00 training: late in your break hours on a high-load day'],
    [20, 22, '21:00 training: late in your break hours on a high-load day'],
])('with break hours of %d to %d, the training keeps within them', (from, to, training) => {
    const options = { hours: { from: from * 60, to: to * 60 } };
    const events = rows('Call', '01:00-06:00');
    expect(placed(events, '00:00', options)).toContain(training);
    expect(today(events, options).load).toEqual(today(events).load);
});

describe('a note on room gives the true cause', () => {
    const notes = (events, options, day = 0) =>
        plan(events, options)[day].roomNotes.map(({ cause, message }) => `${cause}: ${message}`);

    test('the break hours', () => {
        expect(notes(rows('Focus', '17:30-20:00'))).toEqual([
            'hours: Your break hours leave no room for a reset soon after 20:00.',
        ]);
    });

    test('a hidden event, which it doesn’t name', () => {
        const events = [row('Focus', '10:00-12:00'), row('Partner away', '12:00-18:00')];
        expect(notes(events, { hides: [hideOf(eventNamed(events, 'Partner away'))] })).toEqual([
            'hidden: A hidden event takes the room for a reset soon after 12:00.',
        ]);
    });

    test('the write calendar', () => {
        expect(notes([row('Focus', '10:00-12:00'), row('Away', '12:00-18:00', { calendarId: 'unchosen' })])).toEqual([
            'write-calendar: An event on your write calendar takes the room for a reset soon after 12:00.',
        ]);
    });

    test('events', () => {
        expect(notes(rows('Call', '14:30-19:00'))).toEqual([
            'events: Your events leave no room for a training between 15:00 and 18:30. Shorten or move one to make some.',
        ]);
    });

    test('another break, or a dismissed one', () => {
        const events = rows('Call', '08:00-10:00', '10:10-14:00');
        expect(notes(events)).toEqual([
            'breaks: Another break takes the room for a focus break before your 10:10 meeting. Move it to make some.',
        ]);
        const { roomNotes } = today(events, { dismissed: [today(events).suggestions[0].id] });
        expect(roomNotes).toMatchObject([
            { cause: 'dismissed', slot: { start: minuteAt('10:00'), end: minuteAt('10:10') } },
        ]);
    });

    test('work that runs across midnight, by the time that it began', () => {
        const events = rows('Call', '21:00-28:00');
        expect(notes(events)).toContain(
            'overnight: Your work from 21:00 fills the rest of the day, so no reset fits after it.'
        );
        expect(notes(events, {}, 1)).toContain(
            'overnight: The day opens with your 21:00 meeting, so no focus break fits first.'
        );
        expect([...notes(events), ...notes(events, {}, 1)].join()).not.toContain('00:00');
    });
});
