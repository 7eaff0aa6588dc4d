import { convertLength, type Coordinates, getDestination, type Position } from '@marram/core';
import type { SampleHole } from './cards';
import { pickFloat } from './random';

const WALK_TO_NEXT_TEE_METRES = 70;
const BEND_FRACTION = 0.6;

export interface HoleRoute {
  par: number;
  tee: Coordinates;
  bend: Coordinates;
  green: Coordinates;
}

export function moveByMetres(from: Coordinates, bearing: number, metres: number): Coordinates {
  return getDestination(from, bearing, metres / 1000);
}

export function toRoundedPosition({ lat, lng }: Coordinates): Position {
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

export function getHoleLine({ par, tee, bend, green }: HoleRoute): Position[] {
  return (par === 3 ? [tee, green] : [tee, bend, green]).map(toRoundedPosition);
}

/** Lays the nines out as two loops that turn away from each other, so that no holes cross. */
export function generateRouting(clubhouse: Coordinates, holes: SampleHole[]): HoleRoute[] {
  const firstBearing = pickFloat(0, 360);
  let previousGreen = clubhouse;

  return holes.map(({ par, yards }, index) => {
    const turnDirection = index < 9 ? 1 : -1;
    const indexInNine = index % 9;
    const zigzag = indexInNine % 2 === 0 ? 22 : -22;
    const bearing = firstBearing + turnDirection * (30 + indexInNine * 36 + zigzag);
    const dogleg = par === 3 ? 0 : pickFloat(-14, 14);
    const metres = convertLength(yards, 'yd', 'm');

    const tee = moveByMetres(
      indexInNine === 0 ? clubhouse : previousGreen,
      bearing,
      WALK_TO_NEXT_TEE_METRES,
    );
    const bend = moveByMetres(tee, bearing - dogleg, metres * BEND_FRACTION);
    const green = moveByMetres(bend, bearing + dogleg, metres * (1 - BEND_FRACTION));
    previousGreen = green;
    return { par, tee, bend, green };
  });
}
