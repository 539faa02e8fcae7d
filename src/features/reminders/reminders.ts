import { readClock, type Agenda } from '@entities/agenda/agenda';
import { put } from '@entities/agenda/saved';
import { TimeoutError } from '@shared/lib/deadline';
import { UserFacingError } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import type { Reminder } from '@shared/lib/notifier/notifier';
import { watchFor } from '@shared/lib/store';
import { countOf } from '@shared/lib/text';

import { isForUnseenBreak, selectWantedReminders } from './wanted-reminders';

/** iOS keeps at most 64. */
const MOST_SCHEDULED = 60;

export const NOTIFICATIONS_OFF = 'Notifications are off for this app. Allow them in your phone’s settings.';

const isAmong = (reminders: Reminder[], { id, body }: Reminder): boolean =>
    reminders.some(other => other.id === id && other.body === body);

/** After a call that doesn't answer, the rest count as failed, since each would wait as long. */
async function countFailures(reminders: Reminder[], call: (reminder: Reminder) => Promise<void>): Promise<number> {
    let failures = reminders.length;
    for (const reminder of reminders) {
        try {
            await call(reminder);
            failures--;
        } catch (error) {
            logFailure('Changing a reminder')(error);
            if (error instanceof TimeoutError) break;
        }
    }
    return failures;
}

/** Resolves to what the user should be told, if anything. */
async function matchReminders(agenda: Agenda, renewAll: boolean): Promise<string | null> {
    const { notifier } = agenda.services;
    const isAllowed = await notifier.hasPermission();
    agenda.store.set({ canNotify: isAllowed });
    const scheduled = await notifier.scheduled();
    const now = readClock(agenda);
    const state = agenda.store.get();
    const { remindersOn } = state.saved.settings;
    const wanted = remindersOn ? selectWantedReminders(state) : [];
    const coming = wanted.filter(({ at }) => at > now).slice(0, MOST_SCHEDULED);

    const unwanted = scheduled.filter(old => !isAmong(wanted, old) && !(remindersOn && isForUnseenBreak(old, state)));
    const notCancelled = await countFailures(unwanted, ({ id }) => notifier.cancel(id));
    if (!isAllowed) return coming.length > 0 ? `You won’t be reminded of your breaks. ${NOTIFICATIONS_OFF}` : null;
    const notSet = await countFailures(
        coming.filter(reminder => renewAll || !isAmong(scheduled, reminder)),
        notifier.schedule
    );
    if (notSet > 0) return `${countOf(notSet, 'reminder')} couldn’t be set.`;
    return notCancelled > 0 ? `${countOf(notCancelled, 'old reminder')} couldn’t be cancelled.` : null;
}

/** Makes the scheduled reminders match the breaks. It never rejects: a failure goes into the state. */
export function syncReminders(agenda: Agenda, { renewAll = false } = {}): Promise<void> {
    return agenda.reminderQueue(async () => {
        const reminderProblem = await matchReminders(agenda, renewAll).catch((error: unknown) => {
            logFailure('Checking reminders')(error);
            return agenda.store.get().saved.settings.remindersOn ? 'Your reminders couldn’t be checked.' : null;
        });
        agenda.store.set({ reminderProblem });
    });
}

/** Keeps reminders in step with the breaks, the setting and the way times are written. */
export function watchReminders(agenda: Agenda): () => void {
    const wantedNow = (state = agenda.store.get()): Reminder[] | null =>
        state.saved.settings.remindersOn ? selectWantedReminders(state) : null;
    let last = wantedNow();
    return agenda.store.subscribe(() => {
        const next = wantedNow();
        if (next === last) return;
        last = next;
        void syncReminders(agenda);
    });
}

export async function switchReminders(agenda: Agenda, remindersOn: boolean): Promise<void> {
    if (remindersOn && !(await agenda.services.notifier.requestPermission())) {
        agenda.store.set({ canNotify: false });
        throw new UserFacingError(NOTIFICATIONS_OFF, {
            until: watchFor(agenda.store, state => state.canNotify === true),
        });
    }
    await agenda.save(put('settings', { remindersOn }));
    await syncReminders(agenda);
}
