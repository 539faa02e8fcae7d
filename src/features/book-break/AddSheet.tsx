import { useState, type ReactNode } from 'react';

import type { Agenda } from '@entities/agenda/agenda';
import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectWritable, selectWriteCalendar } from '@entities/agenda/calendar-selectors';
import { earliestStart } from '@entities/plan/spans';
import { LOAD_TAGS, type BreakType } from '@entities/plan/types';
import { LoadSymbol } from '@entities/plan/ui/LoadSymbol';
import { messageOf } from '@shared/lib/errors';
import { capitalize, shorten } from '@shared/lib/text';
import { lengthOf, type Span } from '@shared/lib/time/minutes';
import { Button } from '@shared/ui/button';
import { Choices } from '@shared/ui/choices';
import { Field } from '@shared/ui/field';
import { Notice } from '@shared/ui/notice';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { useOneAtATime } from '@shared/ui/useAction';

import { describeClash, nextFreeStart, saveDraft, type Draft, type DraftErrors } from './draft';
import { useBookedToast } from './useBooking';
import { WhatFields, whatOf } from './WhatFields';
import { WhenFields } from './WhenFields';
import { breakName, selectWriteObstacle, WRITE_FAILED } from './write-break';

export interface AddRequest {
    type: BreakType;
    /** Fixes the session, as when coming from its own page. */
    sessionId?: string;
    /** Free time to start in. Without it, the next free slot. */
    slot?: Span;
}

function firstDraft({ store, services }: Agenda, { type, sessionId, slot }: AddRequest): Draft {
    const state = store.get();
    const what = whatOf(type, sessionId);
    return {
        ...what,
        ref: services.newId(),
        loadTag: 'recovery',
        start: slot?.start ?? nextFreeStart(state, what.minutes) ?? earliestStart(state.now),
        minutes: slot ? Math.min(what.minutes, lengthOf(slot)) : what.minutes,
        calendarId: selectWriteCalendar(state)?.id ?? '',
    };
}

export function AddSheet({ request, onClose }: { request: AddRequest; onClose(): void }): ReactNode {
    const agenda = useAgenda();
    const [draft, setDraft] = useState(() => firstDraft(agenda, request));
    const [errors, setErrors] = useState<DraftErrors & { write?: string }>({});
    const [busy, run] = useOneAtATime();
    const showBooked = useBookedToast();
    const calendars = useAgendaState(selectWritable);
    const obstacle = useAgendaState(selectWriteObstacle);
    const clash = useAgendaState(state => describeClash(draft, state));

    const change = (fields: Partial<Draft>): void => {
        setDraft(old => ({ ...old, ...fields }));
        setErrors({});
    };

    const save = async (): Promise<void> => {
        try {
            const result = await saveDraft(agenda, draft, clash);
            if ('errors' in result) return setErrors(result.errors);
            onClose();
            showBooked([result.link]);
        } catch (error) {
            setErrors({ write: messageOf(error, WRITE_FAILED) });
        }
    };

    const problem = obstacle ?? errors.write;
    const footer = (
        <>
            {problem ? <Notice tone="error" message={problem} /> : clash && <Notice tone="warning" message={clash} />}
            <Button
                label={clash ? 'Add Anyway' : 'Add'}
                disabled={busy || obstacle !== null}
                onPress={() => run(save)}
            />
        </>
    );
    return (
        <Sheet title="Add to Calendar" onClose={onClose} footer={footer}>
            {request.sessionId ? (
                <Text tone="secondary" center>
                    {breakName(draft)}
                </Text>
            ) : (
                <WhatFields draft={draft} onChange={change} />
            )}
            <WhenFields draft={draft} errors={errors} onChange={change} />
            {calendars.length > 0 && (
                <Field label="Calendar" error={errors.calendarId}>
                    <Choices
                        label="Calendar"
                        choices={calendars.map(({ id, title, source }) => ({
                            value: id,
                            label: shorten(
                                calendars.some(other => other.id !== id && other.title === title)
                                    ? `${title} (${source})`
                                    : title,
                                60
                            ),
                        }))}
                        value={draft.calendarId}
                        onChange={calendarId => change({ calendarId })}
                    />
                </Field>
            )}
            <Field label="Load tag">
                <Choices
                    label="Load tag"
                    choices={LOAD_TAGS.map(tag => ({
                        value: tag,
                        label: capitalize(tag),
                        mark: tone => <LoadSymbol tag={tag} tone={tone} size={14} />,
                    }))}
                    value={draft.loadTag}
                    onChange={loadTag => change({ loadTag })}
                />
            </Field>
        </Sheet>
    );
}
