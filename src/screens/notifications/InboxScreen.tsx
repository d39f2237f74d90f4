import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  PillButton,
  QueryView,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import { usePullToRefresh } from '../../hooks';
import InboxRow from './InboxRow';
import { useInbox } from './use-inbox';
import { useMarkRead } from './use-mark-read';

function InboxScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { query, items, unreadItems } = useInbox();
  const newIds = useMarkRead(unreadItems);
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('notifications.title')} />}
      {...pullToRefresh}
    >
      <OfflineBanner />
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" />}
        isEmpty={() => items.length === 0}
        empty={
          <StateView
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      >
        {() =>
          items.map(item => (
            <InboxRow
              key={item.id}
              item={item}
              isNew={newIds.includes(item.id)}
            />
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <PillButton
          variant="outline"
          label={t('notifications.showOlder')}
          pending={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </ScreenLayout>
  );
}

export default InboxScreen;
