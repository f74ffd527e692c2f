import { LOCALES } from '@tenlo/domain/text';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../localization/languages';
import { Panel, SegmentedControl } from '../common';

export function PreferencesPanel() {
  const { t } = useTranslation();
  const { language, theme, selectLanguage, selectTheme } = useSettings();

  const systemOption = { value: 'system', label: t('account.system') };
  const languageOptions = [
    systemOption,
    ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const themeOptions = [
    systemOption,
    { value: 'light', label: t('account.light'), icon: 'sunny-outline' },
    { value: 'dark', label: t('account.dark'), icon: 'moon-outline' },
  ];

  return (
    <Panel padded>
      <SegmentedControl
        label={t('account.language')}
        options={languageOptions}
        value={language}
        onChange={selectLanguage}
      />
      <SegmentedControl
        label={t('account.theme')}
        options={themeOptions}
        value={theme}
        onChange={selectTheme}
      />
    </Panel>
  );
}
