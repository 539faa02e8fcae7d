import { selectChosenIds } from '@entities/agenda/calendar-selectors';
import { refresh } from '@entities/agenda/refresh';
import { SCOPES } from '@entities/plan/selection';
import { USER_CATEGORIES } from '@entities/plan/types';
import { acceptSuggestions, dismissSuggestions } from '@features/accept-suggestions/accept';
import { saveDraft } from '@features/book-break/draft';
import { undoChanges } from '@features/book-break/write-break';
import { removeBreaks, removeStaleBreaks } from '@features/change-break/change-break';
import { correctEvent } from '@features/correct-event/correct';
import { hideEvent, unhide } from '@features/hide-event/hide';
import { syncReminders, watchReminders } from '@features/reminders/reminders';
import { overlaps } from '@shared/lib/time/minutes';

import { choose, days, feed, launch, pending, scores, stale } from '../agenda';
import { bridge, calendarApp } from '../device';
import { isDeclined, isReadable, isRow, MINUTE, ownRows, pick } from './rows';

export async function start(world, agenda) {
    Object.assign(world, { agenda, undo: null });
    watchReminders(agenda);
    await syncReminders(agenda);
}

const isInCalendar = ({ ref, start: minute }) =>
    calendarApp.breaks().some(row => row.notes.includes(ref) && row.start === minute * MINUTE);

function expectMade(changes) {
    for (const { before, after } of changes)
        expect([before && isInCalendar(before), after && isInCalendar(after)]).toEqual([
            before && false,
            after && true,
        ]);
}

/** What the app reports as done must be in the calendar, and so must its undoing. */
function noteDone(world, changes) {
    expectMade(changes);
    world.undo = async () => {
        await undoChanges(world.agenda, changes);
        expectMade(changes.map(({ before, after }) => ({ before: after, after: before })));
    };
}

async function accept(world, items) {
    const [before, now] = [new Map(calendarApp.breaks().map(row => [row, row.start])), Date.now()];
    try {
        noteDone(world, (await acceptSuggestions(world.agenda, items)).done);
    } finally {
        const blocking = calendarApp.rows.filter(row => isReadable(world, row) && !isDeclined(row));
        for (const row of calendarApp.breaks().filter(candidate => before.get(candidate) !== candidate.start)) {
            const need = `${world.changes} ${row.notes.split('/').pop()}`;
            const repeated = calendarApp.breaks().some(other => other !== row && other.need === need);
            const clashes = blocking.filter(other => other !== row && overlaps(row, other));
            if (repeated || clashes.length > 0 || row.start <= now) world.badBreaks.push({ row, repeated, clashes });
            row.need = need;
        }
    }
}

const onePending = (world, number) => pending(world.agenda).slice(number % 3, (number % 3) + 1);
const oneBreak = (world, number) =>
    pick(
        days(world.agenda).flatMap(day => day.breaks),
        number
    )?.event;

/** An event that the app shows as it now is, and the model's own record of choosing it. */
function pickEvent(world, number, wantedScope) {
    const event = pick(
        days(world.agenda).flatMap(day => day.events),
        number
    );
    const row = event && ownRows().find(candidate => isRow(event.copies[0], candidate));
    if (!row || row.title !== event.title) return {};
    const { family, title } = row;
    const scope = wantedScope === 'series' && !family ? 'one' : wantedScope;
    const covers = {
        one: other => other === row,
        series: other => other.family === family,
        title: other => other.title === title,
    }[scope];
    world.changes++;
    return { event, row, choice: { scope, family, covers, unseen: new Set() } };
}

export const IN_APP = {
    refresh: world => refresh(world.agenda),
    restart: async world => start(world, await launch()),
    async refreshWithoutAttendees({ agenda }, a) {
        bridge.fault = null;
        await refresh(agenda);
        const known = [feed(agenda), scores(agenda)];
        bridge.failEvery('getAttendees', pick(['refuse', 'hang'], a));
        await refresh(agenda);
        expect([feed(agenda), scores(agenda)]).toEqual(known);
    },
    acceptAll: world => accept(world, pending(world.agenda)),
    acceptOne: (world, a) => accept(world, onePending(world, a)),
    async dismiss(world, a) {
        const items = onePending(world, a);
        const { saving, undo } = dismissSuggestions(world.agenda, items);
        await saving;
        world.dismissed.push(...items.map(({ id }) => id));
        world.undo = () => {
            world.dismissed = world.dismissed.filter(id => !items.some(item => item.id === id));
            return undo();
        };
    },
    async moveBreak(world, a, b) {
        const event = oneBreak(world, a);
        if (!event) return;
        world.changes++;
        const draft = { ...event.booking, start: event.start + 5 + (b % 100) * 5, minutes: 5, movesFrom: event.start };
        noteDone(world, (await saveDraft(world.agenda, draft, null)).changes ?? []);
    },
    async removeBreak(world, a) {
        const event = oneBreak(world, a);
        if (event) noteDone(world, (await removeBreaks(world.agenda, [event])).done);
    },
    async removeStale(world) {
        const events = stale(world.agenda).map(({ event }) => event);
        noteDone(world, (await removeStaleBreaks(world.agenda, events)).done);
    },
    undo(world) {
        world.changes++;
        return world.undo?.();
    },
    async choose(world, a) {
        const { store } = world.agenda;
        const home = store.get().calendars?.find(({ title }) => title === 'Home');
        if (!home) return;
        world.changes++;
        const choosing = choose(world.agenda, 'Home', a % 3 > 0);
        expect(selectChosenIds(store.get()).includes(home.id)).toBe(a % 3 > 0);
        await choosing;
        world.isHomeChosen = a % 3 > 0;
    },
    async hide(world, a, b) {
        const { event, choice } = pickEvent(world, a, pick(['one', 'series'], b));
        if (!event) return;
        const { hideId, saving } = hideEvent(world.agenda, event, choice.scope, '');
        await saving;
        const isAbsorbed = hide =>
            choice.scope === 'series' &&
            hide.family === choice.family &&
            !world.agenda.store.get().saved.hides[hide.hideId];
        world.hides = [...world.hides.filter(hide => !isAbsorbed(hide)), { ...choice, hideId }];
    },
    async unhide(world, a) {
        const hide = pick(world.hides, a);
        if (!hide) return;
        world.changes++;
        await unhide(world.agenda, [hide.hideId]).saving;
        world.hides = world.hides.filter(other => other !== hide);
    },
    async correct(world, a, b) {
        const { event, row, choice } = pickEvent(world, a, pick(SCOPES, b));
        if (!event) return;
        const category = pick(USER_CATEGORIES, b >> 2);
        await correctEvent(world.agenda, event, choice.scope, category, '').saving;
        const isReplaced = other =>
            !other.mayLapse && other.covers(row) && SCOPES.indexOf(other.scope) <= SCOPES.indexOf(choice.scope);
        world.corrections = [...world.corrections.filter(other => !isReplaced(other)), { ...choice, category }];
    },
};
