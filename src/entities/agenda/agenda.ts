import type { Marker } from '@entities/break/marker';
import type { CalendarAccess, CalendarEvent, CalendarSource } from '@shared/lib/calendar/calendar';
import { createWriteQueue, type Save } from '@shared/lib/database/write-queue';
import { createQueue, type Queue } from '@shared/lib/queue';
import type { Services } from '@shared/lib/services';
import { createStore, type Store } from '@shared/lib/store';
import type { Clock } from '@shared/lib/time/clock';
import { toMinute, type Minute, type Span } from '@shared/lib/time/minutes';

import type { AttendanceMemory } from './attendance';
import type { Saved } from './saved';
import { openSaved } from './stored-format';

/** The last good read. It lives in memory only. */
export interface Reading extends Span {
    /** The calendars whose events were asked for. From any other, `rows` holds only the user's breaks. */
    calendarIds: string[];
    /** Their rows are from an earlier read, if there was one. */
    failedCalendarIds: string[];
    rows: CalendarEvent[];
}

export interface AgendaState {
    now: Minute;
    timeZone: string;
    uses24Hour: boolean;
    saved: Saved;
    /** The tables of the stored records that couldn't be used at this launch, one entry for each record. */
    setAside: (keyof Saved)[];
    /** Null until first asked. */
    access: CalendarAccess | null;
    calendars: CalendarSource[] | null;
    reading: Reading | null;
    readAt: Minute;
    /** Why the latest read failed. */
    readError: string | null;
    /** A read has been under way for long enough to show it. */
    isReadSlow: boolean;
    /** Why some reminder isn't set. */
    reminderProblem: string | null;
    /** Null until first asked. */
    canNotify: boolean | null;
    /** Why the store won't answer, where going online wouldn't help. */
    billingObstacle: string | null;
    billingAnswerCount: number;
}

/** A break whose write reported failure or never answered, and so may yet turn up. */
export interface UnconfirmedWrite {
    marker: Marker;
    calendarId: string;
    /** It may still be under way. */
    timedOut: boolean;
    /** How often it was written again after that. */
    spareCopies: number;
}

/** The running app's state, and the means to change it. It knows nothing of React. */
export interface Agenda {
    services: Services;
    store: Store<AgendaState>;
    save: Save<Saved>;
    /** Calendar reads and writes take turns, so an old read can't replace a newer one or race a write. */
    calendarQueue: Queue;
    billingQueue: Queue;
    reminderQueue: Queue;
    waitingRefresh: Promise<void> | null;
    /** A reread cuts itself short while this is above zero. */
    waitingWrites: number;
    attendance: AttendanceMemory;
    /** The next reread asks again about every event's attendees. */
    recheckEveryone: boolean;
    /** By marker ref. */
    unconfirmedWrites: Map<string, UnconfirmedWrite>;
    /** Lookups outside the three days that needn't be repeated until the next launch. */
    settledLookups: Set<string>;
}

type Moment = Pick<AgendaState, 'now' | 'timeZone' | 'uses24Hour'>;

const momentOf = (clock: Clock): Moment => ({
    now: toMinute(clock.now()),
    timeZone: clock.timeZone(),
    uses24Hour: clock.uses24Hour(),
});

/** Rereads the clock, the zone and the 12- or 24-hour setting, and returns the time. */
export function readClock({ store, services }: Agenda): Minute {
    store.set(momentOf(services.clock));
    return store.get().now;
}

/** The state before the calendar has been read. */
export const initialState = (moment: Moment, saved: Saved): AgendaState => ({
    ...moment,
    saved,
    setAside: [],
    access: null,
    calendars: null,
    reading: null,
    readAt: moment.now,
    readError: null,
    isReadSlow: false,
    reminderProblem: null,
    canNotify: null,
    billingObstacle: null,
    billingAnswerCount: 0,
});

export async function openAgenda(services: Services): Promise<Agenda> {
    const moment = momentOf(services.clock);
    const database = await openSaved(services.databaseFile, moment.now);
    const store = createStore({ ...initialState(moment, database.contents), setAside: database.setAside });
    return {
        services,
        store,
        save: createWriteQueue(database, saved => store.set({ saved })),
        calendarQueue: createQueue(),
        billingQueue: createQueue(),
        reminderQueue: createQueue(),
        waitingRefresh: null,
        waitingWrites: 0,
        attendance: new Map(),
        recheckEveryone: false,
        unconfirmedWrites: new Map(),
        settledLookups: new Set(),
    };
}
