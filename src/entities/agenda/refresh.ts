import type { Agenda } from './agenda';
import { markAllDue, type Recheck } from './attendance';
import { readCalendar } from './read-calendar';

/** Resolves to false if it left attendees unchecked to let a write through. */
async function reread(agenda: Agenda): Promise<boolean> {
    let finished = true;
    const recheck: Recheck = (_, { due }) => {
        if (due && agenda.waitingWrites > 0) finished = false;
        return due && agenda.waitingWrites === 0;
    };
    agenda.waitingRefresh = null;
    if (agenda.recheckEveryone) markAllDue(agenda.attendance);
    agenda.recheckEveryone = false;
    // The failure is in the state, and has been logged.
    await Promise.allSettled([readCalendar(agenda, recheck)]);
    return finished;
}

/** Rereads the events, and the attendees of new and changed ones. Calls made while one is waiting share it. */
export function refreshChanges(agenda: Agenda): Promise<void> {
    return (agenda.waitingRefresh ??= agenda
        .calendarQueue(() => reread(agenda))
        .then(finished => (finished ? undefined : refreshChanges(agenda))));
}

/** Also asks again about every event's attendees, since a reply changes nothing else about an event. */
export function refresh(agenda: Agenda): Promise<void> {
    agenda.recheckEveryone = true;
    return refreshChanges(agenda);
}
