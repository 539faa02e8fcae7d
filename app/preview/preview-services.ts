import type { SqlConnection } from '@shared/lib/database/connection';
import { sqliteFile } from '@shared/lib/database/sqlite-file';
import { StorageError } from '@shared/lib/database/storage-error';
import type { Store } from '@shared/lib/store';

import { parseScenario } from '../../tools/scenario/schema';
import { seedOf } from '../../tools/scenario/seed';
import { applySeed, createStandIns, type PreviewServices } from './stand-ins';

const PREFIX = 'preview.';
/** A scenario left here is loaded at the next start, in place of everything else. */
const SCENARIO_KEY = `${PREFIX}scenario`;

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

/** Restarts the preview on a scenario's text, or with null as a fresh install on the sample calendar. */
export function restartWith(scenario: string | null): void {
    if (scenario !== null) parseScenario(JSON.parse(scenario));
    for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key);
    localStorage.setItem(SCENARIO_KEY, scenario ?? 'null');
    location.reload();
}

export function createPreviewServices(): PreviewServices {
    let claimed = false;
    async function open(): Promise<SqlConnection> {
        if (!claimed) await claimTab();
        claimed = true;
        const connection = await sqliteFile.open();
        const scenario = localStorage.getItem(SCENARIO_KEY);
        localStorage.removeItem(SCENARIO_KEY);
        if (scenario !== null) {
            const json = JSON.parse(scenario);
            await applySeed(services, connection, json && seedOf(parseScenario(json)));
        }
        return connection;
    }

    const services = createStandIns({ open });
    const { time, calendar, billing, notifier } = services;
    const todaysSample = calendar.state.get().events;
    keepInBrowser('time', time);
    keepInBrowser('calendar', calendar.state);
    keepInBrowser('billing', billing.state);
    keepInBrowser('notifier', notifier.state);
    // The sample moves with the date; only the events that the app wrote, which have notes, carry over.
    if (!time.get().scenario)
        calendar.state.set({ events: [...todaysSample, ...calendar.state.get().events.filter(({ notes }) => notes)] });
    return services;
}
