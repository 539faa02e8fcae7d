import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { RADIUS, SPACE, usePalette } from './theme';

export interface Choice<Value> {
    value: Value;
    label: string;
    /** Drawn before the label, in the label's colour. */
    mark?(tone: 'text' | 'background'): ReactNode;
}

interface Props<Value> {
    label: string;
    choices: Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
    look?: 'chips' | 'underlined';
}

/** Picks one of a few values: pills in a form, or underlined words above a list. */
export function Choices<Value extends string>({
    label,
    choices,
    value,
    onChange,
    look = 'chips',
}: Props<Value>): ReactNode {
    const { text, paper } = usePalette();
    const spacious = useLargeText();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[layout.wrap, look === 'underlined' && !spacious && styles.words]}
        >
            {choices.map(choice => {
                const on = choice.value === value;
                const ink = on ? 'background' : 'text';
                const style =
                    look === 'chips'
                        ? [styles.chip, { backgroundColor: on ? text : paper }]
                        : [layout.centered, styles.word];
                return (
                    <Tappable
                        key={choice.value}
                        role="radio"
                        aria-checked={on}
                        onPress={() => onChange(choice.value)}
                        style={style}
                    >
                        {choice.mark?.(ink)}
                        {look === 'chips' ? (
                            <Text variant="caption" tone={ink} style={layout.shrink}>
                                {choice.label}
                            </Text>
                        ) : (
                            <View style={[styles.underline, { borderColor: on ? text : 'transparent' }]}>
                                <Text variant="label" tone={on ? 'text' : 'secondary'}>
                                    {choice.label}
                                </Text>
                            </View>
                        )}
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingHorizontal: 14,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.tile,
    },
    words: { gap: 0 },
    word: { flexGrow: 1, paddingHorizontal: 2 },
    underline: { borderBottomWidth: 2, paddingBottom: 2 },
});
