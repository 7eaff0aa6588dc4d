import { clampZoom, MAX_SCALE, NO_ZOOM, scaleZoom } from './zoom';

const FRAME = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('a pinch keeps the point between the fingers in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 450 }, FRAME)).toEqual({ scale: 2, x: -100, y: -50 });
});

test.each([
  [0.2, 1],
  [50, MAX_SCALE],
])('a pinch by %d stops at the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, FRAME).scale).toBe(expectedScale);
});

test('a landscape photo pans to its edge, and not along an axis on which it fits', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 999 }, FRAME, 2)).toEqual({ scale: 2, x: 200, y: 0 });
});
