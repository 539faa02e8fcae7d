import { byId, NOTHING_SAVED, type Saved } from '@entities/agenda/saved';
import { BREAKS } from '@entities/break/kinds';
import { markerReader, notesFor, TAG_SYMBOLS } from '@entities/break/marker';
import { identitiesOf } from '@entities/calendar/calendar-identity';
import { DEFAULT_BREAK_HOURS } from '@entities/plan/day-frame';
import { prepareEvents, repeats, spanOfRow } from '@entities/plan/events';
import { needIdOf } from '@entities/plan/needs';
import { selectionOf } from '@entities/plan/selection';
import type { Selection } from '@entities/plan/types';
import type { CalendarEvent, CalendarSource } from '@shared/lib/calendar/calendar';
import { plainEvent } from '@shared/lib/calendar/rows';
import { toMinute, type Minute } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';

import { parseTime, type EventPointer, type Scenario } from './schema';

/** A scenario as a phone would hold it: its calendar, and the database of a subscriber who chose every calendar. */
export interface Seed {
    timeZone: string;
    nowMs: number;
    calendars: CalendarSource[];
    events: CalendarEvent[];
    saved: Saved;
}

const SALT = 'scenario';

function timeOf(text: string, allDay: boolean, timeZone: string): string {
    const time = parseTime(text, timeZone);
    if (Number.isNaN(time)) return '';
    return allDay ? text.trim().slice(0, 10) : new Date(time).toISOString();
}

function rowOf(
    { id, calendarId, app, bookedFor, ...event }: Scenario['events'][number],
    index: number,
    timeZone: string
): CalendarEvent {
    const allDay = event.allDay ?? false;
    const row = plainEvent({
        id,
        calendarId,
        title: event.title ?? '',
        start: timeOf(event.start, allDay, timeZone),
        end: timeOf(event.end, allDay, timeZone),
        allDay,
        attendees: event.attendees ?? 0,
        declined: event.declined ?? false,
        cancelled: event.cancelled ?? false,
        free: event.free ?? false,
        seriesId: event.recurring ? id : null,
    });
    if (!app) return row;
    const moment = bookedFor ? toMinute(parseTime(bookedFor, timeZone)) : null;
    // A run that ends at midnight belongs to the day before.
    const needId =
        moment === null ? null : needIdOf(localDate(moment - Number(app === 'breathing_reset'), timeZone), app, moment);
    const notes = notesFor({
        ref: `seed-${index}`,
        type: app,
        loadTag: 'recovery',
        sessionId: BREAKS[app].sessionId,
        needId,
    });
    return {
        ...row,
        notes,
        title: row.title.trim().startsWith(TAG_SYMBOLS.recovery) ? row.title : `${TAG_SYMBOLS.recovery} ${row.title}`,
    };
}

function linksOf(rows: CalendarEvent[], createdAt: Minute): Saved['links'] {
    const markerOf = markerReader([]);
    const links: Saved['links'] = {};
    for (const row of rows) {
        const marker = markerOf(row);
        const span = marker && spanOfRow(row);
        if (marker && span)
            links[marker.ref] = {
                ...marker,
                ...span,
                calendarEventId: row.id,
                calendarId: row.calendarId,
                createdAt,
                bookedHere: true,
            };
    }
    return links;
}

function selectionsFor(
    { id, start, title }: EventPointer,
    name: string,
    rows: CalendarEvent[],
    timeZone: string
): Selection[] {
    const isNamed = (row: CalendarEvent): boolean =>
        id
            ? row.id === id && (!start || row.start === timeOf(start, row.allDay, timeZone))
            : row.title.trim().toLowerCase() === title?.trim().toLowerCase();
    const named = prepareEvents(rows.filter(isNamed)).events;
    const [first] = named;
    if (first && !id) return first.title ? [selectionOf(first, 'title', name, SALT)] : [];
    if (first && !start && named.every(repeats)) return [selectionOf(first, 'series', name, SALT)];
    return named.map((event, index) => selectionOf(event, 'one', `${name}-${index}`, SALT));
}

export function seedOf(scenario: Scenario): Seed {
    const { timeZone } = scenario;
    const nowMs = parseTime(scenario.now, timeZone);
    const now = toMinute(nowMs);
    const events = scenario.events.map((event, index) => rowOf(event, index, timeZone));
    const calendars = scenario.calendars.map(({ id, title }, index): CalendarSource => ({
        id,
        title: title || id,
        source: 'From a file',
        color: null,
        allowsWrite: true,
        isPrimary: index === 0,
        problem: null,
    }));
    const identities = identitiesOf(calendars);

    const hides = (scenario.hidden ?? []).flatMap((entry, index) =>
        selectionsFor(entry, `hide-${index}`, events, timeZone).map(selection => ({
            ...selection,
            allowBreaks: entry.free ?? false,
            hiddenAt: now,
        }))
    );
    const corrections = (scenario.corrections ?? []).flatMap((entry, index) =>
        // Of two corrections as narrow, the later wins, and one with a start is the more exact.
        selectionsFor(entry, `correction-${index}`, events, timeZone).map(selection => ({
            ...selection,
            category: entry.category,
            correctedAt: entry.start ? now : now - 1,
        }))
    );
    const calendarSettings = identities.flatMap(identity => {
        const setting = scenario.corrections?.filter(({ calendarId }) => calendarId === identity.id).pop();
        return setting ? { ...identity, category: setting.category } : [];
    });
    const saved: Saved = {
        ...NOTHING_SAVED,
        settings: {
            onboardingDone: true,
            selectedCalendars: identities,
            calendarSettings,
            titleSalt: SALT,
            breakHours: scenario.breakHours ?? DEFAULT_BREAK_HOURS,
        },
        hides: byId(hides),
        corrections: byId(corrections),
        links: linksOf(events, now),
        entitlement: { cached: { isPro: true, expiresAt: null, checkedAt: now, seenAt: now } },
    };
    return { timeZone, nowMs, calendars, events, saved };
}
