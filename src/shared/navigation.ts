import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { IsoDate } from './lib/time/minutes';

export type TabRoutes = Record<'Today' | 'Suggestions' | 'Library' | 'Insights' | 'Settings', undefined>;

export type StackRoutes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Day: { date: IsoDate };
    Session: { sessionId: string };
    Player: { sessionId: string };
    Paywall: undefined;
    Privacy: undefined;
    Calendars: undefined;
    HiddenEvents: { date: IsoDate } | undefined;
    Corrections: undefined;
    BreakHours: undefined;
    WriteCalendar: undefined;
};

export interface RouteProps<Name extends keyof StackRoutes> {
    route: RouteProp<StackRoutes, Name>;
}

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library takes route types
        interface RootParamList extends StackRoutes {}
    }
}
