import { useAgenda } from '@entities/agenda/agenda-context';
import { useAttempt } from '@shared/ui/use-attempt';

export function useOpenStore(): () => void {
    const { services } = useAgenda();
    const attempt = useAttempt();
    return () => void attempt(services.openStoreSubscriptions(), 'The store couldn’t be opened.');
}
