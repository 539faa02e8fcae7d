import type { Agenda, AgendaState } from '@entities/agenda/agenda';
import { calendarTitles } from '@entities/agenda/calendar-selectors';
import { describeDay } from '@entities/agenda/describe-when';
import { editScore, titleSalt, type LocalEdit } from '@entities/agenda/local-edit';
import { put, together } from '@entities/agenda/saved';
import type { Question, TitleAnswer } from '@entities/plan/question';
import type { CategoryChoice } from '@entities/plan/types';
import { calendarSettingChange } from '@features/choose-calendars/choose-calendars';
import { addCorrection, countsAs } from '@features/correct-event/correct';
import { addHide } from '@features/hide-event/hide';
import { hashText } from '@shared/lib/hash';
import { quote } from '@shared/lib/text';

export interface Answer {
    label: string;
    give(agenda: Agenda): LocalEdit;
}

const TITLE_LABELS: Record<TitleAnswer, string> = { personal: 'Personal', label: 'Just a label', work: 'It’s work' };
const CALENDAR_LABELS: [CategoryChoice, string][] = [
    ['meeting', 'Meetings'],
    ['focus', 'Focus'],
    ['personal', 'Personal'],
    ['automatic', 'Leave as is'],
];

function answerTitle(agenda: Agenda, { event, date }: Question, answer: TitleAnswer): LocalEdit {
    const title = quote(event.title);
    const answered = put('answers', {
        [hashText(titleSalt(agenda), event.normalizedTitle)]: { answeredAt: agenda.store.get().now },
    });
    if (answer === 'work') return editScore(agenda, answered, date, `${title} counts as before.`);
    if (answer === 'label')
        return editScore(
            agenda,
            together(answered, addHide(agenda, event, 'title', true).change),
            date,
            `${title} is hidden, and its time is open.`
        );
    return editScore(
        agenda,
        together(answered, addCorrection(agenda, event, 'title', 'personal')),
        date,
        `${title} now counts as personal.`
    );
}

export function answersTo(question: Question): Answer[] {
    if (question.kind === 'title')
        return question.answers.map(answer => ({
            label: TITLE_LABELS[answer],
            give: agenda => answerTitle(agenda, question, answer),
        }));
    return CALENDAR_LABELS.map(([category, label]) => ({
        label,
        give(agenda) {
            const change = calendarSettingChange(agenda.store.get(), question.calendarId, category);
            const summary =
                category === 'automatic' ? 'Left as it is.' : `Each of its events now counts ${countsAs(category)}.`;
            return editScore(agenda, change, question.date, summary);
        },
    }));
}

/** The question, and what hangs on it. */
export function describeQuestion(question: Question, state: AgendaState): { ask: string; stake: string } {
    const day = describeDay(question.date, state);
    const points = `${Math.abs(question.points)} points`;
    const cap = question.isCapped ? ', before the cap of 100' : '';
    if (question.kind === 'title') {
        const stake =
            question.points < 0
                ? `It adds ${points} ${day}${cap}.`
                : `Leaving it out would split a long run, and add ${points} ${day}${cap}.`;
        return { ask: `Is ${quote(question.event.title)} work?`, stake };
    }
    return {
        ask: `What are the events on ${quote(calendarTitles([question], state))}?`,
        stake: `Several count as admin. As meetings, they would ${question.points > 0 ? 'add' : 'take off'} ${points} ${day}${cap}.`,
    };
}
