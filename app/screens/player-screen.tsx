import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { positionAt } from '@entities/training/playback';
import { findSession, formatSessionLength } from '@entities/training/sessions';
import { Playing } from '@features/play-session/playing';
import { usePlayback } from '@features/play-session/use-playback';
import { pulse } from '@shared/lib/haptics';
import type { RouteProps } from '@shared/navigation';
import { Appear } from '@shared/ui/appear';
import { Button } from '@shared/ui/button';
import { Icon } from '@shared/ui/icon';
import { layout } from '@shared/ui/layout';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

function Finished({ length }: { length: string }): ReactNode {
    useEffect(() => pulse('medium'), []);
    return (
        <>
            <Appear>
                <Icon name="Check" size={100} />
            </Appear>
            <Appear delay={600} style={layout.stack}>
                <Text variant="heading" center role="alert">
                    Done
                </Text>
                <Text tone="secondary" center>{`That was ${length} for you.`}</Text>
            </Appear>
        </>
    );
}

export function PlayerScreen({ route }: RouteProps<'Player'>): ReactNode {
    const session = findSession(route.params.sessionId)!;
    const { goBack } = useNavigation();
    const [{ seconds, paused }, player] = usePlayback(session);
    const position = positionAt(session, seconds);
    const footer = position ? (
        <>
            <Button
                icon={paused ? 'Play' : 'Pause'}
                label={paused ? 'Resume' : 'Pause'}
                onPress={paused ? player.resume : player.pause}
            />
            <Button variant="ghost" label="End" onPress={goBack} />
        </>
    ) : (
        <Button label="Back" onPress={goBack} />
    );
    return (
        <Screen title={session.name} footer={footer}>
            <Page contentContainerStyle={[layout.centered, { paddingBottom: SPACE.lg }]}>
                {position ? (
                    <Playing session={session} position={position} paused={paused} />
                ) : (
                    <Finished length={formatSessionLength(session)} />
                )}
            </Page>
        </Screen>
    );
}
