const { withPlugins } = require('expo/config-plugins');

const providers = require('../src/widget/android/providers.json');
const { FONT_PATHS, WIDGET_STRINGS } = require('./widgetResources');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** Declares the Android widget providers, with the app's texts and fonts. */
function withAndroidWidget(config) {
    const widgets = providers.map((provider) => ({
        label: WIDGET_STRINGS.name,
        description: WIDGET_STRINGS.description,
        minHeight: '110dp',
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: UPDATE_PERIOD_MS,
        widgetFeatures: 'reconfigurable',
        ...provider,
    }));
    return withPlugins(config, [['react-native-android-widget', { fonts: FONT_PATHS, widgets }]]);
}

module.exports = withAndroidWidget;
