import { StoreInventory } from '../components/inventory/StoreInventory';
import { useSession } from '../hooks/useSession';

export function InventoryScreen() {
  const { store } = useSession();

  // Another store starts without the previous one's filter, search and scroll position.
  return <StoreInventory key={store.id} />;
}
