import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatSessionLength, type TrainingSession } from '@entities/training/sessions';
import { useQuickBook } from '@features/book-break/use-quick-book';
import { useOpenSession } from '@features/play-session/use-open-session';
import { useCanUse } from '@features/subscribe/gate';
import { IconButton } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Tappable } from '@shared/ui/tappable';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

export function SessionRow({ session, canBook }: { session: TrainingSession; canBook: boolean }): ReactNode {
    const open = useOpenSession();
    const [busy, book] = useQuickBook(session);
    const locked = !useCanUse({ kind: 'session', isFree: session.isFree });
    const length = formatSessionLength(session);
    return (
        <Card style={[layout.row, { padding: 0, paddingRight: SPACE.md, gap: 0 }]}>
            <Tappable
                aria-label={`${session.name}, ${length}, ${session.purpose}${locked ? ', part of Pro' : ''}`}
                onPress={() => open(session)}
                style={[layout.fill, { padding: SPACE.lg }]}
            >
                <View style={[layout.row, { gap: SPACE.sm }]}>
                    <Text variant="strong" style={layout.shrink}>
                        {session.name}
                    </Text>
                    {locked && <Icon name="Lock" size={16} tone="secondary" />}
                </View>
                <Text variant="caption" tone="secondary">{`${length} · ${session.purpose}`}</Text>
            </Tappable>
            <IconButton
                icon="Plus"
                variant="outline"
                label={`Add ${session.name} to the next free slot`}
                disabled={!canBook}
                busy={busy}
                onPress={book}
            />
        </Card>
    );
}
