import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useAgenda } from '@entities/agenda/agenda-context';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import { countsAs, removeCorrections } from '@features/correct-event/correct';
import { useSelectionList } from '@features/review-selections/use-selection-list';
import { layout } from '@shared/ui/layout';
import { MessageCard } from '@shared/ui/message-card';
import { Screen } from '@shared/ui/screen';
import { SelectionCard } from '@widgets/settings/selection-card';

export function CorrectionsScreen(): ReactNode {
    const agenda = useAgenda();
    const showEdit = useShowEdit();
    const entries = useSelectionList(saved => saved.corrections);
    return (
        <Screen title="Corrections" leave="back">
            <FlatList
                data={entries}
                keyExtractor={({ selection }) => selection.id}
                renderItem={({ item }) => (
                    <SelectionCard
                        entry={item}
                        detail={`Counts ${countsAs(item.selection.category)}`}
                        removeLabel="Remove"
                        onRemove={() =>
                            showEdit(removeCorrections(agenda, [item.selection.id]), 'The correction is back.')
                        }
                    />
                )}
                contentContainerStyle={layout.page}
                ListEmptyComponent={
                    <MessageCard
                        icon="Tag"
                        title="No corrections"
                        message="If an event counts as the wrong thing, open its day, tap it, and say what it is."
                    />
                }
            />
        </Screen>
    );
}
