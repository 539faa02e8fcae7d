import { useCallback, useRef, useState } from 'react';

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

/** Runs one task at a time: a second tap while it is busy does nothing. Tasks must handle their own failures. */
export function useOneAtATime(): [busy: boolean, run: (task: () => Promise<void>) => void] {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);
    const run = useCallback((task: () => Promise<void>) => {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        void task().finally(() => {
            running.current = false;
            setBusy(false);
        });
    }, []);
    return [busy, run];
}
