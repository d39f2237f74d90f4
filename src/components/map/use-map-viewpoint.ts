import { useImperativeHandle } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { MapViewProps } from '../../platform';
import { projectCoordinates } from '../../services/map/projection';
import { NORTHWEST, SOUTHEAST, tileSet } from '../../services/map/tile-set';
import type { Viewpoint } from '../../services/map/visible-tiles';

const MIN_ZOOM = tileSet.minZoom;
// The last level's tiles have enough pixels to be magnified once.
const MAX_ZOOM = tileSet.maxZoom + 1;

/** A fling travels as far as its release velocity would in this time. */
const FLING_SECONDS = 0.15;
const TRANSITION = { duration: 350, easing: Easing.out(Easing.cubic) };

function clampViewpoint({ x, y, zoom }: Viewpoint): Viewpoint {
  'worklet';
  return {
    x: clamp(x, NORTHWEST.x, SOUTHEAST.x),
    y: clamp(y, NORTHWEST.y, SOUTHEAST.y),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

function panViewpoint(from: Viewpoint, dx: number, dy: number): Viewpoint {
  'worklet';
  const scale = 2 ** from.zoom;
  return clampViewpoint({
    x: from.x - dx / scale,
    y: from.y - dy / scale,
    zoom: from.zoom,
  });
}

/** Keeps the position at (`dx`, `dy`) from the view's center stationary. */
function zoomViewpoint(
  from: Viewpoint,
  levelCount: number,
  dx: number,
  dy: number,
): Viewpoint {
  'worklet';
  const zoom = clamp(from.zoom + levelCount, MIN_ZOOM, MAX_ZOOM);
  const shift = 2 ** -from.zoom - 2 ** -zoom;
  return clampViewpoint({
    x: from.x + dx * shift,
    y: from.y + dy * shift,
    zoom,
  });
}

/** Holds the viewpoint on the UI thread, where the gestures and `ref` move it. */
export function useMapViewpoint({ ref, size, initialCamera }: MapViewProps): {
  viewpoint: SharedValue<Viewpoint>;
  gesture: ComposedGesture;
} {
  const viewpoint = useSharedValue(
    clampViewpoint({
      ...projectCoordinates(initialCamera.center),
      zoom: initialCamera.zoom,
    }),
  );
  const centerX = size.width / 2;
  const centerY = size.height / 2;

  function animateTo(target: Viewpoint): void {
    'worklet';
    viewpoint.set(withTiming(target, TRANSITION));
  }

  useImperativeHandle(ref, () => ({
    moveTo: center =>
      animateTo(
        clampViewpoint({ ...viewpoint.get(), ...projectCoordinates(center) }),
      ),
    zoomBy: levelCount =>
      animateTo(zoomViewpoint(viewpoint.get(), levelCount, 0, 0)),
  }));

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      viewpoint.set(panViewpoint(viewpoint.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const [dx, dy] = [velocityX * FLING_SECONDS, velocityY * FLING_SECONDS];
      animateTo(panViewpoint(viewpoint.get(), dx, dy));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const [dx, dy] = [focalX - centerX, focalY - centerY];
      const levelCount = Math.log2(scaleChange);
      viewpoint.set(zoomViewpoint(viewpoint.get(), levelCount, dx, dy));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({ x, y }) => {
      animateTo(zoomViewpoint(viewpoint.get(), 1, x - centerX, y - centerY));
    },
  });

  return { viewpoint, gesture: useSimultaneousGestures(pan, pinch, doubleTap) };
}
