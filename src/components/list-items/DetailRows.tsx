import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../themes';
import SurfaceCard from '../cards/SurfaceCard';
import ThemedText from '../texts/ThemedText';

interface DetailRowsProps {
  /** Rows without a value are omitted. */
  rows: { label: string; value?: string | null }[];
}

function DetailRows({ rows }: DetailRowsProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <SurfaceCard outlined style={styles.card}>
      {rows
        .filter(row => row.value)
        .map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={[
              styles.row,
              index > 0 && styles.divided,
              { borderColor: colors.border },
            ]}
          >
            <ThemedText color="textMuted" style={styles.label}>
              {label}
            </ThemedText>
            <ThemedText variant="bodyStrong" style={styles.value}>
              {value}
            </ThemedText>
          </View>
        ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  divided: { borderTopWidth: 1 },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
});

export default DetailRows;
