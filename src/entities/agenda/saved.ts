import type { AppEventLink } from '@entities/break/link';
import type { CalendarIdentity, ChosenCalendar } from '@entities/calendar/calendar-identity';
import type { CachedEntitlement } from '@entities/entitlement/entitlement';
import type { BreakHours, CategoryChoice, Correction, HiddenEvent } from '@entities/plan/types';
import type { Minute } from '@shared/lib/time/minutes';

export interface CalendarSetting extends CalendarIdentity {
    category: CategoryChoice;
}

interface Settings {
    selectedCalendars: ChosenCalendar[];
    calendarSettings: CalendarSetting[];
    defaultWriteCalendar: CalendarIdentity | null;
    breakHours: BreakHours;
    /** Salts every title hash made on this install. */
    titleSalt: string;
    remindersOn: boolean;
    remindersOffered: boolean;
    onboardingDone: boolean;
}

export interface SessionRun {
    id: string;
    sessionId: string;
    startedAt: Minute;
    completed: boolean;
    secondsDone: number;
}

/** The database's records, a table each. Phones back the file up, so it holds no event's text. */
export interface Saved {
    settings: Partial<Settings>;
    hides: Record<string, HiddenEvent>;
    corrections: Record<string, Correction>;
    /** The titles that have been asked about, by hash. */
    answers: Record<string, { answeredAt: Minute }>;
    /** By need id. */
    dismissals: Record<string, { dismissedAt: Minute }>;
    /** By marker ref. */
    links: Record<string, AppEventLink>;
    runs: Record<string, SessionRun>;
    entitlement: { cached?: CachedEntitlement };
}

export type Change = (saved: Saved) => Saved;

export const NOTHING_SAVED: Saved = {
    settings: {},
    hides: {},
    corrections: {},
    answers: {},
    dismissals: {},
    links: {},
    runs: {},
    entitlement: {},
};

/** A change that adds or replaces records in one table. */
export const put =
    <Name extends keyof Saved>(table: Name, records: Saved[Name]): Change =>
    saved =>
        Object.keys(records).length > 0 ? { ...saved, [table]: { ...saved[table], ...records } } : saved;

export const remove =
    (table: Exclude<keyof Saved, 'settings' | 'entitlement'>, ids: readonly string[]): Change =>
    saved =>
        ids.length > 0
            ? {
                  ...saved,
                  [table]: Object.fromEntries(Object.entries(saved[table]).filter(([id]) => !ids.includes(id))),
              }
            : saved;

/** Several changes as one, written whole or not at all. */
export const together =
    (...changes: Change[]): Change =>
    saved =>
        changes.reduce((next, change) => change(next), saved);

export const byId = <Entry extends { id: string }>(entries: readonly Entry[]): Record<string, Entry> =>
    Object.fromEntries(entries.map(entry => [entry.id, entry]));

export const dismiss = (needIds: readonly string[], dismissedAt: Minute): Change =>
    put('dismissals', Object.fromEntries(needIds.map(id => [id, { dismissedAt }])));
