import {
  buildCourseLayout,
  type CourseCard,
  findRepeatedValues,
  genderSchema,
  HOLES_PER_ROUND,
  type HoleValues,
  lengthUnitSchema,
  TEE_SET_LIMITS,
  type TeeSet,
  teeSetInputSchema,
} from '@marram/core';
import { z } from 'zod';
import { parseNumberInput } from '../../../lib/numberInput';
import type { Preferences } from '../../../lib/preferences';

export const GRID_COLUMNS = ['lengths', 'pars', 'strokeIndexes'] as const;
export type GridColumn = (typeof GRID_COLUMNS)[number];
export type GridTexts = Record<GridColumn, string[]>;

export interface GridPosition {
  column: GridColumn;
  holeIndex: number;
}

// Two digits up to 75 can start a hole's length. From 76 on they are the whole of it.
const MAX_USUAL_LENGTH = 759;

const textsSchema = z.object({
  name: z.string(),
  gender: genderSchema,
  unit: lengthUnitSchema,
  rating: z.string(),
  slope: z.string(),
  par: z.string(),
  lengths: z.array(z.string()),
  pars: z.array(z.string()),
  strokeIndexes: z.array(z.string()),
});
export type TeeSetTexts = z.infer<typeof textsSchema>;

function formatNumberInput(value: number | null | undefined): string {
  return value?.toString() ?? '';
}

/** Null when the values equal the course's, so that the tee set follows corrections to those. */
function parseOverrides(texts: string[], courseValues: HoleValues): HoleValues | null {
  const values = texts.map(parseNumberInput);
  return values.every((value, index) => value === (courseValues[index] ?? null)) ? null : values;
}

export function createTeeSetFormSchema({ holes }: CourseCard) {
  const coursePars = holes.map((hole) => hole.par);
  const courseIndexes = holes.map((hole) => hole.strokeIndex);
  return textsSchema
    .transform((texts): z.input<typeof teeSetInputSchema> => ({
      ...texts,
      rating: parseNumberInput(texts.rating),
      slope: parseNumberInput(texts.slope),
      par: parseNumberInput(texts.par),
      lengths: texts.lengths.map(parseNumberInput),
      pars: parseOverrides(texts.pars, coursePars),
      strokeIndexes: parseOverrides(texts.strokeIndexes, courseIndexes),
    }))
    .pipe(teeSetInputSchema);
}

/** The values of `teeSet`, or for a new one what is known of the course's holes. */
export function getInitialTexts(
  card: CourseCard,
  teeSet: TeeSet | undefined,
  preferences: Preferences,
): TeeSetTexts {
  const layout = buildCourseLayout(teeSet ? { ...card, teeSets: [teeSet] } : card);
  const gender = teeSet?.gender ?? preferences.gender;
  const template = layout.tees.find((tee) => tee.gender === gender) ?? layout;
  const holeCount = template.holes.length || HOLES_PER_ROUND;
  const holes = Array.from({ length: holeCount }, (_, index) => template.holes[index]);
  return {
    name: teeSet?.name ?? '',
    gender,
    unit: teeSet?.unit ?? card.teeSets[0]?.unit ?? preferences.lengthUnit,
    rating: teeSet?.rating?.toFixed(1) ?? '',
    slope: formatNumberInput(teeSet?.slope),
    par: formatNumberInput(template.par),
    lengths: holes.map((_, index) => formatNumberInput(teeSet?.lengths?.[index])),
    pars: holes.map((hole) => formatNumberInput(hole?.par)),
    strokeIndexes: holes.map((hole) => formatNumberInput(hole?.strokeIndex)),
  };
}

/** True when one more digit would make the value too large for its column. */
export function isInputComplete(text: string, column: GridColumn, holeCount: number): boolean {
  const maxValues = {
    lengths: MAX_USUAL_LENGTH,
    pars: TEE_SET_LIMITS.pars.max,
    strokeIndexes: Math.max(holeCount, HOLES_PER_ROUND),
  };
  const maxValue = maxValues[column];
  return Number(text) * 10 > maxValue || text.length >= String(maxValue).length;
}

/** The cell below, or after the last hole the first empty cell of a later column. */
export function findNextPosition(
  texts: GridTexts,
  position: GridPosition,
): GridPosition | undefined {
  const { column, holeIndex } = position;
  if (holeIndex + 1 < texts[column].length) return { column, holeIndex: holeIndex + 1 };
  return GRID_COLUMNS.slice(GRID_COLUMNS.indexOf(column) + 1)
    .map((laterColumn) => ({ column: laterColumn, holeIndex: texts[laterColumn].indexOf('') }))
    .find((candidate) => candidate.holeIndex >= 0);
}

export function findCellError(values: HoleValues, { column, holeIndex }: GridPosition) {
  const value = values[holeIndex] ?? null;
  if (value === null) return null;
  const { min, max } = TEE_SET_LIMITS[column];
  if (value < min || value > max) return 'outOfRange';
  const isRepeated = column === 'strokeIndexes' && findRepeatedValues(values).includes(value);
  return isRepeated ? 'repeatedIndex' : null;
}
