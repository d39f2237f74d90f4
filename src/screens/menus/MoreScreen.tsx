import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, ScreenLayout, TabTitle } from '../../components';
import { useStackNavigation } from '../../hooks';
import BecomeMemberMenuRow from '../application/BecomeMemberMenuRow';
import RestrictedAreaEntry from './RestrictedAreaEntry';

function MoreScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenLayout insideTabs header={<TabTitle title={t('tabs.More')} />}>
      <RestrictedAreaEntry />
      <View>
        <MenuRow
          icon={Rotate3d}
          title={t('tour.title')}
          subtitle={t('tour.menuSubtitle')}
          onPress={() => navigation.navigate('TourList')}
        />
        <MenuRow
          icon={MapPin}
          title={t('locations.title')}
          subtitle={t('locations.menuSubtitle')}
          onPress={() => navigation.navigate('Locations')}
        />
        <MenuRow
          icon={Info}
          title={t('about.title')}
          subtitle={t('about.menuSubtitle')}
          onPress={() => navigation.navigate('About')}
        />
        <BecomeMemberMenuRow />
        <MenuRow
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('settings.menuSubtitle')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </ScreenLayout>
  );
}

export default MoreScreen;
