import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { themes } from '../../constants/themes';
import { FormattersContext } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ThemeContext } from '../../hooks/useTheme';
import { createI18n } from '../../localization/createI18n';
import { createFormatters } from '../../localization/formatters';
import { resolveLanguageTag } from '../../localization/languages';

/** Derives the theme and the language during render, so that no frame shows the previous ones. */
export function SettingsProvider({ children }) {
  const { system } = useServices();
  const { activeLanguage, theme: themeSetting } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const languageTag = resolveLanguageTag(activeLanguage, useLocales());
  const i18n = useMemo(() => createI18n(activeLanguage), [activeLanguage]);
  const formatters = useMemo(() => createFormatters(languageTag, i18n.t), [languageTag, i18n]);
  const theme = themes[activeScheme];

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  useEffect(() => {
    system.applyTheme(themeSetting);
  }, [system, themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={activeScheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
