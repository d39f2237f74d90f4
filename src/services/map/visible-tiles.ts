import type { MapSize } from '../../platform';
import { TILE_SIZE } from './projection';
import { NORTHWEST, SOUTHEAST, tileSet } from './tile-set';

const { minZoom } = tileSet;

/** The center in points at zoom 0, and the fractional zoom. */
export type Viewpoint = { x: number; y: number; zoom: number };

/** Inclusive tile indexes. */
export type TileRange = [
  firstColumn: number,
  lastColumn: number,
  firstRow: number,
  lastRow: number,
];

/** Returns the tiles of `level` that are in view and that the tile set has. */
export function findVisibleTiles(
  level: number,
  viewpoint: Viewpoint,
  size: MapSize,
): TileRange {
  'worklet';
  const halfWidth = size.width / 2 / 2 ** viewpoint.zoom;
  const halfHeight = size.height / 2 / 2 ** viewpoint.zoom;
  // The lowest level has one more tile on each side of the bounds.
  const margin = level === minZoom ? 1 : 0;
  const findIndex = (position: number): number =>
    Math.floor((position * 2 ** level) / TILE_SIZE);

  return [
    Math.max(
      findIndex(viewpoint.x - halfWidth),
      findIndex(NORTHWEST.x) - margin,
    ),
    Math.min(
      findIndex(viewpoint.x + halfWidth),
      findIndex(SOUTHEAST.x) + margin,
    ),
    Math.max(
      findIndex(viewpoint.y - halfHeight),
      findIndex(NORTHWEST.y) - margin,
    ),
    Math.min(
      findIndex(viewpoint.y + halfHeight),
      findIndex(SOUTHEAST.y) + margin,
    ),
  ];
}

export function listTiles(range: TileRange): { column: number; row: number }[] {
  const [firstColumn, lastColumn, firstRow, lastRow] = range;
  const tiles = [];
  for (let column = firstColumn; column <= lastColumn; column++) {
    for (let row = firstRow; row <= lastRow; row++) {
      tiles.push({ column, row });
    }
  }
  return tiles;
}
