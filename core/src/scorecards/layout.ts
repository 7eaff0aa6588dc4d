import type { Gender } from '../catalogue';
import { convertLength, type LengthUnit } from '../common';
import { createHoleLine } from '../flyover';
import type { Position } from '../geo';
import { HOLES_PER_NINE, HOLES_PER_ROUND, sumHoleValues } from './holeValues';
import type { CourseCard, TeeSet } from './schemas';

// The longest nine is rated about 41, and an 18 of par 3s about 48.
const MAX_NINE_HOLE_RATING = 45;
const MAX_NINE_HOLE_PAR = 45;
const UNRATED = { rating: null, slope: null };

export interface LayoutHole {
  courseId: string;
  number: number;
  par: number | null;
  strokeIndex: number | null;
  printedLength: { value: number; unit: LengthUnit } | null;
  line: Position[] | null;
}

export interface TeeRating {
  rating: number | null;
  slope: number | null;
}

export interface LayoutTee extends TeeRating {
  /** For two nines, the id of the first nine's tee set. */
  id: string;
  name: string;
  gender: Gender;
  par: number | null;
  holes: LayoutHole[];
  front: TeeRating;
  back: TeeRating;
  /** The one or two tee sets that the figures come from. */
  teeSets: TeeSet[];
}

/** The holes that a golfer plays in one round: a course, or two nines. */
export interface CourseLayout {
  /** The one or two cards that the layout is built from. */
  cards: CourseCard[];
  par: number | null;
  /** The published length, which can be known when no tee is. */
  lengthYards: number | null;
  /** What is known without choosing a tee. Empty when the hole count is unknown. */
  holes: LayoutHole[];
  tees: LayoutTee[];
}

/** Null when unknown. A count above 18 describes a whole facility, not the holes of a round. */
export function getListedHoleCount({ course: { holes } }: CourseCard): number | null {
  return holes !== null && holes <= HOLES_PER_ROUND ? holes : null;
}

function buildHoles(card: CourseCard, teeSet?: TeeSet): LayoutHole[] {
  const teeArrays = [teeSet?.lengths, teeSet?.pars, teeSet?.strokeIndexes];
  const teeHoleCount = Math.max(...teeArrays.map((values) => values?.length ?? 0));
  // Where the course's hole count is unknown, its tee sets can differ in theirs.
  const holeCount = Math.max(getListedHoleCount(card) ?? 0, teeHoleCount || card.holes.length);

  return Array.from({ length: holeCount }, (_, index) => {
    const hole = card.holes[index];
    const length = teeSet?.lengths?.[index];
    return {
      courseId: card.course.id,
      number: index + 1,
      par: teeSet?.pars?.[index] ?? hole?.par ?? null,
      // Indexes are one permutation, so a tee set's gaps are not filled from the course's.
      strokeIndex:
        (teeSet?.strokeIndexes ? teeSet.strokeIndexes[index] : hole?.strokeIndex) ?? null,
      printedLength: teeSet && length ? { value: length, unit: teeSet.unit } : null,
      line: hole?.line ?? null,
    };
  });
}

function getPar({ course }: CourseCard, holes: LayoutHole[]): number | null {
  const isWholeCourse = course.holes === null || course.holes === holes.length;
  return sumHoleValues(holes.map((hole) => hole.par)) ?? (isWholeCourse ? course.par : null);
}

function getTeePar(card: CourseCard, teeSet: TeeSet, holes: LayoutHole[]): number | null {
  const ownPars = holes.map((_, index) => teeSet.pars?.[index] ?? null);
  const par = sumHoleValues(ownPars) ?? teeSet.par ?? getPar(card, holes);
  if (par === null) return null;
  if (holes.length === HOLES_PER_NINE && par > MAX_NINE_HOLE_PAR) return Math.round(par / 2);
  if (holes.length === HOLES_PER_ROUND && par <= MAX_NINE_HOLE_PAR) return getPar(card, holes);
  return par;
}

/** The ratings of all `holes` and of each half. `teeSet.rating` can cover 9 holes or 18. */
function getTeeRatings(teeSet: TeeSet, holes: LayoutHole[]) {
  const { rating, slope } = teeSet;
  const isNineHoleRating = rating !== null && rating <= MAX_NINE_HOLE_RATING;
  if (holes.length === HOLES_PER_ROUND && isNineHoleRating) {
    return {
      ...UNRATED,
      front: holes[0]?.printedLength ? { rating, slope } : UNRATED,
      back: holes[HOLES_PER_NINE]?.printedLength ? { rating, slope } : UNRATED,
    };
  }

  const halfRating = rating && rating / 2;
  const coversTwoLoops = holes.length === HOLES_PER_NINE && !isNineHoleRating;
  return {
    rating: coversTwoLoops ? halfRating : rating,
    slope,
    front: { rating: teeSet.frontRating ?? halfRating, slope: teeSet.frontSlope ?? slope },
    back: { rating: teeSet.backRating ?? halfRating, slope: teeSet.backSlope ?? slope },
  };
}

function buildTee(card: CourseCard, teeSet: TeeSet): LayoutTee {
  const { id, name, gender } = teeSet;
  const holes = buildHoles(card, teeSet);
  const par = getTeePar(card, teeSet, holes);
  return { id, name, gender, par, holes, ...getTeeRatings(teeSet, holes), teeSets: [teeSet] };
}

export function buildCourseLayout(card: CourseCard): CourseLayout {
  const holes = buildHoles(card);
  const tees = card.teeSets.map((teeSet) => buildTee(card, teeSet));
  return {
    cards: [card],
    par: getPar(card, holes),
    lengthYards: card.course.lengthYards,
    holes,
    tees,
  };
}

export function getPrintedLength({ printedLength }: LayoutHole, unit: LengthUnit): number | null {
  return printedLength && convertLength(printedLength.value, printedLength.unit, unit);
}

/** Adds the converted lengths, so the total equals the sum of the figures on screen. */
export function getTeeLength(tee: LayoutTee, unit: LengthUnit): number | null {
  return sumHoleValues(tee.holes.map((hole) => getPrintedLength(hole, unit)));
}

/** The length of the hole's line on the map, round its bends. */
export function getMeasuredLength({ line }: LayoutHole, unit: LengthUnit): number | null {
  const holeLine = createHoleLine(line);
  return holeLine && convertLength(holeLine.lengthMeters, 'm', unit);
}

/** `lengthYards` is for 18 holes, and is scaled to each tee's hole count. */
export function findTeeNearestLength(tees: LayoutTee[], lengthYards: number): LayoutTee | null {
  const candidates = tees.flatMap((tee) => {
    const teeYards = getTeeLength(tee, 'yd');
    const targetYards = (lengthYards * tee.holes.length) / HOLES_PER_ROUND;
    return teeYards === null ? [] : { tee, difference: Math.abs(teeYards - targetYards) };
  });
  return candidates.sort((a, b) => a.difference - b.difference)[0]?.tee ?? null;
}
