import type { CalendarEvent, NewEvent } from '@shared/lib/calendar/calendar';
import type { Span } from '@shared/lib/time/minutes';

import { BREAK_TYPES, breakName, LOAD_TAGS, type BreakType, type LoadTag } from './kinds';

/** What the app records in the notes of each event that it writes. */
export interface Marker {
    ref: string;
    type: BreakType;
    loadTag: LoadTag;
    sessionId: string | null;
    /** The suggestion that was accepted, if any. */
    needId: string | null;
}

/** Where the break with this marker was last seen. */
interface PlacedMarker extends Marker {
    calendarEventId: string;
    calendarId: string;
}

export const TAG_SYMBOLS: Record<LoadTag, string> = { light: '○', medium: '◑', high: '●', recovery: '↻' };

const MARKER = new RegExp(
    `\\[cwp1/([\\w-]+)/(${BREAK_TYPES.join('|')})/(${LOAD_TAGS.join('|')})/([\\w-]*)/([\\w-]*)\\]`
);
/** What servers put into notes when they rewrap them or turn them into HTML. */
const WRAPPING = /\s|<[^>]*>/g;
/** A marker that is wrapped or cut short too. */
const ANY_MARKER = /\[cwp1\/[^\]]*\]?/;

const markerText = ({ ref, type, loadTag, sessionId, needId }: Marker): string =>
    `[${['cwp1', ref, type, loadTag, sessionId ?? '', needId ?? ''].join('/')}]`;

/** `oldNotes` keeps whatever the user added to them. */
export function notesFor(marker: Marker, oldNotes = ''): string {
    if (ANY_MARKER.test(oldNotes)) return oldNotes.replace(ANY_MARKER, markerText(marker));
    return `${oldNotes && `${oldNotes}\n`}Load: ${marker.loadTag}\nAdded by Calendar Wellness Planner ${markerText(marker)}`;
}

export const newEventFor = (marker: Marker, { start, end }: Span, calendarId: string): NewEvent => ({
    calendarId,
    title: `${TAG_SYMBOLS[marker.loadTag]} ${breakName(marker)}`,
    notes: notesFor(marker),
    start,
    end,
});

function parseMarker(notes: string): Marker | null {
    const found = MARKER.exec(notes) ?? MARKER.exec(notes.replace(WRAPPING, ''));
    if (!found) return null;
    const [, ref = '', type, loadTag, sessionId, needId] = found;
    return {
        ref,
        type: type as BreakType,
        loadTag: loadTag as LoadTag,
        sessionId: sessionId || null,
        needId: needId || null,
    };
}

export const markerFields = ({ ref, type, loadTag, sessionId, needId }: Marker): Marker => ({
    ref,
    type,
    loadTag,
    sessionId,
    needId,
});

export type MarkerReader = (event: CalendarEvent) => Marker | null;

const SYMBOL_CODES = Object.values(TAG_SYMBOLS).map(symbol => symbol.charCodeAt(0));

/**
 * Recognises a break by its notes, or by its link where the notes were spoiled.
 * Renamed without its symbol, it has become the user's own event.
 */
export function markerReader(links: readonly PlacedMarker[]): MarkerReader {
    const linksById = new Map(links.map(link => [link.calendarEventId, link]));
    return event => {
        const title = event.title.trimStart();
        if (!SYMBOL_CODES.includes(title.charCodeAt(0))) return null;
        const link = linksById.get(event.id);
        const marker = parseMarker(event.notes) ?? (link?.calendarId === event.calendarId ? markerFields(link) : null);
        return marker && title.startsWith(TAG_SYMBOLS[marker.loadTag]) ? marker : null;
    };
}
