import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AgendaState } from '@entities/agenda/agenda';
import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectCalendarProblems } from '@entities/agenda/calendar-problems';
import { selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { selectBreakHours } from '@entities/agenda/plan-selectors';
import { countOf, shorten } from '@shared/lib/text';
import { formatClock } from '@shared/lib/time/format';
import { ListGroup, ListRow } from '@shared/ui/list';

import { ReminderRow } from './reminder-row';

/** Why nothing is known of the calendars, if that is so. */
function selectObstacle(state: AgendaState): string | null {
    if (state.access && state.access !== 'granted') return 'Calendar access is off';
    if (state.readError) return 'Your calendar couldn’t be read';
    return state.calendars ? null : 'Finding your calendars';
}

function describeCalendars(state: AgendaState): string {
    const problems = selectCalendarProblems(state).length;
    const chosen = state.saved.settings.selectedCalendars?.length ?? 0;
    return (
        selectObstacle(state) ??
        (problems > 0 ? `${chosen} chosen, ${problems} to check` : `Reading ${countOf(chosen, 'calendar')}`)
    );
}

const describeWriteCalendar = (state: AgendaState): string =>
    shorten(selectWriteCalendar(state)?.title ?? selectObstacle(state) ?? 'None', 60);

function describeBreakHours(state: AgendaState): string {
    const { from, to } = selectBreakHours(state);
    return `${formatClock(from, state.uses24Hour)}–${formatClock(to, state.uses24Hour)}`;
}

export function PlanningRows(): ReactNode {
    const { navigate } = useNavigation();
    return (
        <ListGroup label="Planning">
            <ListRow
                icon="CalendarDays"
                title="Calendars"
                detail={useAgendaState(describeCalendars)}
                onPress={() => navigate('Calendars')}
            />
            <ListRow icon="EyeOff" title="Hidden Events" onPress={() => navigate('HiddenEvents')} />
            <ListRow icon="Tag" title="Corrections" onPress={() => navigate('Corrections')} />
            <ListRow
                icon="Clock"
                title="Break Hours"
                detail={useAgendaState(describeBreakHours)}
                onPress={() => navigate('BreakHours')}
            />
            <ListRow
                icon="CalendarPlus"
                title="Default Write Calendar"
                detail={useAgendaState(describeWriteCalendar)}
                onPress={() => navigate('WriteCalendar')}
            />
            <ReminderRow />
        </ListGroup>
    );
}
