import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { describeDay } from '@entities/agenda/describe-when';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import { allowBreaksDuring, unhide } from '@features/hide-event/hide';
import { useSelectionList } from '@features/review-selections/use-selection-list';
import type { RouteProps } from '@shared/navigation';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { ListRow, SectionLabel } from '@shared/ui/list';
import { MessageCard } from '@shared/ui/message-card';
import { Screen } from '@shared/ui/screen';
import { useAttempt } from '@shared/ui/use-attempt';
import { SelectionCard } from '@widgets/settings/selection-card';

/** Every hide, or with a date those that reach that day. */
export function HiddenEventsScreen({ route }: RouteProps<'HiddenEvents'>): ReactNode {
    const date = route.params?.date;
    const agenda = useAgenda();
    const attempt = useAttempt();
    const showEdit = useShowEdit();
    const day = useAgendaState(state => date && describeDay(date, state));
    const entries = useSelectionList(saved => saved.hides, date);
    const bringBack = (chosen: typeof entries): void =>
        showEdit(
            unhide(
                agenda,
                chosen.map(({ selection }) => selection.id)
            ),
            'Hidden again.'
        );

    return (
        <Screen
            title="Hidden events"
            leave="back"
            footer={
                entries.length > 1 && <Button variant="outline" label="Unhide All" onPress={() => bringBack(entries)} />
            }
        >
            <FlatList
                data={entries}
                keyExtractor={({ selection }) => selection.id}
                renderItem={({
                    item,
                    item: {
                        selection: { id, allowBreaks },
                    },
                }) => (
                    <SelectionCard entry={item} removeLabel="Unhide" onRemove={() => bringBack([item])}>
                        {!item.when.allDay && (
                            <ListRow
                                kind="switch"
                                title="I’m free then"
                                detail="Breaks may go in its time"
                                on={allowBreaks}
                                onPress={() => void attempt(allowBreaksDuring(agenda, id, !allowBreaks))}
                            />
                        )}
                    </SelectionCard>
                )}
                contentContainerStyle={layout.page}
                ListHeaderComponent={day && entries.length > 0 ? <SectionLabel>{`Hidden ${day}`}</SectionLabel> : null}
                ListEmptyComponent={
                    <MessageCard
                        icon="EyeOff"
                        title={day ? `Nothing is hidden ${day}` : 'Nothing is hidden'}
                        message="To leave an event out of a day’s score, open the day and swipe the event left, or tap it."
                    />
                }
            />
        </Screen>
    );
}
