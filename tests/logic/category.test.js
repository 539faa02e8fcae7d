import { loadTagOf } from '@entities/plan/category';
import { explainCategory } from '@entities/plan/wording';

import { appNotes, row, today } from '../support/planner';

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
    expect(eventOf('↻ Focus break', { attendees: 2, ...appNotes('focus_break') }).category).toBe('recovery');
});

test('the marker survives notes that a server turned into HTML', () => {
    const notes = `<p>${appNotes('training').notes.replace('\n', '<br>')}</p>`;
    expect(eventOf('Pause', { notes }).category).toBe('recovery');
});

test.each([
    ['Call', '09:00-09:59', {}, 'medium'],
    ['Call', '09:00-10:00', {}, 'high'],
    ['Call', '23:45-24:45', {}, 'high'],
    ['Focus', '09:00-09:10', {}, 'high'],
    ['Errand', '09:00-12:00', {}, 'light'],
    ['Pause', '09:00-09:05', appNotes('training'), 'recovery'],
    ['Pause', '09:00-09:05', appNotes('training', 'medium'), 'medium'],
])('%s at %s has the right tag (%#)', (title, range, fields, tag) =>
    expect(loadTagOf(eventOf(title, fields, range))).toBe(tag)
);

test('an event says why it has its category', () => {
    expect(explainCategory(eventOf('Review', { attendees: 3 }))).toBe('Meeting: 3 attendees');
    expect(explainCategory(eventOf('Sales Call'))).toBe('Meeting: ‘call’ in the title');
});
