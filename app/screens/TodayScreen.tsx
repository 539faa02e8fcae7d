import type { ReactNode } from 'react';

import { AddBreakButton } from '@features/book-break/add-to-calendar';
import { Screen } from '@shared/ui/screen';
import { PlanPage } from '@widgets/calendars/PlanPage';
import { ReadingSpinner } from '@widgets/calendars/ReadingSpinner';
import { ThreeDayOutlook } from '@widgets/today/ThreeDayOutlook';

export function TodayScreen(): ReactNode {
    return (
        <Screen title="Today" status={<ReadingSpinner />} control={<AddBreakButton />}>
            <PlanPage>
                <ThreeDayOutlook />
            </PlanPage>
        </Screen>
    );
}
