import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadSymbol } from '@entities/day-load/load-symbol';
import { LEVELS } from '@entities/plan/types';
import { Appear } from '@shared/ui/appear';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { RADIUS, SPACE, usePalette } from '@shared/ui/theme';

function BreakBetweenBlocks(): ReactNode {
    const block = [styles.block, { backgroundColor: usePalette().text }];
    return (
        <View style={[layout.centered, layout.stack]}>
            <View style={block} />
            <LoadSymbol tag="recovery" size={32} tone="text" />
            <View style={block} />
        </View>
    );
}

export const INTRO_CARDS = [
    {
        picture: LEVELS.map(level => <LoadSymbol key={level} tag={level} size={44} tone="text" />),
        title: 'See heavy days coming',
        message: 'Today, tomorrow and the day after, each rated light, medium or high from your calendar.',
    },
    {
        picture: <BreakBetweenBlocks />,
        title: 'Breaks that fit',
        message: 'Short resets and breathing sessions, placed in the gaps that you really have.',
    },
    {
        picture: <Icon name="ShieldCheck" size={96} />,
        title: 'It all stays on your phone',
        message:
            'No account and no server. The app needs calendar access to read your events and add the breaks you accept. It never changes your own events.',
    },
];

export function IntroCard({ step }: { step: number }): ReactNode {
    const { paper, text, stone } = usePalette();
    const card = INTRO_CARDS[step]!;
    return (
        <Appear key={step} style={[layout.centered, styles.card]}>
            <View style={[layout.centered, styles.picture, { backgroundColor: paper }]}>{card.picture}</View>
            <Text variant="heading" center headingLevel={1}>
                {card.title}
            </Text>
            <Text tone="secondary" center>
                {card.message}
            </Text>
            <View accessible role="img" aria-label={`Step ${step + 1} of ${INTRO_CARDS.length}`} style={layout.wrap}>
                {INTRO_CARDS.map((_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.dot,
                            index === step ? { width: 16, backgroundColor: text } : { backgroundColor: stone },
                        ]}
                    />
                ))}
            </View>
        </Appear>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACE.lg },
    picture: {
        flexDirection: 'row',
        gap: SPACE.sm,
        width: '62%',
        maxWidth: 240,
        aspectRatio: 1,
        borderRadius: RADIUS.pill,
        marginBottom: SPACE.sm,
    },
    block: { width: 96, height: 28, borderRadius: RADIUS.row },
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
