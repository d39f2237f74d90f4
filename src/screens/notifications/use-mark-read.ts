import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOffline, useIsSignedIn } from '../../hooks';
import { settingsChanged, useStoreDispatch } from '../../redux';
import {
  useMarkNotificationsReadMutation,
  type InboxItem,
} from '../../services/api';

/** Marks `unreadItems` as read while the screen is in focus. Returns the ids to keep highlighted. */
export function useMarkRead(unreadItems: InboxItem[]): string[] {
  const dispatch = useStoreDispatch();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unreadIds = unreadItems.map(({ id }) => id);
  const [newestItem] = unreadItems;

  const markRead = useEffectEvent(() => {
    if (!newestItem) {
      return;
    }
    setMarkedIds([...markedIds, ...unreadIds]);
    if (!isSignedIn) {
      const noticesReadUntil = Date.parse(newestItem.createdAt);
      dispatch(settingsChanged({ noticesReadUntil }));
    } else if (!isOffline) {
      const inboxReadInput = { newestId: newestItem.id };
      void markNotificationsRead({ inboxReadInput });
    }
  });

  useEffect(() => {
    if (isFocused) {
      markRead();
    }
  }, [isFocused, isOffline, newestItem?.id]);

  return [...markedIds, ...unreadIds];
}
