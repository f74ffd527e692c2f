import * as Linking from 'expo-linking';
import { Appearance, Platform } from 'react-native';
import { system } from '../../services/platform/system';

jest.mock('expo-linking');

test('opens the nearest page to the location switch that the platform allows', () => {
  system.openLocationSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s as the native colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
