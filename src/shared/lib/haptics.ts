import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logFailure } from './log';

export function pulse(strength: 'light' | 'medium'): void {
    // Haptics can be missing or switched off, and nothing depends on them.
    impactAsync(strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(
        logFailure('A haptic')
    );
}
