import React from 'react';
import { useTranslation } from 'react-i18next';

import { StateView, UnionContactButtons } from '../../components';

function NoSlotsView(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <StateView
      illustration="appointments"
      title={t('booking.noSlots')}
      message={t('booking.noSlotsMessage')}
    >
      <UnionContactButtons />
    </StateView>
  );
}

export default NoSlotsView;
