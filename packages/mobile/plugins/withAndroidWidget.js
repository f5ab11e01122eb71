const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const providers = require('../src/widget/android/providers.json');
const { FONT_PATHS, WIDGET_STRINGS } = require('./widgetResources');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** Adds the dark variant of each preview, under the resource name that the library gives it. */
function copyDarkPreviews({ projectRoot, platformProjectRoot }) {
    const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-night');
    fs.mkdirSync(outputDirectory, { recursive: true });
    for (const { name, darkPreviewImage } of providers) {
        fs.copyFileSync(
            path.join(projectRoot, darkPreviewImage),
            path.join(outputDirectory, `${name.toLowerCase()}_preview.png`),
        );
    }
}

/** Declares the Android widget providers, with the app's texts and fonts. */
function withAndroidWidget(config) {
    const widgets = providers.map(({ darkPreviewImage, ...provider }) => ({
        label: WIDGET_STRINGS.name,
        description: WIDGET_STRINGS.description,
        minHeight: '110dp',
        // Android limits a widget's bitmaps to 1.5 screens, and there is one for each theme.
        maxResizeHeight: '300dp',
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: UPDATE_PERIOD_MS,
        widgetFeatures: 'reconfigurable',
        ...provider,
    }));
    const configWithPreviews = withDangerousMod(config, [
        'android',
        (modConfig) => {
            copyDarkPreviews(modConfig.modRequest);
            return modConfig;
        },
    ]);
    return withPlugins(configWithPreviews, [
        ['react-native-android-widget', { fonts: FONT_PATHS, widgets }],
    ]);
}

module.exports = withAndroidWidget;
