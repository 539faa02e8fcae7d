import type { DayPlan } from '@entities/plan/plan';
import { minutesIn } from '@entities/plan/spans';
import { logFailure } from '@shared/lib/log';
import type { IsoDate } from '@shared/lib/time/minutes';

import type { Agenda, AgendaState } from './agenda';
import { selectDay } from './plan-selectors';
import { put, type Change, type Saved } from './saved';

/** A change to the app's own records that shows at once and can be taken back. The calendar isn't written to. */
export interface LocalEdit {
    /** What it did, for a toast. */
    message: string;
    /** If this rejects, the change has already been taken back. */
    saving: Promise<void>;
    undo(): Promise<void>;
}

/** The change that puts back the records which differ between the two. */
function inverseOf(before: Saved, after: Saved): Change {
    const tables = (Object.keys(before) as (keyof Saved)[]).filter(name => before[name] !== after[name]);
    return saved => {
        const next = { ...saved };
        for (const name of tables) {
            const [old, edited, records] = [before[name], after[name], { ...saved[name] }] as Record<string, unknown>[];
            for (const id of new Set([...Object.keys(old!), ...Object.keys(edited!)])) {
                if (old![id] === edited![id]) continue;
                if (id in old!) records![id] = old![id];
                else delete records![id];
            }
            Object.assign(next, { [name]: records });
        }
        return next;
    };
}

export function editLocally(agenda: Agenda, change: Change, describe: (after: AgendaState) => string): LocalEdit {
    const before = agenda.store.get();
    const saving = agenda.save(change);
    const after = agenda.store.get();
    return { saving, message: describe(after), undo: () => agenda.save(inverseOf(before.saved, after.saved)) };
}

/** The install's salt for title hashes, made at first use. It is saved by itself, so Undo leaves it. */
export function titleSalt(agenda: Agenda): string {
    const saved = agenda.store.get().saved.settings.titleSalt;
    if (saved) return saved;
    const salt = agenda.services.newId();
    // Each hide and correction keeps a copy, so losing this one only means a second salt.
    agenda.save(put('settings', { titleSalt: salt })).catch(logFailure('Saving the salt'));
    return salt;
}

const longRunCount = (day: DayPlan | undefined): number =>
    day?.breakdown.filter(({ kind }) => kind === 'run').length ?? 0;

/** Like `editLocally`, with the change of that day's score after `summary`. */
export function editScore(agenda: Agenda, change: Change, date: IsoDate, summary: string): LocalEdit {
    const before = selectDay(agenda.store.get(), date);
    return editLocally(agenda, change, state => {
        const after = selectDay(state, date);
        const [from, to] = [before?.load.score ?? 0, after?.load.score ?? 0];
        if (to === from) return `${summary} Score stays at ${to}.`;
        const split =
            to > from && longRunCount(after) > longRunCount(before) && minutesOfWork(after) < minutesOfWork(before);
        return `${summary} Score ${from} → ${to}.${split ? ' It rose because one long run became two, and each adds points.' : ''}`;
    });
}

const minutesOfWork = (day: DayPlan | undefined): number => (day ? minutesIn(day.covers.work, day.frame) : 0);
