import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks';

function SlipCheckMenuRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <MenuRow
      icon={ShieldCheck}
      title={t('slipCheck.title')}
      subtitle={t('slipCheck.invitation')}
      onPress={() => navigation.navigate('SlipCheck')}
    />
  );
}

export default SlipCheckMenuRow;
