import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@app/app';
import { createPhoneServices } from '@app/services/phone-services';

import { install } from './agenda';
import { appStore } from './device';

// Drives the whole app through its screens, on the phone services.

const appStateListeners = new Set();

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Lets `milliseconds` pass, and whatever was waiting on the phone finish. */
export const wait = (milliseconds = 0) =>
    act(async () => {
        await jest.advanceTimersByTimeAsync(milliseconds);
        await new Promise(setImmediate);
    });

export async function start(app = <App services={createPhoneServices()} />) {
    render(app);
    await wait();
    await wait();
}

export async function startFree() {
    await install();
    await start();
}

export function startPro() {
    appStore.subscribe();
    return startFree();
}

export async function restart() {
    screen.unmount();
    await start();
}

export async function setAppState(status) {
    act(() => appStateListeners.forEach(listener => listener(status)));
    await wait();
}

export async function tap(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await wait();
}

export async function press(...names) {
    for (const name of names) await tap('button', name);
}

export const openTab = name => tap('tab', new RegExp(`^${name}`));
export const button = name => screen.queryByRole('button', { name });
export const text = content => screen.queryByText(content);

export async function swipe(title, distance = 200) {
    const moves = [State.BEGAN, State.ACTIVE, State.END].map((state, index) => ({
        state,
        translationX: index && -distance,
    }));
    act(() => fireGestureHandler(getByGestureTestId(`swipe ${title}`), moves));
    await wait();
}
