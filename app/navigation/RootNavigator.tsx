import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { useAgendaState } from '@entities/agenda/agenda-context';
import { useReminderTaps } from '@features/reminders/useReminderTaps';
import type { StackRoutes, TabRoutes } from '@shared/navigation';

import { BreakHoursScreen } from '../screens/BreakHoursScreen';
import { CalendarsScreen, WriteCalendarScreen } from '../screens/CalendarScreens';
import { CorrectionsScreen } from '../screens/CorrectionsScreen';
import { DayScreen } from '../screens/DayScreen';
import { HiddenEventsScreen } from '../screens/HiddenEventsScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SuggestionsScreen } from '../screens/SuggestionsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TabBar } from './TabBar';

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
