import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  centerCamera,
  fitCamera,
  getBoundsAround,
  getMetersPerPoint,
  getVisibleBounds,
  isWithinBounds,
  projectCoordinates,
} from '../src';

const SIZE = { width: 390, height: 600 };
const PADDING = { top: 150, right: 20, bottom: 50, left: 20 };

test('a fitted camera shows both corners of its bounds, across the date line too', () => {
  const centers = fc.record({
    lat: fc.integer({ min: -65, max: 65 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(centers, fc.integer({ min: 1, max: 1000 }), (center, radiusKm) => {
      const bounds = getBoundsAround(center, radiusKm);
      const visibleBounds = getVisibleBounds(fitCamera(bounds, SIZE, PADDING, 20), SIZE);
      expect(isWithinBounds({ lat: bounds.north, lng: bounds.west }, visibleBounds)).toBe(true);
      expect(isWithinBounds({ lat: bounds.south, lng: bounds.east }, visibleBounds)).toBe(true);
    }),
    { seed: 1, examples: [[{ lat: -17, lng: 179 }, 500]] },
  );
});

test('the bounds of a single point are fitted at the maximum zoom', () => {
  expect(fitCamera({ west: 3, south: 56, east: 3, north: 56 }, SIZE, PADDING, 14).zoom).toBe(14);
});

test('padding larger than the view still gives a finite zoom', () => {
  const bounds = getBoundsAround({ lat: 56, lng: -3 }, 10);
  expect(fitCamera(bounds, { width: 390, height: 100 }, PADDING, 14).zoom).toBeGreaterThan(0);
});

test('a centred target lies in the middle of the area inside the padding', () => {
  const target = { lat: 56, lng: -3 };
  const { center } = centerCamera(target, 10, PADDING);
  expect(projectCoordinates(target, 10).y - projectCoordinates(center, 10).y).toBeCloseTo(50);
});

test('the scale matches Web Mercator’s published resolution', () => {
  expect(getMetersPerPoint(0, 0)).toBeCloseTo(156_543.03, 1);
});
