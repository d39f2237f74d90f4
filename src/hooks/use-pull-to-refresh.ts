import { useState } from 'react';

import { useStoreDispatch } from '../redux';
import { baseApi } from '../services/api/base-api';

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
  const dispatch = useStoreDispatch();
  const [refreshing, setRefreshing] = useState(false);

  function refetchMountedQueries(): Promise<unknown> {
    dispatch(baseApi.internalActions.onFocus());
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  }

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await (query ? query.refetch() : refetchMountedQueries());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
