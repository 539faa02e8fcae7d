import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDays, HOUR, type IsoDate, type Minute } from './minutes';
import { minuteOfDay } from './zone';

export type TimeFormatter = (at: Minute) => string;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `rest` goes between the hour and any AM or PM. */
export function formatHour(hour: number, uses24Hour: boolean, rest = ''): string {
    return uses24Hour ? twoDigits(hour) + rest : `${hour % 12 || 12}${rest}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** `minutes` after midnight, up to the next midnight. */
export function formatClock(minutes: number, uses24Hour: boolean): string {
    const hour = Math.floor(minutes / HOUR);
    return formatHour(uses24Hour ? hour : hour % 24, uses24Hour, `:${twoDigits(minutes % HOUR)}`);
}

export const timeFormatter =
    (timeZone: string, uses24Hour: boolean): TimeFormatter =>
    at =>
        formatClock(minuteOfDay(at, timeZone), uses24Hour);

export function formatDuration(minutes: number): string {
    if (minutes < HOUR) return `${minutes} min`;
    const hours = `${Math.floor(minutes / HOUR)}h`;
    return minutes % HOUR ? `${hours} ${minutes % HOUR}m` : hours;
}

export const formatCountdown = (seconds: number): string => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export const formatDate = (date: IsoDate): string => format(parseISO(date), 'EEE d MMM');

export const formatFullDate = (date: IsoDate): string => format(parseISO(date), 'd MMM yyyy');

export function dayName(date: IsoDate, today: IsoDate): string {
    if (date === today) return 'Today';
    if (date === addDays(today, 1)) return 'Tomorrow';
    return date === addDays(today, 2) ? format(parseISO(date), 'EEEE') : formatDate(date);
}
