const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./tests/browser/support/chromium');
const { PREVIEW_URL } = require('./tests/browser/support/serve');

module.exports = defineConfig({
    testDir: 'tests/browser',
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        launchOptions,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        reducedMotion: 'reduce',
        actionTimeout: 15_000,
    },
    webServer: {
        command: 'node tests/browser/support/serve.js',
        url: PREVIEW_URL,
        reuseExistingServer: !process.env.CI,
    },
});
