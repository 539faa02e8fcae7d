import type { ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { breakName } from '@entities/break/kinds';
import { Button } from '@shared/ui/button';
import { Notice } from '@shared/ui/notice';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';

import { selectKnowsFreeSlots } from './draft';
import { useDraftForm, type AddRequest } from './use-draft-form';
import { WhatFields } from './what-fields';
import { WhenFields } from './when-fields';
import { WhereFields } from './where-fields';
import { selectWriteObstacle } from './write-break';

const UNCHECKED = 'Not all of your events can be seen, so check that this time is free.';

export function AddSheet({ request, onClose }: { request: AddRequest; onClose(): void }): ReactNode {
    const form = useDraftForm(request, onClose);
    const obstacle = useAgendaState(selectWriteObstacle);
    const knowsFreeSlots = useAgendaState(selectKnowsFreeSlots);
    const { moving } = request;
    const verb = moving ? 'Move' : 'Add';
    const problem = obstacle ?? form.failure;
    const warning = form.clash ?? (knowsFreeSlots ? null : UNCHECKED);
    const footer = (
        <>
            {problem ? (
                <Notice tone="error" message={problem} />
            ) : (
                warning && <Notice tone="warning" message={warning} />
            )}
            <Button
                label={form.clash ? `${verb} Anyway` : verb}
                busy={form.busy}
                disabled={obstacle !== null}
                onPress={form.save}
            />
        </>
    );

    return (
        <Sheet title={moving ? 'Move Break' : 'Add to Calendar'} onClose={onClose} footer={footer}>
            {request.sessionId || moving ? (
                <Text tone="secondary" center>
                    {breakName(form.draft)}
                </Text>
            ) : (
                <WhatFields form={form} />
            )}
            <WhenFields form={form} />
            {!moving && <WhereFields form={form} />}
        </Sheet>
    );
}
