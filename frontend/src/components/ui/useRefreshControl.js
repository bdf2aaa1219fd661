import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/tokens';

/** Returns a pull-to-refresh control that spins only for refreshes that the user started. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.primary]}
      tintColor={colors.primary}
      onRefresh={refreshContent}
    />
  );
}
