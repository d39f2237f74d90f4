import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  ScreenLayout,
  StateView,
  TopBar,
  UnionContactButtons,
} from '../../components';

function InactiveMemberNotice(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<TopBar title={t('booking.title')} />}>
      <StateView
        illustration="restrictedArea"
        title={t('booking.inactiveTitle')}
        message={t('errors.member_not_active')}
      >
        <UnionContactButtons />
      </StateView>
    </ScreenLayout>
  );
}

export default InactiveMemberNotice;
