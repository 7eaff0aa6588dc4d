import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  bboxParameter,
  getBearing,
  getBoundsCenter,
  getDestination,
  getDistanceKm,
  getEnclosingBounds,
  isWithinBounds,
  nearParameter,
  normalizeBounds,
  WORLD_BOUNDS,
} from '../src';

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('distances', () => {
  test('a quarter of the equator is 10,007.6 km', () => {
    expect(getDistanceKm({ lat: 0, lng: 0 }, { lat: 0, lng: 90 })).toBeCloseTo(10_007.6, 1);
  });

  test('getDestination is the inverse of getDistanceKm and getBearing', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, fc.integer({ min: 1, max: 359 }), (origin, bearing) => {
        const destination = getDestination(origin, bearing, 50);
        expect(getDistanceKm(origin, destination)).toBeCloseTo(50, 5);
        expect(getBearing(origin, destination)).toBeCloseTo(bearing, 4);
      }),
      { seed: 1 },
    );
  });
});

describe('bounds', () => {
  test('a box across the antimeridian contains points on both sides', () => {
    const bounds = bboxParameter.parse('170,-25,-165,-10');
    expect(isWithinBounds({ lat: -18, lng: 178 }, bounds)).toBe(true);
    expect(isWithinBounds({ lat: -14, lng: -172 }, bounds)).toBe(true);
    expect(isWithinBounds({ lat: -18, lng: 0 }, bounds)).toBe(false);
  });

  test('the center of a box across the antimeridian is inside the box', () => {
    const bounds = { west: 170, south: -20, east: -160, north: -10 };
    expect(getBoundsCenter(bounds)).toEqual({ lat: -15, lng: -175 });
  });

  test('a region 500 degrees wide is the whole world', () => {
    expect(bboxParameter.parse('-250,-120,250,120')).toEqual(WORLD_BOUNDS);
  });

  test('a region with NaN is the whole world', () => {
    expect(normalizeBounds({ west: NaN, south: 0, east: 1, north: 1 })).toEqual(WORLD_BOUNDS);
  });

  test('the enclosing box of Fiji and Samoa crosses the antimeridian', () => {
    const points = [
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
    ];
    expect(getEnclosingBounds(points)).toEqual({ west: 178, south: -18, east: -172, north: -14 });
  });

  test('the enclosing box contains every point', () => {
    fc.assert(
      fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), (points) => {
        const bounds = getEnclosingBounds(points);
        expect(points.filter((point) => !isWithinBounds(point, bounds))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('query parameters', () => {
  test('near accepts a space after the comma', () => {
    expect(nearParameter.parse('36.6, -121.9')).toEqual({ lat: 36.6, lng: -121.9 });
  });

  test.each(['', '36.6', '36.6,', '91,0', 'NaN,0', '1,2,3'])('near rejects "%s"', (text) => {
    expect(nearParameter.safeParse(text).success).toBe(false);
  });

  test.each(['NaN,0,1,1', '0,0,1', '0,10,1,5', '0,0,1e999,1'])('bbox rejects "%s"', (text) => {
    expect(bboxParameter.safeParse(text).success).toBe(false);
  });
});
