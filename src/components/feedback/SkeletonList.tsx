import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

const leadingBlocks = {
  row: { width: 40, height: 40, borderRadius: radius.pill },
  card: { width: 44, height: 42, borderRadius: radius.input },
  media: { width: 84, height: 72, borderRadius: radius.input },
};

interface SkeletonListProps {
  /** `row` matches MenuRow, `card` matches StripedCard, `media` a row with a thumbnail. */
  shape?: keyof typeof leadingBlocks;
  count?: number;
}

function SkeletonList({
  shape = 'card',
  count = 5,
}: SkeletonListProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <LoadingRegion>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.item,
            shape === 'card' && styles.card,
            { borderColor: colors.border },
          ]}
        >
          <Skeleton {...leadingBlocks[shape]} />
          <View style={styles.lines}>
            <Skeleton height={14} width="75%" />
            <Skeleton height={12} width="45%" />
          </View>
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
  },
  card: { padding: spacing.md, borderRadius: radius.card, borderWidth: 1 },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;
