import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useIsSignedIn, useStackNavigation } from '../../hooks';
import { useGetDeletionRequestQuery } from '../../services/api';

function PrivacyRows(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentData } = useGetDeletionRequestQuery(undefined, {
    skip: !useIsSignedIn(),
  });

  return (
    <>
      <MenuRow
        icon={Download}
        title={t('privacy.export.title')}
        onPress={() => navigation.navigate('DataExport')}
      />
      <MenuRow
        icon={UserRoundX}
        tone="danger"
        title={t('privacy.deletion.title')}
        badge={
          currentData?.requestedAt
            ? { label: t('privacy.deletion.pendingBadge'), tone: 'warning' }
            : undefined
        }
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    </>
  );
}

export default PrivacyRows;
