import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { useLargeText } from '@shared/ui/text-scale';
import { SPACE, type Tone } from '@shared/ui/theme';

interface Props {
    from: string;
    to?: string;
    tone?: Tone;
    children: ReactNode;
}

/** A timeline row: times in the margin, or above when text is large. The content's own label speaks them. */
export function TimedRow({ from, to, tone = 'text', children }: Props): ReactNode {
    const stacked = useLargeText();
    return (
        <View style={[styles.row, !stacked && styles.sideBySide]}>
            <View aria-hidden style={stacked ? layout.wrap : styles.margin}>
                <Text variant="small" tone={tone}>
                    {from}
                </Text>
                {to && (
                    <Text variant="small" tone="secondary">
                        {to}
                    </Text>
                )}
            </View>
            <View style={!stacked && layout.fill}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACE.xs, marginBottom: SPACE.sm },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    margin: { minWidth: 56, gap: 2 },
});
