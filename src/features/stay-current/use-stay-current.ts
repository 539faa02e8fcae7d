import { useEffect } from 'react';
import { AppState } from 'react-native';

import { readClock, type Agenda } from '@entities/agenda/agenda';
import { selectToday } from '@entities/agenda/plan-selectors';
import { refresh, refreshChanges } from '@entities/agenda/refresh';
import { watchFirstAccess } from '@features/choose-calendars/choose-calendars';
import { syncReminders, watchReminders } from '@features/reminders/reminders';
import { checkEntitlement, recordLatestTime, watchLatePurchases } from '@features/subscribe/subscription';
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
        const now = readClock(agenda);
        const newDays = selectToday(before) !== selectToday(store.get()) || before.timeZone !== store.get().timeZone;
        if (newDays || now % REREAD_MINUTES === 0) void refreshChanges(agenda);
        if (newDays) void checkEntitlement(agenda);
        void recordLatestTime(agenda);
        waitForNextMinute();
    }

    function onForeground(): void {
        readClock(agenda);
        // The app can't ask whether exact alarms were switched on meanwhile, and only new reminders would use them.
        const renewAll = services.notifier.openExactAlarmSwitch !== undefined;
        void refresh(agenda).then(() => syncReminders(agenda, { renewAll }));
        void recordLatestTime(agenda);
        void checkEntitlement(agenda);
        waitForNextMinute();
    }

    onForeground();
    const stops = [watchReminders, watchLatePurchases, watchFirstAccess].map(watch => watch(agenda));
    const appState = AppState.addEventListener('change', status => {
        pauseDeadlines(status === 'background');
        if (status === 'active') onForeground();
        else clearTimeout(timer);
    });
    return () => {
        clearTimeout(timer);
        stops.forEach(stop => stop());
        appState.remove();
    };
}

export function useStayCurrent(agenda: Agenda): void {
    useEffect(() => stayCurrent(agenda), [agenda]);
}
