import type { ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectBreakHours } from '@entities/agenda/plan-selectors';
import { put } from '@entities/agenda/saved';
import { areValidBreakHours, BREAK_HOURS_STEP, DEFAULT_BREAK_HOURS } from '@entities/plan/day-frame';
import type { BreakHours } from '@entities/plan/types';
import { formatClock } from '@shared/lib/time/format';
import { Button } from '@shared/ui/button';
import { Field, Stepper } from '@shared/ui/field';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { useAttempt } from '@shared/ui/use-attempt';

const EDGES = [
    ['from', 'From', 'Start'],
    ['to', 'Until', 'End'],
] as const;

export function BreakHoursScreen(): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const hours = useAgendaState(selectBreakHours);
    const uses24Hour = useAgendaState(state => state.uses24Hour);
    const save = (breakHours: BreakHours): void => void attempt(agenda.save(put('settings', { breakHours })));
    const step = (edge: keyof BreakHours, minutes: number): (() => void) | undefined => {
        const next = { ...hours, [edge]: hours[edge] + minutes };
        return areValidBreakHours(next) ? () => save(next) : undefined;
    };
    const isDefault = hours.from === DEFAULT_BREAK_HOURS.from && hours.to === DEFAULT_BREAK_HOURS.to;
    return (
        <Screen title="Break hours" leave="back">
            <Page>
                <Text variant="caption" tone="secondary" center>
                    Breaks are suggested only within these hours, which span two hours at least. Your scores don’t
                    change.
                </Text>
                {EDGES.map(([edge, label, verb]) => (
                    <Field key={edge} label={label}>
                        <Stepper
                            value={formatClock(hours[edge], uses24Hour)}
                            downLabel={`${verb} earlier`}
                            upLabel={`${verb} later`}
                            onDown={step(edge, -BREAK_HOURS_STEP)}
                            onUp={step(edge, BREAK_HOURS_STEP)}
                        />
                    </Field>
                ))}
                {!isDefault && (
                    <Button
                        small
                        variant="ghost"
                        label="Back to the Usual Hours"
                        onPress={() => save(DEFAULT_BREAK_HOURS)}
                    />
                )}
            </Page>
        </Screen>
    );
}
