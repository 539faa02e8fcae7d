import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectSuggestions, selectUnplacedStale } from '@entities/agenda/plan-selectors';
import type { Feature } from '@entities/entitlement/access';
import { useCanUse, useGate } from '@features/subscribe/gate';
import type { TabRoutes } from '@shared/navigation';
import { Icon, type IconName } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { RADIUS, usePalette } from '@shared/ui/theme';

const TABS: Record<keyof TabRoutes, { icon: IconName; feature?: Feature }> = {
    Today: { icon: 'Sun' },
    Suggestions: { icon: 'ListChecks', feature: { kind: 'suggestions' } },
    Library: { icon: 'Wind' },
    Insights: { icon: 'Lightbulb', feature: { kind: 'insights' } },
    Settings: { icon: 'Settings' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { background, text } = usePalette();
    const gate = useGate();
    const counted = useCanUse({ kind: 'suggestions' });
    const pending = useAgendaState(current =>
        counted ? selectSuggestions(current).length + selectUnplacedStale(current).length : 0
    );
    return (
        <View role="tablist" style={[styles.bar, { backgroundColor: background, paddingBottom: insets.bottom }]}>
            {state.routeNames.map((name, index) => {
                const { icon, feature } = TABS[name as keyof TabRoutes];
                const active = index === state.index;
                const tone = active ? 'text' : 'inactive';
                const count = name === 'Suggestions' ? pending : 0;
                const open = (): void => navigation.navigate(name);
                return (
                    <Tappable
                        key={name}
                        role="tab"
                        aria-selected={active}
                        aria-label={count > 0 ? `${name}, ${count} pending` : name}
                        onPress={() => (feature ? gate(feature, open) : open())}
                        style={[layout.centered, styles.tab]}
                    >
                        <View>
                            <Icon name={icon} size={26} tone={tone} />
                            {count > 0 && (
                                <View style={[layout.centered, styles.badge, { backgroundColor: text }]}>
                                    <Text
                                        variant="label"
                                        tone="background"
                                        allowFontScaling={false}
                                        style={styles.label}
                                    >
                                        {count}
                                    </Text>
                                </View>
                            )}
                        </View>
                        <Text
                            variant={active ? 'label' : 'small'}
                            tone={tone}
                            allowFontScaling={false}
                            style={styles.label}
                        >
                            {name}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: 4 },
    tab: { flexGrow: 1, flexBasis: 0, minWidth: 60, height: 56, gap: 2 },
    // A fixed size, as in the phones' own tab bars: five labels can't grow and still fit.
    label: { fontSize: 10, lineHeight: 14 },
    badge: {
        position: 'absolute',
        top: -4,
        left: 20,
        minWidth: 16,
        height: 16,
        paddingHorizontal: 4,
        borderRadius: RADIUS.pill,
    },
});
