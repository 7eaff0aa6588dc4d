import {
  type Coordinates,
  type CourseGeometry,
  getBearing,
  getDistanceKm,
  type Point,
  type Position,
  type Size,
  toCoordinates,
  toRadians,
} from '@marram/core';

const MARGIN_METERS = 50;
const ROTATION_STEP_DEGREES = 10;

export interface PlanProjection {
  /** In meters on the ground, with the proportions of the frame. */
  viewBox: Point & Size;
  projectPosition: (position: Position) => Point;
}

/** Meters from `origin`, with north turned `rotation` degrees clockwise from straight up. */
function getOffset(origin: Coordinates, target: Coordinates, rotation: number): Point {
  const distance = getDistanceKm(origin, target) * 1000;
  const angle = toRadians(getBearing(origin, target) + rotation);
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

function fitViewBox(points: Point[], frame: Size): PlanProjection['viewBox'] {
  const left = Math.min(...points.map(({ x }) => x)) - MARGIN_METERS;
  const right = Math.max(...points.map(({ x }) => x)) + MARGIN_METERS;
  const top = Math.min(...points.map(({ y }) => y)) - MARGIN_METERS;
  const bottom = Math.max(...points.map(({ y }) => y)) + MARGIN_METERS;
  const metersPerPoint = Math.max((right - left) / frame.width, (bottom - top) / frame.height);
  const width = frame.width * metersPerPoint;
  const height = frame.height * metersPerPoint;
  return { x: (left + right - width) / 2, y: (top + bottom - height) / 2, width, height };
}

/** Turns the course to the angle at which its holes fill `frame` best. Null if nothing is mapped. */
export function createPlanProjection(
  { holeLines, shapes }: CourseGeometry,
  frame: Size,
): PlanProjection | null {
  const positions = (holeLines.length > 0 ? holeLines : shapes.map(({ ring }) => ring)).flat();
  if (!positions[0]) return null;
  const origin = toCoordinates(positions[0]);

  const candidates = Array.from({ length: 180 / ROTATION_STEP_DEGREES }, (_, index) => {
    const rotation = index * ROTATION_STEP_DEGREES - 90;
    const projectPosition = (position: Position) =>
      getOffset(origin, toCoordinates(position), rotation);
    return { projectPosition, viewBox: fitViewBox(positions.map(projectPosition), frame) };
  });
  return candidates.reduce((best, candidate) =>
    candidate.viewBox.width < best.viewBox.width ? candidate : best,
  );
}
