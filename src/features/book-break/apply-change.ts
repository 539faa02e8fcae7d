import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { selectCalendarIdentity } from '@entities/agenda/calendar-selectors';
import { selectBookingReader } from '@entities/agenda/plan-selectors';
import { put, remove } from '@entities/agenda/saved';
import { ownerCheck, type AppEventLink } from '@entities/break/link';
import { markerFields, newEventFor, notesFor } from '@entities/break/marker';
import { repeats } from '@entities/plan/events';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { BREAK_REPEATS } from '@shared/lib/calendar/guards';
import { changedRow, rowFor } from '@shared/lib/calendar/rows';
import { TimeoutError } from '@shared/lib/deadline';
import { UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';

import { findBreak, type BreakChange, type BreakState } from './break-change';

export const BREAK_HAS_CHANGED = 'That break has changed in your calendar, so it was left as it is.';

/** Shown at once, so that a failing reread can't leave the screens behind. */
function showRows({ store }: Agenda, change: (rows: CalendarEvent[]) => CalendarEvent[]): void {
    const { reading } = store.get();
    if (reading) store.set({ reading: { ...reading, rows: change(reading.rows) } });
}

/** The marker in the notes is the record that counts, and the link is rebuilt from it, so nothing waits for this. */
function saveLink(
    agenda: Agenda,
    state: BreakState,
    fields: Partial<AppEventLink> & Pick<AppEventLink, 'calendarEventId'>
): void {
    const { now, ...current } = agenda.store.get();
    const { ref, calendarId, start, end, kept } = state;
    const calendar = selectCalendarIdentity(current, calendarId);
    const link = {
        ...(current.saved.links[ref] ?? { createdAt: now, bookedHere: false }),
        ...markerFields(state),
        calendarId,
        calendar,
        start,
        end,
        kept,
        ...fields,
    };
    agenda.save(put('links', { [ref]: link })).catch(logFailure('Saving a link'));
}

async function create(agenda: Agenda, after: BreakState): Promise<void> {
    const { ref, calendarId } = after;
    if (agenda.store.get().reading?.failedCalendarIds.includes(calendarId))
        throw new UserFacingError(
            'The calendar that breaks go to couldn’t be read, so nothing was added. Pick another in Settings.'
        );
    const event = { ...newEventFor(after, after, calendarId), ...after.text };
    const earlier = agenda.unconfirmedWrites.get(ref);
    if (earlier?.timedOut) earlier.spareCopies++;
    try {
        const id = await agenda.services.calendar.createEvent(event);
        showRows(agenda, rows => [...rows, rowFor(id, event)]);
        saveLink(agenda, after, { calendarEventId: id, bookedHere: true });
    } catch (error) {
        const timedOut = error instanceof TimeoutError || earlier?.timedOut === true;
        agenda.unconfirmedWrites.set(ref, {
            marker: after,
            calendarId,
            timedOut,
            spareCopies: earlier?.spareCopies ?? 0,
        });
        throw error;
    }
}

/** The rows that make up the break, as the fresh read found them. */
function ownRows(state: AgendaState, before: BreakState): { row: CalendarEvent; ref: string }[] {
    const event = findBreak(state, before);
    if (!event?.booking?.managed) throw new UserFacingError(BREAK_HAS_CHANGED);
    if (repeats(event)) throw new UserFacingError(BREAK_REPEATS);
    const bookingOf = selectBookingReader(state);
    return event.copies.flatMap(row => {
        const booking = bookingOf(row);
        return booking?.managed ? { row, ref: booking.ref } : [];
    });
}

async function move(agenda: Agenda, before: BreakState, after: BreakState): Promise<void> {
    const state = agenda.store.get();
    for (const { row, ref } of ownRows(state, before)) {
        const change = { start: after.start, end: after.end, notes: notesFor({ ...after, ref }, row.notes) };
        await agenda.services.calendar.updateEvent(row.id, change, ownerCheck(ref, state.saved.links));
        showRows(agenda, rows => rows.map(other => (other === row ? changedRow(row, change) : other)));
        saveLink(agenda, { ...after, ref, calendarId: row.calendarId }, { calendarEventId: row.id });
    }
}

async function erase(agenda: Agenda, before: BreakState): Promise<void> {
    const state = agenda.store.get();
    for (const { row, ref } of ownRows(state, before)) {
        await agenda.services.calendar.deleteEvent(row.id, ownerCheck(ref, state.saved.links));
        showRows(agenda, rows => rows.filter(other => other !== row));
        if (state.saved.links[ref]?.calendarEventId === row.id)
            agenda.save(remove('links', [ref])).catch(logFailure('Removing a link'));
    }
}

/** Call just after a fresh read, inside the calendar's queue. */
export function applyChange(agenda: Agenda, { before, after }: BreakChange): Promise<void> {
    if (!before) return create(agenda, after!);
    return after ? move(agenda, before, after) : erase(agenda, before);
}
