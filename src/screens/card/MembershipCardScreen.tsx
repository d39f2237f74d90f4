import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  LoadingRegion,
  QueryView,
  ScreenLayout,
  Skeleton,
  TopBar,
} from '../../components';
import { useIsOffline, usePullToRefresh } from '../../hooks';
import { cardApi } from '../../services/card/card-api';
import { radius } from '../../themes';
import FullCard from './FullCard';

function MembershipCardScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const query = cardApi.useGetCardQuery();
  const pullToRefresh = usePullToRefresh(query);
  const isSavedCopy = useIsOffline() || query.isError;

  return (
    <ScreenLayout
      header={<TopBar title={t('card.title')} />}
      {...pullToRefresh}
    >
      <QueryView
        query={query}
        skeleton={
          <LoadingRegion>
            <Skeleton height={580} borderRadius={radius.sheet} />
          </LoadingRegion>
        }
        offlineTitle={t('card.notSaved')}
        hideRefreshError
      >
        {card => (
          <FullCard
            card={card}
            savedAt={isSavedCopy ? query.fulfilledTimeStamp : undefined}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

export default MembershipCardScreen;
