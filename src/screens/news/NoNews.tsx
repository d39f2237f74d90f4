import React from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components';

function NoNews(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <StateView
      illustration="news"
      title={t('news.emptyTitle')}
      message={t('news.emptyMessage')}
    />
  );
}

export default NoNews;
