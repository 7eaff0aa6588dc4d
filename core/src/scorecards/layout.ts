import type { Gender } from '../catalogue';
import { convertLength, type LengthUnit } from '../common';
import { createHoleLine } from '../flyover';
import type { Position } from '../geo';
import { HOLES_PER_NINE, HOLES_PER_ROUND, sumHoleValues } from './holeValues';
import type { CourseCard, TeeSet } from './schemas';

// A nine rated this far above its par carries the rating for playing it twice.
const TWO_LOOP_RATING_RATIO = 1.5;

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

function buildTee(card: CourseCard, teeSet: TeeSet): LayoutTee {
  const { id, name, gender, rating, slope } = teeSet;
  const holes = buildHoles(card, teeSet);
  const par = sumHoleValues(teeSet.pars ?? []) ?? teeSet.par ?? getPar(card, holes);
  const coversTwoLoops =
    holes.length === HOLES_PER_NINE &&
    rating !== null &&
    par !== null &&
    rating > par * TWO_LOOP_RATING_RATIO;
  const halfRating = rating && rating / 2;
  return {
    id,
    name,
    gender,
    rating: coversTwoLoops ? halfRating : rating,
    slope,
    par,
    holes,
    front: { rating: teeSet.frontRating ?? halfRating, slope: teeSet.frontSlope ?? slope },
    back: { rating: teeSet.backRating ?? halfRating, slope: teeSet.backSlope ?? slope },
    teeSets: [teeSet],
  };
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
