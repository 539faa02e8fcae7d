import type { CalendarAccess, CalendarEvent, CalendarSource } from '@shared/lib/calendar/calendar';
import { openDatabase } from '@shared/lib/database/database';
import { createWriteQueue, type Save } from '@shared/lib/database/write-queue';
import { createQueue, type Queue } from '@shared/lib/queue';
import type { Services } from '@shared/lib/services';
import { createStore, type Store } from '@shared/lib/store';
import type { Clock } from '@shared/lib/time/clock';
import { toMinute, type Minute, type Span } from '@shared/lib/time/minutes';

import { MIGRATIONS, NOTHING_SAVED, type Saved } from './saved';

/** The last good read. It lives in memory only. */
export interface Reading extends Span {
    /** The calendars read in full. From the others, `rows` holds only the app's own events. */
    calendarIds: string[];
    rows: CalendarEvent[];
    readAt: Minute;
}

export interface AgendaState {
    now: Minute;
    timeZone: string;
    uses24Hour: boolean;
    saved: Saved;
    /** Null until first asked. */
    access: CalendarAccess | null;
    calendars: CalendarSource[] | null;
    reading: Reading | null;
    /** Why the latest read failed. */
    readError: string | null;
}

/** The running app's state, and the means to change it. It knows nothing of React. */
export interface Agenda {
    services: Services;
    store: Store<AgendaState>;
    save: Save<Saved>;
    /** Calendar reads and writes take turns, so an old read can't replace a newer one or race a write. */
    calendarTurn: Queue;
    storeTurn: Queue;
    reminderTurn: Queue;
    waitingRefresh: Promise<void> | null;
    /** Lookups outside the three days that needn't be repeated until the next launch. */
    settledLookups: Set<string>;
}

const momentOf = (clock: Clock): Pick<AgendaState, 'now' | 'timeZone' | 'uses24Hour'> => ({
    now: toMinute(clock.now()),
    timeZone: clock.timeZone(),
    uses24Hour: clock.uses24Hour(),
});

/** Rereads the clock, the zone and the 12- or 24-hour setting, and returns the time. */
export function tick({ store, services }: Agenda): Minute {
    store.set(momentOf(services.clock));
    return store.get().now;
}

export async function openAgenda(services: Services): Promise<Agenda> {
    const database = await openDatabase(services.databaseFile, MIGRATIONS, NOTHING_SAVED);
    const store = createStore<AgendaState>({
        ...momentOf(services.clock),
        saved: database.contents,
        access: null,
        calendars: null,
        reading: null,
        readError: null,
    });
    return {
        services,
        store,
        save: createWriteQueue(database, saved => store.set({ saved })),
        calendarTurn: createQueue(),
        storeTurn: createQueue(),
        reminderTurn: createQueue(),
        waitingRefresh: null,
        settledLookups: new Set(),
    };
}
