import type { ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectDay, selectFrames, selectHasPlan } from '@entities/agenda/plan-selectors';
import { Gated } from '@features/subscribe/gate';
import { dayName } from '@shared/lib/time/format';
import type { RouteProps } from '@shared/navigation';
import { MessageCard } from '@shared/ui/message-card';
import { Page, Screen } from '@shared/ui/screen';
import { NoPlanCard } from '@widgets/calendars/plan-page';
import { ReadingSpinner } from '@widgets/calendars/reading-spinner';
import { DayTimeline } from '@widgets/day/day-timeline';

export function DayScreen({ route }: RouteProps<'Day'>): ReactNode {
    const { date } = route.params;
    const frames = useAgendaState(selectFrames);
    const day = useAgendaState(state => (selectHasPlan(state) ? selectDay(state, date) : undefined));
    const today = frames[0].date;
    return (
        <Screen title={dayName(date, today)} leave="back" status={<ReadingSpinner />}>
            {day ? (
                <Gated feature={{ kind: 'day', isToday: date === today }}>
                    <DayTimeline day={day} />
                </Gated>
            ) : (
                <Page>
                    {frames.some(frame => frame.date === date) ? (
                        <NoPlanCard />
                    ) : (
                        <MessageCard
                            icon="CalendarDays"
                            title="The date has changed"
                            message="Go back to see your next three days."
                        />
                    )}
                </Page>
            )}
        </Screen>
    );
}
