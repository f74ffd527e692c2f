import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Platform } from 'react-native';

export const system = {
  openBrowser: (url) => openBrowserAsync(url),
  openAppSettings: () => Linking.openSettings(),

  /** Applies a theme setting to what the system draws: menus, prompts and the in-app browser. */
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  /** iOS lets an app open only its own settings page. */
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
