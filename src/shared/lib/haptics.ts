import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function pulse(strength: 'light' | 'medium'): void {
    // Haptics can be missing or switched off, and nothing depends on them.
    impactAsync(strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(() => undefined);
}
