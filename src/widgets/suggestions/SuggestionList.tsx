import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectDays, selectToday } from '@entities/agenda/plan-selectors';
import { LoadSymbol } from '@entities/plan/ui/LoadSymbol';
import { capitalize } from '@shared/lib/text';
import { dayName } from '@shared/lib/time/format';
import { layout } from '@shared/ui/layout';
import { MessageCard } from '@shared/ui/message-card';
import { Text } from '@shared/ui/text';

import { ShutOutNotes } from './ShutOutNotes';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList({
    checkedIds,
    onToggle,
}: {
    checkedIds: string[];
    onToggle(id: string): void;
}): ReactNode {
    const today = useAgendaState(selectToday);
    const days = useAgendaState(selectDays).filter(day => day.suggestions.length + day.shutOut.length > 0);
    const readFailed = useAgendaState(state => state.readError !== null);
    if (days.length === 0)
        return !readFailed && <MessageCard icon="Check" title="Nothing to add — your pacing looks balanced" />;
    return days.map(day => (
        <View key={day.frame.date} style={layout.stack}>
            <View style={layout.spread}>
                <Text variant="subtitle" headingLevel={2}>
                    {dayName(day.frame.date, today)}
                </Text>
                <View style={[layout.row, { gap: 6 }]}>
                    <LoadSymbol tag={day.load.level} size={14} />
                    <Text
                        variant="caption"
                        tone="secondary"
                    >{`${capitalize(day.load.level)} · ${day.load.score}`}</Text>
                </View>
            </View>
            {day.suggestions.map(item => (
                <SuggestionCard
                    key={item.id}
                    item={item}
                    day={day}
                    checked={checkedIds.includes(item.id)}
                    onToggle={() => onToggle(item.id)}
                />
            ))}
            <ShutOutNotes needs={day.shutOut} />
        </View>
    ));
}
