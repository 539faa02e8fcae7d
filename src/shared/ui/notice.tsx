import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, SPACE, usePalette } from './theme';

interface Props {
    tone: 'tint' | 'warning' | 'error';
    title?: string;
    message: string;
    onPress?(): void;
}

/** A tinted banner. With `onPress`, the whole of it is the button. */
export function Notice({ tone, title, message, onPress }: Props): ReactNode {
    const color = usePalette()[tone];
    const style = [
        layout.row,
        {
            backgroundColor: `${color}1A`,
            borderColor: `${color}4D`,
            borderWidth: 1,
            borderRadius: RADIUS.card,
            padding: SPACE.md,
        },
    ];
    const content = (
        <>
            <Icon name={tone === 'tint' ? 'Info' : 'TriangleAlert'} tone={tone} />
            <View style={layout.fill}>
                {title && <Text variant="label">{title}</Text>}
                <Text variant="caption">{message}</Text>
            </View>
            {onPress && <Icon name="ChevronRight" size={18} />}
        </>
    );
    return onPress ? (
        <Tappable onPress={onPress} style={style}>
            {content}
        </Tappable>
    ) : (
        <View accessible role={tone === 'error' ? 'alert' : undefined} style={style}>
            {content}
        </View>
    );
}
