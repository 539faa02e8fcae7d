import { codeOf } from './errors';

/** Class names and codes only: a native error's message can quote an event. */
function describe(error: unknown): string {
    if (!(error instanceof Error)) return String(codeOf(error) ?? typeof error);
    const own = [error.constructor.name, codeOf(error) ?? []].flat().join(' ');
    return error.cause ? `${own}, from ${describe(error.cause)}` : own;
}

/** A `catch` handler for a failure that the app carries on from. Development builds log its cause. */
export const logFailure =
    (task: string) =>
    (error: unknown): undefined => {
        if (typeof __DEV__ !== 'undefined' && __DEV__) console.info(`${task} failed: ${describe(error)}`);
    };
