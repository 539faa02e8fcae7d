import { readFileSync } from 'node:fs';

import { selectIsPro } from '@entities/agenda/plan-selectors';
import { MIGRATIONS, NOTHING_SAVED, put } from '@entities/agenda/saved';
import { openDatabase } from '@shared/lib/database/database';
import { sqliteFile } from '@shared/lib/database/sqlite-file';

import { feed, install, launch, pending } from '../support/agenda';
import { bridge, calendarApp, disk } from '../support/device';
import { minuteAt } from '../support/times';

const VERSION_1 = readFileSync('tests/fixtures/version-1.db');
const dismissal = id => put('dismissals', { [id]: { dismissedAt: 0 } });

test('a version 1 database opens whole', async () => {
    await disk.reset(Buffer.from(VERSION_1));
    calendarApp.add('Call', '09:00-12:00');
    calendarApp.add('Dentist', '15:00-16:00');
    calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1, 2]);
    const { contents } = await openDatabase(sqliteFile, MIGRATIONS, NOTHING_SAVED);
    expect(Object.values(contents.links)).toMatchObject([{ type: 'breathing_reset', start: minuteAt('12:00') }]);
    expect(Object.values(contents.hides).map(({ scope, allowBreaks }) => [scope, allowBreaks])).toEqual([
        ['one', false],
        ['series', true],
    ]);

    const agenda = await launch();
    const state = agenda.store.get();
    expect(feed(agenda)).toEqual([['09:00 Call'], [], []]);
    expect([pending(agenda), selectIsPro(state)]).toEqual([[], true]);
    expect(state.saved).toMatchObject({
        settings: { onboardingDone: true, remindersOn: true, defaultWriteCalendar: { id: calendarApp.work.id } },
        runs: { run: { sessionId: 'box-breathing', completed: false, secondsDone: 31 } },
    });
});

test('a migration is applied whole or not at all', async () => {
    await disk.reset(Buffer.from(VERSION_1));
    const open = step => openDatabase(sqliteFile, [...MIGRATIONS, step], NOTHING_SAVED);
    await expect(open('DELETE FROM hides; SELECT broken(')).rejects.toThrow();
    expect(disk.bytes().equals(VERSION_1)).toBe(true);
    expect((await open('DELETE FROM hides')).contents.hides).toEqual({});
    expect(disk.run('PRAGMA user_version')[0].values).toEqual([[MIGRATIONS.length + 1]]);
});

test.each([
    ['a newer version', 'saved by a newer version', () => disk.run('PRAGMA user_version = 99')],
    ['overwritten pages', 'damaged', () => disk.reset(Buffer.from(VERSION_1).fill(0xff, 4096))],
    ['a missing table', 'damaged', () => disk.run('DROP TABLE hides')],
    ['a cut record', 'damaged', () => disk.run(`UPDATE hides SET record = '{"id":'`)],
])('a file with %s gets a clear message and is left as it is', async (_, message, spoil) => {
    await disk.reset(Buffer.from(VERSION_1));
    await spoil();
    const before = disk.bytes();
    await expect(launch()).rejects.toThrow(message);
    expect(disk.bytes().equals(before)).toBe(true);
});

test('a file that is no database counts as damaged', async () => {
    await disk.reset(Buffer.alloc(8192, 'not SQLite '));
    await expect(launch()).rejects.toThrow('damaged');
});

test('a full disk gets a clear message, takes back that change alone, and recovers', async () => {
    const agenda = await install();
    disk.run('PRAGMA max_page_count = 1');
    const [tooBig, small] = [agenda.save(dismissal('x'.repeat(20_000))), agenda.save(dismissal('small'))];
    await expect(tooBig).rejects.toThrow('This phone is out of storage.');
    await small;
    expect(Object.keys(agenda.store.get().saved.dismissals)).toEqual(['small']);
    expect((await launch()).store.get().saved).toEqual(agenda.store.get().saved);
});

test('a change to several records is written whole or not at all', async () => {
    const agenda = await install();
    bridge.failNth('sql', 3);
    await expect(agenda.save(saved => dismissal('b')(dismissal('a')(saved)))).rejects.toThrow();
    expect(disk.records('dismissals')).toEqual([]);
});

test('an id that looks like SQL stays text', async () => {
    const id = `'); DROP TABLE hides; --`;
    await (await install()).save(dismissal(id));
    expect(Object.keys((await launch()).store.get().saved.dismissals)).toEqual([id]);
});
