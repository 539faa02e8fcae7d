import { markerReader } from '@entities/plan/marker';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { keepIfEqual } from '@shared/lib/collections';
import { messageOf, PlainError } from '@shared/lib/errors';

import { tick, type Agenda } from './agenda';
import { resolveRef, type CalendarRef } from './calendar-ref';
import { selectChosenIds, selectLiveRefs, selectWritable } from './calendar-selectors';
import { followLinks, lookUpLinks } from './follow-links';
import { selectEvents, selectFrames } from './plan-selectors';
import { put, type Saved } from './saved';
import { followHides, lookUpSeries } from './update-selections';

const READ_FAILED = 'Your calendar couldn’t be read.';

/** Keeps the remembered calendars current. One that is missing is kept, since its account may come back. */
function followCalendars(saved: Saved, live: CalendarRef[]): Saved {
    const follow = (ref: CalendarRef): CalendarRef => resolveRef(ref, live) ?? ref;
    const { selectedCalendars = [], defaultWriteCalendar = null } = saved.settings;
    const old = { selectedCalendars, defaultWriteCalendar };
    const next = keepIfEqual(old, {
        selectedCalendars: selectedCalendars.map(follow),
        defaultWriteCalendar: defaultWriteCalendar && follow(defaultWriteCalendar),
    });
    return next === old ? saved : put('settings', next)(saved);
}

async function readEvents(agenda: Agenda, calendars: CalendarSource[]): Promise<void> {
    const state = { ...agenda.store.get(), calendars };
    const [first, , last] = selectFrames(state);
    const window = { start: first.start, end: last.end };
    const chosenIds = selectChosenIds(state);
    const liveIds = calendars.map(({ id }) => id);
    const markerOf = markerReader(Object.values(state.saved.links));

    // A break may sit on any writable calendar, chosen or not. Missing one would invite a duplicate.
    const listed = await agenda.services.calendar.getEvents({
        ...window,
        calendarIds: [...new Set([...chosenIds, ...selectWritable(state).map(({ id }) => id)])],
        keep: row => chosenIds.includes(row.calendarId) || markerOf(row) !== null,
    });
    const linked = await lookUpLinks(agenda, listed, window);
    const rows = [...listed, ...linked.rows];
    const reading = { ...window, calendarIds: chosenIds, rows, readAt: state.now };
    const { events } = selectEvents({ ...state, reading });
    const anchored = await lookUpSeries(agenda, events, liveIds, chosenIds);
    const sighted = anchored.length > 0 ? [...events, ...anchored] : events;
    const liveRefs = selectLiveRefs(state);

    agenda.store.set({ calendars, reading, readError: null });
    const saving = agenda.save(saved =>
        followHides(
            followLinks(followCalendars(saved, liveRefs), rows, linked.deletedRefs, state.now),
            sighted,
            liveIds
        )
    );
    // All of it is worked out again from the calendar at the next read.
    await saving.catch(() => undefined);
}

/** Call inside `calendarTurn`. Rejects, with a message for the user, unless the state now holds a fresh read. */
export async function readCalendar(agenda: Agenda): Promise<void> {
    const { store, services } = agenda;
    tick(agenda);
    try {
        const access = await services.calendar.getAccess();
        store.set(access === 'granted' ? { access } : { access, calendars: null, reading: null, readError: null });
        if (access === 'granted') {
            const calendars = keepIfEqual(store.get().calendars ?? undefined, await services.calendar.getCalendars());
            // The picker needs these even if the events fail, but a good read keeps the calendars that it came with.
            if (!store.get().reading) store.set({ calendars });
            return await readEvents(agenda, calendars);
        }
    } catch (error) {
        const readError = messageOf(error, READ_FAILED);
        store.set({ readError });
        throw new PlainError(readError, { cause: error });
    }
    throw new PlainError('Calendar access is off.');
}

/** Rereads in turn. Calls made while one is waiting share it. A failure shows in the state. */
export function refresh(agenda: Agenda): Promise<void> {
    return (agenda.waitingRefresh ??= agenda.calendarTurn(() => {
        agenda.waitingRefresh = null;
        return readCalendar(agenda).catch(() => undefined);
    }));
}
