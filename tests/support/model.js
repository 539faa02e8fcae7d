import { selectChosenIds } from '@entities/agenda/calendar-selectors';
import { refresh } from '@entities/agenda/refresh';
import { acceptSuggestions, dismissSuggestions } from '@features/accept-suggestions/accept';
import { undoChanges } from '@features/book-break/write-break';
import { hideEvent, unhide } from '@features/hide-event/hide';
import { switchReminders, watchReminders } from '@features/reminders/reminders';
import { PlainError } from '@shared/lib/errors';
import { overlaps } from '@shared/lib/time/minutes';

import { choose, days, install, launch, pending } from './agenda';
import { bridge, calendarApp, IS_IOS, settings } from './device';

// A user, their calendar and their phone, acting at random. The model knows which rows were hidden
// by holding on to the rows themselves, so it never needs ids or titles as the app does.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const TITLES = ['Call', 'Deep work', 'Lunch', 'Sync'];
const ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'];

const pick = (list, number) => list[number % list.length];
const ownRows = () => calendarApp.rows.filter(row => !row.writtenByApp);
const someStart = number => Date.now() - (Date.now() % HOUR) + (number % 190) * 30 * MINUTE;
const isRow = (copy, row) => copy.id === row.id && Date.parse(copy.start) === row.start;

function addEvent(world, a, b, count) {
    // No two events have the same length, so none is another's copy.
    const length = (pick([20, 100, 180], b) + world.added++) * MINUTE;
    const first = { title: pick(TITLES, b >> 2), calendarId: pick(calendarApp.calendars, b >> 4).id };
    const series = count > 1 && { repeats: true, family: world.added };
    let shared;
    for (let day = 0; day < count; day++) {
        const start = someStart(a) + day * DAY * pick([1, 4], a >> 8);
        const row = calendarApp.insert({
            ...first,
            ...series,
            ...shared,
            start,
            end: start + length,
            originalStart: series ? start : undefined,
        });
        shared = { id: row.id, createdAt: row.createdAt };
    }
}

/** Notes an edit on every hide that it touches. docs/rules.md lists the combinations that a phone can't follow. */
function noteEdit(world, rows, edit) {
    for (const hide of world.hides.filter(({ covers }) => rows.some(covers))) {
        hide.unseen.add(edit);
        const { unseen, family, scope } = hide;
        if (unseen.size > 1 && (unseen.has('resync') || !IS_IOS)) hide.mayLapse = true;
        if (edit === 'move' && family && scope === 'one' && !IS_IOS) hide.mayLapse = true;
    }
}

function editRow(world, number, edit, change) {
    const row = pick(ownRows(), number);
    if (!row) return;
    noteEdit(world, [row], edit);
    calendarApp.edit(row, change(row));
}

const OUTSIDE = {
    add: (world, a, b) => addEvent(world, a, b, 1),
    addSeries: (world, a, b) => addEvent(world, a, b, 6),
    rename: (world, a, b) => editRow(world, a, 'rename', () => ({ title: pick(TITLES, b) })),
    move(world, a, b) {
        // Off the half hour, so that it never lands exactly on another occurrence of its series.
        const to = someStart(b) + (1 + (world.added++ % 29)) * MINUTE;
        editRow(world, a, 'move', ({ start, end }) => ({ start: to, end: to + end - start }));
    },
    remove(world, a) {
        const row = pick(calendarApp.rows, a);
        noteEdit(world, row ? [row] : [], 'remove');
        calendarApp.remove(row);
    },
    resync(world) {
        noteEdit(world, ownRows(), 'resync');
        calendarApp.resync();
    },
    access: (_, a) => (calendarApp.access = a % 4 ? 'granted' : 'denied'),
    clock: (_, a, b) => jest.setSystemTime(Date.now() + (a % pick([10, 300, 3000], b)) * MINUTE * (b % 7 ? 1 : -1)),
    zone: (_, a) => (settings.timeZone = pick(ZONES, a)),
};

function start(world, agenda) {
    world.agenda = agenda;
    watchReminders(agenda);
}

async function accept(world, items) {
    const before = calendarApp.breaks();
    try {
        const { done: added } = await acceptSuggestions(world.agenda, items);
        world.undo = () => undoChanges(world.agenda, added);
    } finally {
        const chosen = selectChosenIds(world.agenda.store.get());
        const blocking = calendarApp.rows.filter(row => row.writtenByApp || chosen.includes(row.calendarId));
        for (const row of calendarApp.breaks().filter(candidate => !before.includes(candidate))) {
            const need = `${world.changes} ${row.notes.split('/').pop()}`;
            const repeated = calendarApp.breaks().some(other => other.need === need);
            const clashes = blocking.filter(other => other !== row && overlaps(row, other));
            if (repeated || clashes.length > 0 || row.start <= Date.now())
                world.badBreaks.push({ row, repeated, clashes });
            row.need = need;
        }
    }
}

const onePending = (world, number) => pending(world.agenda).slice(number % 3, (number % 3) + 1);

const IN_APP = {
    refresh: world => refresh(world.agenda),
    restart: async world => start(world, await launch()),
    acceptAll: world => accept(world, pending(world.agenda)),
    acceptOne: (world, a) => accept(world, onePending(world, a)),
    dismiss(world, a) {
        const { saving, undo } = dismissSuggestions(world.agenda, onePending(world, a));
        world.undo = undo;
        return saving;
    },
    undo: world => world.undo?.(),
    choose(world, a) {
        world.changes++;
        return world.agenda.store.get().calendars && choose(world.agenda, 'Home', a % 3 > 0);
    },
    async hide(world, a, b) {
        const event = pick(
            days(world.agenda).flatMap(day => day.events),
            a
        );
        const row = event && ownRows().find(candidate => isRow(event.copies[0], candidate));
        if (!row || row.title !== event.title) return;
        const { family } = row;
        const scope = family && b % 2 ? 'series' : 'one';
        const { hideId, saving } = hideEvent(world.agenda, event, scope, '');
        world.changes++;
        await saving;
        const covers = other => other === row || (scope === 'series' && other.family === family);
        world.hides.push({ hideId, scope, family, covers, unseen: new Set() });
    },
    async unhide(world, a) {
        const hide = pick(world.hides, a);
        if (!hide) return;
        world.changes++;
        await unhide(world.agenda, [hide.hideId]).saving;
        world.hides = world.hides.filter(other => other !== hide);
    },
};

export const ACTIONS = [...Object.keys(OUTSIDE), ...Object.keys(IN_APP), 'hide', 'hide', 'add', 'refresh', 'refresh'];

export async function createWorld() {
    calendarApp.addCalendar('Home');
    const world = { hides: [], badBreaks: [], added: 0, changes: 0 };
    for (const seed of [3, 5, 7, 50]) addEvent(world, seed, seed, seed > 5 ? 6 : 1);
    start(world, await install());
    await switchReminders(world.agenda, true);
    return world;
}

/** After a good read, a row shows exactly when no hide covers it. */
function checkFeed(world) {
    const state = world.agenda.store.get();
    if (!state.reading) return;
    const shown = days(world.agenda).flatMap(day => day.events.flatMap(event => event.copies));
    const window = { start: state.reading.start * MINUTE, end: state.reading.end * MINUTE };
    const inView = ownRows().filter(row => overlaps(row, window) && selectChosenIds(state).includes(row.calendarId));
    for (const row of inView) {
        const hides = world.hides.filter(({ covers }) => covers(row));
        hides.forEach(({ unseen }) => unseen.clear());
        if (hides.length > 0 && hides.every(({ mayLapse }) => mayLapse)) continue;
        expect({ row, shown: shown.some(copy => isRow(copy, row)) }).toEqual({ row, shown: hides.length === 0 });
    }
}

export async function takeStep(world, { action, a, b, fault }) {
    if (action in OUTSIDE) {
        world.changes++;
        return OUTSIDE[action](world, a, b);
    }
    const own = calendarApp.ownEvents();
    bridge.reset();
    // A commit that lands and then reports failure is the one fault that SQLite rules out.
    if (fault)
        bridge.fault = (name, number) =>
            number === fault.call && (name === 'sql' && fault.kind === 'lose-answer' ? 'refuse' : fault.kind);
    await Promise.resolve(IN_APP[action](world, a, b)).catch(error => {
        // Only messages written for the user may come out.
        if (!(error instanceof PlainError) && error.code !== 'ERR_INJECTED') throw error;
    });
    bridge.fault = null;
    if (bridge.dead) await IN_APP.restart(world);

    expect(calendarApp.ownEvents()).toEqual(own);
    expect(world.badBreaks).toEqual([]);
    if (!fault && (action === 'refresh' || action === 'restart')) checkFeed(world);
}
