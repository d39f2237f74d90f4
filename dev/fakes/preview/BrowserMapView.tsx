import type { ReactElement } from 'react';

import TileMapView from '../../../src/components/map/TileMapView';
import type { MapViewProps } from '../../../src/platform';

/** Android's map, on the tiles that Vite serves from assets/. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  return <TileMapView {...props} tileSetUri="/map-tiles" />;
}
