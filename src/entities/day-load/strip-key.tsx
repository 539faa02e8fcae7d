import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPlan } from '@entities/plan/plan';
import { PART_NAMES } from '@entities/plan/wording';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { SPACE, usePalette } from '@shared/ui/theme';

import { RUN_LINE, STRIP_BARS } from './day-strip';

/** What the day strip's marks mean. Only those that this day has are listed. */
export function StripKey({ day }: { day: DayPlan }): ReactNode {
    const palette = usePalette();
    const kinds = day.breakdown.map(({ kind }) => kind);
    const entries = [
        ...STRIP_BARS.filter(({ category }) => kinds.includes(category))
            .reverse()
            .map(({ category, height, tone }) => ({ name: PART_NAMES[category], height, tone })),
        ...(kinds.includes('run') ? [{ name: 'Long run', height: RUN_LINE, tone: 'warning' as const }] : []),
    ];
    return (
        <View aria-hidden testID="strip-key" style={[layout.wrap, styles.key]}>
            {entries.map(({ name, height, tone }) => (
                <View key={name} style={styles.entry}>
                    <View style={[styles.swatch, { height, backgroundColor: palette[tone] }]} />
                    <Text variant="small" tone="secondary">
                        {name}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    key: { columnGap: SPACE.md, alignItems: 'flex-end' },
    entry: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
    swatch: { width: 10, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
