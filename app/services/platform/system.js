import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const system = {
  openBrowser: (url) => openBrowserAsync(url),
  openAppSettings: () => Linking.openSettings(),

  /** iOS lets an app open only its own settings page. */
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
