import { type Bounds, getLongitudeSpan, normalizeBounds } from './bounds';
import { type Coordinates, toDegrees, toRadians, wrapLongitude } from './coordinates';

/** The width of the Web Mercator world at zoom 0, in points. */
const TILE_SIZE = 256;
const EQUATOR_METERS = 40_075_016.686;
const MAX_MERCATOR_LATITUDE = 85.0511;
const MIN_FIT_SIZE = 40;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Coordinates;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
  /** Degrees clockwise from north. */
  heading: number;
  /** Degrees away from looking straight down. */
  pitch: number;
}

/** Web Mercator, in points from the world's top left corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const mercatorY = Math.asinh(Math.tan(toRadians(clampedLat)));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METERS * Math.cos(toRadians(lat))) / (TILE_SIZE * 2 ** zoom);
}

/** The zoom at which `width` points cover `longitudeSpan` degrees. */
export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

/** What a north-up camera without pitch shows in a view of `size`. */
export function getVisibleBounds({ center, zoom }: MapCamera, size: Size): Bounds {
  const { x, y } = projectCoordinates(center, zoom);
  const halfSpan = (180 * size.width) / (TILE_SIZE * 2 ** zoom);
  return normalizeBounds({
    west: center.lng - halfSpan,
    south: unprojectPoint({ x, y: y + size.height / 2 }, zoom).lat,
    east: center.lng + halfSpan,
    north: unprojectPoint({ x, y: y - size.height / 2 }, zoom).lat,
  });
}

/** A north-up camera that puts `target` in the middle of the area inside `padding`. */
export function centerCamera(target: Coordinates, zoom: number, padding: EdgeInsets): MapCamera {
  const { x, y } = projectCoordinates(target, zoom);
  const viewCenter = {
    x: x + (padding.right - padding.left) / 2,
    y: y + (padding.bottom - padding.top) / 2,
  };
  return { center: unprojectPoint(viewCenter, zoom), zoom, heading: 0, pitch: 0 };
}

/** The zoom at which `extent`, measured at zoom 0, fills the area inside `padding`. */
export function getFittingZoom(extent: Size, size: Size, padding: EdgeInsets): number {
  const width = Math.max(MIN_FIT_SIZE, size.width - padding.left - padding.right);
  const height = Math.max(MIN_FIT_SIZE, size.height - padding.top - padding.bottom);
  return Math.log2(Math.min(width / extent.width, height / extent.height));
}

/** The closest north-up camera, up to `maxZoom`, that shows all of `bounds` inside `padding`. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  padding: EdgeInsets,
  maxZoom: number,
): MapCamera {
  const northWest = projectCoordinates({ lat: bounds.north, lng: bounds.west }, 0);
  const southWest = projectCoordinates({ lat: bounds.south, lng: bounds.west }, 0);
  const extent = {
    width: (getLongitudeSpan(bounds) / 360) * TILE_SIZE,
    height: southWest.y - northWest.y,
  };
  const middle = { x: northWest.x + extent.width / 2, y: northWest.y + extent.height / 2 };
  const zoom = Math.min(maxZoom, getFittingZoom(extent, size, padding));
  return centerCamera(unprojectPoint(middle, 0), zoom, padding);
}
