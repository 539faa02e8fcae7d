import { ownerCheck } from '@entities/break/link';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { logFailure } from '@shared/lib/log';

import type { Agenda } from './agenda';

/** A write that seemed to fail, was tried again and then landed as well has left two. The spare one goes. */
export async function withoutDoubles(agenda: Agenda, rows: CalendarEvent[]): Promise<CalendarEvent[]> {
    const spare = new Set<CalendarEvent>();
    for (const [ref, write] of agenda.unconfirmedWrites) {
        if (write.spareCopies === 0) continue;
        const { links } = agenda.store.get().saved;
        const isOwn = ownerCheck(ref, links);
        const copies = rows.filter(isOwn);
        const keeper = copies.find(({ id }) => id === links[ref]?.calendarEventId) ?? copies[0];
        for (const row of copies.filter(copy => copy.id !== keeper?.id).slice(0, write.spareCopies)) {
            try {
                await agenda.services.calendar.deleteEvent(row.id, isOwn);
                spare.add(row);
                write.spareCopies--;
            } catch (error) {
                logFailure('Deleting a doubled break')(error);
            }
        }
    }
    return spare.size > 0 ? rows.filter(row => !spare.has(row)) : rows;
}
