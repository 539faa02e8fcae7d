import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { isTimeZone } from '@shared/lib/time/zone';

import { findBusyDays, hasNothingToScore, NOTHING_AHEAD } from '../ics/busy-days';
import { exportSeed, isAddress, type Viewpoint } from '../ics/export-seed';
import { readExport, type ExportFile } from '../ics/read-export';
import { parseScenario, parseTime } from '../scenario/schema';
import { seedOf, type Seed } from '../scenario/seed';

type ExportOptions = Partial<Record<'now' | 'zone' | 'me', string>>;

export interface LoadedFile {
    name: string;
    seed: Seed;
    /** Said of an export that has nothing to plan. */
    note?: string;
}

function viewpointOf({ now, zone = Intl.DateTimeFormat().resolvedOptions().timeZone, me }: ExportOptions): Viewpoint {
    if (!isTimeZone(zone)) throw new Error(`--zone: expected a zone name such as Europe/Berlin, found "${zone}"`);
    const nowMs = now === undefined ? Date.now() : parseTime(now, zone);
    if (Number.isNaN(nowMs)) throw new Error(`--now: expected a time such as 2027-02-09T07:00, found "${now}"`);
    if (me !== undefined && !isAddress(me)) throw new Error(`--me: expected an email address, found "${me}"`);
    return { nowMs, timeZone: zone, me };
}

async function loadExport(file: ExportFile, viewpoint: Viewpoint): Promise<LoadedFile> {
    const calendar = await readExport(file, viewpoint.timeZone);
    const loaded = { name: calendar.name, seed: exportSeed([calendar], viewpoint) };
    if (!hasNothingToScore(loaded.seed)) return loaded;
    const busy = findBusyDays([calendar], viewpoint);
    return {
        ...loaded,
        note: NOTHING_AHEAD + (busy ? ` For its ${busy.which} busy days, use --now ${busy.date}T07:00` : ''),
    };
}

/** A name that ends in .ics is a calendar export, and any other a scenario. */
export async function loadFile(written: string, options: ExportOptions): Promise<LoadedFile> {
    // npm runs scripts from the project's root, and notes where the user was.
    const path = resolve(process.env.INIT_CWD ?? '', written);
    const text = async (): Promise<string> => new TextDecoder().decode(await readFile(path));
    if (/\.ics$/i.test(path))
        return loadExport({ name: basename(path), size: (await stat(path)).size, text }, viewpointOf(options));
    if (Object.keys(options).length > 0) throw new Error('--now, --zone and --me are for .ics files only');
    const scenario = parseScenario(JSON.parse(await text()));
    return { name: scenario.name ?? written, seed: seedOf(scenario) };
}
