import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import type { IsoDate, Minute, Span } from '@shared/lib/time/minutes';

export const LEVELS = ['light', 'medium', 'high'] as const;
export const LOAD_TAGS = [...LEVELS, 'recovery'] as const;
export const BREAK_TYPES = ['breathing_reset', 'focus_break', 'training'] as const;

export type Level = (typeof LEVELS)[number];
export type LoadTag = (typeof LOAD_TAGS)[number];
export type BreakType = (typeof BREAK_TYPES)[number];
export type Category = 'meeting' | 'focus' | 'admin' | 'recovery';

/** What the app records in the notes of each event that it writes. */
export interface Marker {
    ref: string;
    type: BreakType;
    loadTag: LoadTag;
    sessionId: string | null;
    /** The suggestion that was accepted, if any. */
    needId: string | null;
}

export interface AppEventLink extends Marker, Span {
    calendarEventId: string;
    calendarId: string;
    createdAt: Minute;
}

/** One event as the user thinks of it. An all-day event's span runs between UTC midnights. */
export interface PlanEvent extends Span {
    key: string;
    title: string;
    /** The title as it is compared: trimmed and in lower case. */
    name: string;
    allDay: boolean;
    attendees: number;
    category: Category;
    /** The word in the title that decided the category. */
    keyword: string | null;
    marker: Marker | null;
    /** The calendar rows with this title, start and end. */
    copies: [CalendarEvent, ...CalendarEvent[]];
}

/** One local day, with the clock times that placement needs. */
export interface DayFrame extends Span {
    date: IsoDate;
    breakHours: Span;
    trainingHours: Span;
    trainingTarget: Minute;
}

export interface DayLoad {
    date: IsoDate;
    score: number;
    level: Level;
    eventCount: number;
    meetingMinutes: number;
    focusMinutes: number;
    longestStreakMinutes: number;
}

export type ScorePart = { points: number } & (
    { kind: Category; minutes: number } | { kind: 'run'; run: Span } | { kind: 'cap' | 'floor' }
);

export interface Suggestion extends Span {
    /** Names the need, so it stays the same while the slot moves with the clock. */
    id: string;
    date: IsoDate;
    type: BreakType;
    sessionId: string | null;
    reason: string;
}

/** A need still ahead that has no room. */
export interface ShutOutNeed {
    id: string;
    message: string;
}
