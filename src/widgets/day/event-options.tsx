import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadSymbol } from '@entities/day-load/load-symbol';
import { loadTagOf } from '@entities/plan/category';
import { isDayLong } from '@entities/plan/events';
import { scopesFor } from '@entities/plan/selection';
import { USER_CATEGORIES, type CategoryChoice, type PlanEvent, type Scope } from '@entities/plan/types';
import { explainCategory, SCOPE_NAMES } from '@entities/plan/wording';
import { useCorrect } from '@features/correct-event/use-correct';
import { useHide } from '@features/hide-event/use-hide';
import { capitalize } from '@shared/lib/text';
import type { IsoDate } from '@shared/lib/time/minutes';
import { Button } from '@shared/ui/button';
import { Choices, type Choice } from '@shared/ui/choices';
import { Field } from '@shared/ui/field';
import { layout } from '@shared/ui/layout';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Text } from '@shared/ui/text';

const CATEGORY_CHOICES = (['automatic', ...USER_CATEGORIES] as const).map((value): Choice<CategoryChoice> => ({
    value,
    label: capitalize(value),
}));
const HIDE_LABELS: Record<Scope, string> = {
    one: 'Hide',
    series: 'Hide All Repeats',
    title: 'Hide All with This Title',
};

interface Props {
    event: PlanEvent;
    date: IsoDate;
    onDone(): void;
}

/** What the event counts as, and hiding it. One choice of scope serves both. */
export function EventOptions({ event, date, onDone }: Props): ReactNode {
    const hide = useHide(date);
    const correct = useCorrect(date);
    const [pickedScope, setScope] = useState(event.correction?.scope);
    const [isFree, setFree] = useState(false);
    const scopes = scopesFor(event);
    const scope = scopes.find(other => other === pickedScope) ?? 'one';
    const tag = loadTagOf(event);
    const isScored = !isDayLong(event);
    // The sheet closes first, since the toast and the Paywall open beneath it.
    const finish = (action: () => void): void => {
        onDone();
        action();
    };
    return (
        <>
            <ListGroup>
                {isScored ? (
                    <ListRow
                        leading={<LoadSymbol tag={tag} size={20} />}
                        title={`Load tag: ${capitalize(tag)}`}
                        detail={explainCategory(event)}
                    />
                ) : (
                    <ListRow icon="Info" title={explainCategory(event)} />
                )}
            </ListGroup>
            {scopes.length > 1 && (
                <Field label="Apply to">
                    <Choices<Scope>
                        label="Apply to"
                        choices={scopes.map(value => ({ value, label: capitalize(SCOPE_NAMES[value]) }))}
                        value={scope}
                        onChange={setScope}
                    />
                </Field>
            )}
            {isScored && (
                <Field label="Counts as">
                    <Choices
                        label="Counts as"
                        choices={CATEGORY_CHOICES}
                        value={event.correction?.category ?? 'automatic'}
                        onChange={category => finish(() => correct(event, scope, category))}
                    />
                </Field>
            )}
            <View style={layout.stack}>
                {isScored && (
                    <ListGroup label="Or hide it">
                        <ListRow
                            kind="switch"
                            title="I’m free then"
                            detail="Breaks may go in its time"
                            on={isFree}
                            onPress={() => setFree(!isFree)}
                        />
                    </ListGroup>
                )}
                <Button
                    icon="EyeOff"
                    variant="outline"
                    label={HIDE_LABELS[scope]}
                    onPress={() => finish(() => hide(event, scope, isFree))}
                />
                <Text variant="caption" tone="secondary" center>
                    Hiding takes it out of your feed and score. Your calendar doesn’t change.
                </Text>
            </View>
        </>
    );
}
