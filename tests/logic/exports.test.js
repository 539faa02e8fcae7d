import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { readFileSync } from 'node:fs';

import { findBusyDays } from '../../tools/ics/busy-days';
import { exportSeed } from '../../tools/ics/export-seed';
import { readExport } from '../../tools/ics/read-export';
import { repeatsOf } from '../../tools/ics/repeats';
import { toIcalTime, wallOf } from '../../tools/ics/times';

const SAMPLE = readFileSync('tests/fixtures/export.ics', 'utf8');
const VIEW = { nowMs: Date.parse('2027-02-09T06:00Z'), timeZone: 'Europe/Berlin' };
const DAY = 86_400_000;

const read = (text, size = text.length) =>
    readExport({ name: 'work.ics', size, text: async () => text }, VIEW.timeZone);
const calendarOf = (...events) =>
    `BEGIN:VCALENDAR\n${events.map(lines => `BEGIN:VEVENT\n${lines.replaceAll('|', '\n')}\nEND:VEVENT\n`).join('')}END:VCALENDAR`;
const rowsOf = async (text, view) =>
    exportSeed([await read(text)], { ...VIEW, ...view }).events.sort((a, b) => a.start.localeCompare(b.start));
const startsOf = async (...events) => (await rowsOf(calendarOf(...events))).map(({ start }) => start.slice(5, 16));

test('an export’s events reach the stand-in as a phone reports them', async () => {
    const rows = await rowsOf(SAMPLE);
    const series = { title: 'Morning sync', id: rows[0].id, seriesId: rows[0].id };
    expect(rows).toMatchObject([
        { ...series, start: '2027-02-09T08:00:00.000Z', end: '2027-02-09T09:00:00.000Z', edited: false },
        {
            title: 'Budget review, café',
            start: '2027-02-09T09:00:00.000Z',
            end: '2027-02-09T11:00:00.000Z',
            attendees: 2,
            declined: false,
            seriesId: null,
        },
        { title: 'Vendor pitch', declined: true },
        { title: 'Write the draft', start: '2027-02-10T10:00:00.000Z', free: true },
        { title: 'Retrospective', cancelled: true },
        { title: 'Trade fair', allDay: true, start: '2027-02-11', end: '2027-02-12' },
        { ...series, start: '2027-02-11T13:00:00.000Z', originalStart: '2027-02-11T08:00:00.000Z', edited: true },
    ]);
});

test('a given address, not the calendar’s name, decides what was declined', async () => {
    expect((await rowsOf(SAMPLE, { me: 'sales@example.com' })).filter(row => row.declined)).toEqual([]);
});

test.each([
    ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
    ['folded lines', text => text.replace(/(SUMMARY:...|CALNAME:...)/g, '$1\n ')],
    ['blank lines and stray spaces', text => text.replaceAll('\n', ' \n\n')],
])('%s change nothing', async (_, change) => expect(await rowsOf(change(SAMPLE))).toEqual(await rowsOf(SAMPLE)));

test.each(['Asia/Tokyo', 'Tokyo Standard Time', '/mozilla.org/20050126_1/Asia/Tokyo'])(
    'the zone %s is found by name',
    async zone => {
        expect(await startsOf(`DTSTART;TZID=${zone}:20270210T090000`)).toEqual(['02-10T00:00']);
    }
);

test.each([
    ['a count', 'DTSTART:20270105T090000Z|RRULE:FREQ=WEEKLY;COUNT=6', ['02-09T09:00']],
    ['a last date', 'DTSTART:20270209T220000Z|RRULE:FREQ=DAILY;UNTIL=20270210', ['02-09T22:00', '02-10T22:00']],
    [
        'a date left out',
        'DTSTART:20270209T090000Z|RRULE:FREQ=DAILY;COUNT=2|EXDATE;VALUE=DATE:20270209',
        ['02-10T09:00'],
    ],
    [
        'extra dates',
        'DTSTART:20200101T090000Z|RDATE:20270210T100000Z|RDATE;VALUE=PERIOD:20270211T100000Z/PT1H',
        ['02-10T10:00', '02-11T10:00'],
    ],
    ['a birthday', 'DTSTART:19600210|RRULE:FREQ=YEARLY', ['02-10']],
    ['a date that never comes', 'DTSTART:20200101T090000Z|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
])('a series with %s', async (_, event, starts) => expect(await startsOf(event)).toEqual(starts));

test('only an event’s latest version counts', async () => {
    expect(
        await startsOf('UID:a|SEQUENCE:2|DTSTART:20270210T090000Z', 'UID:a|SEQUENCE:1|DTSTART:20270209T090000Z')
    ).toEqual(['02-10T09:00']);
});

test('skipping ahead finds the repeats that walking from the start does', () => {
    const rule = fc.constantFrom(
        'DAILY',
        'DAILY;BYDAY=MO,FR',
        'WEEKLY',
        'WEEKLY;BYDAY=SU,WE',
        'WEEKLY;WKST=SU;BYDAY=SU,TH',
        'MONTHLY',
        'MONTHLY;BYDAY=2TU',
        'MONTHLY;BYDAY=-1FR',
        'MONTHLY;BYMONTHDAY=1,31',
        'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'
    );
    const property = fc.property(
        rule,
        fc.integer({ min: 1, max: 3 }),
        fc.nat(400),
        fc.nat(700),
        fc.option(fc.integer({ min: 1, max: 60 }), { freq: 2 }),
        (kind, interval, startDay, daysLater, count) => {
            const text = `FREQ=${kind};INTERVAL=${interval}${count ? `;COUNT=${count}` : ''}`;
            const start = Date.UTC(2024, 0, 1 + startDay, 9);
            const [from, to] = [start + daysLater * DAY, start + (daysLater + 45) * DAY];
            const walked = [];
            const iterator = ICAL.Recur.fromString(text).iterator(toIcalTime(start));
            for (let next = iterator.next(); next && wallOf(next) <= to; next = iterator.next())
                walked.push(wallOf(next));
            const skipped = [...repeatsOf(ICAL.parse.property(`RRULE:${text}`)[3], start, from, to)];
            expect(skipped.filter(wall => wall >= from)).toEqual(walked.filter(wall => wall >= from));
        }
    );
    fc.assert(property, { seed: 1, numRuns: 300, unbiased: true });
});

test.each([
    'DTSTART:soon',
    'DTSTART:20270230T090000Z',
    'SUMMARY:No start',
    'not a line',
    'DTSTART:20270209T090000Z|RRULE:FREQ=OFTEN',
    'DTSTART:20270209T090000Z|RRULE:FREQ=WEEKLY;BYMONTHDAY=3',
    'DTSTART;TZID=Mars/Base:20270209T090000',
])('an event with “%s” is skipped and counted', async bad => {
    expect(await startsOf(bad, 'DTSTART:20270210T090000Z')).toEqual(['', '02-10T09:00']);
});

test.each([
    ['', 'empty'],
    ['PK\u0003\u0004', 'zip archive'],
    ['Subject,Start Date', 'no BEGIN:VCALENDAR'],
    [SAMPLE.slice(0, 900), 'cut short'],
    [calendarOf('DTSTART;TZID=Mars/Base:20270209T090000'), /time zone .*Mars\/Base.* is unknown/],
    [calendarOf('SUMMARY:Tick|DTSTART:20200101T090000Z|RRULE:FREQ=SECONDLY'), /Tick.* repeats by the second/],
    [calendarOf('DTSTART:20200101T090000Z|RRULE:FREQ=MINUTELY;COUNT=999999999'), 'more than 20,000 times'],
])('a bad file is refused with its cause (%#)', (text, cause) => expect(rowsOf(text)).rejects.toThrow(cause));

test('a file over 50 MB is refused', () => expect(read(SAMPLE, 50_000_001)).rejects.toThrow('over 50 MB'));

test.each([
    ['2030-01-01', { which: 'last', date: '2027-02-09', nowMs: VIEW.nowMs }],
    ['2020-01-01', { which: 'first', date: '2026-07-06' }],
])('seen from %s, the busy days are found', async (now, days) => {
    expect(findBusyDays([await read(SAMPLE)], { ...VIEW, nowMs: Date.parse(now) })).toMatchObject(days);
});
