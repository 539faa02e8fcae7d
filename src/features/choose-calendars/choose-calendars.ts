import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import {
    selectCalendarIdentity,
    selectCalendars,
    selectChosenIds,
    selectLiveIdentities,
    selectWritable,
} from '@entities/agenda/calendar-selectors';
import { editLocally, type LocalEdit } from '@entities/agenda/local-edit';
import { refresh, refreshChanges } from '@entities/agenda/refresh';
import { put, type Change } from '@entities/agenda/saved';
import { candidatesFor, labelOf, matchCalendars, type CalendarIdentity } from '@entities/calendar/calendar-identity';
import type { CategoryChoice } from '@entities/plan/types';
import type { CalendarAccess, CalendarSource } from '@shared/lib/calendar/calendar';
import { logFailure } from '@shared/lib/log';

export async function askForAccess(agenda: Agenda): Promise<CalendarAccess> {
    const access = await agenda.services.calendar.requestAccess();
    await refresh(agenda);
    return access;
}

/** A choice about a calendar replaces the one before, and any that might have meant it or its namesake. */
function withoutChoicesAbout<Identity extends CalendarIdentity>(
    identities: Identity[] = [],
    calendarIds: string[],
    live: CalendarIdentity[]
): Identity[] {
    const matches = matchCalendars(identities, live);
    return identities.filter((identity, index) => {
        const match = matches[index];
        return !(match ? [match] : candidatesFor(identity, live).filter(other => !matches.includes(other))).some(
            ({ id }) => calendarIds.includes(id)
        );
    });
}

export async function chooseCalendars(agenda: Agenda, calendars: CalendarSource[], chosen: boolean): Promise<void> {
    const state = agenda.store.get();
    const ids = calendars.map(({ id }) => id);
    const added = calendars.flatMap(calendar => {
        const identity = selectCalendarIdentity(state, calendar.id);
        return chosen && identity ? { ...identity, label: labelOf(calendar) } : [];
    });
    await agenda.save(saved =>
        put('settings', {
            selectedCalendars: [
                ...withoutChoicesAbout(saved.settings.selectedCalendars, ids, selectLiveIdentities(state)),
                ...added,
            ],
        })(saved)
    );
    await refreshChanges(agenda);
}

/** Starts from the user's own calendars. Read-only ones tend to be holidays and other people's. */
export async function preselectCalendars(agenda: Agenda): Promise<void> {
    const state = agenda.store.get();
    if (selectChosenIds(state).length > 0) return;
    const own = selectWritable(state);
    await chooseCalendars(
        agenda,
        own.length > 0 ? own : selectCalendars(state).filter(({ problem }) => problem === null),
        true
    );
}

/** Preselects calendars when access comes only after onboarding. Returns a function that stops watching. */
export function watchFirstAccess(agenda: Agenda): () => void {
    let seen = agenda.store.get().calendars;
    return agenda.store.subscribe(() => {
        const {
            calendars,
            saved: { settings },
        } = agenda.store.get();
        if (calendars === seen) return;
        seen = calendars;
        if (calendars?.length && settings.onboardingDone && !settings.selectedCalendars)
            preselectCalendars(agenda).catch(logFailure('Preselecting calendars'));
    });
}

export async function chooseWriteCalendar(agenda: Agenda, { id }: CalendarSource): Promise<void> {
    await agenda.save(
        put('settings', { defaultWriteCalendar: selectCalendarIdentity(agenda.store.get(), id) ?? null })
    );
    await refreshChanges(agenda);
}

export function calendarSettingChange(state: AgendaState, calendarId: string, category: CategoryChoice): Change {
    const identity = selectCalendarIdentity(state, calendarId);
    return saved => {
        const others = withoutChoicesAbout(saved.settings.calendarSettings, [calendarId], selectLiveIdentities(state));
        return identity ? put('settings', { calendarSettings: [...others, { ...identity, category }] })(saved) : saved;
    };
}

/** Stops waiting for a calendar that is gone for good. */
export function forgetCalendar(agenda: Agenda, { id, titleHash }: CalendarIdentity): LocalEdit {
    const isOther = (identity: CalendarIdentity): boolean => identity.id !== id || identity.titleHash !== titleHash;
    const change: Change = saved =>
        put('settings', { selectedCalendars: saved.settings.selectedCalendars?.filter(isOther) ?? [] })(saved);
    return editLocally(agenda, change, () => 'Calendar forgotten.');
}
