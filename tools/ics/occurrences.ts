import { pushTo } from '@shared/lib/collections';
import { UserFacingError } from '@shared/lib/errors';
import { quote } from '@shared/lib/text';
import { DAY_MS } from '@shared/lib/time/minutes';

import { lengthBetween, type IcsEvent } from './read-event';
import { repeatsOf } from './repeats';
import { instantOf, type IcsTime } from './times';

const MOST_REPEATS = 20_000;
const MOST_OCCURRENCES = 100_000;

/** Milliseconds. An all-day event's times are UTC midnights. */
interface Period {
    start: number;
    end: number;
}

export interface IcsOccurrence extends Period {
    event: IcsEvent;
    /** Shared by the occurrences of a series. */
    id: string;
    /** Where its series put it, before any move. Null if it doesn't repeat. */
    slot: number | null;
}

/** Of the versions of one event or one changed occurrence, only the latest count. */
function latestVersions(events: readonly IcsEvent[]): IcsEvent[] {
    const keyOf = ({ uid, replaces }: IcsEvent): string => `${uid} ${replaces?.wall}`;
    const latest = new Map<string, number>();
    for (const event of events)
        latest.set(keyOf(event), Math.max(event.sequence, latest.get(keyOf(event)) ?? -Infinity));
    return events.filter(event => !event.uid || event.sequence === latest.get(keyOf(event)));
}

/** Zones are slow to look up, so wall clocks are compared first, with a day to spare. */
function periodsNear(event: IcsEvent, changes: readonly IcsEvent[], within: Period): Period[] {
    const { start, end, rules, extraDates, exceptions } = event;
    const [from, to] = [within.start - Math.abs(end.wall - start.wall) - DAY_MS, within.end + DAY_MS];
    const isNear = ({ wall }: IcsTime, spare = 0): boolean => from - spare <= wall && wall <= to + spare;
    const starts: IcsEvent['extraDates'] = [{ start }, ...extraDates].filter(date => isNear(date.start));
    for (const { parts, until } of rules) {
        let count = 0;
        for (const wall of repeatsOf(parts, start.wall, from, Math.min(to, (until?.wall ?? to) + DAY_MS))) {
            if (++count > MOST_REPEATS)
                throw new UserFacingError(`${quote(event.title)} repeats more than 20,000 times, which is the limit.`);
            if (wall >= from && (!until || start.zone(wall) <= instantOf(until)))
                starts.unshift({ start: { ...start, wall } });
        }
    }
    if (starts.length === 0) return [];
    const dropped = [...exceptions, ...changes.map(({ replaces }) => replaces!)].filter(time => isNear(time, DAY_MS));
    const dayOf = ({ wall }: IcsTime): number => Math.floor(wall / DAY_MS);
    const isDropped = (time: IcsTime): boolean =>
        dropped.some(other =>
            other.isDate || time.isDate ? dayOf(other) === dayOf(time) : instantOf(other) === instantOf(time)
        );
    const length = lengthBetween(start, end) || (start.isDate ? DAY_MS : 0);
    const ends = new Map(starts.filter(date => !isDropped(date.start)).map(date => [instantOf(date.start), date.end]));
    return [...ends].map(([at, ownEnd]) => ({ start: at, end: ownEnd ? instantOf(ownEnd) : at + length }));
}

/** Every occurrence in or within a day of the period. `failed` counts the series whose rules make no sense. */
export function occurrencesNear(
    all: readonly IcsEvent[],
    within: Period
): { occurrences: IcsOccurrence[]; failed: number } {
    const events = latestVersions(all);
    const changesByUid = new Map<string, IcsEvent[]>();
    for (const event of events) if (event.replaces) pushTo(changesByUid, event.uid, event);
    const occurrences: IcsOccurrence[] = [];
    let failed = 0;
    events.forEach((event, index) => {
        const { uid, replaces, rules, extraDates } = event;
        const repeats = Boolean(replaces) || rules.length + extraDates.length > 0;
        try {
            for (const period of periodsNear(event, (!replaces && changesByUid.get(uid)) || [], within)) {
                const slot = replaces ? instantOf(replaces) : repeats ? period.start : null;
                // Some feeds give unrelated events one UID.
                occurrences.push({ ...period, event, id: repeats && uid ? `series ${uid}` : `${index}`, slot });
            }
        } catch (error) {
            if (error instanceof UserFacingError) throw error;
            failed++;
        }
        if (occurrences.length > MOST_OCCURRENCES)
            throw new UserFacingError('Its events repeat more than 100,000 times, which is the limit.');
    });
    return { occurrences, failed };
}
