import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one wrapper of raw text
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { FONTS } from './fonts';
import { BROWSER_TEXT_SCALE } from './text-scale';
import { usePalette, type Tone } from './theme';

/** Text that starts large needs less enlarging, and would otherwise split words on a small phone. */
const DISPLAY_SIZE = 24;
const DISPLAY_SCALE_LIMIT = 1.3;

function font(size: number, lineHeight: number, weight: keyof typeof FONTS): TextStyle & { fontSize: number } {
    const scale = size >= DISPLAY_SIZE ? Math.min(BROWSER_TEXT_SCALE, DISPLAY_SCALE_LIMIT) : BROWSER_TEXT_SCALE;
    return { fontSize: size * scale, lineHeight: lineHeight * scale, fontFamily: FONTS[weight] };
}

const variants = StyleSheet.create({
    small: font(12, 16, 'medium'),
    caption: font(14, 20, 'regular'),
    label: font(14, 20, 'bold'),
    body: font(16, 23, 'regular'),
    strong: font(16, 22, 'medium'),
    subtitle: font(18, 24, 'bold'),
    title: font(24, 32, 'medium'),
    heading: font(30, 38, 'bold'),
    figure: font(48, 56, 'bold'),
});

interface Props extends TextProps {
    variant?: keyof typeof variants;
    tone?: Tone;
    center?: boolean;
    headingLevel?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'text', center, headingLevel, style, ...props }: Props): ReactNode {
    const color = usePalette()[tone];
    return (
        <NativeText
            {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
            maxFontSizeMultiplier={variants[variant].fontSize >= DISPLAY_SIZE ? DISPLAY_SCALE_LIMIT : undefined}
            style={[variants[variant], { color, textAlign: center ? 'center' : 'left' }, style]}
            {...props}
        />
    );
}
