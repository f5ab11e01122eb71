const { existsSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { APP_PORT, SERVER_PORT } = require('./e2e/support/ports');

/** Returns CHROMIUM_PATH, or the first Chromium or Chrome on PATH. */
function findChromium() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
    return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: {
        actionTimeout: 20_000,
        baseURL: `http://localhost:${APP_PORT}`,
        launchOptions: { executablePath: findChromium() },
        locale: 'en-US',
        screenshot: 'only-on-failure',
        viewport: { width: 390, height: 844 },
    },
    webServer: [
        {
            command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
            cwd: 'dev',
            env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
            port: APP_PORT,
            reuseExistingServer: !process.env.CI,
            timeout: 600_000,
        },
        {
            command: `packages/backend/.venv/bin/python dev/server.py --temporary --port ${SERVER_PORT}`,
            gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
            port: SERVER_PORT,
            reuseExistingServer: !process.env.CI,
            stderr: 'ignore',
        },
    ],
});
