import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useIsOffline, useIsSignedIn } from '../../hooks';
import { usePlatform } from '../../platform';
import { notificationPermissionRead, useStoreDispatch } from '../../redux';
import { startLiveUpdates } from '../../services/live/live-updates';
import { updateDeviceState } from '../../services/notifications/device-store';
import { useNotificationsSetting } from './use-notifications-setting';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Keeps the device registered, and connected while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const platform = usePlatform();
  const dispatch = useStoreDispatch();
  const { language } = useTranslation().i18n;
  const isMember = useIsSignedIn();
  const isOffline = useIsOffline();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    isInForeground,
  );
  const { isEnabled: enabled } = useNotificationsSetting();

  // The user can change the permission in the system's settings, outside the app.
  useEffect(() => {
    void platform.push
      .hasPermission()
      .then(isGranted => dispatch(notificationPermissionRead(isGranted)));
  }, [dispatch, platform, isForeground]);

  useEffect(() => {
    if (enabled === undefined) {
      return undefined;
    }
    updateDeviceState(platform, { enabled, language });
    return isForeground && !isOffline
      ? dispatch(startLiveUpdates({ isMember, enabled, language }))
      : undefined;
  }, [
    dispatch,
    platform,
    isMember,
    enabled,
    language,
    isForeground,
    isOffline,
  ]);
}
