import { type Coordinates, type Point, projectCoordinates, unprojectPoint } from '@marram/core';

const PIN_SPACING = 34;
/** Below this zoom, an offset of one pin would misplace a course by tens of kilometres. */
const MIN_SEPARATION_ZOOM = 7;

/** Searches rings of growing radius around `origin`. */
function findFreePoint(origin: Point, occupiedPoints: Point[]): Point {
  const isFree = ({ x, y }: Point) =>
    !occupiedPoints.some((other) => Math.hypot(other.x - x, other.y - y) < PIN_SPACING - 1);
  if (isFree(origin)) return origin;

  for (let ring = 1; ; ring += 1) {
    const radius = (ring * PIN_SPACING) / 2;
    const candidateCount = ring * 6;
    for (let index = 0; index < candidateCount; index += 1) {
      const angle = (2 * Math.PI * index) / candidateCount;
      const point = {
        x: origin.x + radius * Math.cos(angle),
        y: origin.y + radius * Math.sin(angle),
      };
      if (isFree(point)) return point;
    }
  }
}

/** Moves each pin that would overlap an earlier one to the nearest free position. */
export function separatePins<Pin extends Coordinates>(
  pins: readonly Pin[],
  zoom: number,
): { pin: Pin; position: Coordinates }[] {
  const occupiedPoints: Point[] = [];
  return pins.map((pin) => {
    if (zoom < MIN_SEPARATION_ZOOM) return { pin, position: pin };
    const origin = projectCoordinates(pin, zoom);
    const point = findFreePoint(origin, occupiedPoints);
    occupiedPoints.push(point);
    return { pin, position: point === origin ? pin : unprojectPoint(point, zoom) };
  });
}
