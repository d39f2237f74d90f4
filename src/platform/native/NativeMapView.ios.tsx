import { useImperativeHandle, useRef, type ReactElement } from 'react';
import BlobUtil from 'react-native-blob-util';
import MapView, {
  LocalTile,
  Marker,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { computeMetersPerPoint } from '../../services/map/projection';
import { isOnMap, tileSet } from '../../services/map/tile-set';
import { useTheme } from '../../themes';
import type { Coordinates } from '../geolocation';
import { MARKER_SIZE, type MapViewProps } from '../map-view';

const TILE_PIXELS = 512;

/** MapKit's camera has a vertical field of view of 30 degrees. */
const ALTITUDE_PER_VISIBLE_METER = 1 / (2 * Math.tan(Math.PI / 12));

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapView({
  ref,
  size,
  initialCamera,
  markers,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const lastCenterOnMapRef = useRef(initialCamera.center);

  function computeAltitude(zoom: number): number {
    const metersPerPoint = computeMetersPerPoint(
      initialCamera.center.lat,
      zoom,
    );
    return size.height * metersPerPoint * ALTITUDE_PER_VISIBLE_METER;
  }

  function moveTo(center: Coordinates): void {
    mapRef.current?.animateCamera({ center: convertToLatLng(center) });
  }

  async function zoomBy(levelCount: number): Promise<void> {
    const camera = await mapRef.current?.getCamera();
    if (camera?.altitude) {
      const altitude = camera.altitude / 2 ** levelCount;
      mapRef.current?.animateCamera({ ...camera, altitude });
    }
  }

  // `setMapBoundaries` works only with Google's provider.
  function returnToBounds({ latitude, longitude }: Region): void {
    if (isOnMap({ lat: latitude, lng: longitude })) {
      lastCenterOnMapRef.current = { lat: latitude, lng: longitude };
    } else {
      moveTo(lastCenterOnMapRef.current);
    }
  }

  useImperativeHandle(ref, () => ({ moveTo, zoomBy }));

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialCamera={{
        center: convertToLatLng(initialCamera.center),
        altitude: computeAltitude(initialCamera.zoom),
        heading: 0,
        pitch: 0,
      }}
      // MapKit draws nothing at a level without tiles, and on a 3x screen it
      // selects tiles up to one level above the camera's zoom.
      cameraZoomRange={{
        minCenterCoordinateDistance: computeAltitude(tileSet.maxZoom - 0.6),
        maxCenterCoordinateDistance: computeAltitude(tileSet.minZoom),
      }}
      pitchEnabled={false}
      rotateEnabled={false}
      userInterfaceStyle={scheme}
      onRegionChangeComplete={returnToBounds}
    >
      <LocalTile
        key={scheme}
        pathTemplate={`${BlobUtil.fs.dirs.MainBundleDir}/map-tiles/${scheme}/{z}/{x}/{y}.png`}
        tileSize={TILE_PIXELS}
      />
      {markers.map(({ id, label, coordinates, anchor, content, onPress }) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          coordinate={convertToLatLng(coordinates)}
          centerOffset={{ x: 0, y: anchor === 'bottom' ? -MARKER_SIZE / 2 : 0 }}
          onPress={onPress}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
