import ICAL from 'ical.js';

import { messageOf, UserFacingError } from '@shared/lib/errors';
import { quote } from '@shared/lib/text';

import { readEvent, type IcsEvent } from './read-event';
import { timeReader, type Component, type Property } from './times';

const LARGEST_BYTES = 50e6;

export interface CalendarExport {
    name: string;
    events: IcsEvent[];
    /** Events that couldn't be read. */
    skipped: number;
}

/** As a browser's `File`, so that the size is known before anything is read. */
export interface ExportFile {
    name: string;
    size: number;
    text(): Promise<string>;
}

/** ical.js gives up on a whole text at one bad line, so each event and zone is cut out to be parsed by itself. */
function cutBlocks(text: string, kind: string): string[] {
    const edges = [...text.matchAll(new RegExp(`\\n(BEGIN|END):${kind}`, 'gi'))];
    return edges.flatMap((edge, index) => {
        const next = edges[index + 1];
        return edge[1]!.toUpperCase() === 'BEGIN'
            ? text.slice(edge.index + 1, next && next.index + next[0].length)
            : [];
    });
}

function parseZones(text: string): Component[] {
    try {
        return [...new Set(cutBlocks(text, 'VTIMEZONE'))].map(block => ICAL.parse(block));
    } catch (cause) {
        throw new UserFacingError('One of its time zones is damaged. Export the calendar again.', { cause });
    }
}

function calendarName(text: string): string {
    const line = /^X-WR-CALNAME(?:;[\w=-]+=[\w-]+)*:.*(?:\n[ \t].*)*/im.exec(text)?.[0];
    return line
        ? String((ICAL.parse.property(line.replace(/\n./g, '').replace(/^[^:]*/, 'SUMMARY')) as Property)[3]).trim()
        : '';
}

function refuseOtherFiles(text: string): void {
    if (text.trim() === '') throw new UserFacingError('The file is empty.');
    if (text.startsWith('PK'))
        throw new UserFacingError('This is a zip archive. Unpack it, and pick the .ics files inside.');
    if (!/^BEGIN:VCALENDAR$/im.test(text))
        throw new UserFacingError('This isn’t an .ics export in UTF-8: it has no BEGIN:VCALENDAR line.');
    if (!/\nEND:VCALENDAR/i.test(text))
        throw new UserFacingError('The file is cut short: it has no END:VCALENDAR line. Export the calendar again.');
}

/** Rejects with a message that names the cause. Times without a zone are in `localZone`. */
export async function readExport(file: ExportFile, localZone: string): Promise<CalendarExport> {
    if (file.size > LARGEST_BYTES) throw new UserFacingError('The file is over 50 MB, which is the limit.');
    // An editor may have changed the line ends, or left spaces before them. A folded line's own spaces stay.
    const text = (await file.text()).replace(/\r\n?/g, '\n').replace(/(?<![ \t])[ \t]+\n(?![ \t])/g, '\n');
    refuseOtherFiles(text);
    const readTime = timeReader(parseZones(text), localZone);
    const events: IcsEvent[] = [];
    const errors: unknown[] = [];
    for (const block of cutBlocks(text, 'VEVENT')) {
        try {
            events.push(readEvent(ICAL.parse(block), readTime));
        } catch (error) {
            errors.push(error);
        }
    }
    if (events.length === 0 && errors.length > 0)
        throw new UserFacingError(`None of its events could be read: ${messageOf(errors[0], 'a line is malformed')}.`);
    const restless = events.find(({ rules }) => rules.some(({ parts }) => parts.freq === 'SECONDLY'));
    if (restless) throw new UserFacingError(`${quote(restless.title)} repeats by the second, which is past the limit.`);
    return { name: calendarName(text) || file.name.replace(/(\.ical)?\.ics$/i, ''), events, skipped: errors.length };
}
