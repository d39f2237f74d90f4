import Bell from 'lucide-react-native/icons/bell';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useStackNavigation } from '../../hooks';
import { useInbox } from './use-inbox';

function InboxBell(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useInbox().unreadItems.length;

  return (
    <IconButton
      icon={Bell}
      fill="surface"
      label={
        count > 0
          ? t('notifications.bellUnread', { count })
          : t('notifications.title')
      }
      showDot={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

export default InboxBell;
