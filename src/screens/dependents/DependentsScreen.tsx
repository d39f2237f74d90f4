import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import { usePullToRefresh } from '../../hooks';
import { useListDependentsQuery } from '../../services/api';
import AddDependentButton from './AddDependentButton';
import DependentCard from './DependentCard';

function DependentsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const query = useListDependentsQuery();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('dependents.title')} />}
      footer={<AddDependentButton />}
      {...pullToRefresh}
    >
      {query.currentData && <OfflineBanner message={t('dependents.offline')} />}
      <QueryView
        query={query}
        skeleton={<SkeletonList count={3} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateView
            illustration="dependents"
            title={t('dependents.emptyTitle')}
            message={t('dependents.emptyMessage')}
          />
        }
      >
        {({ items }) =>
          items.map(item => <DependentCard key={item.id} dependent={item} />)
        }
      </QueryView>
    </ScreenLayout>
  );
}

export default DependentsScreen;
