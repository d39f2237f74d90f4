import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform';
import { useStoreDispatch } from '../redux';
import { baseApi } from '../services/api/base-api';

/** Refetches the mounted queries when the connection or the app's foreground state returns. */
export function useRefetchTriggers(): void {
  const { network } = usePlatform();
  const dispatch = useStoreDispatch();

  useEffect(() => {
    const { onFocus, onFocusLost, onOnline, onOffline } =
      baseApi.internalActions;
    const unsubscribeFromNetwork = network.subscribe(isOnline =>
      dispatch(isOnline ? onOnline() : onOffline()),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch, network]);
}
