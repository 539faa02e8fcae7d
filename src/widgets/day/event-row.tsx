import { memo, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadSymbol } from '@entities/day-load/load-symbol';
import { loadTagOf } from '@entities/plan/category';
import { isDayLong } from '@entities/plan/events';
import type { PlanEvent, StaleBreak } from '@entities/plan/types';
import { formatSpan, STALE_LABELS, titleOf } from '@entities/plan/wording';
import type { Hide } from '@features/hide-event/use-hide';
import { capitalize, shorten } from '@shared/lib/text';
import type { TimeFormatter } from '@shared/lib/time/format';
import type { Minute } from '@shared/lib/time/minutes';
import { usePaper } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { SwipeRow } from '@shared/ui/swipe-row';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

import { TimedRow } from './timed-row';

interface Props {
    event: PlanEvent;
    overlapping: boolean;
    stale: StaleBreak['why'] | undefined;
    dayStart: Minute;
    dayEnd: Minute;
    formatTime: TimeFormatter;
    onOpen(event: PlanEvent): void;
    onHide: Hide;
}

const HIDE_ACTION = [{ name: 'hide', label: 'Hide' }];

function notesOn({ event, overlapping, stale, dayStart, dayEnd }: Props): string[] {
    if (isDayLong(event)) return ['Not scored'];
    if (stale) return [STALE_LABELS[stale]];
    const tag = loadTagOf(event);
    const notes = [
        capitalize(tag),
        tag !== event.category && event.category,
        overlapping && 'overlaps',
        event.start < dayStart && 'from the day before',
        event.end > dayEnd && 'into the next day',
    ];
    return notes.filter(note => note !== false);
}

export const EventRow = memo(function EventRow(props: Props): ReactNode {
    const { event, stale, formatTime, onOpen, onHide } = props;
    const paper = usePaper();
    const hide = useCallback(() => onHide(event, 'one'), [event, onHide]);
    const dayLong = isDayLong(event);
    const title = shorten(titleOf(event), 140);
    const notes = notesOn(props);
    // The app's own breaks are removed, not hidden.
    const canHide = !event.booking;

    const card = (wasDragged?: () => boolean): ReactNode => (
        <Tappable
            aria-label={[title, dayLong ? 'all day' : formatSpan(event, formatTime), ...notes].join(', ')}
            accessibilityActions={canHide ? HIDE_ACTION : undefined}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'hide' && hide()}
            onPress={() => wasDragged?.() || onOpen(event)}
            style={[paper, layout.row, { padding: SPACE.md }]}
        >
            {dayLong ? (
                <Icon name="CalendarDays" size={16} />
            ) : (
                <LoadSymbol tag={loadTagOf(event)} tone={event.category === 'recovery' ? 'tint' : 'text'} />
            )}
            <View style={layout.fill}>
                <Text variant="strong" numberOfLines={3}>
                    {title}
                </Text>
                <Text variant="caption" tone={stale ? 'warning' : 'secondary'}>
                    {notes.join(' · ')}
                </Text>
            </View>
        </Tappable>
    );
    return (
        <TimedRow
            from={dayLong ? 'All day' : formatTime(event.start)}
            to={dayLong || event.end === event.start ? undefined : formatTime(event.end)}
        >
            {canHide ? (
                <SwipeRow icon="EyeOff" label="Hide" onSwipe={hide} testID={`swipe ${title}`}>
                    {card}
                </SwipeRow>
            ) : (
                card()
            )}
        </TimedRow>
    );
});
