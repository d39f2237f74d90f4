import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useIsSignedIn, useMemberCard, useStackNavigation } from '../../hooks';

/** Shown to those who can apply: visitors and cancelled members. */
function BecomeMemberMenuRow(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const isCancelled = useMemberCard()?.member.status === 'cancelled';

  return !isSignedIn || isCancelled ? (
    <MenuRow
      icon={UserRoundPlus}
      tone="success"
      title={t('application.title')}
      subtitle={t('application.menuSubtitle')}
      onPress={() => navigation.navigate('BecomeMember')}
    />
  ) : null;
}

export default BecomeMemberMenuRow;
