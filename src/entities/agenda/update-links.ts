import type { AppEventLink } from '@entities/break/link';
import { markerReader, newEventFor } from '@entities/break/marker';
import { spanOfRow } from '@entities/plan/events';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { isCalledOff, rowFor } from '@shared/lib/calendar/rows';
import { keepIfEqual } from '@shared/lib/collections';
import { TimeoutError } from '@shared/lib/deadline';
import { logFailure } from '@shared/lib/log';
import type { Span } from '@shared/lib/time/minutes';

import type { Agenda, AgendaState, Reading } from './agenda';
import { selectCalendarIdentity, selectLinkCalendarId } from './calendar-selectors';
import { selectDays } from './plan-selectors';
import { dismiss, put, remove, together, type Change } from './saved';

export interface LinkFindings {
    /** The user's breaks that the listing left out. */
    rows: CalendarEvent[];
    /** Deleted, or renamed into the user's own event. */
    gone: AppEventLink[];
}

/**
 * Asks the calendar about coming breaks that the listing didn't show. Only a plain "not there" counts as deleted,
 * and only from a calendar that was listed, since an account that drops out takes its events with it.
 */
export async function lookUpLinks(
    agenda: Agenda,
    state: AgendaState,
    listing: Span & { rows: CalendarEvent[]; calendarIds: string[] }
): Promise<LinkFindings> {
    const links = Object.values(state.saved.links);
    const markerOf = markerReader(links);
    const refOf = (row: CalendarEvent | null): string | undefined =>
        row && !isCalledOff(row) ? markerOf(row)?.ref : undefined;
    const seen = new Set(listing.rows.map(refOf));
    const findings: LinkFindings = { rows: [], gone: [] };
    for (const link of links) {
        if (
            link.end <= listing.start ||
            seen.has(link.ref) ||
            !listing.calendarIds.includes(selectLinkCalendarId(state, link) ?? '')
        )
            continue;
        try {
            const row = await agenda.services.calendar.getEvent(link.calendarEventId);
            if (row && refOf(row) === link.ref) findings.rows.push(row);
            else findings.gone.push(link);
        } catch (error) {
            logFailure('Looking up a break')(error);
            if (error instanceof TimeoutError) break;
        }
    }
    return findings;
}

/** Links keep up with their events, and a marked event that has none gets one. */
export function updateLinks(agenda: Agenda, state: AgendaState, rows: readonly CalendarEvent[]): Change {
    return saved => {
        const markerOf = markerReader(Object.values(saved.links));
        const found: Record<string, AppEventLink> = {};
        for (const row of rows) {
            const marker = markerOf(row);
            const span = marker && !isCalledOff(row) && spanOfRow(row);
            if (!marker || !span) continue;
            const { ref } = marker;
            const old = saved.links[ref];
            // If the user duplicated the event, the link stays with the original.
            if (found[ref] && (row.id !== old?.calendarEventId || found[ref].calendarEventId === row.id)) continue;
            found[ref] = keepIfEqual(old, {
                ...(old ?? { createdAt: state.now, bookedHere: agenda.unconfirmedWrites.has(ref) }),
                ...marker,
                ...span,
                calendarEventId: row.id,
                calendarId: row.calendarId,
                calendar: selectCalendarIdentity(state, row.calendarId),
            });
        }
        return put(
            'links',
            Object.fromEntries(Object.entries(found).filter(([ref, link]) => link !== saved.links[ref]))
        )(saved);
    };
}

/** A deleted break dismisses the need that it would meet if it were still there. */
export function forgetDeleted(state: AgendaState & { reading: Reading }, gone: readonly AppEventLink[]): Change {
    if (gone.length === 0) return together();
    const refs = gone.map(({ ref }) => ref);
    const restored = gone.map(link =>
        rowFor(link.calendarEventId, newEventFor(link, link, selectLinkCalendarId(state, link) ?? ''))
    );
    // Leave out the event that a break was renamed into, or the restored break would clash with it.
    const others = state.reading.rows.filter(row => !gone.some(link => link.calendarEventId === row.id));
    const needIds = selectDays({ ...state, reading: { ...state.reading, rows: [...others, ...restored] } })
        .flatMap(day => day.breaks)
        .flatMap(({ event, metNeedIds }) => (refs.includes(event.booking!.ref) ? metNeedIds : []));
    return together(remove('links', refs), dismiss(needIds, state.now));
}
