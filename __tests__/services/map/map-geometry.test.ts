import {
  computeDistanceMeters,
  projectCoordinates,
} from '../../../src/services/map/projection';
import { fitCamera, isOnMap } from '../../../src/services/map/tile-set';
import { findVisibleTiles } from '../../../src/services/map/visible-tiles';

// A union replaces the bundled tile set, so these tests bring their own.
jest.mock('../../../assets/map-tiles/tile-set.json', () => ({
  bounds: { west: -0.1, south: -0.1, east: 0.1, north: 0.1 },
  minZoom: 12,
  maxZoom: 16,
}));

const ORIGIN = { lat: 0, lng: 0 };
const SIZE = { width: 400, height: 600 };

test("projects Brasília onto OpenStreetMap's tile 375/557 at zoom 10", () => {
  const { x, y } = projectCoordinates({ lat: -15.794, lng: -47.882 });

  expect([Math.floor(x * 4), Math.floor(y * 4)]).toEqual([375, 557]);
});

test('a hundredth of a degree of latitude is 1.1 km', () => {
  const meters = computeDistanceMeters(
    { lat: -22.2, lng: -47.4 },
    { lat: -22.21, lng: -47.4 },
  );

  expect(Math.round(meters)).toBe(1113);
});

test('a position beyond the bounds is not on the map', () => {
  expect(isOnMap({ lat: 0.11, lng: 0 })).toBe(false);
});

test('the camera zooms out until the farthest position fits', () => {
  const { zoom } = fitCamera(ORIGIN, [{ lat: 0, lng: 0.02 }], SIZE);

  expect(zoom).toBeCloseTo(13.78);
});

test('a single position is shown at street level', () => {
  expect(fitCamera(ORIGIN, [ORIGIN], SIZE).zoom).toBe(15);
});

test('the camera never zooms out beyond the tile set', () => {
  expect(fitCamera(ORIGIN, [{ lat: 0, lng: 0.1 }], SIZE).zoom).toBe(12);
});

test('only the tiles in view are visible', () => {
  const viewpoint = { ...projectCoordinates(ORIGIN), zoom: 16 };

  expect(findVisibleTiles(16, viewpoint, SIZE)).toEqual([
    32767, 32768, 32766, 32769,
  ]);
});

test('tiles beyond the bounds are never requested', () => {
  const viewpoint = { ...projectCoordinates({ lat: 0, lng: 0.1 }), zoom: 16 };

  const [, lastColumn] = findVisibleTiles(16, viewpoint, SIZE);

  expect(lastColumn).toBe(32786);
});
