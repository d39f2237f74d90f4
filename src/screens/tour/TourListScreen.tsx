import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArticleSkeleton,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  StateView,
  ThemedText,
  TopBar,
} from '../../components';
import { usePullToRefresh } from '../../hooks';
import { useListTourSpacesQuery } from '../../services/api';
import TourSpaceCard from './TourSpaceCard';

function TourListScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const query = useListTourSpacesQuery();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('tour.title')} />}
      {...pullToRefresh}
    >
      <QueryView
        query={query}
        skeleton={<ArticleSkeleton />}
        offlineTitle={t('tour.offline')}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateView
            illustration="tour"
            title={t('tour.emptyTitle')}
            message={t('tour.emptyMessage')}
          />
        }
      >
        {({ items }) => (
          <>
            <OfflineBanner message={t('tour.offline')} />
            <ThemedText color="textMuted">{t('tour.introduction')}</ThemedText>
            {items.map(space => (
              <TourSpaceCard key={space.id} space={space} />
            ))}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

export default TourListScreen;
