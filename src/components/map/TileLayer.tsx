import React, { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapSize } from '../../platform';
import { TILE_SIZE } from '../../services/map/projection';
import { NORTHWEST } from '../../services/map/tile-set';
import {
  findVisibleTiles,
  listTiles,
  type TileRange,
  type Viewpoint,
} from '../../services/map/visible-tiles';

interface TileLayerProps {
  /** URI of the directory that holds `<level>/<column>/<row>.png`. */
  directoryUri: string;
  level: number;
  size: MapSize;
  viewpoint: SharedValue<Viewpoint>;
}

/** Moves on the UI thread; React renders only when the set of tiles changes. */
function TileLayer({
  directoryUri,
  level,
  size,
  viewpoint,
}: TileLayerProps): React.JSX.Element {
  const [range, setRange] = useState<TileRange | null>(null);
  // Offsets from the world's origin would exceed the precision of native layout.
  const originX = Math.round(NORTHWEST.x * 2 ** level);
  const originY = Math.round(NORTHWEST.y * 2 ** level);

  useAnimatedReaction(
    () => findVisibleTiles(level, viewpoint.get(), size),
    (current, previous) => {
      if (current.join() !== previous?.join()) {
        scheduleOnRN(setRange, current);
      }
    },
  );

  const layerStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewpoint.get();
    return {
      transform: [
        { scale: 2 ** (zoom - level) },
        { translateX: size.width / 2 + originX - x * 2 ** level },
        { translateY: size.height / 2 + originY - y * 2 ** level },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, layerStyle]}>
      {range &&
        listTiles(range).map(({ column, row }) => (
          <Image
            key={`${column}/${row}`}
            source={{ uri: `${directoryUri}/${level}/${column}/${row}.png` }}
            fadeDuration={0}
            style={[
              styles.tile,
              {
                left: column * TILE_SIZE - originX,
                top: row * TILE_SIZE - originY,
              },
            ]}
          />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // The overlap hides the seams that a fractional scale would open.
  tile: {
    position: 'absolute',
    width: TILE_SIZE + 0.5,
    height: TILE_SIZE + 0.5,
  },
});

export default TileLayer;
