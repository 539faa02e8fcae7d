const ALLOWED_SECONDS = 15;

export class TimeoutError extends Error {
    /** Resolves if the call ends after all, however it ends. */
    readonly ended: Promise<unknown>;

    constructor(call: Promise<unknown>) {
        super(`No answer within ${ALLOWED_SECONDS} seconds`);
        this.ended = Promise.allSettled([call]);
    }
}

let paused = false;

/** A phone suspends the app's calls in the background, so that time isn't held against them. */
export function pauseDeadlines(pause: boolean): void {
    paused = pause;
}

/** Rejects if a call to the phone takes too long. The call can't be stopped, and may still take effect. */
export function withDeadline<Answer>(call: Promise<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) => {
        let secondsLeft = ALLOWED_SECONDS;
        const timer = setInterval(() => {
            if (paused || --secondsLeft > 0) return;
            clearInterval(timer);
            reject(new TimeoutError(call));
        }, 1000);
        call.finally(() => clearInterval(timer)).then(resolve, reject);
    });
}
