import { type Coordinates, type Position, wrapLongitude } from '@marram/core';

/** The centre of the bounding box. */
export function getCenter(positions: readonly Position[]): Coordinates {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const [lng, lat] of positions) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return { lat: roundDegrees((south + north) / 2), lng: roundDegrees((west + east) / 2) };
}

/** Six decimals resolve 0.1 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export type Edge = [from: Position, to: Position];

export function listEdges(path: readonly Position[]): Edge[] {
  return path.slice(1).map((to, index) => [path[index] as Position, to]);
}

/** Whether the edge crosses the meridian of `point` to the north of it. */
function passesNorthOf({ lat, lng }: Coordinates, [from, to]: Edge): boolean {
  const fromOffset = wrapLongitude(from[0] - lng);
  const toOffset = wrapLongitude(to[0] - lng);
  if (fromOffset > 0 === toOffset > 0 || Math.abs(fromOffset - toOffset) > 180) return false;
  return from[1] + (fromOffset / (fromOffset - toOffset)) * (to[1] - from[1]) > lat;
}

/** Ray casting. `edges` form closed rings, and a ring inside another is a hole. */
export function isEnclosed(point: Coordinates, edges: readonly Edge[]): boolean {
  return edges.filter((edge) => passesNorthOf(point, edge)).length % 2 === 1;
}
