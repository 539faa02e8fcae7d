import { readFileSync } from 'node:fs';

import { createPhoneServices } from '@app/services/phone-services';
import { openAgenda } from '@entities/agenda/agenda';
import { selectIsPro } from '@entities/entitlement/entitlement';
import { NOTHING_SAVED, put } from '@entities/agenda/saved';
import { MIGRATIONS, openSaved } from '@entities/agenda/stored-format';
import { openDatabase } from '@shared/lib/database/database';
import { sqliteFile } from '@shared/lib/database/sqlite-file';

import { days, feed, install, launch, links, pending } from '../support/agenda';
import { bridge, calendarApp, disk } from '../support/device';
import { at, minuteAt } from '../support/times';

const VERSION_1 = readFileSync('tests/fixtures/version-1.db');
const dismissal = id => put('dismissals', { [id]: { dismissedAt: 0 } });

test('a version 1 database opens whole', async () => {
    await disk.reset(Buffer.from(VERSION_1));
    calendarApp.add('Call', '09:00-12:00');
    calendarApp.add('Dentist', '15:00-16:00');
    calendarApp.addSeries('Lunch', '12:00-13:00', [0, 1, 2]);
    const { contents } = await openSaved(sqliteFile, minuteAt('07:00'));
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
    });
    expect(disk.records('runs')).toMatchObject([{ sessionId: 'box-breathing', completed: false, secondsDone: 31 }]);
    expect(state.setAside).toEqual([]);
});

test('a version 2 database opens whole', async () => {
    await disk.reset(readFileSync('tests/fixtures/version-2.db'));
    calendarApp.add('Client', '09:00-12:00');
    calendarApp.add('Lunch', '13:00-15:00');
    calendarApp.add('Errand', '16:00-17:00');
    const { contents, setAside } = await openSaved(sqliteFile, minuteAt('07:00'));
    expect([setAside, contents.settings.breakHours]).toEqual([[], { from: 420, to: 1080 }]);
    expect([contents.links, contents.answers, contents.dismissals].map(Object.values)).toMatchObject([
        [{ bookedHere: true, kept: true }],
        [{}],
        [{}],
    ]);
    const [{ events, hidden }] = days(await launch());
    expect([events, hidden]).toMatchObject([
        [{ category: 'meeting' }, { category: 'personal' }],
        [{ title: 'Errand' }],
    ]);
});

test('a migration is applied whole or not at all', async () => {
    await disk.reset(Buffer.from(VERSION_1));
    const open = step =>
        openDatabase(sqliteFile, [...MIGRATIONS, step], NOTHING_SAVED, { hides: { isValid: () => true } });
    await expect(open('DELETE FROM hides; SELECT broken(')).rejects.toThrow();
    expect(disk.bytes().equals(VERSION_1)).toBe(true);
    expect((await open('DELETE FROM hides')).contents.hides).toEqual({});
    expect(disk.run('PRAGMA user_version')[0].values).toEqual([[MIGRATIONS.length + 1]]);
});

test.each([
    ['a newer version', 'saved by a newer version', () => disk.run('PRAGMA user_version = 99')],
    ['overwritten pages', 'damaged', () => disk.reset(Buffer.from(VERSION_1).fill(0xff, 4096))],
    ['a missing table', 'damaged', () => disk.run('ALTER TABLE hides RENAME TO lost')],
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
    const id = `2027-02-09'); DROP TABLE hides; --`;
    await (await install()).save(dismissal(id));
    expect(Object.keys((await launch()).store.get().saved.dismissals)).toEqual([id]);
});

test.each([
    ['hides', `'{"id":'`],
    ['hides', `'null'`],
    ['hides', `json_set(record, '$.anchors', json('[]'))`],
    ['hides', `json_set(record, '$.anchors[0].start', 1e300)`],
    ['links', `json_set(record, '$.type', 'nap')`],
    ['dismissals', `'[1]'`],
    ['entitlement', `'"yes"'`],
    ['settings', `'7'`],
])('a record in %s set to %s is set aside, and the rest opens', async (table, record) => {
    await disk.reset(Buffer.from(VERSION_1));
    const count = disk.records(table).length;
    disk.run(`UPDATE ${table} SET record = ${record} WHERE rowid = (SELECT min(rowid) FROM ${table})`);
    const { saved, setAside } = (await openAgenda(createPhoneServices())).store.get();
    expect([setAside, Object.keys(saved[table]).length, saved.settings.onboardingDone]).toEqual([
        [table],
        count - 1,
        true,
    ]);
    expect(disk.run('SELECT name FROM set_aside')[0].values).toEqual([[table]]);
    expect((await launch()).store.get().setAside).toEqual([]);
});

test('after a month only past dismissals and one-off hides are deleted, and old records aren’t loaded', async () => {
    await disk.reset(Buffer.from(VERSION_1));
    const counts = () => ['hides', 'dismissals', 'links', 'runs'].map(table => disk.records(table).length);
    jest.setSystemTime(at('15:00', 30));
    await launch();
    expect(counts()).toEqual([2, 0, 1, 1]);
    jest.setSystemTime(at('17:00', 30));
    const agenda = await launch();
    expect(counts()).toEqual([1, 0, 1, 1]);
    expect(agenda.store.get().saved).toMatchObject({ links: {}, runs: {} });
    expect(links(agenda)).toEqual([]);

    await agenda.save(() => NOTHING_SAVED);
    expect(counts()).toEqual([0, 0, 0, 0]);
});
