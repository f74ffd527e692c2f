import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** A themed `refreshControl` that spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android, ScrollView passes its `style` and itself as `children` through this element.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
