import { refresh } from '@entities/agenda/refresh';
import { undoChanges } from '@features/book-break/write-break';
import { switchReminders, syncReminders, watchReminders } from '@features/reminders/reminders';
import { resetLocalData } from '@features/reset-data/reset-data';
import { checkEntitlement } from '@features/subscribe/subscription';

import { acceptAll, install, launch, links } from '../support/agenda';
import { appStore, calendarApp, disk, notificationCenter, settings } from '../support/device';
import { at, clockOf, during } from '../support/times';

async function scheduled(agenda) {
    await agenda.reminderQueue(async () => undefined);
    return [...notificationCenter.pending.values()].map(
        ({ trigger, content }) => `${clockOf(trigger.timestamp / 60_000)} ${content.title}: ${content.body}`
    );
}

async function start(remindersOn = true) {
    calendarApp.add('Deep work', '09:00-11:00');
    const agenda = await install();
    watchReminders(agenda);
    if (remindersOn) await switchReminders(agenda, true);
    return agenda;
}

const AT_ELEVEN = ['10:55 Breathing reset: Starts at 11:00 and takes 5 min.'];

test('a reminder comes five minutes before an accepted session', async () => {
    const agenda = await start();
    await acceptAll(agenda);
    expect(await scheduled(agenda)).toEqual(AT_ELEVEN);
});

test('permission is asked for only when reminders are switched on, which covers earlier sessions', async () => {
    const agenda = await start(false);
    await acceptAll(agenda);
    expect([await scheduled(agenda), notificationCenter.status]).toEqual([[], 'undetermined']);
    await switchReminders(agenda, true);
    expect(await scheduled(agenda)).toEqual(AT_ELEVEN);
    await switchReminders(agenda, false);
    expect(await scheduled(agenda)).toEqual([]);
});

test('a refusal leaves reminders off and says so', async () => {
    notificationCenter.answer = 'denied';
    const agenda = await start(false);
    await expect(switchReminders(agenda, true)).rejects.toThrow('Notifications are off');
    expect(agenda.store.get().saved.settings.remindersOn).toBeUndefined();
});

test('a reminder follows a moved event and the clock setting, and goes with a deleted one', async () => {
    const agenda = await start();
    await acceptAll(agenda);
    calendarApp.edit(calendarApp.breaks()[0], during('13:00-13:05'));
    settings.uses24Hour = false;
    await refresh(agenda);
    expect(await scheduled(agenda)).toEqual(['12:55 Breathing reset: Starts at 1:00\u00a0PM and takes 5 min.']);
    calendarApp.remove(...calendarApp.breaks());
    await refresh(agenda);
    expect(await scheduled(agenda)).toEqual([]);
});

test('undo cancels the reminder', async () => {
    const agenda = await start();
    await undoChanges(agenda, (await acceptAll(agenda)).done);
    expect(await scheduled(agenda)).toEqual([]);
});

test('a failed reminder leaves the booking standing, and is tried again', async () => {
    const agenda = await start();
    notificationCenter.failing = true;
    expect((await acceptAll(agenda)).done).toHaveLength(1);
    expect(await scheduled(agenda)).toEqual([]);
    notificationCenter.failing = false;
    await syncReminders(agenda);
    expect(await scheduled(agenda)).toEqual(AT_ELEVEN);
});

test('a session less than five minutes away gets no reminder', async () => {
    const agenda = await start();
    jest.setSystemTime(at('10:58'));
    await acceptAll(agenda);
    expect([links(agenda).length, await scheduled(agenda)]).toEqual([1, []]);
});

test('a reset cancels reminders and forgets everything but Pro, and leaves the calendar alone', async () => {
    appStore.subscribe();
    const agenda = await start();
    await checkEntitlement(agenda);
    await acceptAll(agenda);
    const rows = JSON.stringify(calendarApp.rows);
    await resetLocalData(agenda);
    expect([await scheduled(agenda), disk.records('settings'), disk.records('links')]).toEqual([[], [], []]);
    expect(disk.records('entitlement')).toMatchObject([{ isPro: true }]);
    expect(JSON.stringify(calendarApp.rows)).toBe(rows);
});

test('each copy and repeat gets a reminder, identical twins share one, and a clashing break has none', async () => {
    const agenda = await start();
    await acceptAll(agenda);
    const [row] = calendarApp.breaks();
    calendarApp.insert({ ...row, id: 'twin' });
    calendarApp.addSeries(row.title, '14:00-14:05', [0, 1, 2], { notes: row.notes });
    calendarApp.add('Errand', '14:00-14:30', { day: 1 });
    await refresh(agenda);
    expect((await scheduled(agenda)).map(line => line.slice(0, 5))).toEqual(['10:55', '13:55', '13:55']);
});

test.each([
    ['reads fail at launch', () => (calendarApp.access = 'denied')],
    ['its account drops out', () => (calendarApp.calendars = [])],
])('a reminder stays when %s', async (_, happen) => {
    const first = await start();
    await acceptAll(first);
    await scheduled(first);
    happen();
    const agenda = await launch();
    await syncReminders(agenda);
    expect(await scheduled(agenda)).toEqual(AT_ELEVEN);
});

test('a colleague’s breaks get no reminder, even while the user’s own calendar is away', async () => {
    const agenda = await start();
    await acceptAll(agenda);
    const [row] = calendarApp.breaks();
    const notes = row.notes.replace('cwp1/', 'cwp1/sam-');
    calendarApp.add(row.title, '14:00-14:05', { calendarId: calendarApp.addCalendar('Sam').id, notes });
    calendarApp.calendars.shift();
    await refresh(agenda);
    expect(await scheduled(agenda)).toEqual(AT_ELEVEN);
});
