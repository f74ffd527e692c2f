import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Divider, ErrorNotice, Spinner } from '../common';
import { PullToRefresh } from '../device/PullToRefresh';
import { DeviceRow } from './DeviceRow';

// In screen heights. The default of 21 mounts more rows than a cheap phone handles well.
const WINDOW_SIZE = 7;

const getDeviceId = ({ id }) => id;

/**
 * The rows form one card. `header` scrolls with them, and `emptyView` replaces them. FlashList 2 is
 * not used: it throws when a row's onLayout fires after a search has shortened `data`.
 */
export function DeviceList({ inventory, searchText, header, emptyView }) {
  const { devices, hasMore, isLoading, pageError, loadMore, refreshList } = inventory;
  const styles = useStyles();
  const listRef = useRef(null);
  const navigation = useNavigation();
  const { dividerInset } = useRowLayout();
  const lastIndex = devices.length - 1;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const openDevice = useCallback(
    (deviceId) => {
      Keyboard.dismiss();
      navigation.navigate('DeviceDetail', { deviceId });
    },
    [navigation],
  );

  const renderItem = useCallback(
    ({ item, index }) => (
      <View style={[styles.cell, index === 0 && styles.first, index === lastIndex && styles.last]}>
        <DeviceRow device={item} onPress={openDevice} />
        {index < lastIndex && <Divider inset={dividerInset} />}
      </View>
    ),
    [styles, lastIndex, dividerInset, openDevice],
  );

  const expectsMoreRows = hasMore || (isLoading && devices.length > 0);
  const footer = (
    <View style={styles.footer}>
      {pageError ? <ErrorNotice error={pageError} onRetry={loadMore} /> : <Spinner />}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      testID="device-list"
      data={devices}
      keyExtractor={getDeviceId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={expectsMoreRows ? footer : null}
      // FlatList also reports the end of an empty list, before the first page has arrived.
      onEndReached={devices.length > 0 ? loadMore : null}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={refreshList} />}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacingScale.lg, paddingTop: spacingScale.xs },
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { paddingTop: spacingScale.lg },
}));
