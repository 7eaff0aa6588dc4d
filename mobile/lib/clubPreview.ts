import {
  accessTypeSchema,
  coordinatesSchema,
  localitySchema,
  starRatingSchema,
} from '@marram/core';
import { router } from 'expo-router';
import { z } from 'zod';

/** What a list row knows about a club, so that the club page can draw its header at once. */
export const clubPreviewSchema = z.object({
  id: z.string(),
  name: z.string(),
  accessType: accessTypeSchema.nullish(),
  rating: starRatingSchema.optional(),
  ...localitySchema.partial().shape,
  ...coordinatesSchema.partial().shape,
});
export type ClubPreview = z.infer<typeof clubPreviewSchema>;

export function openClub(club: ClubPreview): void {
  const preview = JSON.stringify(clubPreviewSchema.parse(club));
  router.push({ pathname: '/club/[id]', params: { id: club.id, preview } });
}

/** Reads the route parameter that openClub wrote. Null if it is absent or malformed. */
export function parseClubPreview(json: string | undefined): ClubPreview | null {
  try {
    return clubPreviewSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}
