import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import {
    selectCalendars,
    selectChosenIds,
    selectWritable,
    selectWriteCalendar,
} from '@entities/agenda/calendar-selectors';
import { refresh } from '@entities/agenda/refresh';
import { chooseCalendars, chooseWriteCalendar } from '@features/choose-calendars/choose-calendars';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { shorten } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { ListGroup, ListRow } from '@shared/ui/list';
import { ColorDot } from '@shared/ui/marks';
import { MessageCard, Waiting } from '@shared/ui/message-card';
import { Text } from '@shared/ui/text';
import { useAttempt } from '@shared/ui/use-attempt';

import { AccessCard } from './access-card';
import { CalendarSettingRow } from './calendar-setting-row';

const PROBLEMS = {
    hidden: 'Hidden in your calendar app, so no events can be read',
    unsynced: 'Not syncing, so events may be out of date',
};

interface Props {
    intro: string;
    /** Said when there is nothing to list. */
    empty: string;
    calendars: CalendarSource[];
    kind: 'switch' | 'radio';
    isOn(calendar: CalendarSource): boolean;
    onPick(calendar: CalendarSource): Promise<void>;
    /** Shown under a calendar's row. */
    renderExtra?(calendar: CalendarSource): ReactNode;
}

function CalendarList({ intro, empty, calendars, kind, isOn, onPick, renderExtra }: Props): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const access = useAgendaState(state => state.access);
    const readError = useAgendaState(state => state.readError);
    const loaded = useAgendaState(state => state.calendars !== null);
    if (access && access !== 'granted') return <AccessCard />;
    if (!loaded && !readError) return <Waiting label="Finding your calendars" />;
    if (calendars.length === 0)
        return (
            <MessageCard
                icon="CalendarOff"
                title={readError ?? empty}
                message="Check the accounts in your phone’s calendar app."
            >
                <Button label="Try Again" onPress={() => void refresh(agenda)} />
            </MessageCard>
        );
    return (
        <>
            <Text variant="caption" tone="secondary" center>
                {intro}
            </Text>
            <ListGroup>
                {calendars.map(calendar => (
                    <View key={calendar.id}>
                        <ListRow
                            kind={kind}
                            title={shorten(calendar.title, 80)}
                            detail={
                                shorten(calendar.source, 80) +
                                (calendar.problem ? `\n${PROBLEMS[calendar.problem]}` : '')
                            }
                            leading={<ColorDot color={calendar.color} />}
                            on={isOn(calendar)}
                            onPress={() => void attempt(onPick(calendar))}
                        />
                        {renderExtra?.(calendar)}
                    </View>
                ))}
            </ListGroup>
        </>
    );
}

/** Onboarding leaves out what each calendar counts as. */
export function CalendarSwitches({ withSettings = false }: { withSettings?: boolean }): ReactNode {
    const agenda = useAgenda();
    const chosenIds = useAgendaState(selectChosenIds);
    const isOn = ({ id }: CalendarSource): boolean => chosenIds.includes(id);
    return (
        <CalendarList
            intro="Choose the calendars that count toward your load."
            empty="This phone has no calendars"
            calendars={useAgendaState(selectCalendars)}
            kind="switch"
            isOn={isOn}
            onPick={calendar => chooseCalendars(agenda, [calendar], !isOn(calendar))}
            renderExtra={calendar => withSettings && isOn(calendar) && <CalendarSettingRow calendar={calendar} />}
        />
    );
}

export function WriteCalendarChoice(): ReactNode {
    const agenda = useAgenda();
    const current = useAgendaState(selectWriteCalendar);
    return (
        <CalendarList
            intro="The breaks that you accept are added here, and keep clear of its events."
            empty="None of your calendars accepts new events"
            calendars={useAgendaState(selectWritable)}
            kind="radio"
            isOn={calendar => calendar === current}
            onPick={calendar => chooseWriteCalendar(agenda, calendar)}
        />
    );
}
