import { switchReminders } from '@features/reminders/reminders';
import { UserFacingError } from '@shared/lib/errors';

import { choose, install, withTimePassing } from '../agenda';
import { bridge, calendarApp } from '../device';
import { checkAfterGoodRead } from './checks';
import { IN_APP, start } from './in-app';
import { addEvent, OUTSIDE } from './outside';

// A user, their calendar and their phone, acting at random. The model knows which rows were hidden or corrected
// by holding on to the rows themselves, so it never needs ids as the app does.

const FREQUENT = ['hide', 'correct', 'add', 'acceptAll', 'undo', 'refresh', 'refresh', 'refresh', 'refresh'];
export const ACTIONS = [...Object.keys(OUTSIDE), ...Object.keys(IN_APP), ...FREQUENT];
export const FAULTS = ['refuse', 'lose-answer', 'die', 'hang', 'late'];

export async function createWorld() {
    const world = {
        home: calendarApp.addCalendar('Home'),
        colleagues: calendarApp.addCalendar('Sam', { owner: 'sam@example.com' }),
        isHomeChosen: true,
        hides: [],
        corrections: [],
        dismissed: [],
        badBreaks: [],
        added: 0,
        changes: 0,
    };
    for (const seed of [3, 5, 7, 50]) addEvent(world, seed, seed, seed > 5 ? 6 : 1);
    await start(world, await install());
    await choose(world.agenda, 'Sam', false);
    await switchReminders(world.agenda, true);
    return world;
}

export async function takeStep(world, { action, a, b, fault }) {
    if (action in OUTSIDE) {
        world.changes++;
        return OUTSIDE[action](world, a, b);
    }
    const own = calendarApp.ownEvents();
    bridge.reset();
    // SQLite always answers, and never reports a commit that landed as failed.
    if (fault)
        bridge.fault = (name, number) =>
            number === fault.call && (name === 'sql' && fault.kind !== 'die' ? 'refuse' : fault.kind);
    const work = Promise.resolve(IN_APP[action](world, a, b));
    await (fault || action === 'refreshWithoutAttendees' ? withTimePassing(work) : work).catch(error => {
        // Only messages written for the user may come out.
        if (!(error instanceof UserFacingError) && error.code !== 'ERR_INJECTED') throw error;
    });
    bridge.fault = null;
    bridge.landLateCalls();
    await jest.advanceTimersByTimeAsync(0);
    if (bridge.dead) await IN_APP.restart(world);

    const refs = calendarApp.breaks().map(({ notes }) => notes.split('/')[1]);
    expect(refs).toEqual([...new Set(refs)]);
    expect(calendarApp.ownEvents()).toEqual(own);
    expect(world.badBreaks).toEqual([]);
    if (!fault && (action === 'refresh' || action === 'restart')) await checkAfterGoodRead(world);
}
