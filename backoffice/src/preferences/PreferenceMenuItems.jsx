import { THEMES } from '@tenlo/domain/access';
import { LOCALES } from '@tenlo/domain/text';
import { useTranslation } from 'react-i18next';
import { MenuRadioGroup } from '../components/controls/Menu';
import { usePreferences } from './PreferencesProvider';

export function PreferenceMenuItems() {
  const { t } = useTranslation();
  const { language, theme, updatePreferences } = usePreferences();

  return (
    <>
      <MenuRadioGroup
        label={t('preferences.language')}
        options={['system', ...LOCALES].map((value) => ({
          value,
          label: t(`preferences.languages.${value}`),
        }))}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <MenuRadioGroup
        label={t('preferences.theme')}
        options={THEMES.map((value) => ({ value, label: t(`preferences.themes.${value}`) }))}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
    </>
  );
}
