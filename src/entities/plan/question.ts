import { pushTo } from '@shared/lib/collections';
import { HOUR, lengthOf, type IsoDate, type Minute } from '@shared/lib/time/minutes';

import type { DayPlan } from './plan';
import { coverFor, scoreDay, scoredSpansOf, TOP_SCORE, uncappedScore, type ScoredSpan } from './score';
import { contains, intersect } from './spans';
import { TIME_OFF_WORDS, WORKPLACE_WORDS } from './title-words';
import type { PlanEvent } from './types';
import type { UserChoices } from './user-choices';

export type TitleAnswer = 'personal' | 'label' | 'work';

interface Effect {
    /** The day that the first answer moves most, and by how many points before the cap. */
    date: IsoDate;
    points: number;
    isCapped: boolean;
    /** The earliest event concerned. */
    event: PlanEvent;
}

export type Question = Effect & ({ kind: 'title'; answers: TitleAnswer[] } | { kind: 'calendar'; calendarId: string });

export interface QuestionInput {
    /** The days that the user can see. */
    days: readonly DayPlan[];
    now: Minute;
    calendarSettings: UserChoices['calendarSettings'];
    mayAskAboutTitle(normalizedTitle: string): boolean;
}

const WORTH_ASKING = 5;
const LONG_FREE_EVENT = 4 * HOUR;
const MANY_ADMIN_EVENTS = 4;
const PERSONAL_FIRST: TitleAnswer[] = ['personal', 'label', 'work'];
const LABEL_FIRST: TitleAnswer[] = ['label', 'personal', 'work'];

const isUndecided = (event: PlanEvent): boolean => !event.correction && !event.booking;
const isAdmin = (event: PlanEvent): boolean => event.automaticCategory === 'admin';
const isLongAndFree = (event: PlanEvent): boolean =>
    lengthOf(event) >= LONG_FREE_EVENT && event.copies.every(row => row.free);

function answersFor(title: string, events: PlanEvent[]): TitleAnswer[] | undefined {
    if (events.every(isAdmin)) {
        if (WORKPLACE_WORDS.test(title)) return LABEL_FIRST;
        if (TIME_OFF_WORDS.test(title)) return PERSONAL_FIRST;
    }
    return title !== '' && events.every(isLongAndFree) ? PERSONAL_FIRST : undefined;
}

/** The titles whose category is probably wrong. */
function doubtfulTitles(days: readonly DayPlan[]): Map<string, TitleAnswer[]> {
    const byTitle = new Map<string, PlanEvent[]>();
    for (const day of days)
        for (const event of day.events) if (isUndecided(event)) pushTo(byTitle, event.normalizedTitle, event);
    const doubtful = new Map<string, TitleAnswer[]>();
    for (const [title, events] of byTitle) {
        const answers = answersFor(title, events);
        if (answers) doubtful.set(title, answers);
    }
    return doubtful;
}

/** Null unless scoring `changed` in place of the day's events is worth a question. */
function effectOn(day: DayPlan, changed: readonly ScoredSpan[], event: PlanEvent): Effect | null {
    const points = uncappedScore(scoreDay(changed, day.frame)) - uncappedScore(day);
    const isCapped = Math.max(uncappedScore(day), uncappedScore(day) + points) > TOP_SCORE;
    return Math.abs(points) >= WORTH_ASKING ? { date: day.frame.date, points, isCapped, event } : null;
}

function titleQuestions(day: DayPlan, doubtful: Map<string, TitleAnswer[]>, input: QuestionInput): Question[] {
    const inDoubt = (event: PlanEvent): boolean => isUndecided(event) && doubtful.has(event.normalizedTitle);
    const candidates = day.events.filter(inDoubt);
    if (candidates.length === 0) return [];
    // The other events are merged into a few spans, and candidates that lie under them are dropped, so each trial is short.
    const others = day.events.filter(event => !inDoubt(event) && !event.booking);
    const { covers } = scoreDay(others, day.frame);
    const fixed = [...scoredSpansOf(covers), ...day.events.filter(event => event.booking)];
    const exposed = candidates.filter(
        event => !coverFor(event.category, covers).some(span => contains(span, intersect(event, day.frame)))
    );

    return [...new Set(exposed.map(event => event.normalizedTitle))].flatMap(title => {
        const own = candidates.filter(event => event.normalizedTitle === title);
        if (!own.some(event => event.end > input.now) || !input.mayAskAboutTitle(title)) return [];
        const answers = doubtful.get(title)!;
        const answered =
            answers[0] === 'personal' ? own.map((event): ScoredSpan => ({ ...event, category: 'personal' })) : [];
        const effect = effectOn(
            day,
            [...fixed, ...exposed.filter(event => event.normalizedTitle !== title), ...answered],
            own[0]!
        );
        return effect ? [{ ...effect, kind: 'title' as const, answers }] : [];
    });
}

function calendarQuestions(
    doubtful: Map<string, TitleAnswer[]>,
    { days, now, calendarSettings }: QuestionInput
): Question[] {
    const crowded = new Set<string>();
    for (const day of days) {
        const byCalendar = new Map<string, PlanEvent[]>();
        for (const event of day.events)
            if (isUndecided(event) && isAdmin(event) && !doubtful.has(event.normalizedTitle))
                for (const { calendarId } of event.copies) pushTo(byCalendar, calendarId, event);
        for (const [calendarId, events] of byCalendar)
            if (new Set(events).size >= MANY_ADMIN_EVENTS && !calendarSettings.has(calendarId)) crowded.add(calendarId);
    }
    return [...crowded].flatMap(calendarId =>
        days.flatMap(day => {
            const isAffected = (event: PlanEvent): boolean =>
                isUndecided(event) && event.copies.some(row => row.calendarId === calendarId);
            const own = day.events.filter(isAffected);
            if (!own.some(event => event.end > now)) return [];
            // Each minute counts for its heaviest event, so adding these as meetings is the same as changing them.
            const asMeetings = own.map(({ start, end }): ScoredSpan => ({
                start,
                end,
                category: 'meeting',
                booking: null,
            }));
            const effect = effectOn(day, [...day.events, ...asMeetings], own[0]!);
            return effect ? [{ ...effect, kind: 'calendar' as const, calendarId }] : [];
        })
    );
}

const mostTelling = (questions: Question[]): Question | undefined =>
    questions.sort((a, b) => Math.abs(b.points) - Math.abs(a.points) || a.event.start - b.event.start)[0];

/** The one thing worth asking: titles before calendars, then the largest move, then the earliest event. */
export function findQuestion(input: QuestionInput): Question | null {
    const doubtful = doubtfulTitles(input.days);
    return (
        mostTelling(input.days.flatMap(day => titleQuestions(day, doubtful, input))) ??
        mostTelling(calendarQuestions(doubtful, input)) ??
        null
    );
}
