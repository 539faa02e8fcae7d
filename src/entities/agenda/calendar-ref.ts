import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { hashText } from '@shared/lib/hash';

/** A remembered calendar. The hashes find it again after a resync replaces its id. */
export interface CalendarRef {
    id: string;
    titleHash: string;
    sourceHash: string;
}

export const refOf = ({ id, title, source }: CalendarSource): CalendarRef => ({
    id,
    titleHash: hashText('calendar', title),
    sourceHash: hashText('account', source),
});

/** `live` are the refs of the calendars now on the phone. An id counts only within its own account. */
export function resolveRef(ref: CalendarRef, live: readonly CalendarRef[]): CalendarRef | undefined {
    const inAccount = live.filter(({ sourceHash }) => sourceHash === ref.sourceHash);
    const namesakes = inAccount.filter(({ titleHash }) => titleHash === ref.titleHash);
    return (
        namesakes.find(({ id }) => id === ref.id) ??
        namesakes[0] ??
        inAccount.find(({ id }) => id === ref.id) ??
        live.find(({ id, titleHash }) => id === ref.id && titleHash === ref.titleHash)
    );
}
