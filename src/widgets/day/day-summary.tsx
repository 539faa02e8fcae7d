import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectMissesCalendar } from '@entities/agenda/calendar-problems';
import { selectIsComplete } from '@entities/agenda/plan-selectors';
import { DayStrip } from '@entities/day-load/day-strip';
import { ScoreFigure } from '@entities/day-load/score-figure';
import { StripKey } from '@entities/day-load/strip-key';
import type { DayPlan } from '@entities/plan/plan';
import { describePart, formatPoints } from '@entities/plan/wording';
import { QuestionCard } from '@features/answer-question/question-card';
import { countOf } from '@shared/lib/text';
import { formatDate, type TimeFormatter } from '@shared/lib/time/format';
import type { Minute } from '@shared/lib/time/minutes';
import { usePaper } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { SectionLabel } from '@shared/ui/list';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE, TOUCH_TARGET } from '@shared/ui/theme';
import { ReadNotices } from '@widgets/calendars/read-notices';

interface Props {
    day: DayPlan;
    now: Minute;
    formatTime: TimeFormatter;
}

function Breakdown({ day, formatTime }: Omit<Props, 'now'>): ReactNode {
    if (day.breakdown.length === 0) return null;
    return (
        <View style={{ gap: SPACE.xs }}>
            <SectionLabel>Why this score</SectionLabel>
            {day.breakdown.map((part, index) => {
                const { name, detail } = describePart(part, formatTime);
                const points = formatPoints(part.points);
                return (
                    <View key={index} accessible testID="score-part" style={[layout.row, styles.part]}>
                        <Text variant="caption" style={layout.fill}>
                            {name}
                            <Text variant="caption" tone="secondary">{`  ${detail}`}</Text>
                        </Text>
                        <Text variant="label">{points}</Text>
                    </View>
                );
            })}
            <Text variant="small" tone="secondary">
                Six weighted minutes make a point.
            </Text>
        </View>
    );
}

/** Everything above the timeline. */
export function DaySummary({ day, now, formatTime }: Props): ReactNode {
    const navigation = useNavigation();
    const isComplete = useAgendaState(selectIsComplete);
    const isPartial = useAgendaState(selectMissesCalendar);
    const { load } = day;
    const hiddenCount = day.hidden.length;
    const nothingShown = day.events.length + day.dayLong.length === 0;
    return (
        <View style={layout.stack}>
            <ReadNotices />
            <View style={usePaper('tile')}>
                <View
                    accessible
                    role="img"
                    aria-label={`${formatDate(load.date)}: ${load.level} load, score ${load.score} of 100, ${countOf(load.eventCount, 'event')}.`}
                >
                    <ScoreFigure load={load} large isPartial={isPartial} />
                    <Text
                        variant="caption"
                        tone="secondary"
                        center
                    >{`${formatDate(load.date)} · ${countOf(load.eventCount, 'event')}`}</Text>
                </View>
                <DayStrip day={day} now={now} formatTime={formatTime} />
                <StripKey day={day} />
                <Breakdown day={day} formatTime={formatTime} />
            </View>
            <QuestionCard date={load.date} />
            <View style={[layout.spread, { minHeight: TOUCH_TARGET, alignContent: 'center' }]}>
                <SectionLabel>Timeline</SectionLabel>
                {hiddenCount > 0 && (
                    <Tappable
                        onPress={() => navigation.navigate('HiddenEvents', { date: load.date })}
                        style={[layout.row, { gap: 6 }]}
                    >
                        <Icon name="EyeOff" size={16} tone="secondary" />
                        <Text variant="caption" tone="secondary">{`${hiddenCount} hidden`}</Text>
                    </Tappable>
                )}
            </View>
            {nothingShown && (
                <Text tone="secondary" center style={{ marginBottom: SPACE.lg }}>
                    {!isComplete
                        ? 'Nothing to show from what could be read.'
                        : hiddenCount > 0
                          ? 'Everything on this day is hidden.'
                          : 'Nothing is scheduled.'}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ part: { alignItems: 'flex-start' } });
