import { useTranslation } from 'react-i18next';
import { PageHeader, Screen } from '../components/common';

export function InventoryScreen() {
  const { t } = useTranslation();
  return <Screen header={<PageHeader title={t('common.tabs.Inventory')} />} />;
}
