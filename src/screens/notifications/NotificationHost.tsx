import BellRing from 'lucide-react-native/icons/bell-ring';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components';
import { useIsSignedIn } from '../../hooks';
import { usePlatform } from '../../platform';
import { selectSettings, useStoreSelector } from '../../redux';
import { openNotificationTarget } from './open-notification-target';
import { useAppointmentReminders } from './use-appointment-reminders';
import { useLiveUpdates } from './use-live-updates';
import { useNotificationsSetting } from './use-notifications-setting';

/**
 * Runs live updates, reminders and tap routing, and explains the permission after the
 * first sign-in. Mount it once, when the navigator is ready.
 */
function NotificationHost(): React.JSX.Element {
  const { t } = useTranslation();
  const { push } = usePlatform();
  const isSignedIn = useIsSignedIn();
  const { notificationPromptSeen } = useStoreSelector(selectSettings);
  const { isEnabled, enableNotifications, disableNotifications } =
    useNotificationsSetting();
  useLiveUpdates();
  useAppointmentReminders();

  useEffect(
    () =>
      push.subscribeToTaps(({ kind, targetId }) =>
        openNotificationTarget(kind, targetId),
      ),
    [push],
  );

  return (
    <ConfirmDialog
      visible={isSignedIn && isEnabled === false && !notificationPromptSeen}
      icon={BellRing}
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
      confirmLabel={t('notifications.prompt.confirm')}
      cancelLabel={t('notifications.prompt.cancel')}
      onConfirm={enableNotifications}
      onCancel={disableNotifications}
    />
  );
}

export default NotificationHost;
