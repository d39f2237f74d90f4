import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components';
import type { MapSize } from '../../platform';
import { tileSet } from '../../services/map/tile-set';
import { radius, spacing, useTheme } from '../../themes';

interface MapFrameProps {
  controls: React.ReactNode;
  renderMap: (size: MapSize) => React.ReactNode;
}

/** Measures the space for the map, and overlays the controls and the attribution. */
function MapFrame({ controls, renderMap }: MapFrameProps): React.JSX.Element {
  const { colors } = useTheme();
  const [size, setSize] = useState<MapSize | null>(null);

  return (
    <View
      testID="map-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={StyleSheet.absoluteFill}>{size && renderMap(size)}</View>
      <View style={styles.controls}>{controls}</View>
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={[styles.attribution, { backgroundColor: colors.card }]}
      >
        {tileSet.attribution}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  attribution: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});

export default MapFrame;
