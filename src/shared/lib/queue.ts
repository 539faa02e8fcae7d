export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A failure reaches its own caller only. */
export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return task => {
        const result = last.then(task);
        last = result.catch(() => undefined);
        return result;
    };
}

export const delay = (milliseconds: number): Promise<void> =>
    milliseconds > 0 ? new Promise(resolve => setTimeout(resolve, milliseconds)) : Promise.resolve();
