import { threeDays } from '@entities/plan/day-frame';
import { prepareEvents } from '@entities/plan/events';
import { notesFor } from '@entities/plan/marker';
import { planDays } from '@entities/plan/plan';
import { rowFor } from '@shared/lib/calendar/rows';
import { timeFormatter } from '@shared/lib/time/format';

import { during, minuteAt } from './times';

let lastId = 0;

export const rowAt = (title, { start, end }, fields) => ({
    ...rowFor(`${++lastId}`, { calendarId: 'work', title, notes: '', start, end }),
    ...fields,
});

export function row(title, range, { day, ...fields } = {}) {
    const { start, end } = during(range, day);
    return rowAt(title, { start: start / 60_000, end: end / 60_000 }, fields);
}

export const appNotes = (type, loadTag = 'recovery') => ({
    notes: notesFor({ ref: `ref-${++lastId}`, type, loadTag, sessionId: null, needId: null }),
});

export function plan(rows, { now = minuteAt('07:00'), zone = 'Europe/London', hides = [], dismissed = [] } = {}) {
    const frames = threeDays(now, zone);
    const formatTime = timeFormatter(zone, true);
    return planDays({ ...prepareEvents(rows), hides, dismissed: new Set(dismissed), frames, now, formatTime });
}

export const today = (rows, options) => plan(rows, options)[0];
