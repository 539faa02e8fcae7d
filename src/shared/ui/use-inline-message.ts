import { useEffect, useState } from 'react';

import { useShowToast, type Toast } from './toast';
import { useIsMounted } from './use-is-mounted';

/** A message that a sheet or screen shows in place. If that has closed by then, it becomes a toast. */
export function useInlineMessage(): [message: Toast | null, say: (message: Toast | null) => void] {
    const show = useShowToast();
    const isOpen = useIsMounted();
    const [message, setMessage] = useState<Toast | null>(null);
    useEffect(() => message?.until?.(() => setMessage(null)), [message]);
    return [message, next => (isOpen() ? setMessage(next) : show(next))];
}
