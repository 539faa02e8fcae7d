import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LoadTag } from '@entities/break/kinds';
import { usePalette, type Tone } from '@shared/ui/theme';

const TAG_TONES: Record<LoadTag, Tone> = { light: 'success', medium: 'warning', high: 'error', recovery: 'tint' };

interface Props {
    tag: LoadTag;
    size?: number;
    tone?: Tone;
}

/** ○ ◑ ● ↻, drawn because the font has none of them. The level's name always stands beside it. */
export function LoadSymbol({ tag, size = 16, tone = TAG_TONES[tag] }: Props): ReactNode {
    const color = usePalette()[tone];
    const line = { stroke: color, strokeWidth: size > 32 ? 1.25 : 2.25, fill: 'none' };
    return (
        <Svg
            aria-hidden
            testID={`symbol-${tag}`}
            width={size}
            height={size}
            viewBox="0 0 24 24"
            style={{ flexShrink: 0 }}
        >
            {tag === 'recovery' ? (
                <Path
                    {...line}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    d="M21.5 13.5A9.6 9.6 0 1 1 19.8 6.4M20.4 1.9v5h-5"
                />
            ) : (
                <Circle {...line} cx={12} cy={12} r={10} fill={tag === 'high' ? color : 'none'} />
            )}
            {tag === 'medium' && <Path d="M12 2a10 10 0 0 1 0 20z" fill={color} />}
        </Svg>
    );
}
