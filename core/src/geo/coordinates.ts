import { z } from 'zod';
import { createListParameter, createNumberParameter } from '../common';

/** The mean radius. The database function to_earth_point uses the same value. */
export const EARTH_RADIUS_KM = 6371.0088;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A GeoJSON position: [lng, lat]. */
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Position = z.infer<typeof positionSchema>;

export const nearParameter = createListParameter(createNumberParameter(z.number()))
  .pipe(z.tuple([latitudeSchema, longitudeSchema], 'Expected lat,lng'))
  .transform(([lat, lng]): Coordinates => ({ lat, lng }))
  .describe('lat,lng');

/** Four decimals (11 m) keep GPS jitter from changing a request's cache key. */
export function formatNearParameter({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)},${lng.toFixed(4)}`;
}

export function toCoordinates([lng, lat]: Position): Coordinates {
  return { lat, lng };
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function wrapLongitude(lng: number): number {
  if (lng >= -180 && lng <= 180) return lng;
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point distanceKm along the great circle that leaves `from` at `bearing` degrees. */
export function getDestination(
  from: Coordinates,
  bearing: number,
  distanceKm: number,
): Coordinates {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const fromLat = toRadians(from.lat);
  const direction = toRadians(bearing);
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(direction),
  );
  const lngDelta = Math.atan2(
    Math.sin(direction) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return { lat: toDegrees(toLat), lng: wrapLongitude(from.lng + toDegrees(lngDelta)) };
}
