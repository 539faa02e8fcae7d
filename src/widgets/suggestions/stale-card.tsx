import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgendaState } from '@entities/agenda/agenda-context';
import { describeStart } from '@entities/agenda/describe-when';
import { selectFormatTime } from '@entities/agenda/plan-selectors';
import { repeats } from '@entities/plan/events';
import type { StaleBreak, Suggestion } from '@entities/plan/types';
import { STALE_LABELS, titleOf } from '@entities/plan/wording';
import { useSuggestionActions } from '@features/accept-suggestions/use-suggestion-actions';
import { nextFreeStart, selectKnowsFreeSlots } from '@features/book-break/draft';
import { useBreakActions } from '@features/change-break/use-break-actions';
import { BREAK_REPEATS } from '@shared/lib/calendar/guards';
import { shorten } from '@shared/lib/text';
import { lengthOf, type Minute } from '@shared/lib/time/minutes';
import { localDate } from '@shared/lib/time/zone';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { layout } from '@shared/ui/layout';
import { TickMark } from '@shared/ui/marks';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

interface Props {
    stale: StaleBreak;
    /** The suggestion that would move it, which can be ticked like any other. */
    move?: { suggestion: Suggestion; checked: boolean; onToggle(): void };
}

/** Where a clashing break that was added by hand could go. */
function selectFreeStart(state: AgendaState, { event, why }: StaleBreak): Minute | undefined {
    const canMove = why === 'clash' && !event.booking?.needId && selectKnowsFreeSlots(state);
    return canMove ? nextFreeStart(state, lengthOf(event), event.start) : undefined;
}

export function StaleCard({ stale, move }: Props): ReactNode {
    const { event, why, change } = stale;
    const actions = useBreakActions();
    const suggestions = useSuggestionActions();
    const formatTime = useAgendaState(selectFormatTime);
    const target = useAgendaState(state => move?.suggestion.start ?? selectFreeStart(state, stale));
    const targetName = useAgendaState(state => {
        if (target === undefined) return null;
        const sameDay = localDate(target, state.timeZone) === localDate(event.start, state.timeZone);
        return sameDay ? formatTime(target) : describeStart(target, state).replace(/^on /, '');
    });
    const name = `${shorten(titleOf(event), 60)} at ${formatTime(event.start)}`;
    const isIdle = !actions.busy && !suggestions.busy;
    const button = (
        label: string,
        onPress: () => void,
        busy = false,
        variant: 'primary' | 'outline' = 'outline'
    ): ReactNode => (
        <Button
            small
            variant={variant}
            label={label}
            spokenLabel={`${label}: ${name}`}
            busy={busy}
            disabled={!isIdle && !busy}
            onPress={onPress}
            style={styles.grow}
        />
    );
    const moveNow = (): void => (move ? suggestions.accept([move.suggestion]) : actions.moveTo(event, target!));

    const words = (
        <View accessible={!move} style={layout.fill}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone="warning">
                {why === 'outdated' && !move ? `${STALE_LABELS.outdated}. ${change}.` : `${change}.`}
            </Text>
            {move && (
                <Text variant="caption" tone="secondary">{`It fits at ${targetName}, ${move.suggestion.reason}.`}</Text>
            )}
        </View>
    );
    return (
        <Card testID="stale-break">
            {move ? (
                <Tappable role="checkbox" aria-checked={move.checked} onPress={move.onToggle} style={layout.row}>
                    <TickMark on={move.checked} />
                    {words}
                </Tappable>
            ) : (
                <View style={layout.row}>{words}</View>
            )}
            {repeats(event) && (
                <Text variant="caption" tone="secondary">
                    {BREAK_REPEATS}
                </Text>
            )}
            <View style={layout.wrap}>
                {!repeats(event) && (
                    <>
                        {targetName &&
                            button(
                                `Move to ${targetName}`,
                                moveNow,
                                suggestions.busy || actions.busy === 'move',
                                'primary'
                            )}
                        {!targetName && why === 'clash' && button('Move', () => actions.pickTime(event))}
                        {button('Remove', () => actions.removeStale([event]), actions.busy === 'remove')}
                    </>
                )}
                {why === 'outdated' && button('Keep', () => actions.keep(event))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, paddingHorizontal: SPACE.md } });
