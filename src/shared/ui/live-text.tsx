import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

/**
 * Text that a screen reader speaks when it changes, and an alert also when it appears.
 * Only browsers heed `aria-live` on text, and only phones heed an announcement.
 */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
    const { children: text, role } = props;
    const spoken = useRef(role === 'alert' ? '' : text);
    useEffect(() => {
        if (text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
        spoken.current = text;
    }, [text]);
    return <Text aria-live="polite" {...props} />;
}
