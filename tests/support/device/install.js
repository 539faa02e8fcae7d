// Puts a fake phone under the real Expo libraries, and makes it new for each test.
const core = require('expo-modules-core');

const { at } = require('../times');
const { bridge } = require('./bridge');
const { calendarApp, IS_IOS } = require('./calendar-app');
const { CalendarNext, LegacyCalendar } = require('./native-calendar');
const { notificationCenter, notificationModules } = require('./native-notifications');
const { appStore, ExpoIap } = require('./native-store');
const { settings, systemModules } = require('./settings');
const { disk } = require('./sqlite');

const modules = {
    CalendarNext,
    ExpoCalendar: LegacyCalendar,
    ExpoIap,
    // Absent, as in a development or release build.
    ExpoGo: null,
    ...notificationModules,
    ...systemModules,
};
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const preset = core[lookup];
    core[lookup] = name => (name in modules ? modules[name] : preset(name));
}

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: require('../../../app.json').expo } }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('react-native-reanimated').setUpTests();
Object.defineProperty(require('react-native').Platform, 'Version', { value: IS_IOS ? '27.0' : 34 });

async function newPhone() {
    jest.useFakeTimers({ now: at('07:00'), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    for (const part of [bridge, calendarApp, appStore, notificationCenter, settings]) part.reset();
    for (const event of ['purchase-updated', 'purchase-error']) ExpoIap.removeAllListeners(event);
    await disk.reset();
}

beforeEach(newPhone);
// The app logs the failures that tests cause on purpose.
beforeEach(() =>
    jest
        .spyOn(console, 'info')
        .mockClear()
        .mockImplementation(() => undefined)
);

module.exports = { newPhone };
