import type { Booking } from '@entities/break/booking';
import type { BreakType } from '@entities/break/kinds';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import type { IsoDate, Minute, Span } from '@shared/lib/time/minutes';

export const LEVELS = ['light', 'medium', 'high'] as const;

/** What the user can say that an event counts as, heaviest first. */
export const USER_CATEGORIES = ['meeting', 'focus', 'admin', 'personal'] as const;

export type Level = (typeof LEVELS)[number];

export type UserCategory = (typeof USER_CATEGORIES)[number];
export type Category = UserCategory | 'recovery';
/** `automatic` leaves the category to the next rule. */
export type CategoryChoice = UserCategory | 'automatic';
export type Scope = 'one' | 'series' | 'title';

/** What is remembered of one calendar row in order to find it again. It holds no text. */
export interface EventAnchor extends Span {
    eventId: string;
    calendarId: string;
    seriesId: string | null;
    /** The occurrence's place in its series. */
    slot: Minute;
    allDay: boolean;
    titleHash: string;
    createdAt: string | null;
}

/** The events that the user picked out, remembered in a way that finds them again after edits. */
export interface Selection {
    id: string;
    /** For the title hashes: the install's own. A version 1 hide has none, and uses its id. */
    salt?: string;
    scope: Scope;
    /** One for each calendar that holds a copy. For a title, its last occurrence. */
    anchors: EventAnchor[];
}

export interface HiddenEvent extends Selection {
    /** The user is free then. */
    allowBreaks: boolean;
    hiddenAt: Minute;
}

export interface Correction extends Selection {
    category: CategoryChoice;
    correctedAt: Minute;
}

/** One event as the user thinks of it. An all-day event's span runs between UTC midnights. */
export interface PlanEvent extends Span {
    title: string;
    /** Trimmed and in lower case, as titles are compared. */
    normalizedTitle: string;
    allDay: boolean;
    attendees: number;
    /** The category by the spec's rules alone. */
    automaticCategory: Category;
    category: Category;
    /** The narrowest correction that reaches the event. */
    correction: Correction | null;
    /** The calendar whose setting decided the category. */
    settingCalendarId: string | null;
    /** Empty for a visible event. */
    hides: readonly HiddenEvent[];
    booking: Booking | null;
    /** The calendar rows with this title, start and end. */
    copies: [CalendarEvent, ...CalendarEvent[]];
}

/** Minutes after local midnight. */
export interface BreakHours {
    from: number;
    to: number;
}

/** One local day, with the clock times that placement needs. */
export interface DayFrame extends Span {
    date: IsoDate;
    noon: Minute;
    breakHours: Span;
    training: Span & { target: Minute; inAfternoon: boolean };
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
    { kind: Category; minutes: number } | { kind: 'run'; run: Span; meetingMinutes: number } | { kind: 'cap' | 'floor' }
);

/** A booked break that the day has moved away from. */
export interface StaleBreak {
    event: PlanEvent;
    why: 'clash' | 'outdated';
    /** What changed, as a sentence. */
    change: string;
}

export interface Suggestion extends Span {
    /** Names the need, so it stays the same while the slot moves with the clock. */
    id: string;
    date: IsoDate;
    type: BreakType;
    sessionId: string | null;
    reason: string;
    /** The break that accepting moves here, instead of adding one. */
    moves: StaleBreak | null;
}

/** Why a need still ahead has no suggestion. */
export interface RoomNote {
    id: string;
    type: BreakType;
    cause: 'events' | 'hidden' | 'write-calendar' | 'hours' | 'breaks' | 'dismissed' | 'limit' | 'overnight';
    message: string;
    /** Where it could still be added by hand. */
    slot: Span | null;
}
