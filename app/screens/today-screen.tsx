import type { ReactNode } from 'react';

import { AddBreakButton } from '@features/book-break/add-to-calendar';
import { Screen } from '@shared/ui/screen';
import { PlanPage } from '@widgets/calendars/plan-page';
import { ReadingSpinner } from '@widgets/calendars/reading-spinner';
import { ThreeDayOutlook } from '@widgets/today/three-day-outlook';

export function TodayScreen(): ReactNode {
    return (
        <Screen title="Today" status={<ReadingSpinner />} control={<AddBreakButton />}>
            <PlanPage>
                <ThreeDayOutlook />
            </PlanPage>
        </Screen>
    );
}
