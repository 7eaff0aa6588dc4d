import {
  type Coordinates,
  getMetersPerPoint,
  getZoomForSpan,
  type MapCamera,
  projectCoordinates,
  type Size,
  toRadians,
  unprojectPoint,
} from '@marram/core';
import { Platform } from 'react-native';
import type { Camera, LatLng, Region } from 'react-native-maps';

/** react-native-maps draws with MapKit on iOS, and with Google Maps on Android. */
export const IS_MAPKIT = Platform.OS === 'ios';
const MAPKIT_FIELD_OF_VIEW = 30;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** MapKit reads only `altitude`, and Google Maps only `zoom`. */
export function toNativeCamera({ center, zoom, heading, pitch }: MapCamera, size: Size): Camera {
  const halfHeightMeters = (getMetersPerPoint(center.lat, zoom) * size.height) / 2;
  const distanceMeters = halfHeightMeters / Math.tan(toRadians(MAPKIT_FIELD_OF_VIEW / 2));
  const altitude = distanceMeters * Math.cos(toRadians(pitch));
  return { center: toLatLng(center), zoom, altitude, heading, pitch };
}

/** Google Maps reports the mean of the top and bottom latitudes, which is not the view's centre. */
function getRegionCenter({ latitude, longitude: lng, latitudeDelta }: Region): Coordinates {
  const halfSpan = IS_MAPKIT ? 0 : latitudeDelta / 2;
  const top = projectCoordinates({ lat: latitude + halfSpan, lng }, 0);
  const bottom = projectCoordinates({ lat: latitude - halfSpan, lng }, 0);
  return unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }, 0);
}

/** The north-up camera that shows `region`. Null for the empty or NaN region before layout. */
export function toMapCamera(region: Region, size: Size): MapCamera | null {
  const { longitudeDelta } = region;
  // Google Maps reports a negative span across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = getZoomForSpan(longitudeSpan, size.width);
  const center = getRegionCenter(region);
  if (![zoom, center.lat, center.lng].every(Number.isFinite)) return null;
  return { center, zoom, heading: 0, pitch: 0 };
}
