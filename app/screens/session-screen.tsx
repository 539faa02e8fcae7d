import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { findSession, formatSessionLength } from '@entities/training/sessions';
import { useAddToCalendar } from '@features/book-break/add-to-calendar';
import { selectWriteObstacle } from '@features/book-break/write-break';
import { Gated, useGate } from '@features/subscribe/gate';
import { countOf } from '@shared/lib/text';
import type { RouteProps } from '@shared/navigation';
import { Button } from '@shared/ui/button';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Notice } from '@shared/ui/notice';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';

export function SessionScreen({ route }: RouteProps<'Session'>): ReactNode {
    const { sessionId } = route.params;
    const session = findSession(sessionId)!;
    const feature = { kind: 'session', isFree: session.isFree } as const;
    const navigation = useNavigation();
    const gate = useGate();
    const add = useAddToCalendar();
    const obstacle = useAgendaState(selectWriteObstacle);
    const footer = (
        <>
            <Button
                icon="Play"
                label="Start"
                onPress={() => gate(feature, () => navigation.navigate('Player', { sessionId }))}
            />
            <Button
                variant="outline"
                label="Add to Calendar"
                disabled={obstacle !== null}
                onPress={() => add({ type: 'training', sessionId })}
            />
        </>
    );
    return (
        <Screen title={session.name} leave="back" footer={footer}>
            <Gated feature={feature}>
                <Page>
                    <Text
                        variant="caption"
                        tone="secondary"
                        center
                    >{`${formatSessionLength(session)} · ${session.purpose}`}</Text>
                    <Text>{session.description}</Text>
                    <ListGroup label={`Pattern · ${countOf(session.cycles, 'cycle')}`}>
                        {session.phases.map(({ label, seconds }, index) => (
                            <ListRow key={index} title={label} detail={countOf(seconds, 'second')} />
                        ))}
                    </ListGroup>
                    {obstacle && <Notice tone="tint" message={obstacle} />}
                </Page>
            </Gated>
        </Screen>
    );
}
