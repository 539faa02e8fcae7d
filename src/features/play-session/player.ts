import type { SessionRun } from '@entities/agenda/saved';
import { totalSeconds, type TrainingSession } from '@entities/training/sessions';
import type { Services } from '@shared/lib/services';
import { createStore, type Store } from '@shared/lib/store';
import { toMinute } from '@shared/lib/time/minutes';

export interface PlayerState {
    seconds: number;
    paused: boolean;
}

export interface Player {
    state: Store<PlayerState>;
    pause(): void;
    resume(): void;
}

/** Time is read from the clock at each tick, so late timers never add up to drift. */
export function createPlayer(
    session: TrainingSession,
    { clock, newId }: Pick<Services, 'clock' | 'newId'>,
    record: (sessionRun: SessionRun) => void
): Player {
    const state = createStore<PlayerState>({ seconds: 0, paused: false });
    const total = totalSeconds(session);
    const sessionRun = { id: newId(), sessionId: session.id, startedAt: toMinute(clock.now()) };
    let bankedMs = 0;
    let playing: { since: number; timer?: ReturnType<typeof setTimeout> } | undefined;

    const elapsedMs = (): number => bankedMs + (playing ? clock.uptime() - playing.since : 0);

    // Each pause rewrites the run, so it is on record even if the app is closed from the background.
    function pause(): void {
        if (!playing) return;
        clearTimeout(playing.timer);
        bankedMs = elapsedMs();
        playing = undefined;
        const seconds = Math.min(total, Math.floor(bankedMs / 1000));
        state.set({ seconds, paused: true });
        record({ ...sessionRun, completed: seconds === total, secondsDone: seconds });
    }

    function advance(): void {
        const elapsed = elapsedMs();
        if (!playing || elapsed >= total * 1000) return pause();
        state.set({ seconds: Math.floor(elapsed / 1000), paused: false });
        playing.timer = setTimeout(advance, Math.ceil(1000 - (elapsed % 1000)));
    }

    function resume(): void {
        if (playing || state.get().seconds === total) return;
        playing = { since: clock.uptime() };
        advance();
    }

    return { state, pause, resume };
}
