import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { useReminderTaps } from '@features/reminders/use-reminder-taps';
import type { StackRoutes, TabRoutes } from '@shared/navigation';

import { BreakHoursScreen } from '../screens/break-hours-screen';
import { CalendarsScreen, WriteCalendarScreen } from '../screens/calendar-screens';
import { CorrectionsScreen } from '../screens/corrections-screen';
import { DayScreen } from '../screens/day-screen';
import { HiddenEventsScreen } from '../screens/hidden-events-screen';
import { InsightsScreen } from '../screens/insights-screen';
import { LibraryScreen } from '../screens/library-screen';
import { OnboardingScreen } from '../screens/onboarding-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { PlayerScreen } from '../screens/player-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { SessionScreen } from '../screens/session-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { SuggestionsScreen } from '../screens/suggestions-screen';
import { TodayScreen } from '../screens/today-screen';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs({ firstTab }: { firstTab: keyof TabRoutes }): ReactNode {
    useReminderTaps();
    return (
        <Tab.Navigator
            initialRouteName={firstTab}
            screenOptions={{ headerShown: false }}
            tabBar={props => <TabBar {...props} />}
        >
            <Tab.Screen name="Today" component={TodayScreen} />
            <Tab.Screen name="Suggestions" component={SuggestionsScreen} />
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Insights" component={InsightsScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}

export function RootNavigator(): ReactNode {
    const onboarded = useAgendaState(state => state.saved.settings.onboardingDone);
    const [firstTab, setFirstTab] = useState<keyof TabRoutes>('Today');
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {onboarded ? (
                <>
                    <Stack.Screen name="Tabs">{() => <Tabs firstTab={firstTab} />}</Stack.Screen>
                    <Stack.Screen name="Day" component={DayScreen} />
                    <Stack.Screen name="Session" component={SessionScreen} />
                    <Stack.Screen name="Calendars" component={CalendarsScreen} />
                    <Stack.Screen name="WriteCalendar" component={WriteCalendarScreen} />
                    <Stack.Screen name="HiddenEvents" component={HiddenEventsScreen} />
                    <Stack.Screen name="Corrections" component={CorrectionsScreen} />
                    <Stack.Screen name="BreakHours" component={BreakHoursScreen} />
                    <Stack.Screen name="Privacy" component={PrivacyScreen} />
                    <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
                        <Stack.Screen name="Player" component={PlayerScreen} />
                        <Stack.Screen name="Paywall" component={PaywallScreen} />
                    </Stack.Group>
                </>
            ) : (
                <Stack.Screen name="Onboarding">{() => <OnboardingScreen onFinish={setFirstTab} />}</Stack.Screen>
            )}
        </Stack.Navigator>
    );
}
