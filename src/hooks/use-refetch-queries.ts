import { useStoreDispatch } from '../redux/hooks';
import { baseApi } from '../services/api/base-api';

/** Returns a function that refetches every mounted query, and resolves when they have settled. */
export function useRefetchQueries(): () => Promise<unknown> {
  const dispatch = useStoreDispatch();
  return () => {
    dispatch(baseApi.internalActions.onFocus());
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}
