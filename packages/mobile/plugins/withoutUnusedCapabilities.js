const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what two libraries declare on iOS and the app does not use: the push entitlement of
 * expo-notifications, and the background fetch mode of expo-task-manager. Mods run in reverse
 * order, so this plugin has to be listed before theirs.
 */
function withoutUnusedCapabilities(config) {
    const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
    return withInfoPlist(configWithoutPush, (modConfig) => {
        const { modResults: infoPlist } = modConfig;
        infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter(
            (mode) => mode !== 'fetch',
        );
        return modConfig;
    });
}

module.exports = withoutUnusedCapabilities;
