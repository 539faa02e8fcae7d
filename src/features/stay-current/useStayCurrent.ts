import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tick, type Agenda } from '@entities/agenda/agenda';
import { selectToday } from '@entities/agenda/plan-selectors';
import { refresh, refreshChanges } from '@entities/agenda/refresh';
import { syncReminders, watchReminders } from '@features/reminders/reminders';
import { checkEntitlement, markClock } from '@features/subscribe/subscription';
import { pauseDeadlines } from '@shared/lib/deadline';
import { MINUTE_MS } from '@shared/lib/time/minutes';

/** The calendar library has no change listener, so the app asks this often while it is open. */
const REREAD_MINUTES = 2;

function stayCurrent(agenda: Agenda): () => void {
    const { store, services } = agenda;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const waitForNextMinute = (): void => {
        clearTimeout(timer);
        timer = setTimeout(onMinute, MINUTE_MS - (services.clock.now() % MINUTE_MS));
    };

    function onMinute(): void {
        const before = store.get();
        const now = tick(agenda);
        const newDays = selectToday(before) !== selectToday(store.get()) || before.timeZone !== store.get().timeZone;
        if (newDays || now % REREAD_MINUTES === 0) void refreshChanges(agenda);
        if (newDays) void checkEntitlement(agenda);
        void markClock(agenda);
        waitForNextMinute();
    }

    function onForeground(): void {
        tick(agenda);
        void refresh(agenda).then(() => syncReminders(agenda));
        void markClock(agenda);
        void checkEntitlement(agenda);
        waitForNextMinute();
    }

    onForeground();
    const stopReminders = watchReminders(agenda);
    const appState = AppState.addEventListener('change', status => {
        pauseDeadlines(status === 'background');
        if (status === 'active') onForeground();
        else clearTimeout(timer);
    });
    return () => {
        clearTimeout(timer);
        stopReminders();
        appState.remove();
    };
}

export function useStayCurrent(agenda: Agenda): void {
    useEffect(() => stayCurrent(agenda), [agenda]);
}
