import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectDays, selectIsComplete, selectToday, selectUnplacedStale } from '@entities/agenda/plan-selectors';
import { LoadSymbol } from '@entities/day-load/load-symbol';
import { keyOf, repeats } from '@entities/plan/events';
import type { DayPlan } from '@entities/plan/plan';
import type { Suggestion } from '@entities/plan/types';
import { describeHighDays } from '@entities/plan/wording';
import { useBreakActions } from '@features/change-break/use-break-actions';
import { capitalize } from '@shared/lib/text';
import { dayName } from '@shared/lib/time/format';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { MessageCard } from '@shared/ui/message-card';
import { Text } from '@shared/ui/text';

import { RoomNotes } from './room-notes';
import { StaleCard } from './stale-card';
import { SuggestionCard } from './suggestion-card';

interface Props {
    checkedIds: string[];
    onToggle(id: string): void;
}

function NothingToAdd(): ReactNode {
    const isComplete = useAgendaState(selectIsComplete);
    const highDays = useAgendaState(state => describeHighDays(selectDays(state), selectToday(state)));
    if (!isComplete) return <MessageCard icon="Info" title="Nothing to suggest from what could be read" />;
    return (
        <MessageCard
            icon="Check"
            title="Nothing to add — your pacing looks balanced"
            message={highDays ? `${highDays} a high load all the same, so go gently.` : undefined}
        />
    );
}

function RemoveAll(): ReactNode {
    const events = useAgendaState(selectUnplacedStale)
        .map(({ event }) => event)
        .filter(event => !repeats(event));
    const { busy, removeStale } = useBreakActions();
    if (events.length < 2) return null;
    return (
        <Button
            small
            variant="outline"
            icon="Trash2"
            label={`Remove ${events.length} That No Longer Fit`}
            busy={busy !== null}
            onPress={() => removeStale(events)}
        />
    );
}

function DaySection({ day, checkedIds, onToggle }: Props & { day: DayPlan }): ReactNode {
    const today = useAgendaState(selectToday);
    const tick = ({ id }: Suggestion): { checked: boolean; onToggle(): void } => ({
        checked: checkedIds.includes(id),
        onToggle: () => onToggle(id),
    });
    return (
        <View style={layout.stack}>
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
            {day.stale.map(stale => {
                const suggestion = day.suggestions.find(({ moves }) => moves === stale);
                return (
                    <StaleCard
                        key={keyOf(stale.event)}
                        stale={stale}
                        move={suggestion && { suggestion, ...tick(suggestion) }}
                    />
                );
            })}
            {day.suggestions.map(
                item => !item.moves && <SuggestionCard key={item.id} item={item} day={day} {...tick(item)} />
            )}
            <RoomNotes day={day} />
        </View>
    );
}

export function SuggestionList(props: Props): ReactNode {
    const days = useAgendaState(selectDays).filter(
        day => day.suggestions.length + day.stale.length + day.roomNotes.length > 0
    );
    if (days.length === 0) return <NothingToAdd />;
    return (
        <>
            <RemoveAll />
            {days.map(day => (
                <DaySection key={day.frame.date} day={day} {...props} />
            ))}
        </>
    );
}
