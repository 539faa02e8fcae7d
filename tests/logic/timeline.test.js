import { timelineRows } from '@widgets/day/timeline-rows';

import { row, today } from '../support/planner';
import { clockOf, minuteAt } from '../support/times';

const timeline = (rows, now) =>
    timelineRows(today(rows, { now: minuteAt(now) }), minuteAt(now), true).map(
        ({ kind, at, gap }) => `${clockOf(at)} ${kind}${gap ? ` to ${clockOf(gap.end)}` : ''}`
    );

test('a gap that holds a suggestion or now reads in order', () => {
    expect(timeline([row('Call', '09:00-12:00')], '08:20')).toEqual([
        '08:00 gap to 08:20',
        '08:20 now',
        '08:20 gap to 08:50',
        '08:50 suggestion',
        '09:00 event',
        '12:00 suggestion',
        '12:05 gap to 20:00',
    ]);
});
