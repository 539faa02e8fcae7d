import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgendaState } from '@entities/agenda/agenda-context';
import { describeStart } from '@entities/agenda/describe-when';
import { selectDays, selectFormatTime } from '@entities/agenda/plan-selectors';
import { LoadSymbol } from '@entities/day-load/load-symbol';
import type { PlanEvent } from '@entities/plan/types';
import { isHidden } from '@entities/plan/user-choices';
import { titleOf } from '@entities/plan/wording';
import { findSession } from '@entities/training/sessions';
import { useBreakActions } from '@features/change-break/use-break-actions';
import { shorten } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { layout } from '@shared/ui/layout';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { EventSheet } from '@widgets/day/event-sheet';

/** Start shows from the time of the reminder, with a little to spare. */
const NEAR_MINUTES = 10;

function selectNextBreak(state: AgendaState): PlanEvent | undefined {
    return selectDays(state)
        .flatMap(day => day.breaks)
        .find(({ event, clash }) => event.end > state.now && !clash && !isHidden(event))?.event;
}

export function NextBreak(): ReactNode {
    const event = useAgendaState(selectNextBreak);
    const now = useAgendaState(state => state.now);
    const when = useAgendaState(
        state =>
            event &&
            (event.start <= now
                ? `now, until ${selectFormatTime(state)(event.end)}`
                : describeStart(event.start, state))
    );
    const [opened, setOpened] = useState<PlanEvent | null>(null);
    const { start } = useBreakActions();
    const session = event && event.start - now <= NEAR_MINUTES && findSession(event.booking!.sessionId);
    return (
        <>
            {event && (
                <Card style={[layout.wrap, styles.card]}>
                    <Tappable onPress={() => setOpened(event)} style={[layout.row, styles.words]}>
                        <LoadSymbol tag="recovery" size={20} />
                        <View style={layout.fill}>
                            <Text variant="label">{`Next break: ${when}`}</Text>
                            <Text variant="caption" tone="secondary">
                                {shorten(titleOf(event), 60)}
                            </Text>
                        </View>
                    </Tappable>
                    {session && (
                        <Button
                            small
                            label="Start"
                            spokenLabel={`Start ${session.name}`}
                            onPress={() => start(session)}
                        />
                    )}
                </Card>
            )}
            {opened && <EventSheet event={opened} onClose={() => setOpened(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACE.sm },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
