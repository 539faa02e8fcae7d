import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { readCalendar } from '@entities/agenda/refresh';
import { put, remove } from '@entities/agenda/saved';
import { markerPrefix, notesFor, TAG_SYMBOLS } from '@entities/plan/marker';
import { BREAKS } from '@entities/plan/needs';
import type { AppEventLink, Marker } from '@entities/plan/types';
import { findSession } from '@entities/training/sessions';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { rowFor } from '@shared/lib/calendar/rows';
import { PlainError } from '@shared/lib/errors';
import type { Span } from '@shared/lib/time/minutes';

const NO_WRITABLE_CALENDAR = 'None of your calendars accepts new events.';
export const WRITE_FAILED = 'That couldn’t be added to your calendar. Try again.';

export const breakName = ({ type, sessionId }: Pick<Marker, 'type' | 'sessionId'>): string =>
    (type === 'training' && findSession(sessionId)?.name) || BREAKS[type].name;

/** Why nothing can be added to a calendar right now, if that is so. */
export function selectWriteObstacle(state: AgendaState): string | null {
    if (state.access && state.access !== 'granted') return 'Calendar access is off, so nothing can be added.';
    return state.calendars && !selectWriteCalendar(state) ? NO_WRITABLE_CALENDAR : null;
}

export function requireWriteCalendar(agenda: Agenda): CalendarSource {
    const calendar = selectWriteCalendar(agenda.store.get());
    if (!calendar) throw new PlainError(NO_WRITABLE_CALENDAR);
    return calendar;
}

/** Gives `write` the calendar's turn and a fresh read, then rereads so that the screens show what it did. */
export function withFreshCalendar<Result>(agenda: Agenda, write: () => Promise<Result>): Promise<Result> {
    return agenda.calendarTurn(async () => {
        await readCalendar(agenda);
        try {
            return await write();
        } finally {
            await readCalendar(agenda).catch(() => undefined);
        }
    });
}

/** Call inside `withFreshCalendar`. The marker in the notes is the record that counts; the link is rebuilt from it. */
export async function writeBreak(
    agenda: Agenda,
    marker: Marker,
    { start, end }: Span,
    calendarId: string
): Promise<AppEventLink> {
    const { store } = agenda;
    const event = {
        calendarId,
        title: `${TAG_SYMBOLS[marker.loadTag]} ${breakName(marker)}`,
        notes: notesFor(marker),
        start,
        end,
    };
    const id = await agenda.services.calendar.createEvent(event);
    const link = { ...marker, calendarEventId: id, calendarId, start, end, createdAt: store.get().now };
    // Shown now, so that a failing reread can't leave a booked break on offer.
    const { reading } = store.get();
    if (reading) store.set({ reading: { ...reading, rows: [...reading.rows, rowFor(id, event)] } });
    await agenda.save(put('links', { [link.ref]: link })).catch(() => undefined);
    return link;
}

/** Deletes breaks that the app wrote. The calendar service refuses any event without their marker. */
export function undoBreaks(agenda: Agenda, links: readonly AppEventLink[]): Promise<void> {
    return withFreshCalendar(agenda, async () => {
        for (const written of links) {
            const link = agenda.store.get().saved.links[written.ref] ?? written;
            // The link goes first: left behind, it would make this look like the user deleting the break.
            await agenda.save(remove('links', [link.ref]));
            try {
                await agenda.services.calendar.deleteEvent(link.calendarEventId, markerPrefix(link.ref));
            } catch (error) {
                await agenda.save(put('links', { [link.ref]: link }));
                throw error;
            }
        }
    });
}
