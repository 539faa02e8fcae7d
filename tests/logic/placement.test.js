import { appNotes, row, today } from '../support/planner';
import { clockOf, minuteAt } from '../support/times';

const rows = (title, ...ranges) => ranges.map(range => row(title, range));

function placed(events, now = '07:00') {
    const { suggestions, shutOut } = today(events, { now: minuteAt(now) });
    return [
        ...suggestions.map(({ start, type, reason }) => `${clockOf(start)} ${type}: ${reason}`),
        ...shutOut.map(({ message }) => message),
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
    expect(placed(events)).toContain('No free 10 minutes before your 08:00 meetings');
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
    ]);
});

test('a break meets its need until something is booked over it', () => {
    const events = [row('Focus', '09:00-11:00'), row('↻ Reset', '11:00-11:05', appNotes('breathing_reset'))];
    expect(placed(events)).toEqual([]);
    expect(placed([...events, row('Focus', '11:00-11:30')])).toEqual([
        '11:30 breathing_reset: after 2h 30m of focus work',
    ]);
});
