const { withEntitlementsPlist } = require('expo/config-plugins');

const createProductionConfig = require('../app.config');

/** Removes the push and time-sensitive entitlements, which a free Apple account cannot sign. */
const withoutEntitlements = (config) =>
  withEntitlementsPlist(config, (modConfig) => ({ ...modConfig, modResults: {} }));

/** @param {import('expo/config').ConfigContext} context */
module.exports = (context) => {
  const config = createProductionConfig(context, { hasShareExtension: false });
  return {
    ...config,
    name: 'Nuthatch Dev',
    scheme: 'nuthatch-dev',
    platforms: [...config.platforms, 'web'],
    ios: {
      ...config.ios,
      bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
      entitlements: {},
    },
    android: {
      ...config.android,
      package: `${config.android.package}.dev`,
      // A development build downloads its bundle from Metro.
      blockedPermissions: config.android.blockedPermissions.filter(
        (permission) => permission !== 'android.permission.INTERNET',
      ),
    },
    // The first plugin's mod runs last.
    plugins: [withoutEntitlements, ...config.plugins],
    web: {
      name: config.name,
      output: 'single',
      favicon: require.resolve('../assets/icons/favicon.png'),
    },
  };
};
