/** Packages that ship ES modules or JSX, which Jest has to transform. */
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@exodus',
    '@bacons',
    '@noble',
    '@reduxjs',
    '@scure',
    '@shopify',
    'dom(elementtype|handler|utils|-serializer)',
    'entities',
    'htmlparser2',
    'immer',
    'react-redux',
    'standard-navigation',
    'uuid',
];

function createProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', '<rootDir>/testing/setup.js'],
        testMatch,
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    };
}

module.exports = {
    projects: [
        createProject('ios', ['<rootDir>/**/*.test.js', '!**/src/widget/android/**']),
        // Modules that render nothing behave the same on both platforms, so they run once.
        createProject('android', [
            '<rootDir>/App.test.js',
            '<rootDir>/src/{components,navigation,screens,widget}/**/*.test.js',
        ]),
    ],
    testTimeout: 60_000,
};
