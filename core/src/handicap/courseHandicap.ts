import { type HoleValues, HOLES_PER_NINE, HOLES_PER_ROUND, rankStrokeIndexes } from '../scorecards';
import { normalizeNegativeZero, STANDARD_SLOPE, toHundredths, toTenths } from './tenths';

export interface PlayingConditions {
  holeCount: number | null;
  rating: number | null;
  slope: number | null;
  par: number | null;
}

export interface RatedConditions extends PlayingConditions {
  holeCount: number;
  rating: number;
  slope: number;
}

export function isHandicapHoleCount(holeCount: number | null): boolean {
  return holeCount === HOLES_PER_NINE || holeCount === HOLES_PER_ROUND;
}

/** True when a round played under `conditions` counts toward the handicap index. */
export function isRated(conditions: PlayingConditions): conditions is RatedConditions {
  const { holeCount, rating, slope } = conditions;
  return rating !== null && slope !== null && isHandicapHoleCount(holeCount);
}

/** index x slope / 113 + rating - par. The last term is left out when par is unknown. */
export function getCourseHandicap(handicapIndex: number, conditions: RatedConditions): number {
  const { holeCount, rating, slope, par } = conditions;
  const indexTenths = Math.round((toTenths(handicapIndex) * holeCount) / HOLES_PER_ROUND);
  const hundredthsOverPar = toHundredths(rating) - toHundredths(par ?? rating);
  const numerator = indexTenths * 10 * slope + hundredthsOverPar * STANDARD_SLOPE;
  return normalizeNegativeZero(Math.round(numerator / (STANDARD_SLOPE * 100)));
}

/**
 * The strokes received on each hole, hardest first. A plus player gives strokes back from the
 * easiest hole, as negative values. Null where the hole's rank is unknown.
 */
export function allocateStrokes(courseHandicap: number, strokeIndexes: HoleValues): HoleValues {
  const strokesOnEveryHole = Math.floor(courseHandicap / strokeIndexes.length);
  const remainder = courseHandicap - strokesOnEveryHole * strokeIndexes.length;
  return rankStrokeIndexes(strokeIndexes).map((rank) =>
    rank === null ? null : strokesOnEveryHole + Number(rank <= remainder),
  );
}
