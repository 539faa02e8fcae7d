import type { ReactNode } from 'react';

import { AddBreakButton } from '@features/book-break/add-to-calendar';
import { Screen } from '@shared/ui/screen';
import { PlanPage } from '@widgets/calendars/PlanPage';
import { ThreeDayOutlook } from '@widgets/today/ThreeDayOutlook';

export function TodayScreen(): ReactNode {
    return (
        <Screen title="Today" floating={<AddBreakButton />}>
            <PlanPage>
                <ThreeDayOutlook />
            </PlanPage>
        </Screen>
    );
}
