import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 600;
const SAME_SPOT_POINTS = 32;

let lastTap = { x: NaN, y: NaN, at: 0, control: {} };

/**
 * Tells a tap that is meant from the second half of a double tap, which would land on whatever the first revealed.
 * That is one on the same spot, soon after the last tap or after this control appeared.
 */
export function useTapGuard(isRepeatable = false): (event?: GestureResponderEvent) => boolean {
    const [control] = useState(() => ({ shownAt: performance.now() }));
    return event => {
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        // A keyboard or a screen reader names its control, and has no spot.
        if (!x || !y) return true;
        const at = performance.now();
        const isSameSpot = Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT_POINTS;
        const isSoon = at - Math.max(control.shownAt, lastTap.at) < DOUBLE_TAP_MS;
        if (isSameSpot && isSoon && !(isRepeatable && lastTap.control === control)) return false;
        lastTap = { x, y, at, control };
        return true;
    };
}
