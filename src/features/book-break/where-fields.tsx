import type { ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectWritable } from '@entities/agenda/calendar-selectors';
import { LOAD_TAGS } from '@entities/break/kinds';
import { LoadSymbol } from '@entities/day-load/load-symbol';
import { capitalize, shorten } from '@shared/lib/text';
import { Choices } from '@shared/ui/choices';
import { Field } from '@shared/ui/field';

import type { DraftForm } from './use-draft-form';

/** The calendar that takes the break, and the tag that it carries there. */
export function WhereFields({ form: { draft, errors, change } }: { form: DraftForm }): ReactNode {
    const calendars = useAgendaState(selectWritable);
    const choices = calendars.map(({ id, title, source }) => {
        const hasNamesake = calendars.some(other => other.id !== id && other.title === title);
        return { value: id, label: shorten(hasNamesake ? `${title} (${source})` : title, 60) };
    });
    return (
        <>
            {choices.length > 0 && (
                <Field label="Calendar" error={errors.calendarId}>
                    <Choices
                        label="Calendar"
                        choices={choices}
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
        </>
    );
}
