import { type HoleValues, HOLES_PER_NINE } from '../scorecards';
import { allocateStrokes, getCourseHandicap, type RatedConditions } from './courseHandicap';
import { fromTenths, STANDARD_SLOPE, toHundredths, toTenths } from './tenths';

const DOUBLE_BOGEY = 2;
const MAX_OVER_PAR_WITHOUT_INDEX = 5;

export interface RatedRound extends RatedConditions {
  totalStrokes: number;
  holeScores: number[] | null;
  pars: HoleValues;
  strokeIndexes: HoleValues;
}

/**
 * Net double bogey for each hole, or par + 5 when `courseHandicap` is null because the player has
 * no index. Null for a hole without a par.
 */
export function getMaxHoleScores(
  courseHandicap: number | null,
  { pars, strokeIndexes }: Pick<RatedRound, 'pars' | 'strokeIndexes'>,
): HoleValues {
  if (courseHandicap === null) return pars.map((par) => par && par + MAX_OVER_PAR_WITHOUT_INDEX);
  const strokes = allocateStrokes(courseHandicap, strokeIndexes);
  const evenShare = Math.ceil(courseHandicap / pars.length);
  return pars.map((par, index) => par && par + DOUBLE_BOGEY + (strokes[index] ?? evenShare));
}

/** `priorIndex` is the index held before the round. */
export function getAdjustedGross(round: RatedRound, priorIndex: number | null): number {
  if (!round.holeScores) return round.totalStrokes;
  const courseHandicap = priorIndex === null ? null : getCourseHandicap(priorIndex, round);
  const maxScores = getMaxHoleScores(courseHandicap, round);
  return round.holeScores.reduce(
    (sum, score, index) => sum + Math.min(score, maxScores[index] ?? score),
    0,
  );
}

/** (113 / slope) x (adjusted gross - rating), to a tenth, with a half rounded upward. */
export function getScoreDifferential(adjustedGross: number, rating: number, slope: number): number {
  const hundredthsOverRating = toHundredths(adjustedGross) - toHundredths(rating);
  return fromTenths(Math.round((STANDARD_SLOPE * hundredthsOverRating) / (slope * 10)));
}

/** Adds the expected differential of the other nine, 0.52 x index + 1.2, or doubles without an index. */
export function extendNineDifferential(differential: number, priorIndex: number | null): number {
  const tenths = toTenths(differential);
  if (priorIndex === null) return fromTenths(tenths * 2);
  return fromTenths(tenths + Math.round((52 * toTenths(priorIndex)) / 100) + 12);
}

export function scoreRound(round: RatedRound, priorIndex: number | null) {
  const adjustedGross = getAdjustedGross(round, priorIndex);
  const differential = getScoreDifferential(adjustedGross, round.rating, round.slope);
  const isNine = round.holeCount === HOLES_PER_NINE;
  return {
    adjustedGross,
    differential: isNine ? extendNineDifferential(differential, priorIndex) : differential,
  };
}
