import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DayPlan } from '@entities/plan/plan';
import { coverFor } from '@entities/plan/score';
import { intersect } from '@entities/plan/spans';
import type { Category } from '@entities/plan/types';
import type { TimeFormatter } from '@shared/lib/time/format';
import { HOUR, lengthOf, type Minute, type Span } from '@shared/lib/time/minutes';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { usePalette, type Tone } from '@shared/ui/theme';

const BAR_HEIGHT = 18;
export const RUN_LINE = 2;

/** In the order drawn: each bar is covered by the heavier ones after it. */
export const STRIP_BARS: { category: Category; height: number; tone: Tone }[] = [
    { category: 'recovery', height: 6, tone: 'tint' },
    { category: 'personal', height: 6, tone: 'stone' },
    { category: 'admin', height: 6, tone: 'text' },
    { category: 'focus', height: 12, tone: 'text' },
    { category: 'meeting', height: BAR_HEIGHT, tone: 'text' },
];

interface Props {
    day: DayPlan;
    now: Minute;
    /** Labels the two ends. */
    formatTime?: TimeFormatter;
    /** Points out one slot, and mutes the rest. */
    highlight?: Span;
}

/** The break hours, widened by whole hours to take in the day's events. */
function rangeOf({ frame, covers }: DayPlan): Span {
    const { start, end } = frame.breakHours;
    const hoursOver = (minutes: number): number => Math.ceil(Math.max(0, minutes) / HOUR) * HOUR;
    const first = covers.everything[0]?.start ?? start;
    const last = covers.everything[covers.everything.length - 1]?.end ?? end;
    return intersect({ start: start - hoursOver(start - first), end: end + hoursOver(last - end) }, frame);
}

/** The day's shape: taller bars are heavier work, a line underneath marks a long run, and a pin marks now. */
export function DayStrip({ day, now, formatTime, highlight }: Props): ReactNode {
    const palette = usePalette();
    const range = rangeOf(day);
    const percent = (minutes: number): `${number}%` => `${(minutes / lengthOf(range)) * 100}%`;
    const draw = (spans: Span[], style: ViewStyle): ReactNode =>
        spans.map(span => (
            <View
                key={span.start}
                style={[
                    styles.mark,
                    { left: percent(span.start - range.start), width: percent(lengthOf(span)) },
                    style,
                ]}
            />
        ));

    const longRuns = day.breakdown.flatMap(part => (part.kind === 'run' ? [part.run] : []));
    const pin = highlight ?? (now >= range.start && now < range.end ? { start: now, end: now } : undefined);
    return (
        <View aria-hidden style={styles.strip}>
            <View style={[styles.track, { borderColor: palette.stone }]}>
                {STRIP_BARS.map(({ category, height, tone }) => (
                    <Fragment key={category}>
                        {draw(coverFor(category, day.covers), {
                            height,
                            backgroundColor: palette[highlight && tone === 'text' ? 'stone' : tone],
                        })}
                    </Fragment>
                ))}
                {!highlight && draw(longRuns, { ...styles.runLine, backgroundColor: palette.warning })}
                {pin && draw([pin], { ...styles.pin, minWidth: highlight ? 4 : 2, backgroundColor: palette.tint })}
            </View>
            {formatTime && (
                <View style={layout.spread}>
                    {[range.start, range.end].map(at => (
                        <Text key={at} variant="small" tone="secondary">
                            {formatTime(at)}
                        </Text>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { alignSelf: 'stretch' },
    track: { height: BAR_HEIGHT + 5, marginBottom: 8, borderBottomWidth: 1 },
    mark: { position: 'absolute', bottom: 0, minWidth: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
    runLine: { bottom: -6, height: RUN_LINE, borderRadius: 1 },
    pin: { top: 0, bottom: -4, borderRadius: 2 },
});
