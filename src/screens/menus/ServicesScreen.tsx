import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenLayout, SectionHeading, TabTitle } from '../../components';
import SlipCheckMenuRow from '../fees/SlipCheckMenuRow';
import MemberTaskRows from './MemberTaskRows';
import OnlineServices from './OnlineServices';

function ServicesScreen(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenLayout insideTabs header={<TabTitle title={t('tabs.Services')} />}>
      <View>
        <SectionHeading title={t('menus.forMembers')} />
        <MemberTaskRows />
        <SlipCheckMenuRow />
      </View>
      <OnlineServices />
    </ScreenLayout>
  );
}

export default ServicesScreen;
