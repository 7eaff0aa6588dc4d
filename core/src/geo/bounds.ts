import { z } from 'zod';
import { createListParameter, createNumberParameter } from '../common';
import {
  type Coordinates,
  EARTH_RADIUS_KM,
  latitudeSchema,
  longitudeSchema,
  toDegrees,
  toRadians,
  wrapLongitude,
} from './coordinates';

/** west > east means that the box crosses the antimeridian. */
export const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

function clampLatitude(lat: number): number {
  return Math.max(-90, Math.min(90, lat));
}

/** Map views report unwrapped longitudes when zoomed far out, and NaN before their first layout. */
export function normalizeBounds({ west, south, east, north }: Bounds): Bounds {
  if (![west, south, east, north].every(Number.isFinite)) return WORLD_BOUNDS;
  const spansAllLongitudes = east - west >= 360;
  return {
    west: spansAllLongitudes ? -180 : wrapLongitude(west),
    south: clampLatitude(south),
    east: spansAllLongitudes ? 180 : wrapLongitude(east),
    north: clampLatitude(north),
  };
}

export const bboxParameter = createListParameter(createNumberParameter(z.number()))
  .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()], 'Expected west,south,east,north'))
  .refine(([, south, , north]) => south <= north, 'Expected south to be at most north')
  .transform(([west, south, east, north]) => normalizeBounds({ west, south, east, north }))
  .describe('west,south,east,north');

export function formatBboxParameter({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((degrees) => degrees.toFixed(4)).join(',');
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  if (lat < bounds.south || lat > bounds.north) return false;
  return bounds.west <= bounds.east
    ? lng >= bounds.west && lng <= bounds.east
    : lng >= bounds.west || lng <= bounds.east;
}

/** A box that extends radiusKm north, south, east and west of `center`. */
export function getBoundsAround(center: Coordinates, radiusKm: number): Bounds {
  const latDelta = toDegrees(radiusKm / EARTH_RADIUS_KM);
  const lngDelta = latDelta / Math.cos(toRadians(center.lat));
  return normalizeBounds({
    west: center.lng - lngDelta,
    south: center.lat - latDelta,
    east: center.lng + lngDelta,
    north: center.lat + latDelta,
  });
}

/** The narrowest box around `points`, which can cross the antimeridian. Null for no points. */
export function getEnclosingBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng).sort((a, b) => a - b);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);

  // Each candidate leaves out the gap between two neighbouring longitudes.
  let narrowest = { west: Math.min(...longitudes), south, east: Math.max(...longitudes), north };
  let previousLng = narrowest.west;
  for (const lng of longitudes) {
    if (360 - (lng - previousLng) < getLongitudeSpan(narrowest)) {
      narrowest = { west: lng, south, east: previousLng, north };
    }
    previousLng = lng;
  }
  return narrowest;
}
