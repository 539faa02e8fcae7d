import type { Agenda } from '@entities/agenda/agenda';
import { refOf, resolveRef } from '@entities/agenda/calendar-ref';
import { selectCalendars, selectChosenIds, selectLiveRefs, selectWritable } from '@entities/agenda/calendar-selectors';
import { refresh } from '@entities/agenda/refresh';
import { put } from '@entities/agenda/saved';
import type { CalendarAccess, CalendarSource } from '@shared/lib/calendar/calendar';

export async function askForAccess(agenda: Agenda): Promise<CalendarAccess> {
    const access = await agenda.services.calendar.requestAccess();
    await refresh(agenda);
    return access;
}

export async function chooseCalendars(agenda: Agenda, calendars: CalendarSource[], chosen: boolean): Promise<void> {
    const live = selectLiveRefs(agenda.store.get());
    await agenda.save(saved => {
        const others = (saved.settings.selectedCalendars ?? []).filter(
            ref => !calendars.some(({ id }) => id === resolveRef(ref, live)?.id)
        );
        return put('settings', { selectedCalendars: chosen ? [...others, ...calendars.map(refOf)] : others })(saved);
    });
    await refresh(agenda);
}

/** Starts from the user's own calendars. Read-only ones tend to be holidays and other people's. */
export async function preselectCalendars(agenda: Agenda): Promise<void> {
    const state = agenda.store.get();
    if (selectChosenIds(state).length > 0) return;
    const own = selectWritable(state);
    await chooseCalendars(
        agenda,
        own.length > 0 ? own : selectCalendars(state).filter(({ problem }) => problem !== 'hidden'),
        true
    );
}

export const chooseWriteCalendar = (agenda: Agenda, calendar: CalendarSource): Promise<void> =>
    agenda.save(put('settings', { defaultWriteCalendar: refOf(calendar) }));
