const path = require('node:path');

const { projects, testTimeout } = require('../packages/mobile/jest.config');

const APP_DIRECTORY = path.resolve(__dirname, '../packages/mobile');

/** The app's iOS test project, on the tests that need the fake sync server or the real one. */
module.exports = {
    ...projects.find(({ displayName }) => displayName === 'ios'),
    displayName: 'sync',
    rootDir: APP_DIRECTORY,
    roots: [APP_DIRECTORY, path.join(__dirname, 'tests')],
    testMatch: [path.join(__dirname, 'tests/**/*.test.js')],
    // Jest has no XMLHttpRequest, so requests to the real server go through axios' Node build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    testTimeout,
};
