import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, usePalette } from './theme';

export function usePaper(radius: keyof typeof RADIUS = 'card'): ViewStyle {
    return { backgroundColor: usePalette().paper, borderRadius: RADIUS[radius], padding: SPACE.lg, gap: SPACE.sm };
}

export function Card({ style, ...props }: ViewProps): ReactNode {
    return <View style={[usePaper(), style]} {...props} />;
}
