import type { CachedEntitlement } from '@entities/entitlement/entitlement';
import type { HiddenEvent } from '@entities/plan/hides';
import type { AppEventLink } from '@entities/plan/types';
import type { Minute } from '@shared/lib/time/minutes';

import type { CalendarRef } from './calendar-ref';

interface Settings {
    selectedCalendars: CalendarRef[];
    defaultWriteCalendar: CalendarRef | null;
    remindersOn: boolean;
    onboardingDone: boolean;
}

export interface SessionRun {
    id: string;
    sessionId: string;
    startedAt: Minute;
    completed: boolean;
    secondsDone: number;
}

/** Everything in the database, a table each. Ids, times and hashes only: phones back this file up. */
export interface Saved {
    settings: Partial<Settings>;
    hides: Record<string, HiddenEvent>;
    /** By need id. */
    dismissals: Record<string, { dismissedAt: Minute }>;
    /** By marker ref. */
    links: Record<string, AppEventLink>;
    runs: Record<string, SessionRun>;
    entitlement: { cached?: CachedEntitlement };
}

export const NOTHING_SAVED: Saved = { settings: {}, hides: {}, dismissals: {}, links: {}, runs: {}, entitlement: {} };

/** Released entries never change; a new format is a new entry. */
export const MIGRATIONS: readonly string[] = [
    ['settings', 'hides', 'dismissals', 'links', 'runs', 'entitlement']
        .map(table => `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL)`)
        .join(';\n'),
];

/** A change that adds or replaces records in one table. */
export const put =
    <Name extends keyof Saved>(table: Name, records: Saved[Name]) =>
    (saved: Saved): Saved => ({ ...saved, [table]: { ...saved[table], ...records } });

export const remove =
    (table: 'hides' | 'dismissals' | 'links', ids: readonly string[]) =>
    (saved: Saved): Saved => ({
        ...saved,
        [table]: Object.fromEntries(Object.entries(saved[table]).filter(([id]) => !ids.includes(id))),
    });
