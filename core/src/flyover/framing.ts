import {
  type Coordinates,
  type EdgeInsets,
  fitCamera,
  getBearing,
  getBoundsAround,
  getEnclosingBounds,
  getFittingZoom,
  type MapCamera,
  type Point,
  projectCoordinates,
  type Size,
  toCoordinates,
  toRadians,
  unprojectPoint,
  wrapLongitude,
} from '../geo';
import type { HoleLine } from './holeLine';
import type { CourseGeometry } from './schemas';

/** Satellite imagery is blurred beyond this zoom in most places. */
export const MAX_SATELLITE_ZOOM = 18.5;
/** Degrees clockwise from straight up. The hole runs along the wide view's diagonal. */
const HOLE_SCREEN_ANGLE = 68;
const UNMAPPED_SITE_RADIUS_KM = 0.5;

/** Rotates clockwise on screen, where y points down. */
function rotatePoint({ x, y }: Point, degrees: number): Point {
  const sin = Math.sin(toRadians(degrees));
  const cos = Math.cos(toRadians(degrees));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** Looks straight down on the whole of `line`, with the tee at the lower left. */
export function frameHole(
  { points, tee, green }: HoleLine,
  size: Size,
  padding: EdgeInsets,
): MapCamera {
  const heading = (getBearing(tee, green) - HOLE_SCREEN_ANGLE + 360) % 360;
  const rotatedPoints = points.map(({ lat, lng }) => {
    const unwrappedLng = tee.lng + wrapLongitude(lng - tee.lng);
    return rotatePoint(projectCoordinates({ lat, lng: unwrappedLng }, 0), -heading);
  });
  const xRange = measureRange(rotatedPoints.map(({ x }) => x));
  const yRange = measureRange(rotatedPoints.map(({ y }) => y));

  const extent = { width: xRange.span, height: yRange.span };
  const zoom = Math.min(MAX_SATELLITE_ZOOM, getFittingZoom(extent, size, padding));
  const rotatedCenter = {
    x: xRange.middle + (padding.right - padding.left) / 2 / 2 ** zoom,
    y: yRange.middle + (padding.bottom - padding.top) / 2 / 2 ** zoom,
  };
  return {
    center: unprojectPoint(rotatePoint(rotatedCenter, heading), 0),
    zoom,
    heading,
    pitch: 0,
  };
}

/** Shows all of a course that is mapped, or else the ground around `center`. */
export function frameSite(
  center: Coordinates,
  geometry: CourseGeometry | undefined,
  size: Size,
  padding: EdgeInsets,
): MapCamera {
  const outlines = geometry?.shapes.filter(({ kind }) => kind === 'outline') ?? [];
  const paths = [...(geometry?.holeLines ?? []), ...outlines.map(({ ring }) => ring)];
  const bounds =
    getEnclosingBounds(paths.flat().map(toCoordinates)) ??
    getBoundsAround(center, UNMAPPED_SITE_RADIUS_KM);
  return fitCamera(bounds, size, padding, MAX_SATELLITE_ZOOM);
}
