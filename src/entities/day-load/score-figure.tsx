import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayLoad } from '@entities/plan/types';
import { capitalize } from '@shared/lib/text';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';

import { LoadSymbol } from './load-symbol';

export function ScoreFigure({ load, large }: { load: DayLoad; large: boolean }): ReactNode {
    return (
        <View style={layout.centered}>
            <View style={[layout.row, { gap: large ? 12 : 8 }]}>
                <LoadSymbol tag={load.level} size={large ? 40 : 24} />
                <Text variant={large ? 'figure' : 'heading'}>{load.score}</Text>
            </View>
            <Text variant={large ? 'strong' : 'label'} center>{`${capitalize(load.level)} load`}</Text>
        </View>
    );
}
