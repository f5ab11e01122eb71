const { widget: WIDGET_STRINGS } = require('../src/locales/en/widget.json');

/** The font files that the widgets embed, as they cannot load the app's at run time. */
const FONT_PATHS = ['400Regular', '500Medium', '700Bold'].map((weight) =>
    require.resolve(`@expo-google-fonts/space-grotesk/${weight}/SpaceGrotesk_${weight}.ttf`),
);

module.exports = { FONT_PATHS, WIDGET_STRINGS };
