import type { Coordinates, Position } from '@marram/core';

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

/** Ray casting. */
export function isInsideRing({ lat, lng }: Coordinates, ring: readonly Position[]): boolean {
  let isInside = false;
  ring.forEach(([toLng, toLat], index) => {
    const [fromLng, fromLat] = ring.at(index - 1) as Position;
    if (fromLat > lat === toLat > lat) return;
    const crossingLng = fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
    if (lng < crossingLng) isInside = !isInside;
  });
  return isInside;
}
