import LogOut from 'lucide-react-native/icons/log-out';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import { useStoreDispatch } from '../../redux';
import { signOut } from '../../services/auth/session';

function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    navigation.popTo('Tabs', { screen: 'Home' });
    void dispatch(signOut());
  }

  return (
    <>
      <MenuRow
        icon={LogOut}
        tone="danger"
        title={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="danger"
        icon={LogOut}
        title={t('auth.signOutTitle')}
        message={t('auth.signOutMessage')}
        confirmLabel={t('auth.signOutConfirm')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default SignOutRow;
