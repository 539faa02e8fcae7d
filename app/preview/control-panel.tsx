import { useState, useSyncExternalStore, type ReactNode } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { refresh } from '@entities/agenda/refresh';
import { checkEntitlement } from '@features/subscribe/subscription';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Notice } from '@shared/ui/notice';
import { Sheet } from '@shared/ui/sheet';

import { pickFiles } from './pick-files';
import { restartWith } from './preview-services';
import type { PreviewServices } from './stand-ins';

export function ControlPanel({ services: { calendar, billing, panel } }: { services: PreviewServices }): ReactNode {
    const agenda = useAgenda();
    const phone = useSyncExternalStore(calendar.state.subscribe, calendar.state.get);
    const store = useSyncExternalStore(billing.state.subscribe, billing.state.get);
    const [fileError, setFileError] = useState<string>();

    const permitted = (phone.access === 'undetermined' ? phone.answer : phone.access) === 'granted';
    const answer = permitted ? 'denied' : 'granted';
    const subscribed = store.subscription === 'active';
    const switches: [title: string, on: boolean, flip: () => void][] = [
        [
            'Calendar permission',
            permitted,
            () => calendar.state.set({ answer, access: phone.access === 'undetermined' ? phone.access : answer }),
        ],
        ['Calendar reads fail', phone.failReads, () => calendar.state.set({ failReads: !phone.failReads })],
        ['Calendar writes fail', phone.failWrites, () => calendar.state.set({ failWrites: !phone.failWrites })],
        ['Store offline', store.offline, () => billing.state.set({ offline: !store.offline })],
        ['Pro subscription', subscribed, () => billing.state.set({ subscription: subscribed ? 'none' : 'active' })],
    ];
    const apply = (flip: () => void): void => {
        flip();
        void refresh(agenda);
        void checkEntitlement(agenda);
    };
    const load = (file: File): void =>
        void file
            .text()
            .then(restartWith)
            .catch((error: Error) => setFileError(`${file.name}: ${error.message}`));

    return (
        <Sheet title="Preview controls" onClose={() => panel.set({ open: false })}>
            <ListGroup label="Stand-ins">
                {switches.map(([title, on, flip]) => (
                    <ListRow key={title} kind="switch" title={title} on={on} onPress={() => apply(flip)} />
                ))}
            </ListGroup>
            <ListGroup>
                <ListRow
                    kind="action"
                    icon="CalendarDays"
                    title="Load a scenario file"
                    onPress={() => pickFiles({ accept: '.json' }, files => files.forEach(load))}
                />
                <ListRow
                    kind="action"
                    icon="RotateCcw"
                    title="Start over as a fresh install"
                    onPress={() => restartWith(null)}
                />
            </ListGroup>
            {fileError && <Notice tone="error" message={fileError} />}
        </Sheet>
    );
}
