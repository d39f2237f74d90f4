import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../themes';

const MINIMUM_FIELD_WIDTH = 130;

/** Fields side by side, stacked when a large font leaves no room. */
function FieldRow({
  children,
}: {
  children: React.JSX.Element[];
}): React.JSX.Element {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MINIMUM_FIELD_WIDTH * fontScale;

  return (
    <View style={styles.row}>
      {children.map((field, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
