import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectEvents, selectHasPlan, selectStatus } from '@entities/agenda/plan-selectors';
import { refresh } from '@entities/agenda/refresh';
import { describeStart } from '@entities/agenda/describe-when';
import { describeSkipped } from '@entities/plan/wording';
import { Button } from '@shared/ui/button';
import { MessageCard, Waiting } from '@shared/ui/message-card';
import { Notice } from '@shared/ui/notice';
import { Page } from '@shared/ui/screen';

import { AccessCard } from './AccessCard';

/** Stands in for the plan when there is none to show, and says what to do about it. */
export function NoPlanCard(): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const status = useAgendaState(selectStatus);
    const readError = useAgendaState(state => state.readError);
    const openCalendars = (): void => navigation.navigate('Calendars');
    if (status === 'no-access') return <AccessCard />;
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

/** Says when the days shown are old, or leave something out. */
export function ReadNotices(): ReactNode {
    const agenda = useAgenda();
    const skipped = useAgendaState(state => selectEvents(state).skipped);
    const stale = useAgendaState(
        state =>
            state.readError &&
            state.reading &&
            `${state.readError} This is how it looked ${describeStart(state.reading.readAt, state)}. Tap to try again.`
    );
    return (
        <>
            {stale && <Notice tone="error" message={stale} onPress={() => void refresh(agenda)} />}
            {skipped > 0 && <Notice tone="tint" message={describeSkipped(skipped)} />}
        </>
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
            {ready ? <ReadNotices /> : <NoPlanCard />}
            {ready && children}
        </Page>
    );
}
