import {
  NO_ZOOM,
  clampZoom,
  scaleZoom,
} from '../../../src/services/news/photo-zoom';

const frame = { width: 400, height: 700 };

test('zooming keeps the focused position stationary', () => {
  expect(scaleZoom(NO_ZOOM, 2, 100, -50)).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [10, 4],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, 0, 0).scale).toBe(expectedScale);
});

test("a drag stops at the photo's edge", () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, frame, 2).x).toBe(200);
});

test('a photo shorter than the frame stays vertically centred', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, frame, 2).y).toBe(0);
});
