import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../components';
import { useStackNavigation } from '../../hooks';

function AddDependentButton(
  props: Pick<React.ComponentProps<typeof WriteButton>, 'variant' | 'compact'>,
): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <WriteButton
      {...props}
      icon={UserRoundPlus}
      label={t('dependents.add')}
      onPress={() => navigation.navigate('DependentForm', {})}
    />
  );
}

export default AddDependentButton;
