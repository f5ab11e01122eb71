const appConfig = require('@paytide/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
