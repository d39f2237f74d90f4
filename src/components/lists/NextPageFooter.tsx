import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Banner from '../feedback/Banner';
import SkeletonList from '../feedback/SkeletonList';

export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

function NextPageFooter({ paging }: { paging: Paging }): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.footer}>
      {paging.isError ? (
        <Banner
          tone="warning"
          message={t('lists.nextPageFailed')}
          action={{ label: t('common.retry'), onPress: paging.fetchNextPage }}
        />
      ) : (
        <SkeletonList shape="media" count={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});

export default NextPageFooter;
