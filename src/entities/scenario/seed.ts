import { prepareEvents } from '@entities/plan/events';
import { createHide, type HiddenEvent } from '@entities/plan/hides';
import { notesFor } from '@entities/plan/marker';
import { BREAKS } from '@entities/plan/needs';
import { repeats } from '@entities/plan/selection';
import type { CalendarEvent, CalendarSource } from '@shared/lib/calendar/calendar';
import { plainEvent } from '@shared/lib/calendar/rows';
import { toMinute } from '@shared/lib/time/minutes';

import { parseTime, type Scenario } from './schema';

/** A scenario in the shapes that the calendar service and the planner use. */
export interface Seed {
    timeZone: string;
    nowMs: number;
    calendars: CalendarSource[];
    events: CalendarEvent[];
    hides: HiddenEvent[];
}

export function seedOf(scenario: Scenario): Seed {
    const { timeZone } = scenario;
    const nowMs = parseTime(scenario.now, timeZone);
    const timeOf = (text: string, allDay: boolean): string => {
        const time = parseTime(text, timeZone);
        if (Number.isNaN(time)) return '';
        return allDay ? text.trim().slice(0, 10) : new Date(time).toISOString();
    };

    const events = scenario.events.map(({ id, calendarId, app, ...event }, index) => {
        const allDay = event.allDay ?? false;
        return plainEvent({
            id,
            calendarId,
            title: event.title ?? '',
            notes: app
                ? notesFor({
                      ref: `seed-${index}`,
                      type: app,
                      loadTag: 'recovery',
                      sessionId: BREAKS[app].sessionId,
                      needId: null,
                  })
                : '',
            start: timeOf(event.start, allDay),
            end: timeOf(event.end, allDay),
            allDay,
            attendees: event.attendees ?? 0,
            declined: event.declined ?? false,
            cancelled: event.cancelled ?? false,
            seriesId: event.recurring ? id : null,
        });
    });

    const hides = (scenario.hidden ?? []).flatMap(({ id, start }, entry) => {
        const named = prepareEvents(
            events.filter(row => row.id === id && (!start || row.start === timeOf(start, row.allDay)))
        ).events;
        const series = start ? undefined : named.find(repeats);
        if (series && named.every(repeats)) return [createHide(`seed-${entry}`, series, 'series', toMinute(nowMs))];
        return named.map((event, index) => createHide(`seed-${entry}-${index}`, event, 'one', toMinute(nowMs)));
    });

    const calendars = scenario.calendars.map(({ id, title }, index): CalendarSource => ({
        id,
        title: title || id,
        source: 'Scenario',
        color: null,
        allowsWrite: true,
        isPrimary: index === 0,
        problem: null,
    }));
    return { timeZone, nowMs, calendars, events, hides };
}
