import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { storeValidated } from '../redux/slices/session';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** The store used last, which the server lists first, or an only store. */
function getDefaultStore([firstStore, ...otherStores]) {
  return firstStore?.lastValidatedAt || otherStores.length === 0 ? firstStore : undefined;
}

export function useStoreSelection(onValidated) {
  const dispatch = useDispatch();
  const { haptics, location, storeService } = useServices();
  const [selectedId, setSelectedId] = useState();
  const [accuracyM, setAccuracyM] = useState(null);

  const storesQuery = useQuery({
    queryKey: ['stores'],
    queryFn: storeService.listStores,
    gcTime: 0,
  });
  const stores = storesQuery.data ?? [];
  const selectedStore =
    selectedId === undefined ? getDefaultStore(stores) : stores.find(({ id }) => id === selectedId);

  const validation = useSubmit({
    async mutationFn() {
      const fix = await location.readFix();
      setAccuracyM(fix.accuracyM);
      return storeService.createStoreSession(selectedStore.id, fix);
    },
    onError: () => haptics.playError(),
    onSuccess(storeSession) {
      haptics.playSuccess();
      dispatch(storeValidated(storeSession));
      onValidated?.();
    },
  });

  function selectStore(storeId) {
    setSelectedId(storeId);
    validation.reset();
  }

  return { storesQuery, stores, selectedStore, selectStore, validation, accuracyM };
}
