import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, showToast } from '../../components';
import {
  MARKER_SIZE,
  usePlatform,
  type Coordinates,
  type MapMarker,
  type MapSize,
  type MapViewHandle,
} from '../../platform';
import type { UnionLocation } from '../../services/api';
import { fitCamera, isOnMap, MAP_CENTER } from '../../services/map/tile-set';
import LocationDetails from './LocationDetails';
import LocationPin from './LocationPin';
import LocationStrip from './LocationStrip';
import MapControls from './MapControls';
import MapFrame from './MapFrame';
import UserDot from './UserDot';

interface LocationMapProps {
  locations: UnionLocation[];
  userPosition: Coordinates | null;
  onUserPosition: (position: Coordinates) => void;
}

function LocationMap({
  locations,
  userPosition,
  onUserPosition,
}: LocationMapProps): React.JSX.Element {
  const { t } = useTranslation();
  const { MapView, geolocation } = usePlatform();
  const mapRef = useRef<MapViewHandle>(null);
  // The selection outlives the sheet, so that the sheet keeps its content while it closes.
  const [selectedLocation, setSelectedLocation] = useState<UnionLocation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pinnedLocations = locations.filter(isOnMap);
  const defaultCenter =
    pinnedLocations.find(({ kind }) => kind === 'headquarters') ??
    pinnedLocations[0] ??
    MAP_CENTER;

  function selectLocation(location: UnionLocation): void {
    setSelectedLocation(location);
    setIsSheetOpen(true);
    if (isOnMap(location)) {
      mapRef.current?.moveTo(location);
    }
  }

  async function locateUser(): Promise<void> {
    const result = await geolocation.requestPosition();
    if (result.status === 'located') {
      onUserPosition(result.coordinates);
      if (isOnMap(result.coordinates)) {
        mapRef.current?.moveTo(result.coordinates);
        return;
      }
    }
    const problem = result.status === 'located' ? 'outsideMap' : result.status;
    showToast(t(`locations.positionProblems.${problem}`), 'info');
    mapRef.current?.moveTo(defaultCenter);
  }

  const markers: MapMarker[] = pinnedLocations.map(location => ({
    id: location.id,
    label: location.name,
    coordinates: location,
    anchor: 'bottom',
    content: <LocationPin kind={location.kind} />,
    onPress: () => selectLocation(location),
  }));
  if (userPosition && isOnMap(userPosition)) {
    markers.unshift({
      id: 'user',
      label: t('locations.youAreHere'),
      coordinates: userPosition,
      anchor: 'center',
      content: <UserDot />,
    });
  }

  function renderMap(size: MapSize): React.JSX.Element {
    const initialCamera = fitCamera(defaultCenter, pinnedLocations, {
      width: size.width - MARKER_SIZE,
      height: size.height - 2 * MARKER_SIZE,
    });
    return (
      <MapView
        ref={mapRef}
        size={size}
        initialCamera={initialCamera}
        markers={markers}
      />
    );
  }

  return (
    <>
      <MapFrame
        renderMap={renderMap}
        controls={
          <MapControls
            onZoom={levelCount => mapRef.current?.zoomBy(levelCount)}
            onLocate={locateUser}
          />
        }
      />
      <LocationStrip
        locations={locations}
        userPosition={userPosition}
        onSelect={selectLocation}
      />
      {selectedLocation && (
        <BottomSheet
          visible={isSheetOpen}
          title={selectedLocation.name}
          onClose={() => setIsSheetOpen(false)}
        >
          <LocationDetails location={selectedLocation} />
        </BottomSheet>
      )}
    </>
  );
}

export default LocationMap;
