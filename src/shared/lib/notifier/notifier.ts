import type { Minute } from '../time/minutes';

export interface Reminder {
    id: string;
    at: Minute;
    title: string;
    body: string;
    /** The session that a tap opens. */
    sessionId: string | null;
}

export interface Notifier {
    hasPermission(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    scheduled(): Promise<Reminder[]>;
    /** Replaces any reminder with the same id. */
    schedule(reminder: Reminder): Promise<void>;
    cancel(id: string): Promise<void>;
    /** Also reports, once, the tap that launched the app. Returns a function that stops listening. */
    onTap(listener: (sessionId: string | null) => void): () => void;
}
