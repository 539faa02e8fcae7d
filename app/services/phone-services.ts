import * as calendarLibrary from 'expo-calendar';
import * as legacyCalendarLibrary from 'expo-calendar/legacy';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as storeLibrary from 'expo-iap';
import * as notificationLibrary from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createPhoneBilling } from '@shared/lib/billing/phone-billing';
import { createPhoneCalendar } from '@shared/lib/calendar/phone-calendar';
import { sqliteFile } from '@shared/lib/database/sqlite-file';
import { createPhoneNotifier } from '@shared/lib/notifier/phone-notifier';
import type { Services } from '@shared/lib/services';
import { deviceClock } from '@shared/lib/time/device-clock';

const SUBSCRIPTIONS_PAGE = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    default: 'https://play.google.com/store/account/subscriptions',
});

const STANDARD_TERMS = Platform.select({
    ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    default: 'https://play.google.com/about/play-terms/',
});

interface AppExtras {
    productIds?: string[];
    privacyUrl?: string;
    termsUrl?: string;
}

export function createPhoneServices(): Services {
    const { productIds = [], privacyUrl, termsUrl }: AppExtras = Constants.expoConfig?.extra ?? {};
    return {
        calendar: createPhoneCalendar(calendarLibrary, legacyCalendarLibrary, deviceClock.timeZone),
        billing: createPhoneBilling(storeLibrary, productIds, deviceClock.now),
        notifier: createPhoneNotifier(notificationLibrary),
        databaseFile: sqliteFile,
        clock: deviceClock,
        newId: randomUUID,
        openSystemSettings: () => Linking.openSettings(),
        openStoreSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_PAGE),
        openTerms: () => Linking.openURL(termsUrl || STANDARD_TERMS),
        openPrivacyPolicy: privacyUrl ? () => Linking.openURL(privacyUrl) : undefined,
    };
}
