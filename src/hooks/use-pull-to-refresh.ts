import { useState } from 'react';

import { useRefetchQueries } from './use-refetch-queries';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/**
 * Props for ScreenLayout or ThemedRefreshControl. The gesture refetches
 * `query`, or every mounted query when the screen has several.
 */
export function usePullToRefresh(query?: {
  refetch: () => unknown;
}): PullToRefresh {
  const refetchQueries = useRefetchQueries();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await (query ? query.refetch() : refetchQueries());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
