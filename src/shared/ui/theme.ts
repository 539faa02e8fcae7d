import { useColorScheme } from 'react-native';

// Every text colour reaches 4.5:1 on both background and paper.
const LIGHT = {
    background: '#FFFFFF',
    text: '#232324',
    secondary: '#6F6F6F',
    inactive: '#6E6E77',
    paper: '#F3F3F1',
    canvas: '#E3DED8',
    stone: '#C4C2C5',
    tint: '#0073BD',
    success: '#16803D',
    warning: '#9B6306',
    error: '#DA1D1D',
    scrim: '#00000066',
};

const DARK: typeof LIGHT = {
    background: '#000000',
    text: '#FFFFFF',
    secondary: '#9A9A9A',
    inactive: '#85858E',
    paper: '#1F1F1F',
    canvas: '#2A2A2A',
    stone: '#4A4A4A',
    tint: '#008AE2',
    success: '#22C55E',
    warning: '#F59E0B',
    error: '#E85252',
    scrim: '#000000B3',
};

export type Tone = keyof typeof LIGHT;

export const usePalette = (): Record<Tone, string> => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { row: 8, card: 16, tile: 24, pill: 999 };
export const TOUCH_TARGET = 44;
export const PHONE_WIDTH = 430;
export const PRESS_SPRING = { mass: 0.5, damping: 12, stiffness: 150 };
