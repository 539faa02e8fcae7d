import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { describeWhen } from '@entities/agenda/describe-when';
import { isDayLong } from '@entities/plan/events';
import { titleOf } from '@entities/plan/wording';
import type { HiddenEntry } from '@features/hide-event/hidden-list';
import { allowBreaksDuring } from '@features/hide-event/hide';
import { shorten } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { useAttempt } from '@shared/ui/useAction';

interface Props {
    entry: HiddenEntry;
    searching: boolean;
    onUnhide(): void;
}

export function HiddenEntryCard({ entry: { hide, event, when, calendars }, searching, onUnhide }: Props): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const time = useAgendaState(state => describeWhen(when, state));
    const title = event ? shorten(titleOf(event), 100) : searching ? 'Looking it up…' : 'Event not found';
    const blocksTime = !when.allDay && !(event && (isDayLong(event) || event.category === 'recovery'));
    return (
        <ListGroup>
            <View style={[layout.wrap, { padding: SPACE.lg }]}>
                <View accessible style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
                    <Text variant="strong" numberOfLines={3}>
                        {title}
                    </Text>
                    <Text variant="caption" tone="secondary">
                        {`${event ? time : `Last seen: ${time}`}\n${calendars} · ${hide.scope === 'series' ? 'all repeats' : 'this one only'}`}
                    </Text>
                </View>
                <Button small variant="outline" label="Unhide" spokenLabel={`Unhide ${title}`} onPress={onUnhide} />
            </View>
            {blocksTime && (
                <ListRow
                    kind="switch"
                    title="Allow breaks during it"
                    on={hide.allowBreaks}
                    onPress={() => void attempt(allowBreaksDuring(agenda, hide.id, !hide.allowBreaks))}
                />
            )}
        </ListGroup>
    );
}
