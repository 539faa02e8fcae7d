import { markerReader } from '@entities/break/marker';
import type { CalendarSource, Listing } from '@shared/lib/calendar/calendar';
import { keepIfEqual } from '@shared/lib/collections';
import { TimeoutError } from '@shared/lib/deadline';
import { messageOf, UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import { watchFor } from '@shared/lib/store';
import { quote } from '@shared/lib/text';
import type { Span } from '@shared/lib/time/minutes';

import { readClock, type Agenda, type AgendaState } from './agenda';
import { withAttendance, type Recheck } from './attendance';
import {
    selectCalendars,
    selectChosenIds,
    selectLinkCalendarId,
    selectLiveIdentities,
    selectWriteCalendar,
} from './calendar-selectors';
import { selectEvents, selectFrames } from './plan-selectors';
import { together } from './saved';
import { forgetDeleted, lookUpLinks, updateLinks } from './update-links';
import { updateRememberedCalendars } from './update-remembered-calendars';
import { lookUpSeries, updateSelections } from './update-selections';
import { withoutDoubles } from './without-doubles';

const SLOW_READ_MS = 500;
const READ_FAILED = 'Your calendar couldn’t be read.';

/** Lists the chosen calendars and the write calendar, and from any other only the breaks booked there from this phone. */
async function listRows(
    agenda: Agenda,
    state: AgendaState,
    window: Span,
    recheck: Recheck
): Promise<Listing & { readIds: string[]; listedIds: string[] }> {
    const { calendar } = agenda.services;
    const { links } = state.saved;
    const readIds = [...new Set([...selectChosenIds(state), selectWriteCalendar(state)?.id ?? []].flat())];
    const bookedOn = [
        ...Object.values(links).flatMap(
            link => (link.bookedHere && link.end > window.start && selectLinkCalendarId(state, link)) || []
        ),
        ...[...agenda.unconfirmedWrites.values()].map(({ calendarId }) => calendarId),
    ];
    const calendarIds = [...new Set([...readIds, ...bookedOn])];
    const markerOf = markerReader(Object.values(links));
    const isBookedHere = (ref = ''): boolean => links[ref]?.bookedHere === true || agenda.unconfirmedWrites.has(ref);

    const { rows, failedCalendarIds } = await calendar.getEvents({
        ...window,
        calendarIds,
        keep: row => readIds.includes(row.calendarId) || isBookedHere(markerOf(row)?.ref),
        isOwnBreak: row => markerOf(row) !== null,
    });
    // Guests don't change a break's category, so they aren't fetched.
    const asked = (await withoutDoubles(agenda, rows)).map(row =>
        row.attendanceUnknown && markerOf(row) ? { ...row, attendanceUnknown: false } : row
    );
    const isSound = ({ id, problem }: CalendarSource): boolean =>
        calendarIds.includes(id) && problem === null && !failedCalendarIds.includes(id);
    return {
        rows: await withAttendance(asked, { memory: agenda.attendance, calendar }, recheck),
        failedCalendarIds,
        readIds,
        listedIds: selectCalendars(state)
            .filter(isSound)
            .map(({ id }) => id),
    };
}

async function readEvents(agenda: Agenda, calendars: CalendarSource[], recheck: Recheck): Promise<void> {
    const before = { ...agenda.store.get(), calendars };
    const [first, , last] = selectFrames(before);
    const window = { start: first.start, end: last.end };
    const { rows: listed, failedCalendarIds, readIds, listedIds } = await listRows(agenda, before, window, recheck);
    const chosenIds = selectChosenIds(before);
    if (chosenIds.length > 0 && chosenIds.every(id => failedCalendarIds.includes(id)))
        throw new Error('Every chosen calendar failed');

    const linked = await lookUpLinks(agenda, before, { ...window, rows: listed, calendarIds: listedIds });
    const lastKnown = before.reading?.rows.filter(row => failedCalendarIds.includes(row.calendarId)) ?? [];
    const rows = [...listed, ...linked.rows, ...lastKnown];
    const reading = keepIfEqual(before.reading ?? undefined, {
        ...window,
        calendarIds: readIds,
        failedCalendarIds,
        rows,
    });
    const state = { ...agenda.store.get(), calendars, reading };
    const anchored = await lookUpSeries(agenda, state);

    const forget = forgetDeleted(state, linked.gone);
    const { events } = selectEvents(state);
    agenda.store.set({ calendars, reading, readAt: before.now, readError: null });
    const saving = agenda.save(
        together(
            updateRememberedCalendars(calendars, selectLiveIdentities(state)),
            updateLinks(agenda, state, [...listed, ...linked.rows]),
            forget,
            updateSelections(
                anchored.length > 0 ? [...events, ...anchored] : events,
                calendars.map(({ id }) => id)
            )
        )
    );
    // All of it is worked out again from the calendar at the next read.
    await saving.catch(logFailure('Saving what a read found'));
}

/** Names the chosen calendars where the fault may lie with them, so that the user knows which to look at. */
function describeFailure(error: unknown, state: AgendaState): string {
    if (error instanceof TimeoutError) return 'Your calendar didn’t answer.';
    const names = selectCalendars(state)
        .filter(({ id }) => selectChosenIds(state).includes(id))
        .map(({ title }) => quote(title));
    return messageOf(
        error,
        names.length > 0 && names.length <= 2 ? `Your calendar (${names.join(', ')}) couldn’t be read.` : READ_FAILED
    );
}

/** Call inside the calendar's queue. Rejects, with a message for the user, unless the state now holds a fresh read. */
export async function readCalendar(agenda: Agenda, recheck: Recheck): Promise<void> {
    const { store, services } = agenda;
    readClock(agenda);
    const slow = setTimeout(() => store.set({ isReadSlow: true }), SLOW_READ_MS);
    try {
        const access = await services.calendar.getAccess();
        store.set(access === 'granted' ? { access } : { access, calendars: null, reading: null, readError: null });
        if (access === 'granted') {
            const calendars = keepIfEqual(store.get().calendars ?? undefined, await services.calendar.getCalendars());
            // The picker needs these even if the events then fail. Days already shown keep their own list until replaced.
            if (!store.get().reading) store.set({ calendars });
            return await readEvents(agenda, calendars, recheck);
        }
    } catch (error) {
        logFailure('Reading the calendar')(error);
        const readError = describeFailure(error, store.get());
        store.set({ readError });
        throw new UserFacingError(readError, {
            cause: error,
            until: watchFor(store, state => state.readError === null),
        });
    } finally {
        clearTimeout(slow);
        store.set({ isReadSlow: false });
    }
    throw new UserFacingError('Calendar access is off.', {
        until: watchFor(store, state => state.access === 'granted'),
    });
}
