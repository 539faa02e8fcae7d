import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShutOutNeed } from '@entities/plan/types';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

export function ShutOutNotes({ needs }: { needs: ShutOutNeed[] }): ReactNode {
    return needs.map(({ id, message }) => (
        <View key={id} style={[layout.row, { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs }]}>
            <Icon name="Info" tone="secondary" />
            <Text variant="caption" tone="secondary" style={layout.fill}>
                {message}
            </Text>
        </View>
    ));
}
