import { createContext, use, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { resolveLanguageTag } from '../localization/resolveLanguageTag';

const STORAGE_KEY = 'tenlo.preferences';
const DEFAULT_PREFERENCES = { language: 'system', theme: 'system' };

const PreferencesContext = createContext();

/** Language and theme belong to the browser, so they also apply before sign-in. */
export function PreferencesProvider({ i18n, children }) {
  const [preferences, setPreferences] = useState(readPreferences);
  const { language, theme } = preferences;

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
  }, [theme]);

  useLayoutEffect(() => {
    function applyLanguage() {
      const languageTag = resolveLanguageTag(language, navigator.languages);
      document.documentElement.lang = languageTag;
      i18n.changeLanguage(languageTag);
    }
    applyLanguage();
    window.addEventListener('languagechange', applyLanguage);
    return () => window.removeEventListener('languagechange', applyLanguage);
  }, [i18n, language]);

  function updatePreferences(changes) {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
  }

  return (
    <PreferencesContext value={{ language, theme, updatePreferences }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences() {
  return use(PreferencesContext);
}

function readPreferences() {
  try {
    return { ...DEFAULT_PREFERENCES, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
  } catch {
    // A browser that blocks site data throws on any access to localStorage.
    return DEFAULT_PREFERENCES;
  }
}
