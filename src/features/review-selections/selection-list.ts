import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { calendarTitles, selectCalendarIdentity } from '@entities/agenda/calendar-selectors';
import { selectEvents, selectFrames } from '@entities/agenda/plan-selectors';
import { rowsAtAnchor } from '@entities/agenda/update-selections';
import { indexEvents } from '@entities/plan/event-index';
import { fallsOn, prepareEvents } from '@entities/plan/events';
import { selectedEvents } from '@entities/plan/selection';
import type { DayFrame, PlanEvent, Selection } from '@entities/plan/types';
import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { TimeoutError } from '@shared/lib/deadline';
import { logFailure } from '@shared/lib/log';
import type { IsoDate, Span } from '@shared/lib/time/minutes';

type When = Span & { allDay: boolean };

/** A hide or a correction, with what can be shown of its event. No title is stored, so it is looked up. */
export interface ListedSelection<Entry extends Selection> {
    selection: Entry;
    event: PlanEvent | 'searching' | 'unreadable' | 'not-found';
    /** The event's time, or the last one known. */
    when: When;
    calendars: string;
}

/** What lookups outside the three days found, by selection id. */
export type LookedUp = Record<string, ListedSelection<Selection>['event']>;

const isPast = (when: When, today: DayFrame): boolean => when.start < today.start && !fallsOn(when, today);

/** With `date`, only the selections that reach an event on that day. */
export function listSelections<Entry extends Selection>(
    state: AgendaState,
    selections: Entry[],
    lookedUp: LookedUp,
    date?: IsoDate
): ListedSelection<Entry>[] {
    const index = indexEvents(selectEvents(state).events);
    const frames = selectFrames(state);
    const day = frames.find(frame => frame.date === date);
    return selections
        .flatMap(selection => {
            const inView = selectedEvents(selection, index).find(event => !day || fallsOn(event, day));
            if (date && !(day && inView)) return [];
            const event = inView ?? lookedUp[selection.id] ?? 'searching';
            const [when, rows] =
                typeof event === 'string' ? [selection.anchors[0]!, selection.anchors] : [event, event.copies];
            return selection.scope === 'one' && isPast(when, frames[0])
                ? []
                : { selection, event, when, calendars: calendarTitles(rows, state) };
        })
        .sort((a, b) => a.when.start - b.when.start);
}

/** Two calls at most: what is at its time now, and failing that, what has its id. */
async function lookUp(agenda: Agenda, selection: Selection): Promise<PlanEvent | undefined> {
    const state = agenda.store.get();
    const anchor =
        selection.anchors.find(({ calendarId }) => selectCalendarIdentity(state, calendarId)) ?? selection.anchors[0]!;
    const among = (rows: CalendarEvent[]): PlanEvent | undefined =>
        selectedEvents(selection, indexEvents(prepareEvents(rows).events))[0];
    const atItsTime = among(await rowsAtAnchor(agenda, anchor, state));
    if (atItsTime) return atItsTime;
    const row = await agenda.services.calendar.getEvent(anchor.eventId);
    return row ? among([row]) : undefined;
}

/** Finds the events that lie outside the three days, or on a calendar that is switched off. */
export async function lookUpSelections(agenda: Agenda, selections: readonly Selection[]): Promise<LookedUp> {
    const found: LookedUp = {};
    let canRead = agenda.store.get().reading !== null;
    for (const selection of selections) {
        found[selection.id] = 'unreadable';
        try {
            if (canRead) found[selection.id] = (await lookUp(agenda, selection)) ?? 'not-found';
        } catch (error) {
            logFailure('Looking up an event')(error);
            canRead = !(error instanceof TimeoutError);
        }
    }
    return found;
}
