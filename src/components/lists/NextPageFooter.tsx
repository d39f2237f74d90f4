import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../themes';
import Banner from '../feedback/Banner';

export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

function NextPageFooter({ paging }: { paging: Paging }): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.footer}>
      {paging.isError ? (
        <Banner
          tone="warning"
          message={t('lists.nextPageFailed')}
          action={{ label: t('common.retry'), onPress: paging.fetchNextPage }}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.success}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.lg },
});

export default NextPageFooter;
