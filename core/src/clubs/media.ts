import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { createCursorParameter, cursorTimeSchema, formatCursor } from './cursors';

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** An uploaded photo. `url`, `width` and `height` describe its largest size. */
export const mediaSchema = z.object({
  id: idSchema,
  url: z.string(),
  mediumUrl: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
  /** A data URI to show while the photo loads. */
  placeholder: z.string(),
});
export type Media = z.infer<typeof mediaSchema>;

export const golferPhotoSchema = mediaSchema.extend({
  userId: idSchema,
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type GolferPhoto = z.infer<typeof golferPhotoSchema>;

export const golferPhotoPageSchema = z.object({
  photos: z.array(golferPhotoSchema),
  next: z.string().nullable(),
});
export type GolferPhotoPage = z.infer<typeof golferPhotoPageSchema>;

export const photoListQuerySchema = z.object({
  cursor: createCursorParameter(z.tuple([cursorTimeSchema, idSchema]))
    .transform(([createdAt, id]) => ({ createdAt, id }))
    .optional(),
});
export type PhotoListQuery = z.infer<typeof photoListQuerySchema>;

export function formatPhotoCursor({ createdAt, id }: GolferPhoto): string {
  return formatCursor([Date.parse(createdAt), id]);
}

export const addClubPhotoSchema = z.object({ mediaId: idSchema });
