import { Platform, useWindowDimensions } from 'react-native';

/** Phones enlarge text by themselves. In the browser the app applies the user's font size setting. */
export const BROWSER_TEXT_SCALE =
    Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Whether side-by-side layouts should stack to make room for enlarged text. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE > 1.25;
