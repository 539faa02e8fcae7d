import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import scenario from '../fixtures/scenario.json';

const folder = mkdtempSync(join(tmpdir(), 'plan-'));
afterAll(() => rmSync(folder, { recursive: true }));

function plan(files, ...options) {
    const paths = Object.entries(files).map(([name, content]) => {
        writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
        return join(folder, name);
    });
    const env = { ...process.env, TZ: 'Asia/Tokyo' };
    return spawnSync(process.execPath, ['--import', 'tsx', 'tools/plan/main.ts', ...options, ...paths], {
        encoding: 'utf8',
        env,
    });
}

test('prints three days in the scenario’s zone', () => {
    const { stdout, status } = plan({ 'a.json': scenario });
    expect(status).toBe(0);
    expect(stdout).toContain('Tue 9 Feb  ◑ medium 45  (1 event, 0 focus min, 1 hidden)');
    expect(stdout).toContain('13:00–13:05  Suggested: Breathing reset, after 3h of meetings');
    expect(stdout).not.toContain('Café');
});

test('gives the same JSON for a file as Windows saves it, or with values as people type them', () => {
    const text = JSON.stringify(scenario, null, 2);
    const files = {
        'clean.json': text,
        'windows.json': `\ufeff${text.replaceAll('\n', '\r\n')}`,
        'local.json': text.replace(/T(\d\d:\d\d):00\+01:00/g, ' $1'),
        'quoted.json': text.replace('"attendees": 4', '"attendees": "4"'),
    };
    const [clean, ...others] = plan(files, '--json')
        .stdout.trim()
        .split('\n')
        .map(line => JSON.parse(line));
    expect(clean.days.map(({ score }) => score)).toEqual([45, 10, 0]);
    expect(clean.suggestions[1]).toMatchObject({
        type: 'breathing_reset',
        start: '2027-02-09T12:00:00.000Z',
        durationMin: 5,
    });
    expect(others).toEqual([clean, clean, clean]);
});

test('names the file and the field of a bad scenario, and goes on to the next', () => {
    const { stdout, stderr, status } = plan({
        'zone.json': { ...scenario, timeZone: 'Berlin' },
        'end.json': { ...scenario, events: [{ ...scenario.events[0], end: undefined }] },
        'text.json': 'BEGIN:VCALENDAR',
        'good.json': scenario,
    });
    expect(status).toBe(1);
    expect(stderr).toMatch(/zone\.json: timeZone: .*\n.*end\.json: events\[0\]\.end: .*\n.*text\.json: not UTF-8 JSON/);
    expect(stdout).toContain('medium 45');
});
