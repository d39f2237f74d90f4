import FileText from 'lucide-react-native/icons/file-text';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useIsSignedIn, useStackNavigation, useUnionDay } from '../../hooks';
import { useListDeclarationsQuery } from '../../services/api';
import { isRecentlyReady } from '../../services/declarations/declaration-status';

function DeclarationsMenuRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useUnionDay();
  const { currentData } = useListDeclarationsQuery(undefined, {
    skip: !useIsSignedIn(),
  });
  const items = currentData?.items ?? [];
  const count = items.filter(item => isRecentlyReady(item, today)).length;
  const label = t('declarations.readyCount', { count });

  return (
    <MenuRow
      icon={FileText}
      title={t('declarations.title')}
      badge={count > 0 ? { label, tone: 'success' } : undefined}
      onPress={() => navigation.navigate('Declarations')}
    />
  );
}

export default DeclarationsMenuRow;
