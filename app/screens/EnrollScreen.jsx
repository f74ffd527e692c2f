import { useTranslation } from 'react-i18next';
import { PageHeader, Screen } from '../components/common';

export function EnrollScreen() {
  const { t } = useTranslation();
  return <Screen header={<PageHeader title={t('common.tabs.Enroll')} />} />;
}
