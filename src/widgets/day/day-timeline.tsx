import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectMissesCalendar } from '@entities/agenda/calendar-problems';
import { selectFormatTime } from '@entities/agenda/plan-selectors';
import { InsightCard } from '@entities/insight/insight-card';
import { insightFor } from '@entities/insight/insights';
import type { DayPlan } from '@entities/plan/plan';
import type { PlanEvent } from '@entities/plan/types';
import { useHide } from '@features/hide-event/use-hide';
import { useCanUse, useGate } from '@features/subscribe/gate';
import { layout } from '@shared/ui/layout';
import { ListGroup, ListRow } from '@shared/ui/list';
import { SPACE } from '@shared/ui/theme';
import { RoomNotes } from '@widgets/suggestions/room-notes';

import { DaySummary } from './day-summary';
import { EventRow } from './event-row';
import { EventSheet } from './event-sheet';
import { GapRow, NowRow, SuggestedRow } from './open-time-rows';
import { timelineRows, type TimelineRow } from './timeline-rows';

function DayAdvice({ day }: { day: DayPlan }): ReactNode {
    const gate = useGate();
    const isPartial = useAgendaState(selectMissesCalendar);
    return (
        <View style={[layout.stack, { marginTop: SPACE.sm }]}>
            {useCanUse({ kind: 'insights' }) ? (
                <>
                    <RoomNotes day={day} />
                    {!isPartial && <InsightCard insight={insightFor(day)} />}
                </>
            ) : (
                <ListGroup>
                    <ListRow
                        icon="Lock"
                        title="Suggestions and insight"
                        detail="Part of Pro"
                        onPress={() => gate({ kind: 'insights' })}
                    />
                </ListGroup>
            )}
        </View>
    );
}

export function DayTimeline({ day }: { day: DayPlan }): ReactNode {
    const now = useAgendaState(state => state.now);
    const formatTime = useAgendaState(selectFormatTime);
    const withSuggestions = useCanUse({ kind: 'suggestions' });
    const hide = useHide(day.frame.date);
    const [opened, setOpened] = useState<PlanEvent | null>(null);
    const rows = useMemo(() => timelineRows(day, now, withSuggestions), [day, now, withSuggestions]);

    const renderRow = ({ item }: { item: TimelineRow }): ReactElement => {
        switch (item.kind) {
            case 'event':
                return (
                    <EventRow
                        event={item.event}
                        overlapping={item.overlapping}
                        stale={item.stale}
                        dayStart={day.frame.start}
                        dayEnd={day.frame.end}
                        formatTime={formatTime}
                        onOpen={setOpened}
                        onHide={hide}
                    />
                );
            case 'gap':
                return <GapRow gap={item.gap} bookable={item.bookable} formatTime={formatTime} />;
            case 'suggestion':
                return <SuggestedRow suggestion={item.suggestion} formatTime={formatTime} />;
            case 'now':
                return <NowRow time={formatTime(now)} />;
        }
    };

    return (
        <>
            <FlatList
                testID="timeline"
                data={rows}
                renderItem={renderRow}
                initialNumToRender={7}
                windowSize={5}
                contentContainerStyle={[layout.page, { gap: 0 }]}
                ListHeaderComponent={<DaySummary day={day} now={now} formatTime={formatTime} />}
                ListFooterComponent={<DayAdvice day={day} />}
            />
            {opened && <EventSheet event={opened} date={day.frame.date} onClose={() => setOpened(null)} />}
        </>
    );
}
