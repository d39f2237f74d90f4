import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, SwitchRow } from '../../components';
import { useExternalLinks } from '../../hooks';
import { useNotificationsSetting } from './use-notifications-setting';

/** The row in Settings. When the system refuses permission, it leads to the system's settings. */
function NotificationsSwitch(): React.JSX.Element {
  const { t } = useTranslation();
  const links = useExternalLinks();
  const { isEnabled, enableNotifications, disableNotifications } =
    useNotificationsSetting();
  const [isBlocked, setIsBlocked] = useState(false);

  async function changeSetting(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) {
      setIsBlocked(!(await enableNotifications()));
    } else {
      disableNotifications();
    }
  }

  function openSystemSettings(): void {
    setIsBlocked(false);
    void links.openSystemSettings();
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.title')}
        subtitle={t('notifications.settingHint')}
        value={Boolean(isEnabled)}
        onChange={changeSetting}
      />
      <ConfirmDialog
        visible={isBlocked}
        tone="warning"
        icon={BellOff}
        title={t('notifications.blocked.title')}
        message={t('notifications.blocked.message')}
        confirmLabel={t('notifications.blocked.confirm')}
        cancelLabel={t('notifications.prompt.cancel')}
        onConfirm={openSystemSettings}
        onCancel={() => setIsBlocked(false)}
      />
    </>
  );
}

export default NotificationsSwitch;
