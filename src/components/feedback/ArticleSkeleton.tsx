import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Skeleton from './Skeleton';

const LINE_WIDTHS = ['100%', '95%', '100%', '60%'] as const;

/** Matches a cover, a title and a paragraph. */
function ArticleSkeleton(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.blocks}
    >
      <Skeleton height={200} />
      <Skeleton height={24} width="80%" />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} height={14} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});

export default ArticleSkeleton;
