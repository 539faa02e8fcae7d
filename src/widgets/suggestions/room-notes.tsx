import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPlan } from '@entities/plan/plan';
import type { RoomNote } from '@entities/plan/types';
import { useAddToCalendar } from '@features/book-break/add-to-calendar';
import type { IsoDate } from '@shared/lib/time/minutes';
import { Button } from '@shared/ui/button';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

function useWayOut({ cause, type, slot }: RoomNote, date: IsoDate): { label: string; onPress(): void } | null {
    const navigation = useNavigation();
    const add = useAddToCalendar();
    if (cause === 'hidden')
        return { label: 'See Hidden Events', onPress: () => navigation.navigate('HiddenEvents', { date }) };
    if (cause === 'hours') return { label: 'Change Break Hours', onPress: () => navigation.navigate('BreakHours') };
    if (cause === 'write-calendar')
        return { label: 'Pick Write Calendar', onPress: () => navigation.navigate('WriteCalendar') };
    if (slot || cause === 'overnight')
        return { label: 'Add One Yourself', onPress: () => add({ type, slot: slot ?? undefined }) };
    // The message itself says what to move.
    return null;
}

function Note({ note, date }: { note: RoomNote; date: IsoDate }): ReactNode {
    const wayOut = useWayOut(note, date);
    return (
        <View style={[layout.row, styles.note]}>
            <Icon name="Info" tone="secondary" />
            <View style={[layout.fill, layout.stack, styles.start]}>
                <Text variant="caption" tone="secondary">
                    {note.message}
                </Text>
                {wayOut && <Button small variant="outline" {...wayOut} />}
            </View>
        </View>
    );
}

/** The day's needs that have no suggestion: why, and the way to change that. */
export function RoomNotes({ day }: { day: DayPlan }): ReactNode {
    return day.roomNotes.map(note => <Note key={note.id} note={note} date={day.frame.date} />);
}

const styles = StyleSheet.create({
    note: { alignItems: 'flex-start', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
    start: { alignItems: 'flex-start' },
});
