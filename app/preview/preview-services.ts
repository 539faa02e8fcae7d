import { NOTHING_SAVED } from '@entities/agenda/saved';
import { openSaved } from '@entities/agenda/stored-format';
import type { DatabaseFile, SqlConnection } from '@shared/lib/database/connection';
import { sqliteFile } from '@shared/lib/database/sqlite-file';
import { StorageError } from '@shared/lib/database/storage-error';
import { createStore, type Store } from '@shared/lib/store';
import { deviceClock } from '@shared/lib/time/device-clock';
import { toMinute } from '@shared/lib/time/minutes';

import { parseScenario } from '../../tools/scenario/schema';
import { seedOf } from '../../tools/scenario/seed';
import { createSampleServices, type SampleServices } from '../services/sample-services';

const PREFIX = 'preview.';
/** A scenario left here is loaded at the next start, in place of everything else. */
const SCENARIO_KEY = `${PREFIX}scenario`;

export interface PreviewServices extends SampleServices {
    /** A loaded scenario's clock runs on from its own `now`, in its own zone. */
    time: Store<{ scenario: { aheadMs: number; timeZone: string } | null }>;
    panel: Store<{ open: boolean }>;
}

/** The stand-ins play the phone, so they outlive a reload in the browser's own storage. */
function keepInBrowser<State extends object>(name: string, store: Store<State>): void {
    store.set(JSON.parse(localStorage.getItem(PREFIX + name) ?? '{}'));
    store.subscribe(() => localStorage.setItem(PREFIX + name, JSON.stringify(store.get())));
}

/** The browser lets only one tab use the database file. */
function claimTab(): Promise<void> {
    return new Promise((resolve, reject) => {
        void navigator.locks.request('planner', { ifAvailable: true }, lock => {
            if (!lock) return reject(new StorageError('elsewhere'));
            resolve();
            return new Promise(() => undefined);
        });
    });
}

async function loadScenario(services: PreviewServices, connection: SqlConnection, text: string): Promise<void> {
    const json = JSON.parse(text);
    const seed = json === null ? null : seedOf(parseScenario(json));
    const database = await openSaved({ ...sqliteFile, open: async () => connection }, toMinute(Date.now()));
    await database.write(database.contents, NOTHING_SAVED);
    if (!seed) return;
    await database.write(NOTHING_SAVED, seed.saved);
    services.time.set({ scenario: { aheadMs: seed.nowMs - Date.now(), timeZone: seed.timeZone } });
    services.calendar.state.set({ access: 'granted', calendars: seed.calendars, events: seed.events });
    services.billing.state.set({ subscription: 'active' });
}

/** Restarts the preview on a scenario's text, or with null as a fresh install on the sample calendar. */
export function restartWith(scenario: string | null): void {
    if (scenario !== null) parseScenario(JSON.parse(scenario));
    for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key);
    localStorage.setItem(SCENARIO_KEY, scenario ?? 'null');
    location.reload();
}

export function createPreviewServices(): PreviewServices {
    const sample = createSampleServices();
    const time: PreviewServices['time'] = createStore({ scenario: null });
    const panel = createStore({ open: false });
    const todaysSample = sample.calendar.state.get().events;
    keepInBrowser('time', time);
    keepInBrowser('calendar', sample.calendar.state);
    keepInBrowser('billing', sample.billing.state);
    keepInBrowser('notifier', sample.notifier.state);
    // The sample moves with the date; only the events that the app wrote, which have notes, carry over.
    if (!time.get().scenario)
        sample.calendar.state.set({
            events: [...todaysSample, ...sample.calendar.state.get().events.filter(({ notes }) => notes)],
        });

    let claimed = false;
    const databaseFile: DatabaseFile = {
        ...sqliteFile,
        async open() {
            if (!claimed) await claimTab();
            claimed = true;
            const connection = await sqliteFile.open();
            const scenario = localStorage.getItem(SCENARIO_KEY);
            localStorage.removeItem(SCENARIO_KEY);
            if (scenario !== null) await loadScenario(services, connection, scenario);
            return connection;
        },
    };
    const openPanel = async (): Promise<void> => panel.set({ open: true });
    const services: PreviewServices = {
        ...sample,
        time,
        panel,
        databaseFile,
        clock: {
            ...deviceClock,
            now: () => Date.now() + (time.get().scenario?.aheadMs ?? 0),
            timeZone: () => time.get().scenario?.timeZone ?? deviceClock.timeZone(),
        },
        openSystemSettings: openPanel,
        openStoreSubscriptions: openPanel,
    };
    return services;
}
