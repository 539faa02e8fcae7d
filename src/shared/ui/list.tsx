import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { SwitchMark, TickMark } from './marks';
import { Tappable } from './tappable';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { RADIUS, SPACE, usePalette, type Tone } from './theme';

export function SectionLabel({ children }: { children: string }): ReactNode {
    return (
        <Text variant="small" tone="secondary" headingLevel={2} style={styles.label}>
            {children}
        </Text>
    );
}

export function ListGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
    const { paper, background } = usePalette();
    return (
        <View style={layout.stack}>
            {label && <SectionLabel>{label}</SectionLabel>}
            <View style={{ backgroundColor: paper, borderRadius: RADIUS.card }}>
                {Children.toArray(children).map((child, index) => (
                    <Fragment key={index}>
                        {index > 0 && <View style={{ height: 1, backgroundColor: background }} />}
                        {child}
                    </Fragment>
                ))}
            </View>
        </View>
    );
}

interface RowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    leading?: ReactNode;
    tone?: Tone;
    /** Without it, the row only informs. */
    onPress?(): void;
    /** `link` leads to another screen; `action` acts in place. */
    kind?: 'link' | 'action' | 'switch' | 'radio';
    on?: boolean;
    disabled?: boolean;
}

export function ListRow({
    title,
    detail,
    icon,
    leading,
    tone,
    onPress,
    kind = 'link',
    on = false,
    disabled,
}: RowProps): ReactNode {
    const roomy = !useLargeText();
    const content = (
        <>
            {icon && roomy && <Icon name={icon} size={18} tone={tone} />}
            {leading}
            <View style={layout.fill}>
                <Text variant="strong" tone={tone}>
                    {title}
                </Text>
                {detail && (
                    <Text variant="caption" tone="secondary">
                        {detail}
                    </Text>
                )}
            </View>
            {onPress && kind === 'link' && <Icon name="ChevronRight" size={18} tone="secondary" />}
            {kind === 'switch' && <SwitchMark on={on} />}
            {kind === 'radio' && <TickMark on={on} />}
        </>
    );
    const style = [layout.row, styles.row];
    if (!onPress)
        return (
            <View accessible style={style}>
                {content}
            </View>
        );
    const control = kind === 'switch' || kind === 'radio' ? { role: kind, 'aria-checked': on } : undefined;
    return (
        <Tappable {...control} onPress={onPress} disabled={disabled} style={style}>
            {content}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    label: { textTransform: 'uppercase', letterSpacing: 0.8, marginTop: SPACE.xs },
    row: { minHeight: 56, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
