import { useNavigation } from '@react-navigation/native';

import { useAgenda } from '@entities/agenda/agenda-context';
import { useAttempt } from '@shared/ui/use-attempt';

export function useLegalLinks(): { openPrivacy(): void; openTerms(): void } {
    const { services } = useAgenda();
    const navigation = useNavigation();
    const attempt = useAttempt();
    return {
        openPrivacy: () => navigation.navigate('Privacy'),
        openTerms: () => void attempt(services.openTerms(), 'The terms couldn’t be opened.'),
    };
}
