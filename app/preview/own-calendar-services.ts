import { openDatabaseAsync } from 'expo-sqlite';

import { UserFacingError } from '@shared/lib/errors';
import { toMinute } from '@shared/lib/time/minutes';

import { SEEDED_FOR_MS } from '../../tools/ics/export-seed';
import type { Seed } from '../../tools/scenario/seed';
import { applySeed, createStandIns, type PreviewServices } from './stand-ins';

/** Runs on the user's own exports. The stand-ins and the database are in memory, so nothing outlives the tab. */
export function createOwnCalendarServices(seed: Seed): PreviewServices {
    const services = createStandIns({
        async open() {
            const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
            await applySeed(services, connection, seed);
            return connection;
        },
    });
    const { getEvents } = services.calendar;
    services.calendar.getEvents = async query => {
        if (query.end > toMinute(seed.nowMs + SEEDED_FOR_MS))
            throw new UserFacingError('Load your file again to see these days.');
        return getEvents(query);
    };
    return services;
}
