import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BREAKS } from '@entities/break/kinds';
import type { Suggestion } from '@entities/plan/types';
import { formatSpan } from '@entities/plan/wording';
import { useSuggestionActions } from '@features/accept-suggestions/use-suggestion-actions';
import { useAddToCalendar } from '@features/book-break/add-to-calendar';
import { formatDuration, type TimeFormatter } from '@shared/lib/time/format';
import { lengthOf, type Span } from '@shared/lib/time/minutes';
import { Button, IconButton } from '@shared/ui/button';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette } from '@shared/ui/theme';

import { TimedRow } from './timed-row';

interface Timed {
    formatTime: TimeFormatter;
}

export function GapRow({ gap, bookable, formatTime }: Timed & { gap: Span; bookable: Span | null }): ReactNode {
    const add = useAddToCalendar();
    const free = `Free for ${formatDuration(lengthOf(gap))}`;
    return (
        <TimedRow from={formatTime(gap.start)} tone="secondary">
            <View style={[layout.row, styles.outline, styles.gap, { borderColor: usePalette().stone }]}>
                <Text
                    variant="caption"
                    tone="secondary"
                    accessibilityHint={formatSpan(gap, formatTime)}
                    style={layout.fill}
                >
                    {free}
                </Text>
                {bookable && (
                    <IconButton
                        icon="Plus"
                        label={`Add a break at ${formatTime(bookable.start)}`}
                        onPress={() => add({ type: 'breathing_reset', slot: bookable })}
                    />
                )}
            </View>
        </TimedRow>
    );
}

export function SuggestedRow({ suggestion, formatTime }: Timed & { suggestion: Suggestion }): ReactNode {
    const { busy, accept, dismiss } = useSuggestionActions();
    const { name } = BREAKS[suggestion.type];
    const start = formatTime(suggestion.start);
    const { moves } = suggestion;
    return (
        <TimedRow from={start} to={formatTime(suggestion.end)} tone="tint">
            <View style={[layout.wrap, styles.outline, styles.suggestion, { borderColor: usePalette().tint }]}>
                <View style={styles.words}>
                    <Text variant="label">{name}</Text>
                    <Text variant="caption" tone="secondary">
                        {moves
                            ? `${suggestion.reason}, instead of ${formatTime(moves.event.start)}`
                            : suggestion.reason}
                    </Text>
                </View>
                <View style={styles.actions}>
                    <Button
                        small
                        variant="outline"
                        label={moves ? 'Move Here' : 'Accept'}
                        spokenLabel={moves ? `Move ${name} to ${start}` : `Accept ${name} at ${start}`}
                        busy={busy}
                        onPress={() => accept([suggestion])}
                    />
                    <IconButton
                        icon="X"
                        label={`Dismiss ${name} at ${start}`}
                        disabled={busy}
                        onPress={() => dismiss([suggestion])}
                    />
                </View>
            </View>
        </TimedRow>
    );
}

export function NowRow({ time }: { time: string }): ReactNode {
    return (
        <View style={[layout.row, styles.now]}>
            <Text variant="small" tone="tint">{`Now, ${time}`}</Text>
            <View style={[layout.fill, { height: 1.5, backgroundColor: usePalette().tint }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    outline: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.card },
    gap: { minHeight: TOUCH_TARGET, paddingLeft: SPACE.md },
    suggestion: { padding: SPACE.md, paddingRight: 0 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingRight: SPACE.xs },
    actions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
    now: { marginBottom: SPACE.sm },
});
