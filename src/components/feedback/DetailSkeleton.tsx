import React from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../themes';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

/** Matches a record's badge and centred heading above its DetailRows. */
function DetailSkeleton(): React.JSX.Element {
  return (
    <LoadingRegion>
      <View style={styles.heading}>
        <Skeleton height={26} width={96} />
        <Skeleton height={34} width="55%" />
        <Skeleton height={14} width="70%" />
      </View>
      <Skeleton height={170} />
      <Skeleton height={sizes.button} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default DetailSkeleton;
