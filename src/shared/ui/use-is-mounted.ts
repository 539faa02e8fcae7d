import { useCallback, useEffect, useRef } from 'react';

/** For work that can outlast its sheet or screen. */
export function useIsMounted(): () => boolean {
    const mounted = useRef(false);
    useEffect(() => {
        mounted.current = true;
        return () => void (mounted.current = false);
    }, []);
    return useCallback(() => mounted.current, []);
}
