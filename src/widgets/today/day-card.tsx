import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectMissesCalendar } from '@entities/agenda/calendar-problems';
import { selectDay, selectFormatTime, selectToday } from '@entities/agenda/plan-selectors';
import { DayStrip } from '@entities/day-load/day-strip';
import { ScoreFigure } from '@entities/day-load/score-figure';
import type { DayPlan } from '@entities/plan/plan';
import { describeCounts } from '@entities/plan/wording';
import { useCanUse } from '@features/subscribe/gate';
import { dayName, formatDate } from '@shared/lib/time/format';
import type { IsoDate } from '@shared/lib/time/minutes';
import { usePaper } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

function sentenceFor(name: string, day: DayPlan | undefined, open: boolean, counts: string[]): string {
    if (!open) return `${name} is part of Pro.`;
    if (!day) return `${name} hasn’t been read yet.`;
    return `${name}: ${day.load.level} load, score ${day.load.score} of 100, ${counts.join(', ')}.`;
}

export function DayCard({ date, onPress }: { date: IsoDate; onPress(): void }): ReactNode {
    const today = useAgendaState(selectToday);
    const day = useAgendaState(state => selectDay(state, date));
    const now = useAgendaState(state => state.now);
    const formatTime = useAgendaState(selectFormatTime);
    const isToday = date === today;
    const open = useCanUse({ kind: 'day', isToday });
    const name = dayName(date, today);
    const isPartial = useAgendaState(selectMissesCalendar);
    const counts = day ? describeCounts(day) : [];
    return (
        <Tappable
            aria-label={sentenceFor(name, day, open, isPartial ? [...counts, 'may be higher'] : counts)}
            onPress={onPress}
            style={[usePaper('tile'), styles.card, isToday && styles.wide]}
        >
            <View>
                <Text variant="subtitle" center>
                    {name}
                </Text>
                <Text variant="caption" tone="secondary" center>
                    {formatDate(date)}
                </Text>
            </View>
            {open && day ? (
                <>
                    <ScoreFigure load={day.load} large={isToday} isPartial={isPartial} />
                    <Text variant="caption" tone="secondary" center style={styles.grow}>
                        {counts.join(isToday ? ' · ' : '\n')}
                    </Text>
                    <DayStrip day={day} now={now} formatTime={isToday ? formatTime : undefined} />
                </>
            ) : (
                <View style={[layout.centered, layout.stack, styles.closed]}>
                    <Icon name={open ? 'CalendarDays' : 'Lock'} size={28} tone="secondary" />
                    <Text variant="caption" tone="secondary" center>
                        {open ? 'Not read yet' : 'See it with Pro'}
                    </Text>
                </View>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.md },
    wide: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl - 4 },
    grow: { flexGrow: 1 },
    closed: { flexGrow: 1, paddingVertical: SPACE.lg },
});
