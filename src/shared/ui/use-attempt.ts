import { useCallback } from 'react';

import { logFailure } from '../lib/log';
import { errorToast, useShowToast } from './toast';

export type Attempt = (work: Promise<unknown>, failure?: string) => Promise<void>;

/** Waits for `work`, and shows a toast if it fails. */
export function useAttempt(): Attempt {
    const show = useShowToast();
    return useCallback(
        async (work, failure) => {
            try {
                await work;
            } catch (error) {
                logFailure('An action')(error);
                show(errorToast(error, failure));
            }
        },
        [show]
    );
}
