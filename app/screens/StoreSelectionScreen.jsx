import { useTranslation } from 'react-i18next';
import { AccountBar } from '../components/account/AccountBar';
import { ContinueOfflineButton } from '../components/account/ContinueOfflineButton';
import {
  Button,
  Introduction,
  Panel,
  PermissionSteps,
  Screen,
  Skeleton,
  SkeletonRow,
  TopBar,
} from '../components/common';
import { StoreList } from '../components/stores/StoreList';
import { StoresUnavailable } from '../components/stores/StoresUnavailable';
import { ValidationNotice } from '../components/stores/ValidationNotice';
import { useStoreSelection } from '../hooks/useStoreSelection';

const SETTINGS_REASONS = ['location_denied', 'location_disabled', 'location_approximate'];

/** With `onClose` the user is changing stores and can go back; without it the step is required. */
export function StoreSelectionScreen({ onClose }) {
  const { t } = useTranslation();
  const { storesQuery, stores, selectedStore, selectStore, validation, accuracyM } =
    useStoreSelection(onClose);
  const header = onClose ? <TopBar onBack={onClose} /> : <AccountBar />;
  const needsSettings = SETTINGS_REASONS.includes(validation.error?.reason);

  if (!storesQuery.isPending && stores.length === 0) {
    return <StoresUnavailable header={header} query={storesQuery} />;
  }

  const actionLabel =
    validation.error?.reason === 'location_timeout' ? t('common.retry') : t('stores.validate');
  const footer = (
    <>
      {!needsSettings && (
        <ValidationNotice
          error={validation.error}
          storeName={selectedStore?.name}
          accuracyM={accuracyM}
        />
      )}
      <Button
        icon="location-outline"
        label={validation.isPending ? t('stores.locating') : actionLabel}
        disabled={!selectedStore}
        loading={validation.isPending}
        onPress={validation.submit}
      />
      <ContinueOfflineButton error={validation.error} />
    </>
  );

  return (
    <Screen keepVisible="result" header={header} footer={footer}>
      <Introduction
        icon="storefront-outline"
        title={t('stores.title')}
        message={t('stores.message')}
      />
      {needsSettings && <PermissionSteps kind={validation.error.reason} />}
      {storesQuery.isPending && (
        <Skeleton>
          <Panel dividers="tile">
            <SkeletonRow />
            <SkeletonRow />
            <SkeletonRow />
          </Panel>
        </Skeleton>
      )}
      {!storesQuery.isPending && !needsSettings && (
        <StoreList
          stores={stores}
          selectedStore={selectedStore}
          disabled={validation.isPending}
          onSelect={selectStore}
        />
      )}
    </Screen>
  );
}
