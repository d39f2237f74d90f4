import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { MARKER_SIZE, type MapMarker } from '../../platform';
import { projectCoordinates } from '../../services/map/projection';
import type { Viewpoint } from '../../services/map/visible-tiles';
import Touchable from '../buttons/Touchable';

interface TileMarkerProps {
  marker: MapMarker;
  viewpoint: SharedValue<Viewpoint>;
}

function TileMarker({ marker, viewpoint }: TileMarkerProps): React.JSX.Element {
  const position = projectCoordinates(marker.coordinates);
  const anchorY = marker.anchor === 'bottom' ? MARKER_SIZE : MARKER_SIZE / 2;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewpoint.get();
    return {
      transform: [
        { translateX: (position.x - x) * 2 ** zoom - MARKER_SIZE / 2 },
        { translateY: (position.y - y) * 2 ** zoom - anchorY },
      ],
    };
  });

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      {marker.onPress ? (
        <Touchable aria-label={marker.label} onPress={marker.onPress}>
          {marker.content}
        </Touchable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={marker.label}
          style={styles.inert}
        >
          {marker.content}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});

export default TileMarker;
