import { UserFacingError } from '../errors';

const MESSAGES = {
    full: 'This phone is out of storage. Free some space and try again.',
    damaged: 'The app’s saved data is damaged and can’t be read. Your calendar is not affected.',
    newer: 'This data was saved by a newer version of the app. Update the app to open it.',
    elsewhere: 'The app is open in another tab. Close that one and try again.',
    failed: 'The app’s storage didn’t respond. Try again.',
};

type StorageProblem = keyof typeof MESSAGES;

export class StorageError extends UserFacingError {
    readonly problem: StorageProblem;

    constructor(problem: StorageProblem, cause?: unknown) {
        super(MESSAGES[problem], { cause });
        this.problem = problem;
    }
}

/** expo-sqlite passes on SQLite's own wording, but no result code. */
export function toStorageError(error: unknown): StorageError {
    if (error instanceof StorageError) return error;
    if (/disk is full/.test(String(error))) return new StorageError('full', error);
    const damaged = /malformed|not a database|no such (table|column)/.test(String(error));
    return new StorageError(damaged ? 'damaged' : 'failed', error);
}
