import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayLoad } from '@entities/plan/types';
import { capitalize } from '@shared/lib/text';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';

import { LoadSymbol } from './load-symbol';

interface Props {
    load: DayLoad;
    large: boolean;
    /** A chosen calendar is missing from the score. */
    isPartial: boolean;
}

export function ScoreFigure({ load, large, isPartial }: Props): ReactNode {
    // A green "light" would reassure, and a high day is high whatever is missing.
    const isInDoubt = isPartial && load.level !== 'high';
    return (
        <View style={layout.centered}>
            <View style={[layout.row, { gap: large ? 12 : 8 }]}>
                <LoadSymbol tag={load.level} tone={isInDoubt ? 'secondary' : undefined} size={large ? 40 : 24} />
                <Text variant={large ? 'figure' : 'heading'}>{load.score}</Text>
            </View>
            <Text variant={large ? 'strong' : 'label'} center>
                {isInDoubt ? 'May be higher' : `${capitalize(load.level)} load`}
            </Text>
        </View>
    );
}
