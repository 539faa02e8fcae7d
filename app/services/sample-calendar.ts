import type { CalendarEvent, CalendarSource } from '@shared/lib/calendar/calendar';
import { plainEvent } from '@shared/lib/calendar/rows';
import { addDays, HOUR, toDate, utcMidnight, type IsoDate } from '@shared/lib/time/minutes';
import { fromWallClock } from '@shared/lib/time/zone';

export const SAMPLE_CALENDARS: CalendarSource[] = [
    {
        id: 'work',
        title: 'Work',
        source: 'Exchange',
        color: '#3B82F6',
        allowsWrite: true,
        isPrimary: true,
        problem: null,
    },
    {
        id: 'home',
        title: 'Home',
        source: 'iCloud',
        color: '#22C55E',
        allowsWrite: true,
        isPrimary: false,
        problem: null,
    },
    {
        id: 'team',
        title: 'Team holidays',
        source: 'Subscribed',
        color: '#F59E0B',
        allowsWrite: false,
        isPrimary: false,
        problem: null,
    },
];

type Entry = [title: string, from: string, to: string, extra?: Partial<CalendarEvent>];

const STANDUP: Entry = ['Standup', '09:00', '09:15', { attendees: 7, id: 'series-1', seriesId: 'series-1' }];
const LUNCH: Entry = ['Lunch', '12:15', '13:15', { calendarId: 'home', id: 'series-2', seriesId: 'series-2' }];

/** A medium day, a high one and a light one. */
const DAYS: Entry[][] = [
    [
        STANDUP,
        ['Deep work: pricing proposal', '09:45', '11:30'],
        LUNCH,
        ['Design review', '14:00', '15:00', { attendees: 5 }],
        ['Customer call', '15:00', '16:15'],
        ['Expenses', '17:00', '17:30'],
    ],
    [
        STANDUP,
        ['Quarterly planning', '09:30', '11:30', { attendees: 12 }],
        ['Hiring sync', '11:30', '12:15', { attendees: 3 }],
        LUNCH,
        ['Roadmap workshop', '14:00', '15:30', { attendees: 8 }],
        ['Vendor call', '15:00', '15:45'],
        ['Weekly 1:1', '15:45', '16:15', { attendees: 2 }],
        ['Write launch notes', '17:00', '18:00'],
    ],
    [
        STANDUP,
        ['Focus: inbox and reading', '10:00', '11:15'],
        LUNCH,
        ['Dentist', '16:00', '16:45', { calendarId: 'home' }],
    ],
];

export function sampleEvents(today: IsoDate, timeZone: string): CalendarEvent[] {
    const timed = DAYS.flatMap((entries, daysAhead) => {
        const date = addDays(today, daysAhead);
        const at = (clock: string): string =>
            toDate(
                fromWallClock(utcMidnight(date) + Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)), timeZone)
            ).toISOString();
        return entries.map(([title, from, to, extra]) =>
            plainEvent({ id: `${date} ${from}`, calendarId: 'work', title, start: at(from), end: at(to), ...extra })
        );
    });
    const start = addDays(today, 2);
    return [
        ...timed,
        plainEvent({
            id: `${start} all day`,
            calendarId: 'work',
            title: 'Working from home',
            start,
            end: addDays(start, 1),
            allDay: true,
        }),
    ];
}
