import { tick, type Agenda, type AgendaState } from '@entities/agenda/agenda';
import { selectWritable } from '@entities/agenda/calendar-selectors';
import { selectDays } from '@entities/agenda/plan-selectors';
import { earliestStart, roomFor } from '@entities/plan/spans';
import type { AppEventLink, Marker } from '@entities/plan/types';
import { titleOf } from '@entities/plan/wording';
import type { TrainingSession } from '@entities/training/sessions';
import { PlainError } from '@shared/lib/errors';
import { quote } from '@shared/lib/text';
import { overlaps, type Minute, type Span } from '@shared/lib/time/minutes';

import { requireWriteCalendar, withFreshCalendar, writeBreak } from './write-break';

export const LENGTH_LIMITS = { min: 1, max: 60 };

/** A break being added by hand. Its `ref` is fixed up front, so saving it twice still makes one event. */
export interface Draft extends Omit<Marker, 'needId'> {
    start: Minute;
    minutes: number;
    calendarId: string;
}

export type DraftErrors = Partial<Record<'start' | 'minutes' | 'calendarId', string>>;

const spanOf = ({ start, minutes }: Draft): Span => ({ start, end: start + minutes });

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
    const days = selectDays(state);
    const clashes = (span: Span): boolean => overlaps(span, spanOf(draft));
    const event = days.flatMap(day => day.events).find(other => clashes(other) && other.marker?.ref !== draft.ref);
    if (event) return `This overlaps ${quote(titleOf(event))}.`;
    return days.some(day => day.closed.some(clashes)) ? 'This overlaps a hidden event.' : null;
}

/** The soonest free start that leaves the pending suggestions where they are. */
export function nextFreeStart(state: AgendaState, minutes: number): Minute | undefined {
    const ahead = { start: earliestStart(state.now), end: Infinity };
    return selectDays(state).flatMap(day => roomFor(minutes, day.freeSlots, ahead, day.suggestions))[0]?.start;
}

export type SaveResult = { link: AppEventLink } | { errors: DraftErrors };

/** `knownClash` is what the user was shown. A different one found now stops the save, so that they see it first. */
export function saveDraft(agenda: Agenda, draft: Draft, knownClash: string | null): Promise<SaveResult> {
    return withFreshCalendar(agenda, async () => {
        tick(agenda);
        const state = agenda.store.get();
        const { ref, type, loadTag, sessionId, calendarId } = draft;
        const written = state.saved.links[ref];
        if (written) return { link: written };
        const errors = checkDraft(draft, state);
        const clash = describeClash(draft, state);
        if (clash && clash !== knownClash)
            errors.start ??= 'That time has just been taken. Pick another, or add it anyway.';
        if (Object.keys(errors).length > 0) return { errors };
        return {
            link: await writeBreak(agenda, { ref, type, loadTag, sessionId, needId: null }, spanOf(draft), calendarId),
        };
    });
}

export function bookNextFreeSlot(agenda: Agenda, { id, durationMin }: TrainingSession): Promise<AppEventLink> {
    return withFreshCalendar(agenda, () => {
        const calendar = requireWriteCalendar(agenda);
        tick(agenda);
        const start = nextFreeStart(agenda.store.get(), durationMin);
        if (start === undefined) throw new PlainError('There is no free slot in the next three days.');
        const marker: Marker = {
            ref: agenda.services.newId(),
            type: 'training',
            loadTag: 'recovery',
            sessionId: id,
            needId: null,
        };
        return writeBreak(agenda, marker, { start, end: start + durationMin }, calendar.id);
    });
}
