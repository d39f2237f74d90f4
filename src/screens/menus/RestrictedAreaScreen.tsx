import UserRound from 'lucide-react-native/icons/user-round';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, ScreenLayout, TopBar } from '../../components';
import { useStackNavigation } from '../../hooks';
import DependentsMenuRow from '../dependents/DependentsMenuRow';
import MemberHeading from './MemberHeading';
import MemberTaskRows from './MemberTaskRows';
import SignOutRow from './SignOutRow';

function RestrictedAreaScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenLayout header={<TopBar title={t('menus.restrictedArea')} />}>
      <MemberHeading />
      <View>
        <MemberTaskRows />
        <MenuRow
          icon={UserRound}
          title={t('profile.title')}
          onPress={() => navigation.navigate('MyData')}
        />
        <DependentsMenuRow />
        <SignOutRow />
      </View>
    </ScreenLayout>
  );
}

export default RestrictedAreaScreen;
