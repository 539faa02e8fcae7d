/** Whole minutes since 1970 UTC. */
export type Minute = number;

/** A calendar date, YYYY-MM-DD. */
export type IsoDate = string;

/** The end is exclusive. */
export interface Span {
    start: Minute;
    end: Minute;
}

export const MINUTE_MS = 60_000;
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const DAY_MS = DAY * MINUTE_MS;

export const toMinute = (milliseconds: number): Minute => Math.floor(milliseconds / MINUTE_MS);
export const toDate = (minute: Minute): Date => new Date(minute * MINUTE_MS);
export const lengthOf = (span: Span): number => span.end - span.start;

/** True when the spans share a minute, so never for a zero-length one. */
export const overlaps = (a: Span, b: Span): boolean =>
    a.start < b.end && b.start < a.end && a.start < a.end && b.start < b.end;

export const utcMidnight = (date: IsoDate): Minute => toMinute(Date.parse(date));
export const utcDate = (minute: Minute): IsoDate => toDate(minute).toISOString().slice(0, 10);
export const addDays = (date: IsoDate, days: number): IsoDate => utcDate(utcMidnight(date) + days * DAY);
