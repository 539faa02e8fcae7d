import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { parseScenario } from '../scenario/schema';
import { seedOf } from '../scenario/seed';
import { planSeed } from './plan-seed';
import { jsonReport, textReport } from './report';

const USAGE = 'Usage: npm run plan -- [--json] FILE...';

function fail(subject: string, error: unknown): void {
    console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
}

async function main(): Promise<void> {
    const { values, positionals: files } = parseArgs({
        options: { json: { type: 'boolean' } },
        allowPositionals: true,
    });
    if (files.length === 0) throw new Error('name at least one scenario file');
    for (const file of files) {
        try {
            // npm runs scripts from the project's root, and notes where the user was.
            const text = new TextDecoder().decode(await readFile(resolve(process.env.INIT_CWD ?? '', file)));
            const scenario = parseScenario(JSON.parse(text));
            const plan = await planSeed(seedOf(scenario));
            console.log(
                values.json ? jsonReport(plan) : textReport(`${scenario.name ?? file} (${scenario.timeZone})`, plan)
            );
        } catch (error) {
            fail(error instanceof SyntaxError ? `${file}: not UTF-8 JSON` : file, error);
        }
    }
}

main().catch((error: unknown) => fail(`${USAGE}\nplan`, error));
