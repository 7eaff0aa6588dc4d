import { z } from 'zod';
import { accessTypeSchema, localitySchema } from '../catalogue';
import { idSchema } from '../common';
import { coordinatesSchema, nearParameter } from '../geo';

export const MAX_SEARCH_LENGTH = 120;

export const searchQuerySchema = z.object({
  q: z.string().max(MAX_SEARCH_LENGTH),
  near: nearParameter.optional(),
  only: z.literal('places').optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const courseResultSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  name: z.string(),
  clubName: z.string(),
  accessType: accessTypeSchema.nullable(),
  holes: z.int().nullable(),
  ...localitySchema.shape,
  ...coordinatesSchema.shape,
});
export type CourseResult = z.infer<typeof courseResultSchema>;

export const placeResultSchema = z.object({
  id: z.string(),
  name: z.string(),
  postcode: z.string().nullable(),
  ...localitySchema.omit({ town: true }).shape,
  ...coordinatesSchema.shape,
});
export type PlaceResult = z.infer<typeof placeResultSchema>;

export const searchResponseSchema = z.object({
  courses: z.array(courseResultSchema),
  places: z.array(placeResultSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
