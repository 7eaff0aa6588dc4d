import {
  type Coordinates,
  getBearing,
  getDestination,
  getDistanceKm,
  type Position,
  toCoordinates,
} from '../geo';

/** From the tee, through each bend, to the green. */
export interface HoleLine {
  points: Coordinates[];
  tee: Coordinates;
  green: Coordinates;
  lengthMeters: number;
}

function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistanceKm(from, to) * 1000;
}

/** Null for a hole that is not mapped. */
export function createHoleLine(positions: readonly Position[] | null | undefined): HoleLine | null {
  const points = positions?.map(toCoordinates) ?? [];
  const [tee, ...laterPoints] = points;
  if (!tee) return null;

  let green = tee;
  let lengthMeters = 0;
  for (const point of laterPoints) {
    lengthMeters += getDistanceMeters(green, point);
    green = point;
  }
  return { points, tee, green, lengthMeters };
}

/** The point `distanceMeters` from the tee, clamped to the ends of `line`. */
export function getPointAlongLine(line: HoleLine, distanceMeters: number): Coordinates {
  let from = line.tee;
  let remainingMeters = Math.max(0, distanceMeters);
  for (const to of line.points) {
    const segmentMeters = getDistanceMeters(from, to);
    if (remainingMeters < segmentMeters) {
      return getDestination(from, getBearing(from, to), remainingMeters / 1000);
    }
    remainingMeters -= segmentMeters;
    from = to;
  }
  return line.green;
}
