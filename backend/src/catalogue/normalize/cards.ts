import { getDistanceKm, type Position, toCoordinates } from '@marram/core';
import { isPresent, sumValues } from '../collections';
import { type Card, createNote, type HoleValues, type Listing, type Note } from '../model';
import { listEdges } from '../polygons';

const MAX_HOLE_COUNT = 36;
const STANDARD_HOLE_COUNTS = [9, 18];
const MAX_PAR_3_METERS = 260;
const MIN_METERS_PER_FULL_SHOT = 95;
const MAX_MISMATCH_COUNT = 2;

export function countKnown(values: readonly unknown[]): number {
  return values.filter(isPresent).length;
}

/** Counts the holes that both arrays know, by whether their values agree. */
export function compareHoleValues(a: HoleValues, b: HoleValues) {
  let equalCount = 0;
  let differentCount = 0;
  a.forEach((value, index) => {
    if (value === null || !isPresent(b[index])) return;
    if (value === b[index]) equalCount += 1;
    else differentCount += 1;
  });
  return { equalCount, differentCount };
}

export function hasConflict(a: HoleValues, b: HoleValues): boolean {
  return compareHoleValues(a, b).differentCount > 0;
}

export function hasDuplicates(values: HoleValues): boolean {
  return new Set(values.filter(isPresent)).size < countKnown(values);
}

export function fillGaps<Value>(preferred: HoleValues<Value>, fallback: HoleValues<Value>) {
  const length = Math.max(preferred.length, fallback.length);
  return Array.from({ length }, (_, index) => preferred[index] ?? fallback[index] ?? null);
}

/** Whether two cards agree on too many holes for coincidence. */
export function isSameCard(a: Card, b: Card): boolean {
  const { equalCount, differentCount } = compareHoleValues(a.strokeIndexes, b.strokeIndexes);
  return (
    a.holeCount === b.holeCount &&
    equalCount >= 7 &&
    differentCount === 0 &&
    !hasConflict(a.pars, b.pars)
  );
}

/** The hole count at which the known pars, with 3 to 6 for each gap, can add up to `par`. */
function findHoleCount(pars: HoleValues, par: number): number | undefined {
  const knownCount = countKnown(pars);
  const remainder = par - sumValues(pars);
  if (remainder === 0 && knownCount === pars.length) return knownCount;
  return STANDARD_HOLE_COUNTS.find((holeCount) => {
    const gapCount = holeCount - knownCount;
    return holeCount >= pars.length && remainder >= 3 * gapCount && remainder <= 6 * gapCount;
  });
}

/** Without a total par, only a card that reaches hole 18 or has all of nine shows its hole count. */
function inferHoleCount({ pars, par }: Card): number | undefined {
  if (countKnown(pars) === 0) return undefined;
  if (par) return findHoleCount(pars, par);
  return pars.length === 18 || (pars.length === 9 && countKnown(pars) === 9)
    ? pars.length
    : undefined;
}

/** A par 3 measures 30 to 260 yards, and each further stroke adds 140 to 230. */
function isPlausibleLength({ holeCount, par, lengthYards }: Card): boolean {
  if (!holeCount || !par || !lengthYards) return true;
  const extraStrokes = par - 3 * holeCount;
  return (
    lengthYards >= 30 * holeCount + 140 * extraStrokes &&
    lengthYards <= 260 * holeCount + 230 * extraStrokes
  );
}

function getLineLengthMeters(line: readonly Position[]): number {
  return (
    1000 *
    sumValues(
      listEdges(line).map(([from, to]) => getDistanceKm(toCoordinates(from), toCoordinates(to))),
    )
  );
}

/** False if several holes are mapped far too long or too short for their pars. */
export function fitsHoleLines({ pars }: Card, lines: HoleValues<Position[]>): boolean {
  const mismatches = lines.filter((line, index) => {
    const par = pars[index];
    if (!line || !par) return false;
    const meters = getLineLengthMeters(line);
    return par === 3 ? meters > MAX_PAR_3_METERS : meters < MIN_METERS_PER_FULL_SHOT * (par - 2);
  });
  return mismatches.length <= MAX_MISMATCH_COUNT;
}

/** The listing's card without the parts that cannot be true. */
export function validateCard(listing: Listing, notes: Note[]): Card {
  const card = {
    ...listing.card,
    holeCount: listing.card.holeCount ?? inferHoleCount(listing.card),
  };
  function rejectValues(reason: string, replacement: Partial<Card>) {
    notes.push(createNote(reason, listing));
    Object.assign(card, replacement);
  }

  const noHoles = { pars: [], strokeIndexes: [], holeCount: listing.card.holeCount };
  if (card.pars.some((par) => par !== null && (par < 3 || par > 7))) {
    rejectValues('Card set aside: a par outside 3 to 7', { ...noHoles, par: undefined });
  } else if (card.par && countKnown(card.pars) > 0 && !findHoleCount(card.pars, card.par)) {
    rejectValues('Card set aside: its pars do not add up to its total', noHoles);
  }
  const maxIndex = Math.max(18, card.strokeIndexes.length);
  if (
    hasDuplicates(card.strokeIndexes) ||
    card.strokeIndexes.some((index) => (index ?? 0) > maxIndex)
  ) {
    rejectValues('Stroke indexes set aside: repeated or out of range', { strokeIndexes: [] });
  }
  if (!isPlausibleLength(card)) {
    rejectValues('Total length set aside: impossible for the par', { lengthYards: undefined });
  }
  if ((card.holeCount ?? 0) > MAX_HOLE_COUNT) {
    rejectValues('Hole count set aside: over 36, so add each course by name', {
      holeCount: undefined,
    });
  }
  return card;
}
