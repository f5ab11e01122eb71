const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const { buildLogoSvg } = require('../src/constants/logo');
const { THEMES } = require('../src/constants/theme');
const { FONT_PATHS, WIDGET_STRINGS } = require('./widgetResources');

const OUTPUT_DIRECTORY = 'targets/widget/generated';
const ASSET_INFO = { author: 'xcode', version: 1 };

/** The target's build settings name the first two, for the system's configuration sheet. */
const COLOR_SETS = {
    $accent: THEMES.dark.colors.accent,
    $widgetBackground: THEMES.dark.colors.background,
    text: THEMES.dark.colors.text,
    textSecondary: THEMES.dark.colors.textSecondary,
    income: THEMES.dark.colors.income,
    negative: THEMES.dark.colors.negative,
};

/** The `colors` option of apple-targets would read these sRGB values as Display P3. */
function buildColorSet(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => `0x${byte}`);
    const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
    return { colors: [{ color, idiom: 'universal' }], info: ASSET_INFO };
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
    for (const [name, color] of Object.entries(COLOR_SETS)) {
        writeJson(`Assets.xcassets/${name}.colorset/Contents.json`, buildColorSet(color));
    }
    writeFile('Assets.xcassets/logo.imageset/logo.svg', buildLogoSvg(THEMES.dark.colors));
    writeJson('Assets.xcassets/logo.imageset/Contents.json', {
        images: [{ filename: 'logo.svg', idiom: 'universal' }],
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
