import { tick, type Agenda, type AgendaState } from '@entities/agenda/agenda';
import { selectFormatTime } from '@entities/agenda/plan-selectors';
import { put } from '@entities/agenda/saved';
import { breakName } from '@features/book-break/write-break';
import { PlainError } from '@shared/lib/errors';
import type { Reminder } from '@shared/lib/notifier/notifier';
import { formatDuration } from '@shared/lib/time/format';
import { lengthOf } from '@shared/lib/time/minutes';

const LEAD_MINUTES = 5;
/** iOS keeps at most 64. */
const MOST_SCHEDULED = 60;

function remindersFor(state: AgendaState): Reminder[] {
    return Object.values(state.saved.links)
        .filter(link => link.start > state.now)
        .sort((a, b) => a.start - b.start)
        .slice(0, MOST_SCHEDULED)
        .map(link => ({
            id: link.ref,
            at: link.start - LEAD_MINUTES,
            title: breakName(link),
            // The start time is spelled out because Android may deliver late.
            body: `Starts at ${selectFormatTime(state)(link.start)} and takes ${formatDuration(lengthOf(link))}.`,
            sessionId: link.sessionId,
        }));
}

/** Makes the scheduled reminders match the links. It never rejects: what fails is put right by the next call. */
export function syncReminders(agenda: Agenda): Promise<void> {
    const { notifier } = agenda.services;
    const ignore = (): void => undefined;
    return agenda
        .reminderTurn(async () => {
            const on = agenda.store.get().saved.settings.remindersOn && (await notifier.hasPermission());
            const scheduled = await notifier.scheduled();
            const now = tick(agenda);
            const wanted = on ? remindersFor(agenda.store.get()) : [];
            const same = (a: Reminder, b: Reminder): boolean => a.id === b.id && a.at === b.at && a.body === b.body;
            for (const old of scheduled)
                if (!wanted.some(reminder => same(reminder, old))) await notifier.cancel(old.id).catch(ignore);
            for (const reminder of wanted)
                if (reminder.at > now && !scheduled.some(old => same(reminder, old)))
                    await notifier.schedule(reminder).catch(ignore);
        })
        .catch(ignore);
}

/** Keeps reminders in step with every change to the links, the setting or the way times are written. */
export function watchReminders(agenda: Agenda): () => void {
    const inputs = (state: AgendaState): unknown[] => [
        state.saved.links,
        state.saved.settings.remindersOn,
        state.timeZone,
        state.uses24Hour,
    ];
    let last = inputs(agenda.store.get());
    return agenda.store.subscribe(() => {
        const next = inputs(agenda.store.get());
        if (next.every((input, index) => input === last[index])) return;
        last = next;
        void syncReminders(agenda);
    });
}

export const NOTIFICATIONS_OFF = 'Notifications are off for this app. Allow them in your phone’s settings.';

export async function switchReminders(agenda: Agenda, remindersOn: boolean): Promise<void> {
    if (remindersOn && !(await agenda.services.notifier.requestPermission())) throw new PlainError(NOTIFICATIONS_OFF);
    await agenda.save(put('settings', { remindersOn }));
    await syncReminders(agenda);
}
