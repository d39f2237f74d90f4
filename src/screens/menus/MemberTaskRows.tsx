import IdCard from 'lucide-react-native/icons/id-card';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import AppointmentsMenuRow from '../appointments/AppointmentsMenuRow';
import DeclarationsMenuRow from '../declarations/DeclarationsMenuRow';
import FeesMenuRows from '../fees/FeesMenuRows';

/** The rows that the Restricted Area and Services share. Visitors see them in Services. */
function MemberTaskRows(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <MenuRow
        icon={IdCard}
        title={t('card.shortcut')}
        onPress={() => navigation.navigate('MembershipCard')}
      />
      <AppointmentsMenuRow />
      <DeclarationsMenuRow />
      <FeesMenuRows />
    </>
  );
}

export default MemberTaskRows;
