import type { ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { describeStart } from '@entities/agenda/describe-when';
import { selectEvents } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';
import type { Saved } from '@entities/agenda/saved';
import { describeSkipped } from '@entities/plan/wording';
import { syncReminders } from '@features/reminders/reminders';
import { countOf } from '@shared/lib/text';
import { Notice } from '@shared/ui/notice';

import { CalendarProblemCards } from './calendar-problem-cards';

const RECORD_NAMES: Record<keyof Saved, string> = {
    settings: 'settings',
    hides: 'hidden events',
    corrections: 'corrections',
    answers: 'answers',
    dismissals: 'dismissals',
    links: 'breaks',
    runs: 'sessions',
    entitlement: 'subscription',
};

/** Says once that stored records couldn't be used. */
export function SetAsideNotice(): ReactNode {
    const { store } = useAgenda();
    const setAside = useAgendaState(state => state.setAside);
    if (setAside.length === 0) return null;
    const kinds = [...new Set(setAside)].map(table => RECORD_NAMES[table]).join(', ');
    const message = `The app set aside ${countOf(setAside.length, 'saved record')} that it couldn’t read (${kinds}). The rest is intact. Tap to close.`;
    return <Notice tone="warning" message={message} onPress={() => store.set({ setAside: [] })} />;
}

/** Says when the days shown are old, or leave something out. */
export function ReadNotices(): ReactNode {
    const agenda = useAgenda();
    const skipped = useAgendaState(state => selectEvents(state).skipped);
    const unchecked = useAgendaState(state => selectEvents(state).unchecked);
    const outOfDate = useAgendaState(
        state =>
            state.readError &&
            state.reading &&
            `${state.readError} This is how it looked ${describeStart(state.readAt, state)}. Tap to try again.`
    );
    const reminderProblem = useAgendaState(state => state.reminderProblem);
    const retry = (): void => void refresh(agenda);
    return (
        <>
            {outOfDate && <Notice tone="error" message={outOfDate} onPress={retry} />}
            <CalendarProblemCards />
            {unchecked > 0 && (
                <Notice
                    tone="warning"
                    message={`${countOf(unchecked, 'event')} couldn’t be checked for guests or declines, so scores may be off. Tap to try again.`}
                    onPress={retry}
                />
            )}
            {skipped > 0 && <Notice tone="tint" message={describeSkipped(skipped)} />}
            {reminderProblem && (
                <Notice
                    tone="warning"
                    message={`${reminderProblem} Tap to try again.`}
                    onPress={() => void syncReminders(agenda)}
                />
            )}
        </>
    );
}
