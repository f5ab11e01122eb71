const path = require('node:path');

const { projects, testTimeout } = require('../packages/mobile/jest.config');

const APP_DIRECTORY = path.resolve(__dirname, '../packages/mobile');
const TEST_DIRECTORY = path.join(__dirname, 'tests');
const TEST_PATTERNS = { ios: '**/*.test.js', android: '{screens,reviewScreen}.test.js' };

/** The app's test projects, on the tests that need the fake sync server or the real one. */
module.exports = {
    projects: projects.map((project) => ({
        ...project,
        rootDir: APP_DIRECTORY,
        roots: [APP_DIRECTORY, TEST_DIRECTORY],
        testMatch: [path.join(TEST_DIRECTORY, TEST_PATTERNS[project.displayName])],
        // Jest has no XMLHttpRequest, so requests to the real server go through axios' Node build.
        moduleNameMapper: { '^axios$': require.resolve('axios') },
    })),
    testTimeout,
};
