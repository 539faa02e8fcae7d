import { loadTagOf } from '@entities/plan/category';
import { explainCategory } from '@entities/plan/wording';

import { appFields, row, today } from '../support/planner';

const eventOf = (title, fields, range = '09:00-09:30') => today([row(title, range, fields)]).events[0];

const TITLES = {
    meeting: [
        'Team meeting',
        'TEAMMEETING',
        'Call',
        'Sales calls',
        'Calling Oslo',
        'Synced',
        'syncup',
        'team_sync',
        '1:1',
        'Weekly 1:1!',
        'Focus sync',
        'No meetings except this call',
        '1:1: Sam',
        'Sam:1:1',
        'Catch up on call with Sam',
    ],
    focus: [
        'Focus',
        'Focused time',
        'Deep  work',
        'Write',
        'writeup',
        'Focus - no meetings',
        'Meeting-free focus',
        'No-call focus',
        'Deep-work block',
        'Meetingfreier Focus-Tag',
    ],
    admin: [
        'Recall',
        'Async',
        'Callum',
        '11:15 train',
        '1:15',
        'Rewrite',
        'Refocus',
        'On-call',
        'on call',
        'No meeting day',
        'Keine Meetings',
        'keine-Calls',
        'Meetingfrei',
        '1:1:30',
        '21:1',
        'On call without backup',
        'Calló',
        '',
        '↻ Pause',
        'cwp1/a/training/recovery//',
    ],
};

test.each(Object.entries(TITLES).flatMap(([category, titles]) => titles.map(title => [title, category])))(
    '“%s” is %s',
    (title, category) => expect(eventOf(title).category).toBe(category)
);

test('two attendees make a meeting, and the app’s marker outranks everything', () => {
    expect(eventOf('Focus', { attendees: 1 }).category).toBe('focus');
    expect(eventOf('Focus', { attendees: 2 }).category).toBe('meeting');
    expect(eventOf('↻ Focus break', { attendees: 2, ...appFields('focus_break') }).category).toBe('recovery');
});

test('the marker survives notes that a server turned into HTML', () => {
    const notes = `<p>${appFields('training').notes.replace('\n', '<br>')}</p>`;
    expect(eventOf('↻ Pause', { notes }).category).toBe('recovery');
});

test.each([
    ['Call', '09:00-09:59', {}, 'medium'],
    ['Call', '09:00-10:00', {}, 'high'],
    ['Call', '23:45-24:45', {}, 'high'],
    ['Focus', '09:00-09:10', {}, 'high'],
    ['Errand', '09:00-12:00', {}, 'light'],
    ['Pause', '09:00-09:05', appFields('training'), 'recovery'],
    ['Pause', '09:00-09:05', appFields('training', { loadTag: 'medium' }), 'medium'],
])('%s at %s has the right tag (%#)', (title, range, fields, tag) =>
    expect(loadTagOf(eventOf(title, fields, range))).toBe(tag)
);

test('an event says why it has its category', () => {
    expect(explainCategory(eventOf('Review', { attendees: 3 }))).toBe('Meeting: 3 attendees');
    expect(explainCategory(eventOf('Sales Call'))).toBe('Meeting: ‘call’ in the title');
});

test.each([
    '[CANCELLED] Call',
    '(canceled) Call',
    'Canceled event: Call',
    'Abgesagt: Call',
    'Annulé : Call',
    'ANNULÉE - Call',
    'Cancelada – Call',
    'Annullato: Call',
    'Geannuleerd: Call',
    'キャンセル済み：Call',
    '已取消: Call',
])('“%s” is cancelled', title => expect(eventOf(title)).toBeUndefined());

test.each(['Cancelled orders review', 'Cancelled-orders review', 'Review [cancelled]', '[Cancelled orders] review'])(
    '“%s” is live',
    title => expect(eventOf(title).title).toBe(title)
);

test('a marker without its symbol makes no break', () => {
    expect(eventOf('', { ...appFields('training'), title: 'Client meeting' })).toMatchObject({
        category: 'meeting',
        booking: null,
    });
});

test('a decline covers copies on other calendars, unless its own calendar holds a live one too', () => {
    const rows = [row('Call', '09:00-10:00', { declined: true }), row('Call', '09:00-10:00', { calendarId: 'team' })];
    expect(today(rows).load.eventCount).toBe(0);
    expect(today([...rows, row('Call', '09:00-10:00')]).load.eventCount).toBe(1);
});
