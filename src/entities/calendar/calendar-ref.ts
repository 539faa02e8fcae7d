import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { hashText } from '@shared/lib/hash';
import { shorten } from '@shared/lib/text';

/** A remembered calendar. The hashes find it again after a resync replaces its id. */
export interface CalendarRef {
    id: string;
    titleHash: string;
    sourceHash: string;
    /** The other calendars that had this name in this account when it was last seen. */
    namesakeIds?: string[];
}

export interface ChosenCalendar extends CalendarRef {
    /** Names the calendar if it leaves the phone. Version 1 didn't store it. */
    label?: string;
}

const sameName = (a: CalendarRef, b: CalendarRef): boolean =>
    a.titleHash === b.titleHash && a.sourceHash === b.sourceHash;

export function refsOf(calendars: readonly CalendarSource[]): CalendarRef[] {
    const refs = calendars.map(({ id, title, source }) => ({
        id,
        titleHash: hashText('calendar', title),
        sourceHash: hashText('account', source),
    }));
    return refs.map(ref => ({
        ...ref,
        namesakeIds: refs.filter(other => other !== ref && sameName(ref, other)).map(({ id }) => id),
    }));
}

/** Calendars are often named after an address, and the part that names a person isn't stored. */
export const labelOf = ({ title }: CalendarSource): string => shorten(title.replace(/\S+@/g, '…@'), 40);

/** The live calendars that could be this one, given that its own id is not among them. */
export const candidatesFor = (ref: CalendarRef, live: readonly CalendarRef[]): CalendarRef[] =>
    live.filter(other => sameName(ref, other) && !ref.namesakeIds?.includes(other.id));

/**
 * Pairs remembered calendars with those now on the phone, never two with one.
 * One that is missing, or can't be told from a namesake, gets undefined.
 */
export function resolveRefs(
    refs: readonly (CalendarRef & { category?: string })[],
    live: readonly CalendarRef[]
): (CalendarRef | undefined)[] {
    const free = new Set(live);
    const claim = (match: CalendarRef | undefined): CalendarRef | undefined =>
        match && free.delete(match) ? match : undefined;
    const byId = refs.map(ref => claim(live.find(other => other.id === ref.id && sameName(ref, other))));
    const lost = refs.filter((_, index) => !byId[index]);
    const unclaimed = [...free];

    return refs.map((ref, index) => {
        if (byId[index]) return byId[index];
        const candidates = candidatesFor(ref, unclaimed);
        // Renamed, or its account was. An id counts only where one of the two names still agrees.
        if (candidates.length === 0)
            return claim(
                live.find(
                    other =>
                        other.id === ref.id &&
                        (other.sourceHash === ref.sourceHash || other.titleHash === ref.titleHash)
                )
            );
        // Namesakes that were all replaced needn't be told apart if the same choice was made for each.
        const alike = lost.filter(other => sameName(ref, other) && other.category === ref.category);
        const accountedFor = (ref.namesakeIds ?? []).every(id => [...live, ...alike].some(other => other.id === id));
        return accountedFor && alike.length === candidates.length ? claim(candidates[alike.indexOf(ref)]) : undefined;
    });
}

export const resolveRef = (ref: CalendarRef, live: readonly CalendarRef[]): CalendarRef | undefined =>
    resolveRefs([ref], live)[0];
