import React from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components';

function NoResults({ onClear }: { onClear: () => void }): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <StateView
      illustration="noResults"
      title={t('lists.noResultsTitle')}
      message={t('lists.noResultsMessage')}
      action={{ label: t('lists.clearFilters'), onPress: onClear }}
    />
  );
}

export default NoResults;
