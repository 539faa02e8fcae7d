import type { ReactNode } from 'react';

import { Page, Screen } from '@shared/ui/screen';
import { CalendarSwitches, WriteCalendarChoice } from '@widgets/calendars/CalendarList';

export const CalendarsScreen = (): ReactNode => (
    <Screen title="Calendars" leave="back">
        <Page>
            <CalendarSwitches />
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
