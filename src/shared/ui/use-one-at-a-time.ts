import { useCallback, useRef, useState } from 'react';

/** Runs one task at a time: a second tap while it is busy does nothing. Tasks must handle their own failures. */
export function useOneAtATime(): [busy: boolean, startTask: (task: () => Promise<void>) => void] {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);
    const startTask = useCallback((task: () => Promise<void>) => {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        void task().finally(() => {
            running.current = false;
            setBusy(false);
        });
    }, []);
    return [busy, startTask];
}
