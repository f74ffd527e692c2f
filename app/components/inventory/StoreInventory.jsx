import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInventory } from '../../hooks/useInventory';
import { LoadErrorPanel, Screen, Skeleton } from '../common';
import { PullToRefresh } from '../device/PullToRefresh';
import { RowsSkeleton } from '../device/RowsSkeleton';
import { WaitingDraftsNotice } from '../drafts/WaitingDraftsNotice';
import { CacheNotice } from './CacheNotice';
import { DeviceList } from './DeviceList';
import { InventoryHeader } from './InventoryHeader';
import { NoDevicesView } from './NoDevicesView';
import { NoMatchView } from './NoMatchView';
import { StatusChips } from './StatusChips';

const SKELETON_ROW_COUNT = 8;

export function StoreInventory() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const [searchText, setSearchText] = useState('');
  const inventory = useInventory({ status, searchText });
  const { devices, hasData, hasMore, isLoading, error, refreshList } = inventory;

  const resultSummary = hasMore
    ? t('inventory.search.manyResults')
    : t('inventory.search.results', { count: devices.length });
  useAnnouncement(searchText && !isLoading && resultSummary);

  const isFiltered = status !== null || searchText !== '';
  // The response for an empty status can create a cache with no device and a total count above 0.
  const hasResult = hasData && (isFiltered || devices.length > 0 || !inventory.isPartial);
  const hasFailed = error !== null && !hasResult && !isLoading;
  if (devices.length === 0 && !isFiltered && (hasResult || hasFailed)) {
    return (
      <Screen
        header={<InventoryHeader />}
        refreshControl={<PullToRefresh onRefresh={refreshList} />}
      >
        {hasResult && <CacheNotice inventory={inventory} />}
        <WaitingDraftsNotice />
        <View style={styles.centered}>
          {hasResult ? <NoDevicesView /> : <LoadErrorPanel error={error} onRetry={refreshList} />}
        </View>
      </Screen>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <StatusChips
        statusCounts={inventory.statusCounts}
        totalCount={inventory.totalCount}
        selectedStatus={status}
        onSelect={setStatus}
      />
      <CacheNotice inventory={inventory} />
      {!searchText && <WaitingDraftsNotice />}
    </View>
  );

  function renderEmptyView() {
    if (isLoading) {
      return (
        <Skeleton>
          <RowsSkeleton rowCount={SKELETON_ROW_COUNT} />
        </Skeleton>
      );
    }
    if (hasFailed) return <LoadErrorPanel error={error} onRetry={refreshList} />;
    return (
      <NoMatchView
        status={status}
        searchText={searchText}
        isPartial={inventory.isPartial}
        onShowAll={() => setStatus(null)}
      />
    );
  }

  return (
    <Screen header={<InventoryHeader onSearch={setSearchText} />} scrollable={false}>
      <DeviceList
        inventory={inventory}
        searchText={searchText}
        header={listHeader}
        emptyView={renderEmptyView()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacingScale.md, paddingBottom: spacingScale.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
