import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Offer } from '@shared/lib/billing/billing';
import { usePaper } from '@shared/ui/card';
import { layout } from '@shared/ui/layout';
import { TickMark } from '@shared/ui/marks';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { usePalette } from '@shared/ui/theme';

const PLAN_NAMES: Record<string, string> = { week: 'Weekly', month: 'Monthly', year: 'Yearly' };

export function OfferCards({
    offers,
    chosen,
    onChoose,
}: {
    offers: Offer[];
    chosen: Offer | undefined;
    onChoose(offer: Offer): void;
}): ReactNode {
    const paper = usePaper();
    const { tint } = usePalette();
    return (
        <View role="radiogroup" aria-label="Plan" style={[layout.wrap, { alignItems: 'stretch' }]}>
            {offers.map(offer => (
                <Tappable
                    key={offer.id}
                    role="radio"
                    aria-checked={offer === chosen}
                    onPress={() => onChoose(offer)}
                    style={[
                        paper,
                        layout.centered,
                        {
                            flexGrow: 1,
                            minWidth: '45%',
                            gap: 2,
                            borderWidth: 2,
                            borderColor: offer === chosen ? tint : 'transparent',
                        },
                    ]}
                >
                    <TickMark on={offer === chosen} />
                    <Text variant="label" center>{`Pro ${PLAN_NAMES[offer.period] ?? offer.period}`}</Text>
                    <Text variant="title" center>
                        {offer.price}
                    </Text>
                    <Text variant="caption" tone="secondary" center>{`every ${offer.period}`}</Text>
                </Tappable>
            ))}
        </View>
    );
}
