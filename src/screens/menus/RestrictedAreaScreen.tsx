import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenLayout, TopBar } from '../../components';
import MemberHeading from './MemberHeading';
import MemberTaskRows from './MemberTaskRows';
import SignOutRow from './SignOutRow';

function RestrictedAreaScreen(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<TopBar title={t('menus.restrictedArea')} />}>
      <MemberHeading />
      <View>
        <MemberTaskRows />
        <SignOutRow />
      </View>
    </ScreenLayout>
  );
}

export default RestrictedAreaScreen;
