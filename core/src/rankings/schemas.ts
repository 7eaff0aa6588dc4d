import { z } from 'zod';
import { accessTypeSchema, localitySchema } from '../catalogue';
import { idSchema } from '../common';
import { latitudeSchema, longitudeSchema } from '../geo';

export const rankingListSchema = z.object({
  id: idSchema,
  name: z.string(),
  publisher: z.string(),
  year: z.int(),
});
export type RankingList = z.infer<typeof rankingListSchema>;

export const rankingListsResponseSchema = z.object({ lists: z.array(rankingListSchema) });
export type RankingListsResponse = z.infer<typeof rankingListsResponseSchema>;

/** An entry that matches no course in the catalogue has only its rank, name and printedPlace. */
export const rankingEntrySchema = localitySchema.extend({
  rank: z.int(),
  courseId: idSchema.nullable(),
  clubId: idSchema.nullable(),
  name: z.string(),
  clubName: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accessType: accessTypeSchema.nullable(),
  printedPlace: z.string().nullable(),
  isPlayed: z.boolean(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingEntriesResponseSchema = z.object({ entries: z.array(rankingEntrySchema) });
export type RankingEntriesResponse = z.infer<typeof rankingEntriesResponseSchema>;
