import { findSession } from '@entities/training/sessions';

export const LOAD_TAGS = ['light', 'medium', 'high', 'recovery'] as const;
export const BREAK_TYPES = ['breathing_reset', 'focus_break', 'training'] as const;

export type LoadTag = (typeof LOAD_TAGS)[number];
export type BreakType = (typeof BREAK_TYPES)[number];

export const BREAKS: Record<BreakType, { name: string; minutes: number; sessionId: string | null }> = {
    breathing_reset: { name: 'Breathing reset', minutes: 5, sessionId: 'cyclic-sighing' },
    focus_break: { name: 'Focus break', minutes: 10, sessionId: null },
    training: { name: 'Training', minutes: 5, sessionId: 'box-breathing' },
};

/** A training goes by its session's name. */
export const breakName = ({ type, sessionId }: { type: BreakType; sessionId: string | null }): string =>
    (type === 'training' && findSession(sessionId)?.name) || BREAKS[type].name;
