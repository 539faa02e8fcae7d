import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectCalendarProblems, type CalendarProblem } from '@entities/agenda/calendar-problems';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import { forgetCalendar } from '@features/choose-calendars/choose-calendars';
import { quote } from '@shared/lib/text';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';

const WORDING: Record<CalendarProblem['kind'], (name: string) => [title: string, advice: string]> = {
    missing: name => [
        `${name} is no longer on this phone`,
        'Its events aren’t counted. Check its account in your calendar app, or forget it if it is gone for good.',
    ],
    hidden: name => [
        `${name} is hidden in your calendar app`,
        'Its events can’t be read. Show it there again, or switch it off here.',
    ],
    unsynced: name => [
        `${name} isn’t syncing`,
        'Its events may be out of date. Turn its sync on in your calendar app, or switch it off here.',
    ],
    failed: name => [
        `${name} couldn’t be read`,
        'Its events may be missing or out of date. If this lasts, look for a broken repeating event in it, or switch it off here.',
    ],
    ambiguous: name => [
        `Which ${name} did you choose?`,
        'Several calendars have that name, and the phone has replaced them. Switch on the one that you want.',
    ],
    'ambiguous-setting': name => [
        `Which ${name} had a setting?`,
        'Several calendars have that name, and the phone has replaced them. Set again what their events count as.',
    ],
    'ambiguous-write': name => [
        `Which ${name} takes your breaks?`,
        'Several calendars have that name, and the phone has replaced them. Pick the write calendar again.',
    ],
};

function ProblemCard({
    problem: { kind, name, identity },
    inPicker,
}: {
    problem: CalendarProblem;
    inPicker: boolean;
}): ReactNode {
    const agenda = useAgenda();
    const navigation = useNavigation();
    const showEdit = useShowEdit();
    const [title, advice] = WORDING[kind](name === undefined ? 'A calendar that you chose' : quote(name));
    const isWrite = kind === 'ambiguous-write';
    return (
        <Card testID="calendar-problem">
            <View accessible style={[layout.row, styles.top]}>
                <Icon name="TriangleAlert" tone="warning" />
                <View style={layout.fill}>
                    <Text variant="label">{title}</Text>
                    <Text variant="caption">{advice}</Text>
                </View>
            </View>
            {kind === 'missing' ? (
                <Button
                    small
                    variant="outline"
                    label="Forget It"
                    onPress={() => showEdit(forgetCalendar(agenda, identity), 'The calendar is remembered again.')}
                />
            ) : (
                (isWrite || !inPicker) && (
                    <Button
                        small
                        variant="outline"
                        label={isWrite ? 'Pick Write Calendar' : 'Choose Calendars'}
                        onPress={() => navigation.navigate(isWrite ? 'WriteCalendar' : 'Calendars')}
                    />
                )
            )}
        </Card>
    );
}

/** Names each chosen calendar that can't be relied on, and says what to do. */
export function CalendarProblemCards({ inPicker = false }: { inPicker?: boolean }): ReactNode {
    return useAgendaState(selectCalendarProblems).map((problem, index) => (
        <ProblemCard key={index} problem={problem} inPicker={inPicker} />
    ));
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
