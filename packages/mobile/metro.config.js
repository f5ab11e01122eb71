const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A named import is evaluated on first use, so start-up skips code that it does not call.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
