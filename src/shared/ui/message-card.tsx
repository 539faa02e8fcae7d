import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePaper } from './card';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { SPACE, usePalette } from './theme';

interface Props {
    icon: IconName;
    title: string;
    message?: string;
    children?: ReactNode;
}

/** An empty, locked or failed state. The children are its buttons. */
export function MessageCard({ icon, title, message, children }: Props): ReactNode {
    return (
        <View style={[usePaper('tile'), layout.centered, { paddingVertical: SPACE.xl * 1.5, gap: SPACE.md }]}>
            <Icon name={icon} size={48} />
            <Text variant="subtitle" center headingLevel={2}>
                {title}
            </Text>
            {message && (
                <Text variant="caption" tone="secondary" center>
                    {message}
                </Text>
            )}
            {children}
        </View>
    );
}

export function Waiting({ label }: { label: string }): ReactNode {
    return (
        <View style={[layout.centered, layout.stack, { padding: SPACE.xl }]}>
            <ActivityIndicator aria-label={label} color={usePalette().secondary} />
            <Text variant="caption" tone="secondary" center>
                {label}
            </Text>
        </View>
    );
}
