const appConfig = require('@tenlo/app/app.config.js');
const withoutDevClient = require('@tenlo/app/plugins/withoutDevClient.js');

/** The app's configuration, with its own identifiers, the dev client and the browser preview. */
module.exports = {
  ...appConfig,
  name: 'Tenlo Dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: {
    ...appConfig.ios,
    bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...appConfig.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
  plugins: appConfig.plugins.filter((plugin) => plugin !== withoutDevClient),
  web: { output: 'single', favicon: '../app/assets/splash.png' },
};
