import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectHasPlan, selectStatus } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';
import { Button } from '@shared/ui/button';
import { MessageCard, Waiting } from '@shared/ui/message-card';
import { Page } from '@shared/ui/screen';

import { AccessCard } from './access-card';
import { CalendarProblemCards } from './calendar-problem-cards';
import { ReadNotices, SetAsideNotice } from './read-notices';

/** Stands in for the plan when there is none to show, and says what to do about it. */
export function NoPlanCard(): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const status = useAgendaState(selectStatus);
    const readError = useAgendaState(state => state.readError);
    const openCalendars = (): void => navigation.navigate('Calendars');
    if (status === 'no-access') return <AccessCard />;
    if (status === 'calendars-unseen') return <CalendarProblemCards />;
    if (status === 'no-calendar')
        return (
            <MessageCard
                icon="CalendarDays"
                title="Choose a calendar to read"
                message="Your load is worked out from the calendars that you switch on."
            >
                <Button label="Choose Calendars" onPress={openCalendars} />
            </MessageCard>
        );
    if (!readError) return <Waiting label="Reading your calendar" />;
    return (
        <MessageCard icon="TriangleAlert" title="No plan to show yet" message={readError}>
            <Button label="Try Again" onPress={() => void refresh(agenda)} />
            <Button label="Calendars" variant="ghost" onPress={openCalendars} />
        </MessageCard>
    );
}

/** A page of the plan, with pull to refresh. Its children show only when there is a plan. */
export function PlanPage({ children }: Pick<ScrollViewProps, 'children'>): ReactNode {
    const agenda = useAgenda();
    const ready = useAgendaState(selectHasPlan);
    const [refreshing, setRefreshing] = useState(false);
    const onRefresh = (): void => {
        setRefreshing(true);
        void refresh(agenda).then(() => setRefreshing(false));
    };
    return (
        <Page refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}>
            <SetAsideNotice />
            {ready ? <ReadNotices /> : <NoPlanCard />}
            {ready && children}
        </Page>
    );
}
