import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapViewProps } from '../../platform';
import { tileSet } from '../../services/map/tile-set';
import { useTheme } from '../../themes';
import TileLayer from './TileLayer';
import TileMarker from './TileMarker';
import { useMapViewpoint } from './use-map-viewpoint';

const { minZoom, maxZoom, backgroundColors } = tileSet;

interface TileMapViewProps extends MapViewProps {
  /** URI at which the platform serves assets/map-tiles. */
  tileSetUri: string;
}

function TileMapView(props: TileMapViewProps): React.JSX.Element {
  const { size, markers, tileSetUri } = props;
  const { scheme } = useTheme();
  const { viewpoint, gesture } = useMapViewpoint(props);
  const [detailLevel, setDetailLevel] = useState(minZoom);

  useAnimatedReaction(
    () => Math.min(Math.round(viewpoint.get().zoom), maxZoom),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setDetailLevel, current);
      }
    },
  );

  // The lowest level stays underneath, and shows while a detailed tile loads.
  const levels = detailLevel > minZoom ? [minZoom, detailLevel] : [minZoom];

  return (
    <View
      style={[styles.map, size, { backgroundColor: backgroundColors[scheme] }]}
    >
      <GestureDetector gesture={gesture}>
        <View testID="map-view" collapsable={false} style={size}>
          {levels.map(level => (
            <TileLayer
              key={level}
              directoryUri={`${tileSetUri}/${scheme}`}
              level={level}
              size={size}
              viewpoint={viewpoint}
            />
          ))}
        </View>
      </GestureDetector>
      {markers.map(marker => (
        <TileMarker key={marker.id} marker={marker} viewpoint={viewpoint} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});

export default TileMapView;
