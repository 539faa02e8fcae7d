/** An error whose message is written for the user. */
export class PlainError extends Error {}

export const messageOf = (error: unknown, otherwise = 'That didn’t work. Try again.'): string =>
    error instanceof PlainError ? error.message : otherwise;

/** The `code` that Expo's native modules put on their errors. */
export const codeOf = (error: unknown): unknown => (error as { code?: unknown } | null)?.code;
