import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { calendarTitles } from '@entities/agenda/calendar-selectors';
import { describeWhen } from '@entities/agenda/describe-when';
import { selectFrames } from '@entities/agenda/plan-selectors';
import { useCurrentEvent } from '@entities/agenda/use-current-event';
import { fallsOn } from '@entities/plan/events';
import type { PlanEvent } from '@entities/plan/types';
import { titleOf } from '@entities/plan/wording';
import { quote, shorten } from '@shared/lib/text';
import type { IsoDate } from '@shared/lib/time/minutes';
import { layout } from '@shared/ui/layout';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';

import { BreakOptions } from './break-options';
import { EventOptions } from './event-options';

interface Props {
    event: PlanEvent;
    /** The day that it was opened from. */
    date?: IsoDate;
    onClose(): void;
}

function Heading({ event }: { event: PlanEvent }): ReactNode {
    const when = useAgendaState(state => describeWhen(event, state));
    const calendars = useAgendaState(state => calendarTitles(event.copies, state));
    return (
        <View style={layout.stack}>
            <Text variant="title" center>
                {shorten(titleOf(event), 200)}
            </Text>
            <Text variant="caption" tone="secondary" center>{`${when}\n${calendars}`}</Text>
        </View>
    );
}

/** An event's or a break's own sheet. It keeps up with the calendar while it is open. */
export function EventSheet({ event: opened, date, onClose }: Props): ReactNode {
    const event = useCurrentEvent(opened);
    const days = useAgendaState(selectFrames).filter(frame => event && fallsOn(event, frame));
    const day = days.find(frame => frame.date === date) ?? days[0];
    return (
        <Sheet title={(event ?? opened).booking ? 'Break' : 'Event'} onClose={onClose}>
            {event && day ? (
                <>
                    <Heading event={event} />
                    {event.booking ? (
                        <BreakOptions event={event} onDone={onClose} />
                    ) : (
                        <EventOptions event={event} date={day.date} onDone={onClose} />
                    )}
                </>
            ) : (
                <Text
                    tone="secondary"
                    center
                >{`${quote(titleOf(opened))} has been moved or deleted in your calendar.`}</Text>
            )}
        </Sheet>
    );
}
