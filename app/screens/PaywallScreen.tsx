import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePaywall } from '@features/subscribe/usePaywall';
import { Button } from '@shared/ui/button';
import { Icon, type IconName } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { MessageCard, Waiting } from '@shared/ui/message-card';
import { Notice } from '@shared/ui/notice';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { OfferCards } from '@widgets/paywall/OfferCards';

const BENEFITS: [IconName, string][] = [
    ['CalendarDays', 'Your load for all three days'],
    ['ListChecks', 'Breaks placed in real gaps, and added to your calendar'],
    ['EyeOff', 'Hide events that aren’t load'],
    ['Wind', 'The whole session library'],
    ['BookOpen', 'Insights matched to your day'],
];

export function PaywallScreen(): ReactNode {
    const { offers, notice, busy, retry, buy, restore } = usePaywall();
    const [chosenId, setChosenId] = useState<string>();
    const listed = Array.isArray(offers) ? offers : [];
    const chosen = listed.find(({ id }) => id === chosenId) ?? listed[0];
    const footer = (
        <>
            {notice && <Notice {...notice} />}
            {chosen && <Text variant="label" center>{`${chosen.price} every ${chosen.period}`}</Text>}
            <Button label="Subscribe" disabled={busy || !chosen} onPress={() => chosen && buy(chosen)} />
        </>
    );
    return (
        <Screen title="Go Pro" leave="close" footer={footer}>
            <Page contentContainerStyle={{ paddingBottom: SPACE.lg }}>
                {BENEFITS.map(([icon, benefit]) => (
                    <View key={icon} style={layout.row}>
                        <Icon name={icon} size={24} />
                        <Text style={layout.fill}>{benefit}</Text>
                    </View>
                ))}
                {offers === 'loading' && <Waiting label="Asking the store for prices" />}
                {offers === 'failed' && (
                    <MessageCard
                        icon="TriangleAlert"
                        title="Prices couldn’t be loaded"
                        message="Subscribing needs a connection to the store."
                    >
                        <Button small variant="outline" label="Try Again" onPress={retry} />
                    </MessageCard>
                )}
                {chosen && <OfferCards offers={listed} chosen={chosen} onChoose={({ id }) => setChosenId(id)} />}
                <Text variant="caption" tone="secondary" center>
                    Payment is charged to your store account. The subscription renews automatically at the same price
                    unless you cancel at least 24 hours before the period ends. You can cancel at any time in the store.
                </Text>
                <Button small variant="ghost" label="Restore" disabled={busy} onPress={restore} />
            </Page>
        </Screen>
    );
}
