import Plus from 'lucide-react-native/icons/plus';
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
import { useListDeclarationsQuery } from '../../services/api';
import DeclarationCard from './DeclarationCard';

function DeclarationsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListDeclarationsQuery();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('declarations.title')} />}
      footer={
        <WriteButton
          icon={Plus}
          label={t('declarations.newRequest')}
          onPress={() => navigation.navigate('NewDeclaration')}
        />
      }
      {...pullToRefresh}
    >
      <OfflineBanner message={t('declarations.offline')} />
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateView
            illustration="declarations"
            title={t('declarations.emptyTitle')}
            message={t('declarations.emptyMessage')}
          />
        }
      >
        {({ items }) =>
          items.map(item => (
            <DeclarationCard key={item.id} declaration={item} />
          ))
        }
      </QueryView>
    </ScreenLayout>
  );
}

export default DeclarationsScreen;
