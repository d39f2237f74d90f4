import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledWidth } from '../../hooks/use-font-scale';
import { spacing } from '../../themes';

interface WrappingRowProps {
  /** At the default font size. */
  minimumCellWidth?: number;
  children: React.JSX.Element[];
}

/** Fields or buttons side by side, stacked when a large font leaves no room. */
function WrappingRow({
  minimumCellWidth = 130,
  children,
}: WrappingRowProps): React.JSX.Element {
  const flexBasis = useScaledWidth(minimumCellWidth);

  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default WrappingRow;
