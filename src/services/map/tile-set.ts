import tileSet from '../../../assets/map-tiles/tile-set.json';
import type { Coordinates, MapCamera, MapSize } from '../../platform';
import { projectCoordinates, type Point } from './projection';

export { tileSet };

const { west, south, east, north } = tileSet.bounds;

/** The corners of the tile set, in points at zoom 0. */
export const NORTHWEST: Point = projectCoordinates({ lat: north, lng: west });
export const SOUTHEAST: Point = projectCoordinates({ lat: south, lng: east });

export const MAP_CENTER: Coordinates = {
  lat: (south + north) / 2,
  lng: (west + east) / 2,
};

const MAX_INITIAL_ZOOM = 15;

export function isOnMap({ lat, lng }: Coordinates): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns the closest camera on `center` that shows all `positions` within `size`. */
export function fitCamera(
  center: Coordinates,
  positions: Coordinates[],
  size: MapSize,
): MapCamera {
  const origin = projectCoordinates(center);
  const scales = positions
    .map(projectCoordinates)
    .flatMap(({ x, y }) => [
      size.width / 2 / Math.abs(x - origin.x),
      size.height / 2 / Math.abs(y - origin.y),
    ]);
  const zoom = Math.min(
    Math.log2(Math.min(...scales)),
    MAX_INITIAL_ZOOM,
    tileSet.maxZoom,
  );
  return { center, zoom: Math.max(zoom, tileSet.minZoom) };
}
