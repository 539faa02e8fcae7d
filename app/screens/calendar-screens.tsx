import type { ReactNode } from 'react';

import { Page, Screen } from '@shared/ui/screen';
import { CalendarSwitches, WriteCalendarChoice } from '@widgets/calendars/calendar-pickers';
import { CalendarProblemCards } from '@widgets/calendars/calendar-problem-cards';

export const CalendarsScreen = (): ReactNode => (
    <Screen title="Calendars" leave="back">
        <Page>
            <CalendarProblemCards inPicker />
            <CalendarSwitches withSettings />
        </Page>
    </Screen>
);

export const WriteCalendarScreen = (): ReactNode => (
    <Screen title="Write calendar" leave="back">
        <Page>
            <WriteCalendarChoice />
        </Page>
    </Screen>
);
