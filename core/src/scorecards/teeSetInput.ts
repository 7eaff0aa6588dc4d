import { z } from 'zod';
import { genderSchema } from '../catalogue';
import { createTextSchema, idSchema, lengthUnitSchema } from '../common';
import { findRepeatedValues, MAX_HOLE_COUNT, sumHoleValues } from './holeValues';

export const TEE_SET_LIMITS = {
  nameLength: { min: 1, max: 30 },
  rating: { min: 15, max: 95 },
  slope: { min: 55, max: 155 },
  par: { min: 3, max: 160 },
  lengths: { min: 10, max: 1200 },
  pars: { min: 3, max: 7 },
  strokeIndexes: { min: 1, max: MAX_HOLE_COUNT },
} as const;

// A rating further from par than this share of it is a typo, or belongs to another hole count.
const MAX_RATING_DEVIATION = 0.3;

function createIntegerSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max).nullable();
}

function createHoleValuesSchema(limits: { min: number; max: number }) {
  return z.array(createIntegerSchema(limits)).min(1).max(MAX_HOLE_COUNT);
}

const { nameLength, rating, slope, par, lengths, pars, strokeIndexes } = TEE_SET_LIMITS;

export const teeSetInputSchema = z
  .object({
    name: createTextSchema(nameLength.min, nameLength.max),
    gender: genderSchema,
    unit: lengthUnitSchema,
    rating: z.number().min(rating.min).max(rating.max).multipleOf(0.1).nullable().default(null),
    slope: createIntegerSchema(slope).default(null),
    par: createIntegerSchema(par).default(null),
    /** Its length is the hole count, so a tee set without lengths has an array of nulls. */
    lengths: createHoleValuesSchema(lengths),
    pars: createHoleValuesSchema(pars).nullable().default(null),
    strokeIndexes: createHoleValuesSchema(strokeIndexes).nullable().default(null),
  })
  .refine(
    (tee) =>
      [tee.pars, tee.strokeIndexes].every((row) => !row || row.length === tee.lengths.length),
    { path: ['lengths'], error: 'Expected as many lengths as pars and stroke indexes' },
  )
  .refine((tee) => findRepeatedValues(tee.strokeIndexes ?? []).length === 0, {
    path: ['strokeIndexes'],
    error: 'Expected each stroke index once',
  })
  .refine((tee) => tee.par === null || tee.par === (sumHoleValues(tee.pars ?? []) ?? tee.par), {
    path: ['par'],
    error: 'Expected the sum of the holes’ pars',
  })
  .refine(
    (tee) =>
      tee.par === null || (tee.par >= tee.lengths.length * 3 && tee.par <= tee.lengths.length * 5),
    { path: ['par'], error: 'Expected an average of 3 to 5 per hole' },
  )
  .refine(
    (tee) =>
      tee.rating === null ||
      tee.par === null ||
      Math.abs(tee.rating - tee.par) <= tee.par * MAX_RATING_DEVIATION,
    { path: ['rating'], error: 'Expected a rating close to par' },
  )
  .refine((tee) => tee.rating === null || tee.par !== null, {
    path: ['par'],
    error: 'Expected a par with a rating',
  });
export type TeeSetInput = z.infer<typeof teeSetInputSchema>;

export const newTeeSetSchema = teeSetInputSchema.safeExtend({ id: idSchema, courseId: idSchema });
export type NewTeeSet = z.infer<typeof newTeeSetSchema>;
