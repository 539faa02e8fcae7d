import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectFormatTime } from '@entities/agenda/plan-selectors';
import { BREAKS } from '@entities/break/kinds';
import { DayStrip } from '@entities/day-load/day-strip';
import type { DayPlan } from '@entities/plan/plan';
import type { Suggestion } from '@entities/plan/types';
import { findSession } from '@entities/training/sessions';
import { describeSuggestion } from '@features/accept-suggestions/describe-outcome';
import { formatDuration } from '@shared/lib/time/format';
import { lengthOf } from '@shared/lib/time/minutes';
import { usePaper } from '@shared/ui/card';
import { layout } from '@shared/ui/layout';
import { TickMark } from '@shared/ui/marks';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

interface Props {
    item: Suggestion;
    day: DayPlan;
    checked: boolean;
    onToggle(): void;
}

export function SuggestionCard({ item, day, checked, onToggle }: Props): ReactNode {
    const formatTime = useAgendaState(selectFormatTime);
    const spoken = useAgendaState(state => describeSuggestion(item, state));
    const length = formatDuration(lengthOf(item));
    const session = findSession(item.sessionId);
    return (
        <Tappable
            role="checkbox"
            aria-checked={checked}
            aria-label={`${spoken}, ${length}, ${item.reason}`}
            onPress={onToggle}
            style={[usePaper(), layout.row, { paddingBottom: SPACE.sm }]}
        >
            <TickMark on={checked} />
            <View style={layout.fill}>
                <View style={layout.spread}>
                    <Text variant="strong">{BREAKS[item.type].name}</Text>
                    <Text variant="label">{formatTime(item.start)}</Text>
                </View>
                <Text variant="caption">{item.reason}</Text>
                <Text variant="caption" tone="secondary">
                    {session ? `${length} · ${session.name}` : length}
                </Text>
                <View style={{ marginTop: SPACE.md }}>
                    <DayStrip day={day} now={item.start} highlight={item} />
                </View>
            </View>
        </Tappable>
    );
}
