import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { SESSION_CATEGORIES, SESSIONS } from '@entities/training/sessions';
import { selectWriteObstacle } from '@features/book-break/write-break';
import { Choices } from '@shared/ui/choices';
import { layout } from '@shared/ui/layout';
import { Notice } from '@shared/ui/notice';
import { Page, Screen } from '@shared/ui/screen';
import { SessionRow } from '@widgets/library/session-row';

const FILTERS = ['all', ...SESSION_CATEGORIES].map(value => ({ value, label: value }));

export function LibraryScreen(): ReactNode {
    const [filter, setFilter] = useState('all');
    const obstacle = useAgendaState(selectWriteObstacle);
    return (
        <Screen title="Library">
            <Page>
                <Choices look="underlined" label="Category" choices={FILTERS} value={filter} onChange={setFilter} />
                {obstacle && <Notice tone="tint" message={obstacle} />}
                <View style={layout.stack}>
                    {SESSIONS.filter(({ category }) => filter === 'all' || category === filter).map(session => (
                        <SessionRow key={session.id} session={session} canBook={obstacle === null} />
                    ))}
                </View>
            </Page>
        </Screen>
    );
}
