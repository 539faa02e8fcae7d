import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { calendarTitles, selectCalendars, selectChosenIds } from '@entities/agenda/calendar-selectors';
import { selectEvents, selectFrames } from '@entities/agenda/plan-selectors';
import { rowsAtAnchor } from '@entities/agenda/update-selections';
import { indexEvents } from '@entities/plan/event-anchor';
import { fallsOn, prepareEvents } from '@entities/plan/events';
import type { HiddenEvent } from '@entities/plan/hides';
import { selectedEvents } from '@entities/plan/selection';
import type { DayFrame, PlanEvent } from '@entities/plan/types';
import { DAY, type Span } from '@shared/lib/time/minutes';

/** An event last seen longer ago than this is no longer searched for. Its entry still works if it comes back. */
const SEARCH_BACK = 30 * DAY;

type When = Span & { allDay: boolean };

export interface HiddenEntry {
    hide: HiddenEvent;
    /** Undefined when the calendar hasn't shown it. */
    event: PlanEvent | undefined;
    /** The event's time, or the last one known. */
    when: When;
    calendars: string;
}

/** What lookups outside the three days found, by entry id. */
export type LookedUp = Record<string, PlanEvent | undefined>;

const isPast = (when: When, today: DayFrame): boolean => when.start < today.start && !fallsOn(when, today);

export function listHidden(state: AgendaState, lookedUp: LookedUp): HiddenEntry[] {
    const index = indexEvents(selectEvents(state).events);
    const [today] = selectFrames(state);
    return Object.values(state.saved.hides)
        .map(hide => {
            const event = selectedEvents(hide, index)[0] ?? lookedUp[hide.id];
            return {
                hide,
                event,
                when: event ?? hide.anchors[0]!,
                calendars: calendarTitles(event?.copies ?? hide.anchors, state),
            };
        })
        .filter(({ hide, when }) => hide.scope === 'series' || !isPast(when, today))
        .sort((a, b) => a.when.start - b.when.start);
}

async function lookUp(agenda: Agenda, hide: HiddenEvent): Promise<PlanEvent | undefined> {
    const state = agenda.store.get();
    const liveIds = selectCalendars(state).map(({ id }) => id);
    for (const anchor of hide.anchors) {
        const rows = await rowsAtAnchor(agenda, anchor, liveIds, selectChosenIds(state));
        const byId = await agenda.services.calendar.getEvent(anchor.eventId);
        const [event] = selectedEvents(hide, indexEvents(prepareEvents(byId ? [...rows, byId] : rows).events)).sort(
            (a, b) => Math.abs(a.start - anchor.start) - Math.abs(b.start - anchor.start)
        );
        if (event) return event;
    }
    return undefined;
}

/** Finds hidden events that lie outside the three days, or on a calendar that is switched off. */
export async function lookUpHidden(agenda: Agenda): Promise<LookedUp> {
    const state = agenda.store.get();
    const index = indexEvents(selectEvents(state).events);
    const found: LookedUp = {};
    for (const hide of Object.values(state.saved.hides)) {
        const recent = hide.scope === 'series' || hide.anchors.some(({ end }) => end > state.now - SEARCH_BACK);
        if (recent && selectedEvents(hide, index).length === 0)
            found[hide.id] = await lookUp(agenda, hide).catch(() => undefined);
    }
    return found;
}
