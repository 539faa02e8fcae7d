import type { ReactNode } from 'react';

import { Page, Screen } from '@shared/ui/screen';
import { CalendarSwitches, WriteCalendarChoice } from '@widgets/calendars/calendar-pickers';
import { CalendarProblemCards } from '@widgets/calendars/calendar-problem-cards';
import { ReadingSpinner } from '@widgets/calendars/reading-spinner';

export const CalendarsScreen = (): ReactNode => (
    <Screen title="Calendars" leave="back" status={<ReadingSpinner />}>
        <Page>
            <CalendarProblemCards inPicker />
            <CalendarSwitches withSettings />
        </Page>
    </Screen>
);

export const WriteCalendarScreen = (): ReactNode => (
    <Screen title="Write calendar" leave="back" status={<ReadingSpinner />}>
        <Page>
            <WriteCalendarChoice />
        </Page>
    </Screen>
);
