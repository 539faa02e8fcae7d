import { messageOf, UserFacingError } from '@shared/lib/errors';
import { deviceClock } from '@shared/lib/time/device-clock';

import { findBusyDays, hasNothingToScore, type BusyDays } from '../../tools/ics/busy-days';
import { exportSeed } from '../../tools/ics/export-seed';
import { readExport } from '../../tools/ics/read-export';
import type { Seed } from '../../tools/scenario/seed';

export interface LoadedExports {
    /** Null if the next three days hold nothing. */
    seed: Seed | null;
    busyDays: (BusyDays & { seed: Seed }) | null;
}

/** Rejects with a message that names the file and the cause. */
export async function loadExports(files: File[], me: string): Promise<LoadedExports> {
    const viewpoint = { nowMs: deviceClock.now(), timeZone: deviceClock.timeZone(), me };
    const calendars = await Promise.all(
        files.map(file =>
            readExport(file, viewpoint.timeZone).catch((cause: unknown) => {
                throw new UserFacingError(`${file.name}: ${messageOf(cause, 'The file couldn’t be read.')}`, { cause });
            })
        )
    );
    const seed = exportSeed(calendars, viewpoint);
    if (!hasNothingToScore(seed)) return { seed, busyDays: null };
    const busy = findBusyDays(calendars, viewpoint);
    return {
        seed: null,
        busyDays: busy && { ...busy, seed: exportSeed(calendars, { ...viewpoint, nowMs: busy.nowMs }) },
    };
}
