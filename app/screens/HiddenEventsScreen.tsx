import { useEffect, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { put } from '@entities/agenda/saved';
import { listHidden, lookUpHidden, type HiddenEntry, type LookedUp } from '@features/hide-event/hidden-list';
import { unhide } from '@features/hide-event/hide';
import { countOf } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { MessageCard } from '@shared/ui/message-card';
import { Screen } from '@shared/ui/screen';
import { useShowToast } from '@shared/ui/toast';
import { useAttempt } from '@shared/ui/useAction';
import { HiddenEntryCard } from '@widgets/settings/HiddenEntryCard';

export function HiddenEventsScreen(): ReactNode {
    const agenda = useAgenda();
    const state = useAgendaState(current => current);
    const show = useShowToast();
    const attempt = useAttempt();
    const [lookedUp, setLookedUp] = useState<LookedUp | null>(null);
    useEffect(() => void lookUpHidden(agenda).then(setLookedUp), [agenda, state.reading]);
    const entries = listHidden(state, lookedUp ?? {});

    const bringBack = (chosen: HiddenEntry[]): void => {
        const hides = Object.fromEntries(chosen.map(({ hide }) => [hide.id, hide]));
        show({
            message: `${countOf(chosen.length, 'event')} back in your feed.`,
            undo: () => void attempt(agenda.save(put('hides', hides))),
        });
        void attempt(unhide(agenda, Object.keys(hides)));
    };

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
                keyExtractor={({ hide }) => hide.id}
                renderItem={({ item }) => (
                    <HiddenEntryCard entry={item} searching={!lookedUp} onUnhide={() => bringBack([item])} />
                )}
                contentContainerStyle={layout.page}
                ListEmptyComponent={
                    <MessageCard
                        icon="EyeOff"
                        title="Nothing is hidden"
                        message="To leave an event out of a day’s score, open the day and swipe the event left, or tap it."
                    />
                }
            />
        </Screen>
    );
}
