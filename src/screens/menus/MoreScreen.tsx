import MapPin from 'lucide-react-native/icons/map-pin';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, ScreenLayout, TabTitle } from '../../components';
import { useStackNavigation } from '../../hooks';
import RestrictedAreaEntry from './RestrictedAreaEntry';

function MoreScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenLayout insideTabs header={<TabTitle title={t('tabs.More')} />}>
      <RestrictedAreaEntry />
      <MenuRow
        icon={MapPin}
        title={t('locations.title')}
        subtitle={t('locations.menuSubtitle')}
        onPress={() => navigation.navigate('Locations')}
      />
    </ScreenLayout>
  );
}

export default MoreScreen;
