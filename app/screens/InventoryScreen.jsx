import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';
import { StoreInventory } from '../components/inventory/StoreInventory';
import { useSession } from '../hooks/useSession';

export function InventoryScreen() {
  const { t } = useTranslation();
  const { store } = useSession();
  const header = (
    <PageHeader
      caption={store.name}
      captionIcon="storefront-outline"
      title={t('inventory.title')}
    />
  );

  // Another store starts without the previous one's filter, search and scroll position.
  return <StoreInventory key={store.id} header={header} />;
}
