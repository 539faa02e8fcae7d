import { execFileSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env }
);
const { ios, android } = JSON.parse(output)._internal.modResults;

test('iOS asks for the calendar only, and has no push entitlement', () => {
    const prompts = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));
    expect(prompts.sort()).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS uses the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
        { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
    ]);
});

test('Android asks only for what the app uses, and has backup off', () => {
    const { 'uses-permission': permissions, application } = android.manifest.manifest;
    const kept = permissions
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').pop());
    expect(kept.sort()).toEqual([
        'BILLING',
        'INTERNET',
        'READ_CALENDAR',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_CALENDAR',
    ]);
    expect(application[0].$['android:allowBackup']).toBe('false');
});
