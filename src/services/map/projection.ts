import type { Coordinates } from '../../platform';

/** The size of a tile in points, and so of the whole world at zoom 0. */
export const TILE_SIZE = 256;

const EQUATOR_METERS = 40_075_017;

export interface Point {
  x: number;
  y: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the Web Mercator position in points at zoom 0. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const northing = Math.asinh(Math.tan(convertToRadians(lat)));
  return {
    x: ((lng + 180) / 360) * TILE_SIZE,
    y: (0.5 - northing / (2 * Math.PI)) * TILE_SIZE,
  };
}

export function computeMetersPerPoint(lat: number, zoom: number): number {
  const parallelMeters = EQUATOR_METERS * Math.cos(convertToRadians(lat));
  return parallelMeters / (TILE_SIZE * 2 ** zoom);
}

/** The straight-line distance, accurate within a region. */
export function computeDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const start = projectCoordinates(from);
  const end = projectCoordinates(to);
  const metersPerPoint = computeMetersPerPoint((from.lat + to.lat) / 2, 0);
  return Math.hypot(end.x - start.x, end.y - start.y) * metersPerPoint;
}
