import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { selectMissesCalendar } from '@entities/agenda/calendar-problems';
import { selectWritable } from '@entities/agenda/calendar-selectors';
import {
    selectDays,
    selectEvents,
    selectHasPlan,
    selectMarkedEvents,
    selectStale,
} from '@entities/agenda/plan-selectors';
import { markerFields, type Marker } from '@entities/break/marker';
import { isDayLong } from '@entities/plan/events';
import { earliestStart, roomFor } from '@entities/plan/spans';
import type { PlanEvent } from '@entities/plan/types';
import { closesTime, isHidden } from '@entities/plan/user-choices';
import { titleOf } from '@entities/plan/wording';
import type { TrainingSession } from '@entities/training/sessions';
import { UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import { quote } from '@shared/lib/text';
import { overlaps, type Minute, type Span } from '@shared/lib/time/minutes';

import { BREAK_HAS_CHANGED } from './apply-change';
import {
    addition,
    findBreak,
    moveOf,
    stateOfBreak,
    subjectOf,
    type BreakChange,
    type BreakState,
} from './break-change';
import { keepBreak } from './keep-break';
import { refFor, requireDone, requireWriteCalendar, writeBreaks } from './write-break';

export const LENGTH_LIMITS = { min: 1, max: 60 };

/** A break being added or moved by hand. Its `ref` is fixed up front, so saving it twice still makes one event. */
export interface Draft extends Omit<Marker, 'needId'> {
    start: Minute;
    minutes: number;
    calendarId: string;
    /** Where the break starts now, if this moves one. */
    movesFrom?: Minute;
}

export type DraftErrors = Partial<Record<'start' | 'minutes' | 'calendarId', string>>;

const slotOfDraft = ({ start, minutes }: Draft): Span => ({ start, end: start + minutes });

function checkDraft({ start, minutes, calendarId }: Draft, state: AgendaState): DraftErrors {
    const { min, max } = LENGTH_LIMITS;
    const errors: DraftErrors = {};
    if (start <= state.now) errors.start = 'Pick a start time in the future.';
    if (!(Number.isInteger(minutes) && minutes >= min && minutes <= max))
        errors.minutes = `The length must be ${min} to ${max} minutes.`;
    if (!selectWritable(state).some(({ id }) => id === calendarId))
        errors.calendarId = 'Pick a calendar that accepts new events.';
    return errors;
}

export function describeClash(draft: Draft, state: AgendaState): string | null {
    const clashes = (span: Span): boolean => overlaps(span, slotOfDraft(draft));
    const isItself = ({ booking, start }: PlanEvent): boolean =>
        booking?.ref === draft.ref && (start === draft.start || start === (draft.movesFrom ?? start));
    const events = selectMarkedEvents(state).filter(event => clashes(event) && !isDayLong(event) && !isItself(event));
    const visible = events.find(event => !isHidden(event));
    if (visible) return `This overlaps ${quote(titleOf(visible))}.`;
    if (events.some(event => event.booking || closesTime(event))) return 'This overlaps a hidden event.';
    return selectEvents(state).blocked.some(clashes) ? 'This overlaps an event on your write calendar.' : null;
}

/** The soonest free start that leaves the pending suggestions where they are. */
export function nextFreeStart(state: AgendaState, minutes: number, notBefore = 0): Minute | undefined {
    const ahead = { start: Math.max(notBefore, earliestStart(state.now)), end: Infinity };
    return selectDays(state).flatMap(day => roomFor(minutes, day.freeSlots, ahead, day.suggestions))[0]?.start;
}

function changeFor(draft: Draft, state: AgendaState): BreakChange {
    const { ref, calendarId, movesFrom } = draft;
    if (movesFrom === undefined)
        return addition({
            ...markerFields({ ...draft, needId: null }),
            ...slotOfDraft(draft),
            calendarId,
            kept: false,
        });
    return moveOf(requireBreak(state, { ref, start: movesFrom }), slotOfDraft(draft));
}

export function requireBreak(state: AgendaState, wanted: Pick<BreakState, 'ref' | 'start'>): PlanEvent {
    const event = findBreak(state, wanted);
    if (!event) throw new UserFacingError(BREAK_HAS_CHANGED);
    return event;
}

/** The user put it there, so it isn't called outdated a moment later. */
async function keepIfOutdated(agenda: Agenda, { ref, start }: Draft): Promise<void> {
    const stale = selectStale(agenda.store.get());
    if (stale.some(({ event, why }) => why === 'outdated' && event.booking?.ref === ref && event.start === start))
        await agenda.save(keepBreak(ref)).catch(logFailure('Keeping a moved break'));
}

export type SaveResult = { changes: BreakChange[] } | { errors: DraftErrors };

/** `knownClash` is what the user was shown. A different one found now stops the save, so that they see it first. */
export async function saveDraft(agenda: Agenda, draft: Draft, knownClash: string | null): Promise<SaveResult> {
    let errors: DraftErrors = {};
    const outcome = await writeBreaks(agenda, [slotOfDraft(draft)], state => {
        const landed =
            draft.movesFrom === undefined &&
            selectMarkedEvents(state).find(({ booking }) => booking?.ref === draft.ref);
        if (landed) return [addition(stateOfBreak(landed))];
        const change = changeFor(draft, state);
        errors = checkDraft({ ...draft, calendarId: subjectOf(change).calendarId }, state);
        const clash = describeClash(draft, state);
        if (clash && clash !== knownClash)
            errors.start ??= 'That time has just been taken. Pick another, or go ahead anyway.';
        return Object.keys(errors).length > 0 ? [] : [change];
    });
    if (Object.keys(errors).length > 0) return { errors };
    const changes = requireDone(outcome);
    await keepIfOutdated(agenda, draft);
    return { changes };
}

const ANY_TIME: Span = { start: -Infinity, end: Infinity };

/** Without a plan of every chosen calendar, a free slot would be a guess. */
export const selectKnowsFreeSlots = (state: AgendaState): boolean =>
    selectHasPlan(state) && !selectMissesCalendar(state);

export function requireFreeSlot(state: AgendaState, minutes: number, notBefore?: Minute): Span {
    if (!selectKnowsFreeSlots(state))
        throw new UserFacingError('Not all of your calendars can be read, so pick a time yourself.');
    const start = nextFreeStart(state, minutes, notBefore);
    if (start === undefined) throw new UserFacingError('There is no free slot in the next three days.');
    return { start, end: start + minutes };
}

export async function bookNextFreeSlot(
    agenda: Agenda,
    { id: sessionId, durationMin }: TrainingSession
): Promise<BreakChange[]> {
    const outcome = await writeBreaks(agenda, [ANY_TIME], state => {
        const calendarId = requireWriteCalendar(state).id;
        const ref = refFor(agenda, { needId: null, sessionId });
        const slot = requireFreeSlot(state, durationMin);
        return [
            addition({
                ref,
                type: 'training',
                loadTag: 'recovery',
                sessionId,
                needId: null,
                calendarId,
                kept: false,
                ...slot,
            }),
        ];
    });
    return requireDone(outcome);
}
