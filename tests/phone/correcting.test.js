import * as fc from 'fast-check';

import { sampleEvents } from '@app/services/sample-calendar';
import { selectQuestion } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';
import { SCOPES } from '@entities/plan/selection';
import { USER_CATEGORIES } from '@entities/plan/types';
import { answersTo } from '@features/answer-question/answer';
import { correctEvent, removeCorrections } from '@features/correct-event/correct';
import { checkEntitlement } from '@features/subscribe/subscription';

import { days, install, launch, scores } from '../support/agenda';
import { appStore, bridge, calendarApp, disk, newPhone, USER } from '../support/device';
import { during } from '../support/times';
const eventOn = (agenda, day) => days(agenda)[day].events[0];
const categories = agenda => days(agenda).flatMap(day => day.events.map(({ category }) => category));
const question = agenda => selectQuestion(agenda.store.get());
const correct = (agenda, day, scope, category) =>
    correctEvent(agenda, eventOn(agenda, day), scope, category, days(agenda)[day].frame.date);

async function installPro() {
    appStore.subscribe();
    const agenda = await install();
    await checkEntitlement(agenda);
    return agenda;
}

test('a correction reports the score, follows its event, and stores no title', async () => {
    const row = calendarApp.add('Secret errand', '09:00-12:00');
    const { message, saving } = correct(await install(), 0, 'one', 'meeting');
    await saving;
    expect(message).toBe('It now counts as a meeting. Score 30 → 45.');
    for (const edit of [
        () => calendarApp.edit(row, { title: 'Secret task' }),
        () => calendarApp.edit(row, during('10:00-13:00')),
        calendarApp.resync,
    ]) {
        edit();
        expect(scores(await launch())[0]).toBe(45);
    }
    expect(disk.bytes().toString('latin1')).not.toMatch(/secret/i);
});

test('the latest choice holds on the event that it was made on, Automatic included', async () => {
    calendarApp.addSeries('Slot', '09:00-10:00', [0, 1, 2]);
    const agenda = await install();
    const after = (...choice) => (correct(agenda, ...choice), categories(agenda).join());
    expect(after(0, 'one', 'focus')).toBe('focus,admin,admin');
    expect(after(0, 'series', 'personal')).toBe('personal,personal,personal');
    expect(after(1, 'one', 'automatic')).toBe('personal,admin,personal');
    expect(after(1, 'series', 'automatic')).toBe('admin,admin,admin');
    expect(agenda.store.get().saved.corrections).toEqual({});
});

test('removing a correction restores any plan exactly, and neither reaches the calendar', async () => {
    const event = fc.tuple(fc.constantFrom('Call', 'Focus', 'Lunch'), fc.nat(60), fc.nat(18));
    const choice = fc.tuple(fc.constantFrom(...SCOPES), fc.constantFrom(...USER_CATEGORIES));
    const property = fc.asyncProperty(
        fc.array(event, { minLength: 1, maxLength: 12 }),
        choice,
        async (events, [scope, category]) => {
            await newPhone();
            for (const [title, from, length] of events)
                calendarApp.addSeries(title, `8:${from * 10}-8:${(from + length) * 10}`, [0, 1]);
            const agenda = await install();
            const before = days(agenda);
            bridge.reset();
            await correct(agenda, 0, scope, category).saving;
            expect(eventOn(agenda, 0).category).toBe(category);
            await removeCorrections(agenda, Object.keys(agenda.store.get().saved.corrections)).saving;
            expect([days(agenda), [...new Set(bridge.calls)]]).toEqual([before, ['sql']]);
        }
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([0, 1, 2])('a title is asked about once, whatever the answer (%i), unless that is undone', async choice => {
    calendarApp.add('Lunch', '12:00-14:00');
    const agenda = await installPro();
    const answer = () => answersTo(question(agenda))[choice].give(agenda);
    await answer().undo();
    await answer().saving;
    await agenda.save(saved => ({ ...saved, hides: {}, corrections: {} }));
    expect(question(await launch())).toBeNull();
});

test('a free user is asked about today’s calendar, but about no title and no locked day', async () => {
    calendarApp.add('Lunch', '18:00-20:00');
    const addClients = day =>
        [9, 11, 13, 15].map(hour => calendarApp.add(`Client ${hour}`, `${hour}:00-${hour}:50`, { day }));
    addClients(1);
    const agenda = await install();
    expect(question(agenda)).toBeNull();
    addClients(0);
    await refresh(agenda);
    expect(question(agenda)).toMatchObject({ kind: 'calendar', date: '2027-02-09' });
});

test('the sample calendar raises one question for a subscriber', async () => {
    for (const { title, start, end, allDay, attendees } of sampleEvents('2027-02-09', 'Europe/London'))
        calendarApp.insert({
            title,
            start: Date.parse(start),
            end: Date.parse(end),
            allDay,
            guests: Array.from({ length: attendees }, (_, i) => ({ email: i ? `${i}@example.com` : USER })),
        });
    const agenda = await installPro();
    expect(question(agenda).event.title).toBe('Lunch');
    await answersTo(question(agenda))[0].give(agenda).saving;
    expect(question(agenda)).toBeNull();
});
