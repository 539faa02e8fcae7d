import type { Watch } from './store';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {
    /** Reports when the message has stopped being true. */
    readonly until: Watch | undefined;

    constructor(message: string, { until, ...options }: ErrorOptions & { until?: Watch } = {}) {
        super(message, options);
        this.until = until;
    }
}

export const messageOf = (error: unknown, otherwise = 'That didn’t work. Try again.'): string =>
    error instanceof UserFacingError ? error.message : otherwise;

/** The `code` that Expo's native modules put on their errors. */
export const codeOf = (error: unknown): unknown => (error as { code?: unknown } | null)?.code;
