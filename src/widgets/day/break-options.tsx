import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectStale } from '@entities/agenda/plan-selectors';
import { repeats } from '@entities/plan/events';
import type { PlanEvent } from '@entities/plan/types';
import { STALE_LABELS } from '@entities/plan/wording';
import { findSession } from '@entities/training/sessions';
import { useBreakActions } from '@features/change-break/use-break-actions';
import { BREAK_REPEATS } from '@shared/lib/calendar/guards';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { Notice } from '@shared/ui/notice';
import { Text } from '@shared/ui/text';

function whyLocked(event: PlanEvent): string | null {
    if (!event.booking?.managed)
        return 'It isn’t on your write calendar and wasn’t booked from this phone, so it can only be changed in your calendar app.';
    return repeats(event) ? BREAK_REPEATS : null;
}

/** Start, Move and Remove for one of the app's own breaks. */
export function BreakOptions({ event, onDone }: { event: PlanEvent; onDone(): void }): ReactNode {
    const { start, pickTime, remove, keep } = useBreakActions();
    const stale = useAgendaState(state => selectStale(state).find(other => other.event === event));
    const session = findSession(event.booking?.sessionId ?? null);
    const locked = whyLocked(event);
    // The sheet closes first, since what follows opens beneath it.
    const finish = (action: () => void) => (): void => {
        onDone();
        action();
    };
    return (
        <View style={layout.stack}>
            {stale && <Notice tone="warning" title={STALE_LABELS[stale.why]} message={`${stale.change}.`} />}
            {session && (
                <Button
                    icon="Play"
                    label={`Start ${session.name}`}

                    onPress={finish(() => start(session))}
                />
            )}
            {stale?.why === 'outdated' && <Button variant="outline" label="Keep" onPress={finish(() => keep(event))} />}
            {locked ? (
                <Text variant="caption" tone="secondary" center>
                    {locked}
                </Text>
            ) : (
                <>
                    <Button
                        variant="outline"
                        icon="ArrowRightLeft"
                        label="Move"

                        onPress={finish(() => pickTime(event))}
                    />
                    <Button
                        variant="outline"
                        icon="Trash2"
                        label="Remove"

                        onPress={finish(() => remove(event))}
                    />
                </>
            )}
        </View>
    );
}
