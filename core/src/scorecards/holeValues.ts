import type { HoleValues } from './schemas';

export const HOLES_PER_NINE = 9;
export const HOLES_PER_ROUND = 18;
export const MAX_HOLE_COUNT = 36;

function areAllKnown(values: HoleValues): values is number[] {
  return values.length > 0 && !values.includes(null);
}

export function sumKnownValues(values: HoleValues): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

/** Null unless every value is known, because a partial sum would read as the total. */
export function sumHoleValues(values: HoleValues): number | null {
  return areAllKnown(values) ? sumKnownValues(values) : null;
}

/**
 * Each hole's position in the order in which strokes are given, from 1. A nine indexed 1, 3 ... 17
 * ranks 1 to 9. With an index missing, only the indexes of an 18 still give their own rank.
 */
export function rankStrokeIndexes(strokeIndexes: HoleValues): HoleValues {
  if (!areAllKnown(strokeIndexes)) {
    return strokeIndexes.map((value) => (strokeIndexes.length === HOLES_PER_ROUND ? value : null));
  }
  const hardestFirst = strokeIndexes
    .map((strokeIndex, holeIndex) => ({ strokeIndex, holeIndex }))
    .sort((a, b) => a.strokeIndex - b.strokeIndex || a.holeIndex - b.holeIndex)
    .map(({ holeIndex }) => holeIndex);
  return strokeIndexes.map((_, holeIndex) => hardestFirst.indexOf(holeIndex) + 1);
}

export function findRepeatedValues(values: HoleValues): number[] {
  const knownValues = values.filter((value) => value !== null);
  return [...new Set(knownValues.filter((value, index) => knownValues.indexOf(value) !== index))];
}

/** The blocks in which a card is printed: two nines for 18 holes, two sixes for 12. */
export function splitIntoBlocks<Item>(holes: readonly Item[]): Item[][] {
  const blockCount = Math.ceil(holes.length / HOLES_PER_NINE);
  const blockSize = Math.ceil(holes.length / blockCount);
  return Array.from({ length: blockCount }, (_, index) =>
    holes.slice(index * blockSize, (index + 1) * blockSize),
  );
}
