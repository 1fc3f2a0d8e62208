import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

/** Returns the props of a themed RefreshControl that spins only while its own `refetch` runs. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.textMuted,
    colors: [colors.accentText],
    progressBackgroundColor: colors.elevated,
  };
}
