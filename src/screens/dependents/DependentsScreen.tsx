import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
  WriteButton,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import { useListDependentsQuery } from '../../services/api';
import DependentCard from './DependentCard';

function DependentsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListDependentsQuery();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('dependents.title')} />}
      footer={
        <WriteButton
          icon={UserRoundPlus}
          label={t('dependents.add')}
          onPress={() => navigation.navigate('DependentForm', {})}
        />
      }
      {...pullToRefresh}
    >
      <OfflineBanner message={t('dependents.offline')} />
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
