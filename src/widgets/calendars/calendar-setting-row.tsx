import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectCalendarSettings } from '@entities/agenda/calendar-selectors';
import type { CategoryChoice } from '@entities/plan/types';
import { calendarSettingChange } from '@features/choose-calendars/choose-calendars';
import type { CalendarSource } from '@shared/lib/calendar/calendar';
import { quote, shorten } from '@shared/lib/text';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Sheet } from '@shared/ui/sheet';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { useAttempt } from '@shared/ui/use-attempt';

const CHOICES: [CategoryChoice, title: string, detail: string][] = [
    ['automatic', 'Automatic', 'By each event’s guests and title'],
    ['meeting', 'Meetings', 'Full weight'],
    ['focus', 'Focus', 'Nearly as heavy as meetings'],
    ['admin', 'Admin', 'Half weight'],
    ['personal', 'Personal', 'No weight, and its time stays yours'],
];

/** What a whole calendar's events count as. */
export function CalendarSettingRow({ calendar }: { calendar: CalendarSource }): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const [open, setOpen] = useState(false);
    const current = useAgendaState(state => selectCalendarSettings(state).get(calendar.id) ?? 'automatic');
    const label = `Counts as: ${CHOICES.find(([category]) => category === current)![1]}`;
    const pick = (category: CategoryChoice): void => {
        setOpen(false);
        void attempt(agenda.save(calendarSettingChange(agenda.store.get(), calendar.id, category)));
    };
    return (
        <>
            <Tappable
                aria-label={`${label}, for ${shorten(calendar.title, 80)}`}
                onPress={() => setOpen(true)}
                style={[layout.row, styles.row]}
            >
                <Text variant="caption" tone="secondary" style={layout.fill}>
                    {label}
                </Text>
                <Icon name="ChevronDown" size={18} tone="secondary" />
            </Tappable>
            {open && (
                <Sheet title="Counts as" onClose={() => setOpen(false)}>
                    <Text
                        variant="caption"
                        tone="secondary"
                        center
                    >{`For every event on ${quote(calendar.title)} that you haven’t set by itself.`}</Text>
                    <ListGroup>
                        {CHOICES.map(([category, title, detail]) => (
                            <ListRow
                                key={category}
                                kind="radio"
                                title={title}
                                detail={detail}
                                on={category === current}
                                onPress={() => pick(category)}
                            />
                        ))}
                    </ListGroup>
                </Sheet>
            )}
        </>
    );
}

// Lined up with the calendar's name, past its colour dot.
const styles = StyleSheet.create({ row: { paddingLeft: SPACE.lg + 12 + SPACE.md, paddingRight: SPACE.lg } });
