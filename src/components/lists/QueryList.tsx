import { useScrollToTop } from '@react-navigation/native';
import React, { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { sizes, spacing } from '../../themes';
import ThemedRefreshControl from '../layout/ThemedRefreshControl';
import OfflineBanner from '../states/OfflineBanner';
import QueryView from '../states/QueryView';
import NextPageFooter, { type Paging } from './NextPageFooter';

type QueryViewProps = React.ComponentProps<typeof QueryView>;

interface QueryListProps<Item>
  extends
    Pick<FlatListProps<Item>, 'renderItem'>,
    Pick<QueryViewProps, 'query' | 'skeleton' | 'empty'> {
  items: Item[];
  /** Scrolls above the items; hidden while there are none. */
  header?: React.ReactNode;
  /** An infinite query's result, which makes the list endless. */
  paging?: Paging;
  /** What needs a connection on this screen; see OfflineBanner. */
  offlineMessage?: string;
}

function ItemGap(): React.JSX.Element {
  return <View style={styles.gap} />;
}

/** A virtualized list with a query's states, for a ScreenLayout that is not scrollable. */
function QueryList<Item extends { id: string }>({
  query,
  items,
  header,
  renderItem,
  paging,
  offlineMessage,
  skeleton,
  empty,
}: QueryListProps<Item>): React.JSX.Element {
  const listRef = useRef<FlatList<Item>>(null);
  const pullToRefresh = usePullToRefresh();
  const hasItems = items.length > 0;
  useScrollToTop(listRef);

  // FlatList reports the end once, possibly during a refresh, so the request waits here.
  const [isEndReached, setEndReached] = useState(false);
  useEffect(() => {
    if (isEndReached && paging && !paging.isFetching && !paging.isError) {
      setEndReached(false);
      if (paging.hasNextPage) {
        paging.fetchNextPage();
      }
    }
  }, [isEndReached, paging]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ItemSeparatorComponent={ItemGap}
      onEndReached={() => setEndReached(hasItems)}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
      ListHeaderComponentStyle={hasItems ? undefined : styles.fill}
      ListHeaderComponent={
        <View style={styles.fill}>
          {query.currentData !== undefined && (
            <OfflineBanner message={offlineMessage} style={styles.banner} />
          )}
          <QueryView
            query={query}
            skeleton={skeleton}
            isEmpty={() => !hasItems}
            empty={empty}
            bannerStyle={styles.banner}
            hideRefreshError={paging?.isFetchNextPageError}
          >
            {() => header}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        hasItems && paging?.hasNextPage ? (
          <NextPageFooter paging={paging} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.actionDiscClearance,
  },
  banner: { marginBottom: spacing.md },
  gap: { height: spacing.md },
  fill: { flexGrow: 1 },
});

export default QueryList;
