import { isDayLong } from './events';
import { isNarrower, matchSelections } from './selection';
import {
    USER_CATEGORIES,
    type Category,
    type CategoryChoice,
    type Correction,
    type HiddenEvent,
    type PlanEvent,
    type UserCategory,
} from './types';

export interface UserChoices {
    hides: readonly HiddenEvent[];
    corrections: readonly Correction[];
    /** By calendar id. A calendar that the user has never decided about has no entry. */
    calendarSettings: ReadonlyMap<string, CategoryChoice>;
}

type Decision = Pick<PlanEvent, 'category' | 'settingCalendarId'>;

const weightRank = (category: Category): number => USER_CATEGORIES.indexOf(category as UserCategory);

/** Each copy takes its own calendar's setting, and the heaviest result stands. */
function categoryByCalendar(event: PlanEvent, settings: UserChoices['calendarSettings']): Decision {
    let heaviest: Decision | undefined;
    for (const { calendarId } of event.copies) {
        const setting = settings.get(calendarId) ?? 'automatic';
        const category = setting === 'automatic' ? event.automaticCategory : setting;
        if (!heaviest || weightRank(category) < weightRank(heaviest.category))
            heaviest = { category, settingCalendarId: setting === 'automatic' ? null : calendarId };
    }
    return heaviest!;
}

/** The narrowest wins, and of two as narrow, the later. */
const strongest = (corrections: Correction[]): Correction =>
    corrections.reduce((best, next) =>
        isNarrower(next.scope, best.scope) || (next.scope === best.scope && next.correctedAt >= best.correctedAt)
            ? next
            : best
    );

/** Marks the events that the user hid or corrected. The others are returned as they are. */
export function applyChoices(
    events: readonly PlanEvent[],
    { hides, corrections, calendarSettings }: UserChoices
): PlanEvent[] {
    const hidden = matchSelections(events, hides);
    const corrected = matchSelections(events, corrections);
    return events.map(event => {
        const marked = hidden.size > 0 && hidden.has(event) ? { ...event, hides: hidden.get(event)! } : event;
        if (event.booking) return marked;
        const correction = corrected.has(event) ? strongest(corrected.get(event)!) : null;
        if (correction && correction.category !== 'automatic')
            return { ...marked, correction, category: correction.category };
        if (!correction && calendarSettings.size === 0) return marked;
        const decision = categoryByCalendar(event, calendarSettings);
        return correction || decision.settingCalendarId ? { ...marked, correction, ...decision } : marked;
    });
}

export const isHidden = (event: PlanEvent): boolean => event.hides.length > 0;

/** Whether a hidden event still keeps breaks out of its time. */
export const closesTime = (event: PlanEvent): boolean =>
    !isDayLong(event) && event.category !== 'recovery' && event.hides.some(hide => !hide.allowBreaks);
