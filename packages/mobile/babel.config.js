module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        // Imports each Paper component from its own file, which leaves the others out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};
