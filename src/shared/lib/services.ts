import type { Billing } from './billing/billing';
import type { CalendarService } from './calendar/calendar';
import type { DatabaseFile } from './database/connection';
import type { Notifier } from './notifier/notifier';
import type { Clock } from './time/clock';

/** Everything outside the app. Each has a phone version and a stand-in. */
export interface Services {
    calendar: CalendarService;
    billing: Billing;
    notifier: Notifier;
    databaseFile: DatabaseFile;
    clock: Clock;
    newId(): string;
    openSystemSettings(): Promise<void>;
    openStoreSubscriptions(): Promise<void>;
    openTerms(): Promise<void>;
    /** Only where the app config gives its address. */
    openPrivacyPolicy?(): Promise<void>;
}
