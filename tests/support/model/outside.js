import { notesFor } from '@entities/break/marker';

import { calendarApp, IS_IOS, settings, USER } from '../device';
import { DAY, HOUR, MINUTE, ownRows, pick, TITLES } from './rows';

const ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'];
const GUESTS = [[], [], [], [{ email: USER }, { email: 'sam@example.com' }], [{ email: USER, status: 'declined' }]];

const someStart = number => Date.now() - (Date.now() % HOUR) + (number % 190) * 30 * MINUTE;

export function addEvent(world, a, b, count, firstStart = someStart(a)) {
    // No two events have the same length, so none is another's copy.
    const length = (pick([20, 100, 180], b) + world.added++) * MINUTE;
    const first = {
        title: pick(Object.keys(TITLES), b >> 2),
        calendarId: pick([calendarApp.work, world.home], b >> 4).id,
        guests: pick(GUESTS, b >> 5),
    };
    const series = count > 1 && { repeats: true, family: world.added };
    let shared;
    for (let day = 0; day < count; day++) {
        const start = firstStart + day * DAY * pick([1, 4], a >> 8);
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

/** Notes an edit on every hide and correction that it touches. docs/rules.md lists those that a phone can't trace. */
function noteEdit(world, rows, edit) {
    for (const choice of [...world.hides, ...world.corrections].filter(({ covers }) => rows.some(covers))) {
        choice.unseen.add(edit);
        const { unseen, family, scope } = choice;
        if (scope !== 'title' && unseen.size > 1 && (unseen.has('resync') || !IS_IOS)) choice.mayLapse = true;
        if (edit === 'move' && family && scope === 'one' && !IS_IOS) choice.mayLapse = true;
    }
}

function editRow(world, number, edit, change) {
    const row = pick(ownRows(), number);
    if (!row) return;
    noteEdit(world, [row], edit);
    calendarApp.edit(row, change(row));
}

function putHomeOnPhone(world, isThere) {
    calendarApp.calendars = [calendarApp.work, ...(isThere ? [world.home] : []), world.colleagues];
}

/** What happens to the calendar and the phone without the app. */
export const OUTSIDE = {
    add: (world, a, b) => addEvent(world, a, b, 1),
    addSeries: (world, a, b) => addEvent(world, a, b, 6),
    addOverBreak: (world, a, b) => addEvent(world, a, b, 1, pick(calendarApp.breaks(), a)?.start),
    rename: (world, a, b) => editRow(world, a, 'rename', () => ({ title: pick(Object.keys(TITLES), b) })),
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
        const wasThere = calendarApp.calendars.includes(world.home);
        noteEdit(world, ownRows(), 'resync');
        putHomeOnPhone(world, true);
        calendarApp.resync();
        putHomeOnPhone(world, wasThere);
    },
    accountDropsOut: (world, a) => putHomeOnPhone(world, a % 2 === 0),
    colleagueBooks(world, a) {
        const marker = { ref: `sam-${world.added++}`, type: 'breathing_reset', loadTag: 'recovery' };
        const start = someStart(a);
        calendarApp.insert({
            calendarId: world.colleagues.id,
            title: '↻ Breathing reset',
            notes: notesFor(marker),
            start,
            end: start + 5 * MINUTE,
            isColleagues: true,
        });
    },
    access: (_, a) => (calendarApp.access = a % 4 ? 'granted' : 'denied'),
    clock(world, a, b) {
        jest.setSystemTime(Date.now() + (a % pick([10, 300, 3000], b)) * MINUTE * (b % 7 ? 1 : -1));
        world.undo = null;
        // A need's id begins with its date, and past dismissals may be forgotten.
        world.dismissed = world.dismissed.filter(id => Date.parse(id.slice(0, 10)) > Date.now() - 2 * DAY);
    },
    zone(world, a) {
        settings.timeZone = pick(ZONES, a);
        // No toast lasts that long.
        world.undo = null;
    },
};
