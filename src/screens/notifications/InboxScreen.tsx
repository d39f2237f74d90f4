import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryList,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import InboxRow from './InboxRow';
import { useInbox } from './use-inbox';
import { useMarkRead } from './use-mark-read';

function InboxScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { query, items, unreadItems } = useInbox();
  const newIds = useMarkRead(unreadItems);

  return (
    <ScreenLayout
      scrollable={false}
      header={<TopBar title={t('notifications.title')} />}
    >
      <QueryList
        query={query}
        paging={query}
        items={items}
        renderItem={({ item }) => (
          <InboxRow item={item} isNew={newIds.includes(item.id)} />
        )}
        skeleton={<SkeletonList shape="card" />}
        empty={
          <StateView
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

export default InboxScreen;
