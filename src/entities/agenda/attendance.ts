import type { Attendance, CalendarEvent, CalendarService } from '@shared/lib/calendar/calendar';
import { TimeoutError } from '@shared/lib/deadline';
import { logFailure } from '@shared/lib/log';

interface Remembered {
    /** Changes when the event does. */
    fingerprint: string;
    /** Null until the phone has answered once. */
    attendance: Attendance | null;
    /** To be asked again by the next reread. */
    due: boolean;
}

/** What was last known of each event's guests, by calendar. Asking costs a native call, so it is kept between reads. */
export type AttendanceMemory = Map<string, Map<string, Remembered>>;

/** Whether to ask again about an event that hasn't changed. Consulted before each call, so a write can stop the rest. */
export type Recheck = (row: CalendarEvent, known: Pick<Remembered, 'attendance' | 'due'>) => boolean;

/** A series is asked about once. On iOS an edited occurrence shares its id, but has guests of its own. */
const memoryKey = ({ id, edited, originalStart }: CalendarEvent): string => (edited ? `${id} ${originalStart}` : id);

const fingerprintOf = (row: CalendarEvent): string =>
    [row.title, row.modifiedAt, row.free, ...(row.seriesId === null || row.edited ? [row.start, row.end] : [])].join(
        '\n'
    );

export function markAllDue(memory: AttendanceMemory): void {
    for (const calendar of memory.values()) for (const known of calendar.values()) known.due = true;
}

/** Fills in the rows' attendance. Where the phone fails to answer, what was last known stands. */
export async function withAttendance(
    rows: readonly CalendarEvent[],
    { memory, calendar }: { memory: AttendanceMemory; calendar: CalendarService },
    recheck: Recheck
): Promise<CalendarEvent[]> {
    let timedOut = false;
    async function learn(row: CalendarEvent): Promise<Remembered> {
        const fingerprint = fingerprintOf(row);
        const known = memory.get(row.calendarId)?.get(memoryKey(row));
        if (known?.fingerprint === fingerprint && !recheck(row, known)) return known;
        try {
            if (!timedOut) return { fingerprint, attendance: await calendar.getAttendance(row), due: false };
        } catch (error) {
            logFailure('Reading attendees')(error);
            timedOut = error instanceof TimeoutError;
        }
        return { fingerprint, attendance: known?.attendance ?? null, due: true };
    }

    const learned: AttendanceMemory = new Map();
    const filled: CalendarEvent[] = [];
    for (const row of rows) {
        if (!row.attendanceUnknown) {
            filled.push(row);
            continue;
        }
        const ofCalendar = learned.get(row.calendarId) ?? new Map<string, Remembered>();
        const known = ofCalendar.get(memoryKey(row)) ?? (await learn(row));
        learned.set(row.calendarId, ofCalendar.set(memoryKey(row), known));
        filled.push(known.attendance ? { ...row, ...known.attendance, attendanceUnknown: false } : row);
    }
    // A calendar that is missing for a read keeps its memory.
    for (const [calendarId, ofCalendar] of learned) memory.set(calendarId, ofCalendar);
    return filled;
}
