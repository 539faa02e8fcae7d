import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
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

test('reports corrections, stale breaks, moves and the question', () => {
    const on9th = (id, title, from, to, fields) => ({
        id,
        title,
        calendarId: 'work',
        start: `2027-02-09T${from}`,
        end: `2027-02-09T${to}`,
        ...fields,
    });
    const events = [
        on9th('a', 'Client', '09:00', '11:00'),
        on9th('b', 'Reset', '10:30', '10:35', { app: 'breathing_reset', bookedFor: '2027-02-09T10:30' }),
        on9th('c', 'Gym', '18:00', '19:00'),
    ];
    const { stdout } = plan(
        { 'a.json': { ...scenario, events, hidden: [], corrections: [{ title: 'client', category: 'meeting' }] } },
        '--json'
    );
    expect(JSON.parse(stdout)).toMatchObject({
        days: [{ meetingMinutes: 120 }, {}, {}],
        suggestions: [{ moves: 'b' }],
        stale: [{ id: 'b', why: 'clash' }],
        question: { title: 'Gym' },
    });
});

describe('an .ics export', () => {
    const files = { 'work.ICS': `\ufeff${readFileSync('tests/fixtures/export.ics', 'utf8')}` };

    test('is planned at the given time and zone, for the given address', () => {
        const { stdout } = plan(
            files,
            '--now',
            '2027-02-09 07:00',
            '--zone',
            'Europe/Berlin',
            '--me',
            'sales@example.com'
        );
        expect(stdout).toContain('Tue 9 Feb  ◑ medium 55');
        expect(stdout).toContain('15:00–16:00  ● Vendor pitch');
    });

    test('takes this computer’s zone, and offers its last busy days', () => {
        const { stdout } = plan(files, '--now', '2030-01-01');
        expect(stdout).toContain('me@example.com (Asia/Tokyo)');
        expect(stdout).toContain('For its last busy days, use --now 2027-02-09T07:00');
    });

    test.each(['now', 'zone', 'me'])('names a bad --%s', option => {
        expect(plan(files, `--${option}`, 'soon')).toMatchObject({
            status: 1,
            stderr: expect.stringContaining(`--${option}: expected`),
        });
    });
});
