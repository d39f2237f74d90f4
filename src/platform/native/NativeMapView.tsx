// Android's map. react-native-maps would need Google's SDK and an API key there.
import type { ReactElement } from 'react';

import TileMapView from '../../components/map/TileMapView';
import type { MapViewProps } from '../map-view';

export function NativeMapView(props: MapViewProps): ReactElement {
  return <TileMapView {...props} tileSetUri="asset:/map-tiles" />;
}
