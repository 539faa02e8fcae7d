import { useState, type ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectMissesCalendar } from '@entities/agenda/calendar-problems';
import { selectDay, selectHasPlan, selectToday } from '@entities/agenda/plan-selectors';
import { InsightCard } from '@entities/insight/insight-card';
import { INSIGHTS } from '@entities/insight/insights';
import { LEVELS, type Level } from '@entities/plan/types';
import { Gated } from '@features/subscribe/gate';
import { Choices, type Choice } from '@shared/ui/choices';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';

type Filter = Level | 'all';

const FILTERS = (['all', ...LEVELS] as const).map((value): Choice<Filter> => ({ value, label: value }));

function Feed({ todayLevel }: { todayLevel: Level | undefined }): ReactNode {
    const [filter, setFilter] = useState<Filter>(todayLevel ?? 'all');
    return (
        <Page>
            <Choices<Filter>
                look="underlined"
                label="Load level"
                choices={FILTERS}
                value={filter}
                onChange={setFilter}
            />
            {todayLevel && <Text variant="caption" tone="secondary">{`Today’s load is ${todayLevel}.`}</Text>}
            {INSIGHTS.filter(({ loadLevels }) => filter === 'all' || loadLevels.includes(filter)).map(insight => (
                <InsightCard key={insight.id} insight={insight} withLevels={filter === 'all'} />
            ))}
        </Page>
    );
}

export function InsightsScreen(): ReactNode {
    const todayLevel = useAgendaState(state =>
        selectHasPlan(state) && !selectMissesCalendar(state)
            ? selectDay(state, selectToday(state))?.load.level
            : undefined
    );
    return (
        <Screen title="Insights">
            <Gated feature={{ kind: 'insights' }}>
                {/* The key returns the feed to today's level whenever that changes. */}
                <Feed key={todayLevel} todayLevel={todayLevel} />
            </Gated>
        </Screen>
    );
}
