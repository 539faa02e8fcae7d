import { bookingReader } from '@entities/break/booking';
import { notesFor, TAG_SYMBOLS } from '@entities/break/marker';
import { threeDays } from '@entities/plan/day-frame';
import { prepareEvents } from '@entities/plan/events';
import { planDays } from '@entities/plan/plan';
import { selectionOf } from '@entities/plan/selection';
import { applyChoices } from '@entities/plan/user-choices';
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

/** The fields that make a row one of the app's breaks. */
export const appFields = (type, { loadTag = 'recovery', needId = null } = {}) => ({
    title: `${TAG_SYMBOLS[loadTag]} Break`,
    notes: notesFor({ ref: `ref-${++lastId}`, type, loadTag, sessionId: null, needId }),
});

/** The row that accepting this suggestion writes. */
export const bookedRow = ({ type, id, start, end }) => rowAt('', { start, end }, appFields(type, { needId: id }));

export const hideOf = (event, scope = 'one', allowBreaks = false) => ({
    ...selectionOf(event, scope, `hide-${++lastId}`, 'salt'),
    allowBreaks,
});

export const correctionOf = (event, category, scope = 'one') => ({
    ...selectionOf(event, scope, `correction-${++lastId}`, 'salt'),
    category,
    correctedAt: 0,
});

/** Every calendar is chosen, except `unchosen`. */
export function plan(rows, options = {}) {
    const {
        now = minuteAt('07:00'),
        zone = 'Europe/London',
        hours,
        hides = [],
        corrections = [],
        dismissed = [],
        isComplete = true,
    } = options;
    const { events, blocked } = prepareEvents(rows, {
        bookingOf: bookingReader({}, [], 'work'),
        isChosen: id => id !== 'unchosen',
    });
    return planDays({
        events: applyChoices(events, { hides, corrections, calendarSettings: new Map(options.calendarSettings) }),
        blocked,
        dismissed: new Set(dismissed),
        isComplete,
        frames: threeDays(now, zone, hours),
        now,
        formatTime: timeFormatter(zone, true),
    });
}

export const today = (rows, options) => plan(rows, options)[0];

export const eventNamed = (rows, title) =>
    plan(rows)
        .flatMap(day => day.events)
        .find(event => event.title === title);
