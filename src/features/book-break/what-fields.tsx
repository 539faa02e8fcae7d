import type { ReactNode } from 'react';

import { BREAK_TYPES, BREAKS } from '@entities/break/kinds';
import { SESSIONS } from '@entities/training/sessions';
import { Choices } from '@shared/ui/choices';
import { Field } from '@shared/ui/field';

import type { DraftForm } from './use-draft-form';

export function WhatFields({ form: { draft, change } }: { form: DraftForm }): ReactNode {
    return (
        <>
            <Field label="Type">
                <Choices
                    label="Type"
                    choices={BREAK_TYPES.map(type => ({ value: type, label: BREAKS[type].name }))}
                    value={draft.type}
                    onChange={type => change({ type, sessionId: BREAKS[type].sessionId })}
                />
            </Field>
            {draft.type === 'training' && (
                <Field label="Session">
                    <Choices
                        label="Session"
                        choices={SESSIONS.map(({ id, name }) => ({ value: id, label: name }))}
                        value={draft.sessionId ?? ''}
                        onChange={sessionId => change({ sessionId })}
                    />
                </Field>
            )}
        </>
    );
}
