import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { hashText } from '@shared/lib/hash';
import { shorten } from '@shared/lib/text';

/** A remembered calendar. The hashes find it again after a resync replaces its id. */
export interface CalendarIdentity {
    id: string;
    titleHash: string;
    sourceHash: string;
    /** The other calendars that had this name in this account when it was last seen. */
    namesakeIds?: string[];
}

export interface ChosenCalendar extends CalendarIdentity {
    /** Names the calendar if it leaves the phone. Version 1 didn't store it. */
    label?: string;
}

const sameName = (a: CalendarIdentity, b: CalendarIdentity): boolean =>
    a.titleHash === b.titleHash && a.sourceHash === b.sourceHash;

export function identitiesOf(calendars: readonly CalendarSource[]): CalendarIdentity[] {
    const identities = calendars.map(({ id, title, source }) => ({
        id,
        titleHash: hashText('calendar', title),
        sourceHash: hashText('account', source),
    }));
    return identities.map(identity => ({
        ...identity,
        namesakeIds: identities.filter(other => other !== identity && sameName(identity, other)).map(({ id }) => id),
    }));
}

/** Calendars are often named after an address, and the part that names a person isn't stored. */
export const labelOf = ({ title }: CalendarSource): string => shorten(title.replace(/\S+@/g, '…@'), 40);

/** The live calendars that could be this one, given that its own id is not among them. */
export const candidatesFor = (identity: CalendarIdentity, live: readonly CalendarIdentity[]): CalendarIdentity[] =>
    live.filter(other => sameName(identity, other) && !identity.namesakeIds?.includes(other.id));

/**
 * Pairs remembered calendars with those now on the phone, never two with one.
 * One that is missing, or can't be told from a namesake, gets undefined.
 */
export function matchCalendars(
    identities: readonly (CalendarIdentity & { category?: string })[],
    live: readonly CalendarIdentity[]
): (CalendarIdentity | undefined)[] {
    const free = new Set(live);
    const claim = (match: CalendarIdentity | undefined): CalendarIdentity | undefined =>
        match && free.delete(match) ? match : undefined;
    const byId = identities.map(identity =>
        claim(live.find(other => other.id === identity.id && sameName(identity, other)))
    );
    const lost = identities.filter((_, index) => !byId[index]);
    const unclaimed = [...free];

    return identities.map((identity, index) => {
        if (byId[index]) return byId[index];
        const candidates = candidatesFor(identity, unclaimed);
        // Renamed, or its account was. An id counts only where one of the two names still agrees.
        if (candidates.length === 0)
            return claim(
                live.find(
                    other =>
                        other.id === identity.id &&
                        (other.sourceHash === identity.sourceHash || other.titleHash === identity.titleHash)
                )
            );
        // Namesakes that were all replaced needn't be told apart if the same choice was made for each.
        const alike = lost.filter(other => sameName(identity, other) && other.category === identity.category);
        const accountedFor = (identity.namesakeIds ?? []).every(id =>
            [...live, ...alike].some(other => other.id === id)
        );
        return accountedFor && alike.length === candidates.length
            ? claim(candidates[alike.indexOf(identity)])
            : undefined;
    });
}

export const matchCalendar = (
    identity: CalendarIdentity,
    live: readonly CalendarIdentity[]
): CalendarIdentity | undefined => matchCalendars([identity], live)[0];
