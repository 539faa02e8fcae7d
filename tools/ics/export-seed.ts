import { readAttendance } from '@shared/lib/calendar/attendance';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { plainEvent } from '@shared/lib/calendar/rows';
import { DAY_MS } from '@shared/lib/time/minutes';

import { seedOf, type Seed } from '../scenario/seed';
import { occurrencesNear, type IcsOccurrence } from './occurrences';
import type { CalendarExport } from './read-export';

/** Repeats are worked out this far ahead, which lets the preview stay open for a few days. */
export const SEEDED_FOR_MS = 7 * DAY_MS;

export interface Viewpoint {
    nowMs: number;
    timeZone: string;
    /** The user's address, which tells their declines from other people's. Without it, a calendar's name may be one. */
    me?: string;
}

function rowOf({ event, id, start, end, slot }: IcsOccurrence, calendarId: string, me: string): CalendarEvent {
    const allDay = event.start.isDate;
    const iso = (time: number): string => new Date(time).toISOString().slice(0, allDay ? 10 : undefined);
    return plainEvent({
        ...readAttendance(event, event.guests, me),
        id: `${calendarId} ${id}`,
        calendarId,
        title: event.title,
        start: iso(start),
        end: iso(end),
        allDay,
        cancelled: event.cancelled,
        free: event.free,
        ...(slot !== null && {
            seriesId: `${calendarId} ${id}`,
            originalStart: iso(slot),
            edited: Boolean(event.replaces),
        }),
    });
}

export const isAddress = (text: string): boolean => /^[^\s@]+@[^\s@]+$/.test(text.trim());

/** A subscriber's phone that holds each export as a calendar. */
export function exportSeed(files: readonly CalendarExport[], { nowMs, timeZone, me }: Viewpoint): Seed {
    const calendars = files.map(({ name }, index) => ({ id: `file-${index + 1}`, title: name }));
    const events = files.flatMap((file, index) => {
        const calendarId = calendars[index]!.id;
        const user = (me || [file, ...files].map(({ name }) => name).find(isAddress) || '').trim().toLowerCase();
        const { occurrences, failed } = occurrencesNear(file.events, {
            start: nowMs - DAY_MS,
            end: nowMs + SEEDED_FOR_MS,
        });
        // A phone reports a bad event as a row with unreadable times, which the planner counts.
        const unreadable = Array.from({ length: file.skipped + failed }, (_, nth) =>
            plainEvent({ id: `${calendarId} unreadable ${nth}`, calendarId, title: '', start: '', end: '' })
        );
        return [...occurrences.map(occurrence => rowOf(occurrence, calendarId, user)), ...unreadable];
    });
    return { ...seedOf({ timeZone, now: new Date(nowMs).toISOString(), calendars, events: [] }), events };
}
