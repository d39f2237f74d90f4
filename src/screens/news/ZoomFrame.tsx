import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  NO_ZOOM,
  clampZoom,
  scaleZoom,
  type PhotoZoom,
} from '../../services/news/photo-zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomFrameProps {
  aspectRatio: number;
  children: React.ReactNode;
}

/** Magnifies a photo by pinch or double tap. Until then, a drag reaches the enclosing pager. */
function ZoomFrame({
  aspectRatio,
  children,
}: ZoomFrameProps): React.JSX.Element {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );

  function scaleAround(factor: number, x: number, y: number): PhotoZoom {
    'worklet';
    const [focusX, focusY] = [x - frame.width / 2, y - frame.height / 2];
    const scaledZoom = scaleZoom(zoom.get(), factor, focusX, focusY);
    return clampZoom(scaledZoom, frame, aspectRatio);
  }

  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const movedZoom = { scale, x: x + changeX, y: y + changeY };
      zoom.set(clampZoom(movedZoom, frame, aspectRatio));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleAround(scaleChange, focalX, focalY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({ x, y }) => {
      zoom.set(
        withTiming(isZoomed ? NO_ZOOM : scaleAround(DOUBLE_TAP_SCALE, x, y)),
      );
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

export default ZoomFrame;
