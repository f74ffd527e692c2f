import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function Spinner({ color = 'brand', ...props }) {
  const { t } = useTranslation();
  const { foregrounds } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={foregrounds[color]} {...props} />
  );
}
