import { usePlatform } from '../../platform';
import {
  notificationPermissionRead,
  selectCanNotify,
  selectSettings,
  settingsChanged,
  useStoreDispatch,
  useStoreSelector,
} from '../../redux';

interface NotificationsSetting {
  /** Whether both the user and the system allow notifications; undefined until that is known. */
  isEnabled?: boolean;
  /** Asks the system for permission, and resolves to whether it is granted. */
  enableNotifications: () => Promise<boolean>;
  disableNotifications: () => void;
}

export function useNotificationsSetting(): NotificationsSetting {
  const { push } = usePlatform();
  const dispatch = useStoreDispatch();
  const canNotify = useStoreSelector(selectCanNotify);
  const { notificationsEnabled } = useStoreSelector(selectSettings);

  function saveChoice(isEnabled: boolean): void {
    dispatch(
      settingsChanged({
        notificationsEnabled: isEnabled,
        notificationPromptSeen: true,
      }),
    );
  }

  return {
    isEnabled: canNotify && notificationsEnabled,
    async enableNotifications() {
      saveChoice(true);
      const isGranted = await push.requestPermission();
      dispatch(notificationPermissionRead(isGranted));
      return isGranted;
    },
    disableNotifications: () => saveChoice(false),
  };
}
