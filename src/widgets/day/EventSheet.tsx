import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { calendarTitles } from '@entities/agenda/calendar-selectors';
import { describeWhen } from '@entities/agenda/describe-when';
import { loadTagOf } from '@entities/plan/category';
import { isDayLong } from '@entities/plan/events';
import { repeats, type Scope } from '@entities/plan/selection';
import type { PlanEvent } from '@entities/plan/types';
import { LoadSymbol } from '@entities/plan/ui/LoadSymbol';
import { explainCategory, titleOf } from '@entities/plan/wording';
import type { Hide } from '@features/hide-event/useHide';
import { capitalize, shorten } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';

export function EventSheet({ event, onHide, onClose }: { event: PlanEvent; onHide: Hide; onClose(): void }): ReactNode {
    const when = useAgendaState(state => describeWhen(event, state));
    const calendars = useAgendaState(state => calendarTitles(event.copies, state));
    const tag = loadTagOf(event);
    const hide = (scope: Scope): void => {
        onClose();
        onHide(event, scope);
    };
    return (
        <Sheet title="Event" onClose={onClose}>
            <View style={layout.stack}>
                <Text variant="title" center>
                    {shorten(titleOf(event), 200)}
                </Text>
                <Text variant="caption" tone="secondary" center>{`${when}\n${calendars}`}</Text>
            </View>
            <ListGroup>
                {isDayLong(event) ? (
                    <ListRow icon="Info" title={explainCategory(event)} />
                ) : (
                    <ListRow
                        leading={<LoadSymbol tag={tag} size={20} />}
                        title={`Load tag: ${capitalize(tag)}`}
                        detail={explainCategory(event)}
                    />
                )}
            </ListGroup>
            <View style={layout.stack}>
                <Button icon="EyeOff" label="Hide" onPress={() => hide('one')} />
                {repeats(event) && <Button variant="outline" label="Hide All Repeats" onPress={() => hide('series')} />}
                <Text variant="caption" tone="secondary" center>
                    Hiding takes it out of your feed and score. Your calendar doesn’t change.
                </Text>
            </View>
        </Sheet>
    );
}
