export type Feature =
    | { kind: 'day'; isToday: boolean }
    | { kind: 'session'; isFree: boolean }
    | { kind: 'suggestions' | 'insights' | 'hide' | 'add-to-calendar' };

/** The one place that decides what is free. */
export function canUse(feature: Feature, isPro: boolean): boolean {
    return isPro || (feature.kind === 'day' && feature.isToday) || (feature.kind === 'session' && feature.isFree);
}
