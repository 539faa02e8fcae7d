import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { describeWhen } from '@entities/agenda/describe-when';
import type { Selection } from '@entities/plan/types';
import { SCOPE_NAMES, titleOf } from '@entities/plan/wording';
import type { ListedSelection } from '@features/review-selections/selection-list';
import { shorten } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { ListGroup } from '@shared/ui/list';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

const WITHOUT_EVENT = {
    searching: 'Looking it up…',
    unreadable: 'Your calendar couldn’t be read',
    'not-found': 'Event not found',
};

interface Props {
    entry: ListedSelection<Selection>;
    /** Goes under the title. */
    detail?: string;
    removeLabel: string;
    onRemove(): void;
    children?: ReactNode;
}

/** One hide or correction in its list. */
export function SelectionCard({
    entry: { selection, event, when, calendars },
    detail,
    removeLabel,
    onRemove,
    children,
}: Props): ReactNode {
    const time = useAgendaState(state => describeWhen(when, state));
    const isFound = typeof event !== 'string';
    const title = isFound ? shorten(titleOf(event), 100) : WITHOUT_EVENT[event];
    const source = isFound || event === 'not-found' ? calendars : undefined;
    return (
        <ListGroup>
            <View style={[layout.wrap, { padding: SPACE.lg }]}>
                <View accessible style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
                    <Text variant="strong" numberOfLines={3}>
                        {title}
                    </Text>
                    {detail && <Text variant="caption">{detail}</Text>}
                    <Text variant="caption" tone="secondary">
                        {`${isFound ? time : `Last seen: ${time}`}\n${[source, SCOPE_NAMES[selection.scope]].filter(Boolean).join(' · ')}`}
                    </Text>
                </View>
                <Button
                    small
                    variant="outline"
                    label={removeLabel}
                    spokenLabel={`${removeLabel} ${title}`}
                    onPress={onRemove}
                />
            </View>
            {children}
        </ListGroup>
    );
}
