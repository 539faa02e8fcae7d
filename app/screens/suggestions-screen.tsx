import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectSuggestions } from '@entities/agenda/plan-selectors';
import { useSuggestionActions } from '@features/accept-suggestions/use-suggestion-actions';
import { AddBreakButton } from '@features/book-break/add-to-calendar';
import { selectWriteObstacle } from '@features/book-break/write-break';
import { Gated, useCanUse } from '@features/subscribe/gate';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { Notice } from '@shared/ui/notice';
import { Screen } from '@shared/ui/screen';
import { useLargeText } from '@shared/ui/text-scale';
import { PlanPage } from '@widgets/calendars/plan-page';
import { ReadingSpinner } from '@widgets/calendars/reading-spinner';
import { SuggestionList } from '@widgets/suggestions/suggestion-list';

const FEATURE = { kind: 'suggestions' } as const;
const GROW = { flexGrow: 1 };

export function SuggestionsScreen(): ReactNode {
    const pending = useAgendaState(selectSuggestions);
    const obstacle = useAgendaState(selectWriteObstacle);
    const open = useCanUse(FEATURE);
    const { busy, accept, dismiss } = useSuggestionActions();
    const [checkedIds, setCheckedIds] = useState<string[]>([]);
    const checked = pending.filter(({ id }) => checkedIds.includes(id));
    const toggle = (id: string): void =>
        setCheckedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
    const cannotAccept = obstacle !== null;
    const noneChecked = checked.length === 0;
    // Three enlarged buttons would leave little of the list, so two wait until they apply.
    const cramped = useLargeText();
    const hasActions = open && pending.length > 0;

    const actions = (
        <View style={layout.wrap}>
            {!(cramped && noneChecked) && (
                <>
                    <Button
                        small
                        variant="outline"
                        label="Dismiss"
                        disabled={busy || noneChecked}
                        onPress={() => dismiss(checked)}
                        style={GROW}
                    />
                    <Button
                        small
                        variant={noneChecked ? 'outline' : 'primary'}
                        label="Accept Selected"
                        busy={busy && !noneChecked}
                        disabled={cannotAccept || noneChecked}
                        onPress={() => accept(checked)}
                        style={GROW}
                    />
                </>
            )}
            <Button
                small
                variant={noneChecked ? 'primary' : 'outline'}
                label="Accept All"
                busy={busy && noneChecked}
                disabled={cannotAccept || (busy && !noneChecked)}
                onPress={() => accept(pending)}
                style={GROW}
            />
        </View>
    );
    return (
        <Screen
            title="Suggestions"
            status={<ReadingSpinner />}
            control={<AddBreakButton />}
            footer={hasActions && actions}
        >
            <Gated feature={FEATURE}>
                <PlanPage>
                    {obstacle && <Notice tone="warning" message={obstacle} />}
                    <SuggestionList checkedIds={checkedIds} onToggle={toggle} />
                </PlanPage>
            </Gated>
        </Screen>
    );
}
