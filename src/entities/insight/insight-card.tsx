import type { ReactNode } from 'react';

import { listOf } from '@shared/lib/text';
import { Card } from '@shared/ui/card';
import { Text } from '@shared/ui/text';
import { RADIUS, usePalette } from '@shared/ui/theme';

import type { Insight } from './insights';

export function InsightCard({ insight, withLevels }: { insight: Insight; withLevels?: boolean }): ReactNode {
    const stripe = { borderLeftWidth: 4, borderLeftColor: usePalette().tint, borderRadius: RADIUS.row };
    return (
        <Card style={stripe}>
            <Text variant="subtitle" headingLevel={2}>
                {insight.title}
            </Text>
            {withLevels && <Text variant="small" tone="secondary">{`For ${listOf(insight.loadLevels)} days`}</Text>}
            <Text>{insight.summary}</Text>
            <Text variant="small" tone="secondary">
                {`${insight.sourceBook}, by ${insight.author}\n${insight.chapter}`}
            </Text>
        </Card>
    );
}
