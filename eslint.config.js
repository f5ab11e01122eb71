const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = 'packages/mobile/src';
const TEST_FILES = ['**/*.test.js', '**/testing/**'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** The directories that each layer must not import, so that imports point one way. */
const FORBIDDEN_LAYERS = {
    components: ['screens'],
    hooks: ['screens'],
    store: UI_LAYERS,
    services: [...UI_LAYERS, 'store'],
    records: [...UI_LAYERS, 'store', 'services', 'widget'],
    statements: [...UI_LAYERS, 'store', 'services', 'widget', 'records'],
    forecast: [...UI_LAYERS, 'store', 'services', 'widget', 'records', 'statements'],
    utils: [...UI_LAYERS, 'store', 'services', 'widget', 'records', 'statements', 'forecast'],
};

/** Node and Chromium have these, so only lint can tell that Hermes lacks or ignores them. */
const HERMES_RESTRICTIONS = [
    'MemberExpression[property.name=/^(formatToParts|formatRange|toSorted)$/]',
    'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|DisplayNames|ListFormat|Locale|Segmenter)$/]',
    'Property[key.name=/^(signDisplay|notation)$/]',
].map((selector) => ({ selector, message: 'Hermes does not support this on every platform.' }));

const CLOCK_RESTRICTIONS = [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Take `today` or `now` as a parameter.' }));

const COLOR_RESTRICTIONS = [
    'Literal[value=/^#[0-9a-f]{3,8}$|^(white|black)$|(rgb|hsl)a?\\(/i]',
    'TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]',
    'Property[key.name=/^(background|border.*|shadow)Color$/] > Literal.value[value!="transparent"]',
    'CallExpression:matches([callee.name="createThemedStyles"], [callee.object.name="StyleSheet"]) Property[key.name="color"] > Literal.value',
    'ImportSpecifier[imported.name="THEMES"]',
].map((selector) => ({ selector, message: 'Read colours through hooks/useTheme.' }));

const LIVE_REGION_RESTRICTION = {
    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
    message: 'iOS has no live regions. Announce the text through hooks/useAnnouncement.',
};

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.venv/',
        '**/.expo/',
        '**/*.d.ts',
        'packages/mobile/{ios,android}/',
        'playwright-report/',
        'test-results/',
    ]),
    expoConfig,
    {
        rules: {
            curly: 'error',
            // axios and fast-check document their default export, whose members are also named ones.
            'import/no-named-as-default-member': 'off',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    {
        files: [
            '*.js',
            'dev/start.js',
            '.ci/**',
            '**/*.config.js',
            '**/{bench,e2e,plugins,scripts}/**',
        ],
        languageOptions: { globals: globals.node },
    },
    {
        files: [`${SOURCE}/**`],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [
                        { target: SOURCE, from: ['dev', 'packages/mobile/testing'] },
                        ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
                            target: `${SOURCE}/${layer}`,
                            from: forbiddenLayers.map((name) => `${SOURCE}/${name}`),
                        })),
                    ],
                },
            ],
        },
    },
    {
        files: [`${SOURCE}/{${UI_LAYERS}}/**`],
        ignores: [...TEST_FILES, '**/useTheme.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                ...HERMES_RESTRICTIONS,
                ...COLOR_RESTRICTIONS,
                LIVE_REGION_RESTRICTION,
            ],
        },
    },
    {
        files: [`${SOURCE}/{forecast,records,statements,utils}/**`],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, ...CLOCK_RESTRICTIONS],
            'no-restricted-imports': [
                'error',
                { patterns: ['react*', '@react*', '@reduxjs/*', 'expo*', '@expo*'] },
            ],
        },
    },
]);
