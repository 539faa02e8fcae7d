export interface Store<State> {
    get(): State;
    set(change: Partial<State>): void;
    subscribe(listener: () => void): () => void;
}

export function createStore<State extends object>(initial: State): Store<State> {
    let state = initial;
    const listeners = new Set<() => void>();
    return {
        get: () => state,
        set(change) {
            state = { ...state, ...change };
            listeners.forEach(listener => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}

/** Calls its listener when something has come about, and returns a function that stops watching. */
export type Watch = (listener: () => void) => () => void;

export const watchFor =
    <State>(store: Store<State>, condition: (state: State) => boolean): Watch =>
    listener =>
        store.subscribe(() => condition(store.get()) && listener());
