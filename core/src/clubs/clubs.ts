import { z } from 'zod';
import { accessTypeSchema, localitySchema, starRatingSchema } from '../catalogue';
import { idSchema } from '../common';
import { coordinatesSchema } from '../geo';

/** What heads a club's page, and what a row that leads to it shows. */
export const clubHeadingSchema = z.object({
  id: idSchema,
  name: z.string(),
  accessType: accessTypeSchema.nullable(),
  rating: starRatingSchema,
  ...localitySchema.shape,
  ...coordinatesSchema.shape,
});
export type ClubHeading = z.infer<typeof clubHeadingSchema>;

export const savedClubsSchema = z.object({ clubs: z.array(clubHeadingSchema) });
export type SavedClubs = z.infer<typeof savedClubsSchema>;
