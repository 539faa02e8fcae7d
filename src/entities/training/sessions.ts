import { formatDuration } from '@shared/lib/time/format';

import content from './sessions.json';

export const SESSION_CATEGORIES = ['breathing', 'focus', 'calm', 'wind-down'] as const;

export interface Phase {
    label: string;
    seconds: number;
    /** What the player's shape does. */
    motion: 'grow' | 'still' | 'shrink';
}

export interface TrainingSession {
    id: string;
    name: string;
    category: (typeof SESSION_CATEGORIES)[number];
    /** Rounded up: the room that it takes in a calendar. */
    durationMin: number;
    purpose: string;
    description: string;
    phases: Phase[];
    cycles: number;
    isFree: boolean;
}

export const SESSIONS = content.sessions as TrainingSession[];

export const findSession = (id: string | null): TrainingSession | undefined =>
    SESSIONS.find(session => session.id === id);

export const cycleSeconds = (session: TrainingSession): number =>
    session.phases.reduce((sum, phase) => sum + phase.seconds, 0);

export const totalSeconds = (session: TrainingSession): number => cycleSeconds(session) * session.cycles;

export function formatSessionLength(session: TrainingSession): string {
    const seconds = totalSeconds(session);
    const minutes = seconds >= 60 ? formatDuration(Math.floor(seconds / 60)) : '';
    return `${minutes} ${seconds % 60 ? `${seconds % 60} s` : ''}`.trim();
}
