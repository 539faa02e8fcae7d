import { createPhoneServices } from '@app/services/phone-services';
import { openAgenda } from '@entities/agenda/agenda';
import { selectDays, selectSuggestions } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';
import { put } from '@entities/agenda/saved';
import { acceptSuggestions } from '@features/accept-suggestions/accept';
import { chooseCalendars } from '@features/choose-calendars/choose-calendars';

import { bridge, calendarApp } from './device';
import { clockOf } from './times';

// Drives the app below its screens, on the phone services.

/** Starts the app on whatever the database holds. */
export async function launch() {
    Object.assign(bridge, { dead: false, fault: null });
    const agenda = await openAgenda(createPhoneServices());
    await refresh(agenda);
    return agenda;
}

export const choose = (agenda, title, chosen) =>
    chooseCalendars(
        agenda,
        agenda.store.get().calendars.filter(calendar => calendar.title === title),
        chosen
    );

/** A first launch, onboarded with every calendar chosen. */
export async function install() {
    const agenda = await launch();
    await chooseCalendars(agenda, agenda.store.get().calendars, true);
    await agenda.save(put('settings', { onboardingDone: true }));
    return agenda;
}

export const days = agenda => selectDays(agenda.store.get());
export const scores = agenda => days(agenda).map(day => day.load.score);
export const pending = agenda => selectSuggestions(agenda.store.get());
export const links = agenda => Object.values(agenda.store.get().saved.links);
export const acceptAll = agenda => acceptSuggestions(agenda, pending(agenda));

/** Each day's visible events, as '09:00 Title'. */
export const feed = agenda =>
    days(agenda).map(day => [
        ...day.dayLong.map(({ title }) => `all day ${title}`),
        ...day.events.map(({ start, title }) => `${clockOf(start)} ${title}`),
    ]);

export const stale = agenda => days(agenda).flatMap(day => day.stale);

/** Lets time pass until `work` has settled, as it must when a call hangs. */
export async function withTimePassing(work) {
    let settled = false;
    void Promise.allSettled([work]).then(() => (settled = true));
    for (let step = 0; !settled; step++) {
        if (step > 10_000) throw new Error('It never settled');
        await jest.advanceTimersByTimeAsync(bridge.latencyMs || 1000);
    }
    return work;
}

/** The app's breaks in the phone's calendar, as '12:00 ↻ Title'. */
export const booked = () => calendarApp.breaks().map(({ start, title }) => `${clockOf(start / 60_000)} ${title}`);
