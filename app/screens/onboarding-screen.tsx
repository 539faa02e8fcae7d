import { useEffect, useState, type ReactNode } from 'react';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectChosenIds } from '@entities/agenda/calendar-selectors';
import { put } from '@entities/agenda/saved';
import { askForAccess, preselectCalendars } from '@features/choose-calendars/choose-calendars';
import type { TabRoutes } from '@shared/navigation';
import { Button } from '@shared/ui/button';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';
import { useAttempt } from '@shared/ui/use-attempt';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';
import { CalendarSwitches } from '@widgets/calendars/calendar-pickers';
import { INTRO_CARDS, IntroCard } from '@widgets/onboarding/intro-card';

interface Props {
    /** Told which tab to open on, just before onboarding ends. */
    onFinish(tab: keyof TabRoutes): void;
}

function CalendarStep({ onFinish }: Props): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const canChoose = useAgendaState(state => Boolean(state.calendars?.length));
    const noneChosen = useAgendaState(state => selectChosenIds(state).length === 0);
    useEffect(() => {
        if (canChoose) void attempt(preselectCalendars(agenda));
    }, [agenda, attempt, canChoose]);
    const finish = (): void => {
        onFinish(canChoose ? 'Today' : 'Library');
        void attempt(agenda.save(put('settings', { onboardingDone: true })));
    };
    const blocked = canChoose && noneChosen;
    const footer = (
        <>
            {blocked && (
                <Text variant="caption" tone="secondary" center>
                    Switch on at least one calendar.
                </Text>
            )}
            <Button
                variant={canChoose ? 'primary' : 'outline'}
                label={canChoose ? 'Continue' : 'Continue to the Library'}
                disabled={blocked}
                onPress={finish}
            />
        </>
    );
    return (
        <Screen title="Your calendars" footer={footer}>
            <Page>
                <CalendarSwitches />
            </Page>
        </Screen>
    );
}

export function OnboardingScreen({ onFinish }: Props): ReactNode {
    const agenda = useAgenda();
    const attempt = useAttempt();
    const [busy, startTask] = useOneAtATime();
    const [step, setStep] = useState(0);
    if (step === INTRO_CARDS.length) return <CalendarStep onFinish={onFinish} />;
    const next = (): void => setStep(step + 1);
    const button =
        step < INTRO_CARDS.length - 1 ? (
            <Button label="Next" onPress={next} />
        ) : (
            <Button
                label="Continue"
                busy={busy}
                onPress={() => startTask(() => attempt(askForAccess(agenda)).then(next))}
            />
        );
    return (
        <Screen footer={button}>
            <Page contentContainerStyle={{ paddingBottom: SPACE.lg }}>
                <IntroCard step={step} />
            </Page>
        </Screen>
    );
}
