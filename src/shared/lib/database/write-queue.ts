import { createQueue } from '../queue';
import type { Database } from './database';

export type Save<Shape> = (change: (saved: Shape) => Shape) => Promise<void>;

/**
 * The one way to write. A change is shown at once and written in its turn;
 * if the write fails, that change alone is taken back and the promise rejects.
 */
export function createWriteQueue<Shape>(database: Database<Shape>, show: (saved: Shape) => void): Save<Shape> {
    const queue = createQueue();
    const waiting = new Set<(saved: Shape) => Shape>();
    let written = database.contents;

    const showAll = (): void => show([...waiting].reduce((saved, change) => change(saved), written));

    return change => {
        // Giving the same result object for the same input spares the screens a second redraw.
        let last: { before: Shape; after: Shape } | undefined;
        const apply = (before: Shape): Shape =>
            (last = last?.before === before ? last : { before, after: change(before) }).after;
        waiting.add(apply);
        showAll();
        return queue(async () => {
            try {
                const after = apply(written);
                await database.write(written, after);
                written = after;
            } finally {
                waiting.delete(apply);
                showAll();
            }
        });
    };
}
