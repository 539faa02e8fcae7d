import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectDays, selectFrames, selectIsComplete } from '@entities/agenda/plan-selectors';
import { describeHighDays } from '@entities/plan/wording';
import { QuestionCard } from '@features/answer-question/question-card';
import { useAddToCalendar } from '@features/book-break/add-to-calendar';
import { useGate } from '@features/subscribe/gate';
import type { IsoDate } from '@shared/lib/time/minutes';
import { Appear } from '@shared/ui/appear';
import { Button } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { MessageCard } from '@shared/ui/message-card';
import { Notice } from '@shared/ui/notice';
import { useLargeText } from '@shared/ui/text-scale';
import { SPACE } from '@shared/ui/theme';

import { DayCard } from './day-card';
import { NextBreak } from './next-break';

export function ThreeDayOutlook(): ReactNode {
    const [{ date: today }, ...later] = useAgendaState(selectFrames);
    const days = useAgendaState(selectDays);
    const isComplete = useAgendaState(selectIsComplete);
    const navigation = useNavigation();
    const gate = useGate();
    const add = useAddToCalendar();
    const stacked = useLargeText();
    const open = (date: IsoDate): void =>
        gate({ kind: 'day', isToday: date === today }, () => navigation.navigate('Day', { date }));

    const emptyDays = days.filter(day => day.events.length + day.dayLong.length + day.hidden.length === 0);
    if (emptyDays.length === 3 && isComplete)
        return (
            <MessageCard
                icon="Sun"
                title="Your next three days are clear"
                message="A good time to book something for yourself."
            >
                <Button label="Add Session" onPress={() => add({ type: 'training' })} />
            </MessageCard>
        );

    const firstHigh = days.find(day => day.load.level === 'high')?.frame.date;
    return (
        <>
            {firstHigh && (
                <Notice
                    tone="warning"
                    title="Overloaded day ahead"
                    message={`${describeHighDays(days, today)} a high load.`}
                    onPress={() => open(firstHigh)}
                />
            )}
            <NextBreak />
            <Appear>
                <DayCard date={today} onPress={() => open(today)} />
            </Appear>
            <QuestionCard />
            <View style={{ flexDirection: stacked ? 'column' : 'row', gap: SPACE.lg }}>
                {later.map(({ date }) => (
                    <Appear key={date} delay={150} style={!stacked && layout.fill}>
                        <DayCard date={date} onPress={() => open(date)} />
                    </Appear>
                ))}
            </View>
        </>
    );
}
