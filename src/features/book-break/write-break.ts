import { readClock, type Agenda, type AgendaState, type UnconfirmedWrite } from '@entities/agenda/agenda';
import type { Recheck } from '@entities/agenda/attendance';
import { selectWritable, selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { readCalendar } from '@entities/agenda/read-calendar';
import { refreshChanges } from '@entities/agenda/refresh';
import { dismiss, remove, together } from '@entities/agenda/saved';
import type { Marker } from '@entities/break/marker';
import { spanOfRow } from '@entities/plan/events';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { TimeoutError } from '@shared/lib/deadline';
import { UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import { overlaps, type Span } from '@shared/lib/time/minutes';

import { applyChange } from './apply-change';
import { isInEffect, reversed, type BreakChange } from './break-change';

const NO_WRITABLE_CALENDAR = 'None of your calendars accepts new events.';
export const WRITE_FAILED = 'That couldn’t be added to your calendar. Try again.';
export const CHANGE_FAILED = 'Your calendar couldn’t be changed. Try again.';
export const WRITE_UNANSWERED = 'Your calendar didn’t answer. If the change still goes through, it will show here.';

/** Why nothing can be added to a calendar right now, if that is so. */
export function selectWriteObstacle(state: AgendaState): string | null {
    if (state.access && state.access !== 'granted') return 'Calendar access is off, so nothing can be added.';
    return state.calendars && selectWritable(state).length === 0 ? NO_WRITABLE_CALENDAR : null;
}

export function requireWriteCalendar(state: AgendaState): CalendarSource {
    const calendar = selectWriteCalendar(state);
    if (!calendar)
        throw new UserFacingError(selectWriteObstacle(state) ?? 'Pick a Default Write Calendar in Settings first.');
    return calendar;
}

/** A second try at a write that timed out takes the same ref, so that a late first one is known for its double. */
export function refFor(agenda: Agenda, { needId, sessionId }: Pick<Marker, 'needId' | 'sessionId'>): string {
    const { links } = agenda.store.get().saved;
    const isSame = ({ marker, timedOut }: UnconfirmedWrite): boolean =>
        timedOut && marker.needId === needId && marker.sessionId === sessionId && !links[marker.ref];
    return [...agenda.unconfirmedWrites.values()].find(isSame)?.marker.ref ?? agenda.services.newId();
}

export interface WriteOutcome {
    done: BreakChange[];
    failed: { change: BreakChange; error: unknown }[];
}

/** An invitation that was declined may have been accepted since, with no other sign of change. */
const declinedOver =
    (slots: readonly Span[]): Recheck =>
    (row, { attendance }) => {
        const span = attendance?.declined ? spanOfRow(row) : null;
        return span !== null && slots.some(slot => overlaps(slot, span));
    };

async function applyAll(agenda: Agenda, changes: BreakChange[]): Promise<Map<BreakChange, unknown>> {
    const errors = new Map<BreakChange, unknown>();
    let timeout: TimeoutError | undefined;
    for (const change of changes) {
        try {
            // Each further call would wait as long.
            if (timeout) throw timeout;
            if (!isInEffect(agenda.store.get(), change)) await applyChange(agenda, change);
        } catch (error) {
            logFailure('Writing a break')(error);
            if (error instanceof TimeoutError) timeout = error;
            errors.set(change, timeout ? new UserFacingError(WRITE_UNANSWERED, { cause: timeout }) : error);
        }
    }
    void timeout?.ended.then(() => refreshChanges(agenda));
    return errors;
}

/**
 * The one way to write to the calendar. After a fresh read, `decide` says what is still to be done;
 * `slots` are the times that it may want. Rejects if that read fails, and then nothing was written.
 */
export function writeBreaks(
    agenda: Agenda,
    slots: readonly Span[],
    decide: (state: AgendaState) => BreakChange[]
): Promise<WriteOutcome> {
    agenda.waitingWrites++;
    return agenda.calendarQueue(async () => {
        agenda.waitingWrites--;
        await readCalendar(agenda, declinedOver(slots));
        readClock(agenda);
        const changes = decide(agenda.store.get());
        if (changes.length === 0) return { done: [], failed: [] };
        const errors = await applyAll(agenda, changes);
        // A write can report failure and still land, so a closing read has the last word. If it fails, the state says so.
        await Promise.allSettled([readCalendar(agenda, () => false)]);

        const state = agenda.store.get();
        const done = changes.filter(change => !errors.has(change) || isInEffect(state, change));
        const dismissals = done.flatMap(({ dismisses, revives }) => [
            dismiss(dismisses, state.now),
            remove('dismissals', revives),
        ]);
        await agenda.save(together(...dismissals)).catch(logFailure('Saving dismissals'));
        return {
            done,
            failed: changes
                .filter(change => !done.includes(change))
                .map(change => ({ change, error: errors.get(change) })),
        };
    });
}

/** For a write that counts as failed if any part of it did. */
export function requireDone({ done, failed }: WriteOutcome): BreakChange[] {
    if (failed[0]) throw failed[0].error;
    return done;
}

/** Safe to try again: what has already been undone is left alone. */
export async function undoChanges(agenda: Agenda, changes: readonly BreakChange[]): Promise<BreakChange[]> {
    return requireDone(await writeBreaks(agenda, [], () => changes.map(reversed).reverse()));
}
