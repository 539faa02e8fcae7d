const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
    .find(existsSync);

/** With neither CHROMIUM_PATH nor a browser on PATH, Playwright uses its own download. */
exports.launchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? onPath,
    args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
    ],
};
