import type { ReactNode } from 'react';

import { BREAKS } from '@entities/plan/needs';
import { BREAK_TYPES, type BreakType } from '@entities/plan/types';
import { findSession, SESSIONS } from '@entities/training/sessions';
import { Choices } from '@shared/ui/choices';
import { Field } from '@shared/ui/field';

import type { Draft } from './draft';

type What = Pick<Draft, 'type' | 'sessionId' | 'minutes'>;

export function whatOf(type: BreakType, sessionId = BREAKS[type].sessionId): What {
    return { type, sessionId, minutes: findSession(sessionId)?.durationMin ?? BREAKS[type].minutes };
}

export function WhatFields({ draft, onChange }: { draft: Draft; onChange(what: What): void }): ReactNode {
    return (
        <>
            <Field label="Type">
                <Choices
                    label="Type"
                    choices={BREAK_TYPES.map(type => ({ value: type, label: BREAKS[type].name }))}
                    value={draft.type}
                    onChange={type => onChange(whatOf(type))}
                />
            </Field>
            {draft.type === 'training' && (
                <Field label="Session">
                    <Choices
                        label="Session"
                        choices={SESSIONS.map(({ id, name }) => ({ value: id, label: name }))}
                        value={draft.sessionId ?? ''}
                        onChange={id => onChange(whatOf('training', id))}
                    />
                </Field>
            )}
        </>
    );
}
