import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from '../constants/themes';
import { mapValues } from '../utils/mapValues';

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the active theme's style sheet. `getStyles` runs once per theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = mapValues(themes, (theme) => StyleSheet.create(getStyles(theme)));
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

/** The background and border colour of each tone, keyed by its name. */
export const useToneStyles = createThemedStyles(({ colors }) =>
  mapValues(colors.tones, ({ fill, border }) => ({ backgroundColor: fill, borderColor: border })),
);
