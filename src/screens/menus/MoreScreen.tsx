import React from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout, TabTitle } from '../../components';
import RestrictedAreaEntry from './RestrictedAreaEntry';

function MoreScreen(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenLayout insideTabs header={<TabTitle title={t('tabs.More')} />}>
      <RestrictedAreaEntry />
    </ScreenLayout>
  );
}

export default MoreScreen;
