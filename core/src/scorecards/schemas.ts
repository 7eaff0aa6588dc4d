import { z } from 'zod';
import { genderSchema, sourceSchema } from '../catalogue';
import { idSchema, lengthUnitSchema, timestampSchema } from '../common';
import { latitudeSchema, longitudeSchema, positionSchema } from '../geo';

/** One element per hole, null where the value is unknown. */
export const holeValuesSchema = z.array(z.int().nullable());
export type HoleValues = z.infer<typeof holeValuesSchema>;

export const teeSetSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  name: z.string(),
  gender: genderSchema,
  unit: lengthUnitSchema,
  rating: z.number().nullable(),
  slope: z.int().nullable(),
  frontRating: z.number().nullable(),
  frontSlope: z.int().nullable(),
  backRating: z.number().nullable(),
  backSlope: z.int().nullable(),
  par: z.int().nullable(),
  /** As printed, in `unit`. */
  lengths: holeValuesSchema.nullable(),
  /** A null array defers to the holes' own values. */
  pars: holeValuesSchema.nullable(),
  strokeIndexes: holeValuesSchema.nullable(),
  /** True for a tee set that the caller added and that no editor has published. */
  isOwn: z.boolean(),
  sourceCode: z.string(),
  updatedAt: timestampSchema,
});
export type TeeSet = z.infer<typeof teeSetSchema>;

export const holeSchema = z.object({
  /** Null for a hole that is known only through a tee set. */
  id: idSchema.nullable(),
  courseId: idSchema,
  number: z.int(),
  par: z.int().nullable(),
  strokeIndex: z.int().nullable(),
  yardsByTee: z.record(z.string(), z.int()),
  teeLat: latitudeSchema.nullable(),
  teeLng: longitudeSchema.nullable(),
  greenLat: latitudeSchema.nullable(),
  greenLng: longitudeSchema.nullable(),
  /** From the tee, through each bend, to the green. */
  line: z.array(positionSchema).nullable(),
});
export type Hole = z.infer<typeof holeSchema>;

export const courseCardSchema = z.object({
  course: z.object({
    id: idSchema,
    clubId: idSchema,
    name: z.string(),
    clubName: z.string(),
    holes: z.int().nullable(),
    par: z.int().nullable(),
    lengthYards: z.int().nullable(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    timeZone: z.string(),
    /** Set on an 18 that the club publishes for two of its nines. */
    firstNineId: idSchema.nullable(),
    secondNineId: idSchema.nullable(),
  }),
  teeSets: z.array(teeSetSchema),
  holes: z.array(holeSchema),
  sources: z.array(sourceSchema),
});
export type CourseCard = z.infer<typeof courseCardSchema>;

export const scorecardSchema = courseCardSchema.extend({
  /** For a nine or an 18 made of nines: the club's other nines, and the 18s made of them. */
  relatedCards: z.array(courseCardSchema),
});
export type Scorecard = z.infer<typeof scorecardSchema>;
