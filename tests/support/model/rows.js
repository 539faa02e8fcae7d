import { calendarApp } from '../device';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Each title, with its category by the spec. */
export const TITLES = { Call: 'meeting', 'Deep work': 'focus', Lunch: 'admin', Sync: 'meeting' };

export const pick = (list, number) => list[number % list.length];
export const ownRows = () => calendarApp.rows.filter(row => !row.writtenByApp && !row.isColleagues);
export const isRow = (copy, row) => copy.id === row.id && Date.parse(copy.start) === row.start;
export const isDeclined = row => row.guests[0]?.status === 'declined';

/** Whether the row is on a calendar that is chosen, and on the phone just now. */
export const isReadable = (world, { calendarId }) =>
    calendarId === calendarApp.work.id ||
    (calendarId === world.home.id && world.isHomeChosen && calendarApp.calendars.includes(world.home));
