import { parseArgs } from 'node:util';

import { loadFile } from './load-file';
import { planSeed } from './plan-seed';
import { forTerminal, jsonReport, textReport } from './report';

const USAGE = 'Usage: npm run plan -- [--json] [--now TIME] [--zone ZONE] [--me ADDRESS] FILE...';

function fail(subject: string, error: unknown): void {
    console.error(`${subject}: ${forTerminal(error instanceof Error ? error.message : String(error))}`);
    process.exitCode = 1;
}

async function main(): Promise<void> {
    const {
        values: { json, ...options },
        positionals: files,
    } = parseArgs({
        options: {
            json: { type: 'boolean' },
            now: { type: 'string' },
            zone: { type: 'string' },
            me: { type: 'string' },
        },
        allowPositionals: true,
    });
    if (files.length === 0) throw new Error('name at least one .ics export or scenario file');
    for (const file of files) {
        try {
            const loaded = await loadFile(file, options);
            console.log((json ? jsonReport : textReport)(loaded, await planSeed(loaded.seed)));
        } catch (error) {
            fail(error instanceof SyntaxError ? `${file}: not UTF-8 JSON` : file, error);
        }
    }
}

main().catch((error: unknown) => fail(`${USAGE}\nplan`, error));
