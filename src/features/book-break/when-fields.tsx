import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { selectFrames } from '@entities/agenda/plan-selectors';
import { dayName, formatHour, twoDigits } from '@shared/lib/time/format';
import { DAY, HOUR, utcMidnight, type IsoDate, type Minute } from '@shared/lib/time/minutes';
import { fromWallClock, localDate, minuteOfDay } from '@shared/lib/time/zone';
import { Choices } from '@shared/ui/choices';
import { Field, Stepper } from '@shared/ui/field';
import { layout } from '@shared/ui/layout';

import { LENGTH_LIMITS } from './draft';
import type { DraftForm } from './use-draft-form';

const STEP = 5;
const stepUp = (minutes: number): number => minutes - (minutes % STEP) + STEP;
const stepDown = (minutes: number): number => minutes - (minutes % STEP || STEP);

export function WhenFields({ form: { draft, errors, change } }: { form: DraftForm }): ReactNode {
    const { start, minutes } = draft;
    const frames = useAgendaState(selectFrames);
    const timeZone = useAgendaState(state => state.timeZone);
    const uses24Hour = useAgendaState(state => state.uses24Hour);
    const date = localDate(start, timeZone);
    const clock = minuteOfDay(start, timeZone);
    const startAt = (day: IsoDate, time: number): Minute =>
        fromWallClock(utcMidnight(day) + ((time + DAY) % DAY), timeZone);
    const setClock = (time: number): void => {
        const next = startAt(date, time);
        // Stepping back into an hour that the clocks skip would land where it started.
        change({ start: next === start ? startAt(date, time - HOUR) : next });
    };
    const { min, max } = LENGTH_LIMITS;
    return (
        <>
            <Field label="Date">
                <Choices
                    label="Date"
                    choices={frames.map(frame => ({ value: frame.date, label: dayName(frame.date, frames[0].date) }))}
                    value={date}
                    onChange={day => change({ start: startAt(day, clock) })}
                />
            </Field>
            <Field label="Start" error={errors.start}>
                <View style={layout.wrap}>
                    <Stepper
                        value={formatHour(Math.floor(clock / HOUR), uses24Hour)}
                        downLabel="An hour earlier"
                        upLabel="An hour later"
                        onDown={() => setClock(clock - HOUR)}
                        onUp={() => setClock(clock + HOUR)}
                    />
                    <Stepper
                        value={`:${twoDigits(clock % HOUR)}`}
                        downLabel="5 minutes earlier"
                        upLabel="5 minutes later"
                        onDown={() => setClock(stepDown(clock))}
                        onUp={() => setClock(stepUp(clock))}
                    />
                </View>
            </Field>
            <Field label="Length" error={errors.minutes}>
                <Stepper
                    value={`${minutes} min`}
                    downLabel="Shorter"
                    upLabel="Longer"
                    onDown={
                        minutes > min
                            ? () => change({ minutes: minutes <= STEP ? minutes - 1 : stepDown(minutes) })
                            : undefined
                    }
                    onUp={
                        minutes < max
                            ? () => change({ minutes: minutes < STEP ? minutes + 1 : stepUp(minutes) })
                            : undefined
                    }
                />
            </Field>
        </>
    );
}
