const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const { buildLogoSvg } = require('../src/constants/logo');
const { THEMES } = require('../src/constants/theme');
const { FONT_PATHS, WIDGET_STRINGS } = require('./widgetResources');

const OUTPUT_DIRECTORY = 'targets/widget/generated';
const ASSET_INFO = { author: 'xcode', version: 1 };

/** The token of each colour set. The first two also colour the system's configuration sheet. */
const COLOR_TOKENS = {
    $accent: 'accentText',
    $widgetBackground: 'surface',
    inset: 'inset',
    text: 'text',
    textSecondary: 'textSecondary',
    income: 'income',
    negative: 'negative',
};

/** Lists the variants of an asset, where `buildVariant(scheme)` gives the content of each. */
function listVariants(buildVariant) {
    const appearances = [{ appearance: 'luminosity', value: 'dark' }];
    return [
        { idiom: 'universal', ...buildVariant('light') },
        { idiom: 'universal', appearances, ...buildVariant('dark') },
    ];
}

/** The `colors` option of apple-targets would read these sRGB values as Display P3. */
function buildColorSet(token) {
    const colors = listVariants((scheme) => {
        const bytes = THEMES[scheme].colors[token].match(/\w\w/g);
        const [red, green, blue] = bytes.map((byte) => `0x${byte}`);
        return {
            color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
        };
    });
    return { colors, info: ASSET_INFO };
}

function buildStringCatalog() {
    const strings = Object.entries(WIDGET_STRINGS).map(([key, value]) => [
        `widget.${key}`,
        {
            extractionState: 'manual',
            localizations: { en: { stringUnit: { state: 'translated', value } } },
        },
    ]);
    return { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
}

/** Writes the extension's strings, colours, logo and fonts from the app's own. */
function writeResources(outputDirectory) {
    function writeFile(relativePath, content) {
        const filePath = path.join(outputDirectory, relativePath);
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        fs.writeFileSync(filePath, content);
    }
    const writeJson = (relativePath, value) => writeFile(relativePath, JSON.stringify(value));

    fs.rmSync(outputDirectory, { recursive: true, force: true });
    writeJson('Localizable.xcstrings', buildStringCatalog());
    writeJson('Assets.xcassets/Contents.json', { info: ASSET_INFO });
    for (const [name, token] of Object.entries(COLOR_TOKENS)) {
        writeJson(`Assets.xcassets/${name}.colorset/Contents.json`, buildColorSet(token));
    }
    for (const { scheme, colors } of Object.values(THEMES)) {
        writeFile(`Assets.xcassets/logo.imageset/${scheme}.svg`, buildLogoSvg(colors));
    }
    writeJson('Assets.xcassets/logo.imageset/Contents.json', {
        images: listVariants((scheme) => ({ filename: `${scheme}.svg` })),
        info: ASSET_INFO,
    });
    for (const fontPath of FONT_PATHS) {
        writeFile(path.basename(fontPath), fs.readFileSync(fontPath));
    }
}

/**
 * Adds the widget extension in targets/widget. Its App Group follows the bundle identifier, and
 * the environment variable APPLE_TEAM_ID sets the team that signs both targets.
 */
function withIosWidget(config) {
    config.ios.appleTeamId ??= process.env.APPLE_TEAM_ID;
    config.ios.entitlements = {
        ...config.ios.entitlements,
        'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
    };
    const configWithResources = withDangerousMod(config, [
        'ios',
        (modConfig) => {
            writeResources(path.join(modConfig.modRequest.projectRoot, OUTPUT_DIRECTORY));
            return modConfig;
        },
    ]);
    return withPlugins(configWithResources, ['@bacons/apple-targets']);
}

module.exports = withIosWidget;
