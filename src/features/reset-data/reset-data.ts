import type { Agenda } from '@entities/agenda/agenda';
import { NOTHING_SAVED } from '@entities/agenda/saved';
import { syncReminders } from '@features/reminders/reminders';

/** Forgets everything but the subscription. The calendar is left alone. */
export async function resetLocalData(agenda: Agenda): Promise<void> {
    await agenda.calendarQueue(async () => {
        await agenda.save(({ entitlement }) => ({ ...NOTHING_SAVED, entitlement }));
        agenda.unconfirmedWrites.clear();
        agenda.store.set({ setAside: [] });
    });
    await syncReminders(agenda);
}
