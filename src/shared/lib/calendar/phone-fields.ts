import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type { Event as LegacyEvent } from 'expo-calendar/legacy';

import { addDays, DAY_MS, toMinute, utcDate } from '../time/minutes';
import { localDate } from '../time/zone';
import type { CalendarEvent, CalendarSource } from './calendar';

type NativeDate = string | Date | null | undefined;

/** Android formats dates in the phone's own digits. Each of these scripts' zeros sits at a code point ending in 0 or 6. */
const DIGITS_FROM_0 = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59\u0f20-\u0f29\u1040-\u1049]/g;
const DIGITS_FROM_6 = /[\u0966-\u096f\u09e6-\u09ef]/g;

function isoText(value: NativeDate): string {
    if (value instanceof Date) return value.toJSON() ?? '';
    return (value ?? '')
        .replace(DIGITS_FROM_0, digit => String(digit.charCodeAt(0) % 16))
        .replace(DIGITS_FROM_6, digit => String((digit.charCodeAt(0) % 16) - 6));
}

/** Android bounds an all-day event with UTC midnights; iOS with local days that end at 23:59:59. */
function allDayDate(text: string, edge: 'start' | 'end', timeZone: string): string {
    const milliseconds = Date.parse(text);
    if (Number.isNaN(milliseconds)) return text;
    if (milliseconds % DAY_MS === 0) return utcDate(toMinute(milliseconds));
    return edge === 'start'
        ? localDate(toMinute(milliseconds), timeZone)
        : addDays(localDate(toMinute(milliseconds - 1), timeZone), 1);
}

const STAMP_LAG_MS = 1000;

/** iOS reports a missing creation or modification date as the current time, which would differ at every read. */
function stampOf(value: NativeDate): string | null {
    const text = isoText(value);
    return Math.abs(Date.now() - Date.parse(text)) > STAMP_LAG_MS ? text : null;
}

/** Results are live native objects whose fields can be null, so each is copied once, with a default. */
export function copyEvent(native: ExpoCalendarEvent | LegacyEvent, timeZone: string): CalendarEvent {
    const { id, allDay, originalId, originalStartDate } = native;
    const time = (value: NativeDate, edge: 'start' | 'end'): string =>
        allDay ? allDayDate(isoText(value), edge, timeZone) : isoText(value);
    const edited = Boolean(originalId || native.isDetached);
    const repeats = edited || Boolean(native.recurrenceRule);
    return {
        id,
        calendarId: native.calendarId,
        title: native.title ?? '',
        notes: native.notes ?? '',
        start: time(native.startDate, 'start'),
        end: time(native.endDate, 'end'),
        allDay: Boolean(allDay),
        attendees: 0,
        declined: false,
        attendanceUnknown: false,
        free: native.availability === 'free',
        cancelled: /^cancell?ed$/.test(native.status),
        seriesId: repeats ? (originalId ?? id) : null,
        edited,
        originalStart: repeats && originalStartDate ? time(originalStartDate, 'start') : null,
        createdAt: stampOf(native.creationDate),
        modifiedAt: stampOf(native.lastModifiedDate),
    };
}

export function copyCalendar(native: ExpoCalendar, defaultId: string | null): CalendarSource {
    const problem = native.isVisible === false ? 'hidden' : native.isSynced === false ? 'unsynced' : null;
    return {
        id: native.id,
        title: native.title || 'Untitled calendar',
        source: native.source?.name || 'This phone',
        color: native.color ?? null,
        allowsWrite: native.allowsModifications && problem === null,
        isPrimary: native.isPrimary === true || native.id === defaultId,
        problem,
    };
}

/** In Turkish, Android reports a daily series with no rule. Its id at several starts still gives it away. */
export function markUnruledSeries(rows: CalendarEvent[]): void {
    const firstStarts = new Map<string, string>();
    const repeated = new Set<string>();
    for (const { id, start } of rows) {
        if ((firstStarts.get(id) ?? start) === start) firstStarts.set(id, start);
        else repeated.add(id);
    }
    for (const row of rows) if (repeated.has(row.id)) row.seriesId ??= row.id;
}
