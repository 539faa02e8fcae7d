import { spanOf } from '@entities/plan/events';
import { markerReader } from '@entities/plan/marker';
import type { AppEventLink } from '@entities/plan/types';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { isCalledOff } from '@shared/lib/calendar/rows';
import { keepIfEqual } from '@shared/lib/collections';
import type { Minute, Span } from '@shared/lib/time/minutes';

import type { Agenda } from './agenda';
import { put, remove, type Saved } from './saved';

/** Past links pile up, so each read checks only a few, and each only once a launch. */
const PAST_LINKS_PER_READ = 4;

export interface LinkFindings {
    /** The app's events that the listing left out. */
    rows: CalendarEvent[];
    deletedRefs: string[];
}

/** Asks the calendar about links that the listing didn't show. Only a plain "not there" counts as deleted. */
export async function lookUpLinks(
    agenda: Agenda,
    listed: readonly CalendarEvent[],
    window: Span
): Promise<LinkFindings> {
    const links = Object.values(agenda.store.get().saved.links);
    const markerOf = markerReader(links);
    const seen = new Set(listed.map(row => (isCalledOff(row) ? undefined : markerOf(row)?.ref)));
    const unseen = links.filter(({ ref }) => !seen.has(ref));
    const past = unseen
        .filter(({ ref, end }) => end <= window.start && !agenda.settledLookups.has(ref))
        .sort((a, b) => b.end - a.end)
        .slice(0, PAST_LINKS_PER_READ);

    const findings: LinkFindings = { rows: [], deletedRefs: [] };
    for (const link of [...unseen.filter(({ end }) => end > window.start), ...past]) {
        const row = await agenda.services.calendar.getEvent(link.calendarEventId).catch(() => undefined);
        if (row === undefined) continue;
        if (row && !isCalledOff(row) && markerOf(row)?.ref === link.ref) findings.rows.push(row);
        else findings.deletedRefs.push(link.ref);
        if (past.includes(link)) agenda.settledLookups.add(link.ref);
    }
    return findings;
}

/** Links follow their events, adopt marked events that have none, and turn into dismissals when deleted. */
export function followLinks(saved: Saved, rows: readonly CalendarEvent[], deletedRefs: string[], now: Minute): Saved {
    const markerOf = markerReader(Object.values(saved.links));
    const found: Record<string, AppEventLink> = {};
    for (const row of rows) {
        const marker = markerOf(row);
        const span = marker && !isCalledOff(row) && spanOf(row);
        if (!marker || !span) continue;
        const { ref, type, loadTag, sessionId, needId } = marker;
        const old = saved.links[ref];
        // If the user duplicated the event, the link stays with the original.
        if (found[ref] && (row.id !== old?.calendarEventId || found[ref].calendarEventId === row.id)) continue;
        const where = { calendarEventId: row.id, calendarId: row.calendarId, ...span };
        found[ref] = keepIfEqual(old, {
            ...old,
            ref,
            type,
            loadTag,
            sessionId,
            needId,
            ...where,
            createdAt: old?.createdAt ?? now,
        });
    }

    let next = Object.values(found).some(link => link !== saved.links[link.ref]) ? put('links', found)(saved) : saved;
    for (const ref of deletedRefs) {
        const needId = saved.links[ref]?.needId;
        next = remove('links', [ref])(next);
        if (needId) next = put('dismissals', { [needId]: { dismissedAt: now } })(next);
    }
    return next;
}
