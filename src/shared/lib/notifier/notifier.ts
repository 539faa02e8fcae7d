import type { Minute } from '../time/minutes';

export interface Reminder {
    id: string;
    at: Minute;
    title: string;
    body: string;
    /** The session that a tap opens. */
    sessionId: string | null;
}

/** Every call but `requestPermission` rejects with a `TimeoutError` if the phone doesn't answer. */
export interface Notifier {
    hasPermission(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    scheduled(): Promise<Reminder[]>;
    /** Replaces any reminder with the same id. */
    schedule(reminder: Reminder): Promise<void>;
    cancel(id: string): Promise<void>;
    /** Only on phones that leave it to the user whether reminders come on time. */
    openExactAlarmSwitch?(): Promise<void>;
    /** Also reports, once, the tap that launched the app. Returns a function that stops listening. */
    onTap(listener: (sessionId: string | null) => void): () => void;
}
