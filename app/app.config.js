const { palettes } = require('@tenlo/domain/palettes');
const en = require('./localization/native/en.json');
const withoutDevClient = require('./plugins/withoutDevClient');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.tenlo.app';

// Invitation links and passkeys belong to the API's host, which serves the association files.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const hosts = apiUrl ? [new URL(apiUrl).hostname] : [];

const createSplashScreen = ({ page }) => ({
  image: require.resolve('./assets/splash.png'),
  backgroundColor: page,
});

module.exports = {
  name: 'Tenlo',
  slug: 'tenlo',
  scheme: 'tenlo',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.primary,
  icon: require.resolve('./assets/icon.png'),
  locales: { en, es: require('./localization/native/es.json') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: hosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: palettes.light.primary,
    },
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
    })),
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    withoutDevClient,
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        ...createSplashScreen(palettes.light),
        imageWidth: 104,
        dark: createSplashScreen(palettes.dark),
      },
    ],
  ],
};
