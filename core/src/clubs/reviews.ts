import { z } from 'zod';
import { publicProfileSchema } from '../accounts';
import type { StarRating } from '../catalogue';
import {
  booleanParameter,
  createNumberParameter,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common';
import { createCursorParameter, cursorTimeSchema, formatCursor } from './cursors';

export const REVIEW_LENGTH = { min: 20, max: 2000 };
export const STAR_VALUES = [1, 2, 3, 4, 5];

const starsSchema = z.int().min(1).max(5);

export const reviewTargetSchema = z.object({
  targetType: z.enum(['club', 'course']),
  targetId: idSchema,
});
export type ReviewTarget = z.infer<typeof reviewTargetSchema>;

export const reviewContentSchema = z.object({
  stars: starsSchema,
  text: createTextSchema(REVIEW_LENGTH.min, REVIEW_LENGTH.max),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;

export const createReviewSchema = z.object({
  id: idSchema.optional(),
  ...reviewTargetSchema.shape,
  ...reviewContentSchema.shape,
});
export type CreateReviewInput = z.infer<typeof createReviewSchema>;

export const reviewSchema = reviewTargetSchema.extend({
  id: idSchema,
  userId: idSchema,
  clubId: idSchema,
  stars: starsSchema,
  text: z.string(),
  /** Only its author receives a hidden review. */
  isHidden: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const listedReviewSchema = reviewSchema.extend({
  author: publicProfileSchema,
  isFriend: z.boolean(),
  /** The author has logged a round on the reviewed course, or on any course of the reviewed club. */
  hasPlayed: z.boolean(),
});
export type ListedReview = z.infer<typeof listedReviewSchema>;

export const reviewSortSchema = z.enum(['newest', 'highest', 'lowest']);
export type ReviewSort = z.infer<typeof reviewSortSchema>;

const reviewCursorParameter = createCursorParameter(
  z.tuple([booleanParameter, createNumberParameter(starsSchema), cursorTimeSchema, idSchema]),
).transform(([isFriend, stars, createdAt, id]) => ({ isFriend, stars, createdAt, id }));

export function formatReviewCursor({ isFriend, stars, createdAt, id }: ListedReview): string {
  return formatCursor([isFriend, stars, Date.parse(createdAt), id]);
}

export const reviewListQuerySchema = z.object({
  targetId: idSchema.optional().describe("The club's id or one of its courses' ids"),
  stars: createNumberParameter(starsSchema).optional(),
  sort: reviewSortSchema.default('newest'),
  limit: createNumberParameter(z.int().min(1).max(50)).default(20),
  cursor: reviewCursorParameter.optional(),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

export const reviewPageSchema = z.object({
  reviews: z.array(listedReviewSchema),
  next: z.string().nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

/** The numbers of one-star to five-star reviews. */
export const starCountsSchema = z.array(z.int()).length(STAR_VALUES.length);

export function sumStarCounts(targets: readonly { starCounts: number[] }[]): number[] {
  return STAR_VALUES.map((_, index) =>
    targets.reduce((sum, { starCounts }) => sum + (starCounts[index] ?? 0), 0),
  );
}

/** Rounds a half upward, as the database function average_ratings does. */
export function toStarRating(starCounts: readonly number[]): StarRating {
  const count = starCounts.reduce((sum, starCount) => sum + starCount, 0);
  const starTotal = starCounts.reduce((sum, starCount, index) => sum + starCount * (index + 1), 0);
  return { average: count === 0 ? null : Math.round((starTotal * 10) / count) / 10, count };
}
