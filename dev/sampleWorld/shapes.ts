import { type Coordinates, type CourseShape, getBearing, toRadians } from '@marram/core';
import { pickBoolean, pickFloat, pickOne } from './random';
import { type HoleRoute, moveByMetres, toRoundedPosition } from './routing';

const VERTEX_COUNT = 24;
const VERTEX_INDEXES = Array.from({ length: VERTEX_COUNT }, (_, index) => index);

function createShape(kind: CourseShape['kind'], vertices: Coordinates[]): CourseShape {
  return { kind, ring: [...vertices, ...vertices.slice(0, 1)].map(toRoundedPosition) };
}

/** An irregular oval whose long axis follows `bearing`. */
function generateOval(center: Coordinates, radiusMetres: number, bearing: number): Coordinates[] {
  const phase = pickFloat(0, 2 * Math.PI);
  return VERTEX_INDEXES.map((index) => {
    const angle = (index * 360) / VERTEX_COUNT;
    const stretch =
      0.2 * Math.cos(2 * toRadians(angle)) + 0.07 * Math.sin(3 * toRadians(angle) + phase);
    return moveByMetres(center, bearing + angle, radiusMetres * (1 + stretch));
  });
}

/** A point on the quadratic Bézier curve from tee to green, with the bend as its control point. */
function getCurvePoint({ tee, bend, green }: HoleRoute, fraction: number): Coordinates {
  const interpolate = (axis: keyof Coordinates) =>
    (1 - fraction) ** 2 * tee[axis] +
    2 * fraction * (1 - fraction) * bend[axis] +
    fraction ** 2 * green[axis];
  return { lat: interpolate('lat'), lng: interpolate('lng') };
}

/** Positive `offsetMetres` is to the right of the line of play. */
function getOffsetPoint(route: HoleRoute, fraction: number, offsetMetres: number): Coordinates {
  const point = getCurvePoint(route, fraction);
  return moveByMetres(
    point,
    getBearing(point, getCurvePoint(route, fraction + 0.01)) + 90,
    offsetMetres,
  );
}

function generateFairway(route: HoleRoute): Coordinates[] {
  const startFraction = route.par === 3 ? 0.5 : 0.2;
  const phase = pickFloat(0, 2 * Math.PI);
  const generateEdge = (side: number) =>
    VERTEX_INDEXES.map((index) => {
      // Cosine spacing puts more vertices at the rounded ends.
      const progress = (1 - Math.cos((Math.PI * index) / (VERTEX_COUNT - 1))) / 2;
      const taper = Math.sqrt(1 - Math.abs(2 * progress - 1) ** 6);
      const halfWidth = taper * (19 + 3.5 * Math.sin(progress * route.par * 2 + phase + side));
      return getOffsetPoint(
        route,
        startFraction + progress * (0.98 - startFraction),
        side * halfWidth,
      );
    });
  return [...generateEdge(1), ...generateEdge(-1).reverse()];
}

export function generateHoleShapes(route: HoleRoute): CourseShape[] {
  const teeBearing = getBearing(route.tee, route.bend);
  const approachBearing = getBearing(route.bend, route.green);
  const side = pickOne([-1, 1]);
  const generateHazard = (
    kind: 'bunker' | 'water',
    fraction: number,
    offset: number,
    radius: number,
  ) =>
    createShape(
      kind,
      generateOval(getOffsetPoint(route, fraction, offset), radius, approachBearing),
    );

  const teeCorners = [28, 152, 208, 332].map((angle) =>
    moveByMetres(route.tee, teeBearing + angle, 12),
  );
  const shapes = [
    createShape('fairway', generateFairway(route)),
    createShape('tee', teeCorners),
    createShape('green', generateOval(route.green, 15, approachBearing + pickFloat(-40, 40))),
    generateHazard('bunker', 0.97, side * 25, 7.5),
  ];
  if (pickBoolean(0.7)) shapes.push(generateHazard('bunker', 1.01, -side * 24, 6));
  if (route.par > 3) shapes.push(generateHazard('bunker', pickFloat(0.5, 0.62), -side * 24, 9));
  if (pickBoolean(0.35)) shapes.push(generateHazard('water', pickFloat(0.55, 0.8), side * 62, 38));
  return shapes;
}
