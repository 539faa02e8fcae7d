import { formatSpan } from '@entities/plan/wording';
import { dayName } from '@shared/lib/time/format';
import { utcDate, type IsoDate, type Minute, type Span } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';

import type { AgendaState } from './agenda';
import { selectFormatTime, selectToday } from './plan-selectors';

const nameOf = (date: IsoDate, state: AgendaState): string => dayName(date, selectToday(state));

/** Fits inside a sentence: "tomorrow", "on Friday". */
export function describeDay(date: IsoDate, state: AgendaState): string {
    const day = nameOf(date, state);
    return day === 'Today' || day === 'Tomorrow' ? day.toLowerCase() : `on ${day}`;
}

/** Fits inside a sentence: "tomorrow at 12:00". */
export const describeStart = (start: Minute, state: AgendaState): string =>
    `${describeDay(localDate(start, state.timeZone), state)} at ${selectFormatTime(state)(start)}`;

/** Stands alone: "Tomorrow, 12:00–13:00". */
export function describeWhen(when: Span & { allDay: boolean }, state: AgendaState): string {
    const formatTime = selectFormatTime(state);
    const dayAt = (at: Minute): string => nameOf(when.allDay ? utcDate(at) : localDate(at, state.timeZone), state);
    const first = dayAt(when.start);
    const last = dayAt(Math.max(when.start, when.end - 1));
    if (when.allDay) return `${first === last ? first : `${first} – ${last}`}, all day`;
    if (first === last) return `${first}, ${formatSpan(when, formatTime)}`;
    return `${first}, ${formatTime(when.start)} – ${dayAt(when.end)}, ${formatTime(when.end)}`;
}
