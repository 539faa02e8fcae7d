import type { CalendarEvent } from '@shared/lib/calendar/calendar';
import { toMinute } from '@shared/lib/time/minutes';

import { BREAK_TYPES, LOAD_TAGS, type AppEventLink, type BreakType, type LoadTag, type Marker } from './types';

export const TAG_SYMBOLS: Record<LoadTag, string> = { light: '○', medium: '◑', high: '●', recovery: '↻' };

// One unbroken word, so it survives servers that rewrap notes or turn them into HTML.
const MARKER = new RegExp(`cwp1/([\\w-]+)/(${BREAK_TYPES.join('|')})/(${LOAD_TAGS.join('|')})/([\\w-]*)/([\\w-]*)`);

/** The part of the marker that names one event. */
export const markerPrefix = (ref: string): string => `cwp1/${ref}/`;

export function notesFor({ ref, type, loadTag, sessionId, needId }: Marker): string {
    const marker = markerPrefix(ref) + [type, loadTag, sessionId ?? '', needId ?? ''].join('/');
    return `Load: ${loadTag}\nAdded by Calendar Wellness Planner [${marker}]`;
}

function isLinked(event: CalendarEvent, link: AppEventLink): boolean {
    if (event.id !== link.calendarEventId || event.calendarId !== link.calendarId) return false;
    // An id can be reused, so the time or the symbol has to agree as well.
    const unmoved = toMinute(Date.parse(event.start)) === link.start && toMinute(Date.parse(event.end)) === link.end;
    return unmoved || event.title.startsWith(TAG_SYMBOLS[link.loadTag]);
}

export type MarkerReader = (event: CalendarEvent) => Marker | null;

/** Recognises the app's own events: by their notes, or by their link where the notes were cleared. */
export function markerReader(links: readonly AppEventLink[]): MarkerReader {
    const linksById = new Map(links.map(link => [link.calendarEventId, link]));
    return event => {
        const found = event.notes && MARKER.exec(event.notes);
        if (found) {
            const [, ref = '', type, loadTag, sessionId, needId] = found;
            return {
                ref,
                type: type as BreakType,
                loadTag: loadTag as LoadTag,
                sessionId: sessionId || null,
                needId: needId || null,
            };
        }
        const link = linksById.get(event.id);
        return link && isLinked(event, link) ? link : null;
    };
}
