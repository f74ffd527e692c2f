import { useLocales } from 'expo-localization';
import { useDispatch, useSelector } from 'react-redux';
import { getActiveLanguage } from '../localization/languages';
import { languageSelected, selectSettings, themeSelected } from '../redux/slices/settings';

/** `language` and `theme` are the user's choices, which may be `system`. */
export function useSettings() {
  const dispatch = useDispatch();
  const { language, theme } = useSelector(selectSettings);
  const systemLocales = useLocales();

  return {
    language,
    theme,
    activeLanguage: getActiveLanguage(language, systemLocales),
    selectLanguage: (value) => dispatch(languageSelected(value)),
    selectTheme: (value) => dispatch(themeSelected(value)),
  };
}
