const createProductionConfig = require('../app.config');

/** @param {import('expo/config').ConfigContext} context */
module.exports = (context) => {
  const config = createProductionConfig(context);
  return {
    ...config,
    name: 'Nuthatch Dev',
    scheme: 'nuthatch-dev',
    platforms: [...config.platforms, 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: {
      ...config.android,
      package: `${config.android.package}.dev`,
      // A development build downloads its bundle from Metro.
      blockedPermissions: config.android.blockedPermissions.filter(
        (permission) => permission !== 'android.permission.INTERNET',
      ),
    },
    web: {
      name: config.name,
      output: 'single',
      favicon: require.resolve('../assets/icons/favicon.png'),
    },
  };
};
