import { appFields, bookedRow, eventNamed, hideOf, row, today } from '../support/planner';
import { clockOf, minuteAt } from '../support/times';

const MORNING = row('Call', '09:00-12:00');
const AFTERNOON = row('Call', '13:00-15:30');
const BOOKED = today([MORNING, AFTERNOON]).suggestions.map(bookedRow);

function after(meetings, options) {
    const { stale, suggestions } = today([...meetings, ...BOOKED], options);
    return [
        ...stale.map(({ event, why, change }) => `${clockOf(event.start)} ${why}: ${change}`),
        ...suggestions.map(({ start, moves }) => `${moves ? clockOf(moves.event.start) : 'new'} → ${clockOf(start)}`),
    ];
}

test('with nothing changed, nothing is stale or pending', () => expect(after([MORNING, AFTERNOON])).toEqual([]));

test('a break that a meeting covers is offered as a move', () => {
    expect(after([MORNING, AFTERNOON, row('Call', '16:00-16:30')])).toEqual([
        '16:05 clash: Your 16:00 meeting now covers it',
        '16:05 → 16:30',
    ]);
});

test('the breaks around a meeting that moved are offered as moves', () => {
    expect(after([row('Call', '16:30-19:30'), AFTERNOON])).toEqual([
        '08:50 outdated: Your longest block of meetings no longer starts at 09:00',
        '12:00 outdated: Your work no longer ends at 12:00',
        '08:50 → 16:20',
        '12:00 → 19:30',
    ]);
});

test('a dismissed suggestion still takes its stale break', () => {
    const meetings = [row('Call', '09:00-12:15'), row('Call', '13:00-15:45')];
    const [first, second] = today([...meetings, ...BOOKED]).suggestions;
    expect(today([...meetings, ...BOOKED], { dismissed: [first.id] }).suggestions).toEqual([second]);
    expect(clockOf(second.moves.event.start)).toBe('15:30');
});

test('only breaks still ahead are stale, and none is outdated on a partial read', () => {
    expect(after([], { now: minuteAt('15:30') })).toEqual(['16:05 outdated: The day’s load is no longer high']);
    expect(after([row('Errand', '12:00-12:30')], { isComplete: false })).toEqual([
        '12:00 clash: Your 12:00 event now covers it',
    ]);
});

test('a break added by hand can clash, but is never outdated', () => {
    const own = row('', '12:00-12:05', appFields('breathing_reset'));
    expect(today([own]).stale).toEqual([]);
    expect(today([own, row('Errand', '12:00-12:30')]).stale).toMatchObject([{ why: 'clash' }]);
});

test('a clash with a hidden event doesn’t name it, and ends once the user is free then', () => {
    const rows = [row('', '12:00-12:05', appFields('training')), row('Therapy', '11:45-12:30')];
    const changes = allowBreaks =>
        today(rows, { hides: [hideOf(eventNamed(rows, 'Therapy'), 'one', allowBreaks)] }).stale.map(
            ({ change }) => change
        );
    expect([changes(false), changes(true)]).toEqual([['A hidden event now covers it'], []]);
});
