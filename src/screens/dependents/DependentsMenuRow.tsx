import UsersRound from 'lucide-react-native/icons/users-round';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import { useListDependentsQuery } from '../../services/api';
import { getFirstName } from '../../utils';

function DependentsMenuRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dependents = useListDependentsQuery().currentData?.items ?? [];
  const names = dependents.map(({ name }) => getFirstName(name));
  // Hermes has no Intl.ListFormat.
  const subtitle =
    names.length > 1
      ? t('dependents.nameList', {
          leading: names.slice(0, -1).join(', '),
          last: names.at(-1),
        })
      : names[0];

  return (
    <MenuRow
      icon={UsersRound}
      title={t('dependents.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Dependents')}
    />
  );
}

export default DependentsMenuRow;
