import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectIsUnconfirmed } from '@entities/entitlement/entitlement';
import { UnconfirmedCard } from '@features/subscribe/unconfirmed-card';
import { useOffers } from '@features/subscribe/use-offers';
import { usePaywall, type Paywall } from '@features/subscribe/use-paywall';
import { Button } from '@shared/ui/button';
import { Icon, type IconName } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { MessageCard, Waiting } from '@shared/ui/message-card';
import { Notice } from '@shared/ui/notice';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { useLegalLinks } from '@widgets/legal/use-legal-links';
import { OfferCards } from '@widgets/paywall/offer-cards';

const BENEFITS: [IconName, string][] = [
    ['CalendarDays', 'Your load for all three days'],
    ['ListChecks', 'Breaks placed in real gaps, and added to your calendar'],
    ['EyeOff', 'Hide events, or say what they count as'],
    ['Wind', 'The whole session library'],
    ['BookOpen', 'Insights matched to your day'],
];

function SalesPage({ notice, busy, buy, restore }: Paywall): ReactNode {
    const { offers, failure, retry } = useOffers();
    const { openPrivacy, openTerms } = useLegalLinks();
    const [chosenId, setChosenId] = useState<string>();
    const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];
    const footer = (
        <>
            {notice && (
                <Notice
                    tone={notice.isError ? 'error' : 'tint'}
                    message={notice.message}
                    onPress={notice.action?.onPress}
                />
            )}
            {busy && <Notice tone="tint" message="Waiting for the store…" />}
            {chosen && <Text variant="label" center>{`${chosen.price} every ${chosen.period}`}</Text>}
            <Button label="Subscribe" busy={busy} disabled={!busy && !chosen} onPress={() => chosen && buy(chosen)} />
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
                {!chosen && !failure && <Waiting label="Asking the store for prices" />}
                {failure && (
                    <MessageCard icon="TriangleAlert" title="Prices couldn’t be loaded" message={failure}>
                        <Button small variant="outline" label="Try Again" onPress={retry} />
                    </MessageCard>
                )}
                {chosen && <OfferCards offers={offers} chosen={chosen} onChoose={({ id }) => setChosenId(id)} />}
                <Text variant="caption" tone="secondary" center>
                    Payment is charged to your store account. The subscription renews automatically at the same price
                    unless you cancel at least 24 hours before the period ends. You can cancel at any time in the store.
                </Text>
                <View style={[layout.wrap, layout.centered]}>
                    <Button small variant="ghost" label="Restore" disabled={busy} onPress={restore} />
                    <Button small variant="ghost" label="Privacy" onPress={openPrivacy} />
                    <Button small variant="ghost" label="Terms" onPress={openTerms} />
                </View>
            </Page>
        </Screen>
    );
}

export function PaywallScreen(): ReactNode {
    const paywall = usePaywall();
    if (!useAgendaState(selectIsUnconfirmed)) return <SalesPage {...paywall} />;
    return (
        <Screen title="Pro" leave="close">
            <Page>
                <UnconfirmedCard />
            </Page>
        </Screen>
    );
}
