import type { TypedUseInfiniteQueryHookResult } from '@reduxjs/toolkit/query/react';

import { useIsSignedIn } from '../../hooks';
import { selectSettings, useStoreSelector } from '../../redux';
import type { InboxItem, InboxPage } from '../../services/api';
import type { sendApiQuery } from '../../services/api/base-query';
import { inboxApi } from '../../services/notifications/inbox-api';

interface Inbox {
  query: TypedUseInfiniteQueryHookResult<
    InboxPage,
    { isMember: boolean },
    string | null,
    typeof sendApiQuery
  >;
  items: InboxItem[];
  unreadItems: InboxItem[];
}

/** A member's notifications, or a visitor's notices, whose read state the device keeps. */
export function useInbox(): Inbox {
  const isMember = useIsSignedIn();
  const { noticesReadUntil } = useStoreSelector(selectSettings);
  const query = inboxApi.useListInboxPagesInfiniteQuery({ isMember });
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const unreadItems = items.filter(item =>
    isMember ? !item.isRead : Date.parse(item.createdAt) > noticesReadUntil,
  );

  return { query, items, unreadItems };
}
