import { randomUUID } from 'node:crypto';
import {
  type CreateReviewInput,
  formatReviewCursor,
  type Review,
  type ReviewContent,
  type ReviewListQuery,
  type ReviewPage,
} from '@marram/core';
import type { AppContext } from '../context';
import { listReviews } from '../db/reviewList';
import {
  consumeDeletedHiddenReview,
  deleteReview,
  findOwnReview,
  findReviewTarget,
  insertReview,
  recordDeletedHiddenReview,
  updateReview,
} from '../db/reviews';
import { hasTombstone, insertTombstone } from '../db/tombstones';
import { runWithUserLock } from '../db/userLock';
import { ConflictError, NotFoundError } from '../errors';

const NOT_FOUND_MESSAGE = 'That review no longer exists.';

/** A repeated id returns the stored review unchanged, so a replayed request is harmless. */
export function createReview(
  context: AppContext,
  userId: string,
  { id = randomUUID(), ...input }: CreateReviewInput,
): Promise<Review> {
  return runWithUserLock(context.db, userId, async (db) => {
    const storedReview = await findOwnReview(db, userId, id);
    if (storedReview) return storedReview;
    if (await hasTombstone(db, userId, id)) {
      throw new ConflictError('You deleted this review.', 'deleted');
    }

    const target = await findReviewTarget(db, input);
    if (!target) throw new NotFoundError(`That ${input.targetType} is no longer listed.`);

    const isHidden = await consumeDeletedHiddenReview(db, userId, input.targetId);
    const now = context.getCurrentTime();
    const review = await insertReview(db, userId, { id, ...input, ...target, isHidden }, now);
    if (review) return review;
    throw new ConflictError(`You’ve already reviewed this ${input.targetType}.`, 'review_exists');
  });
}

export async function editReview(
  { db, getCurrentTime }: AppContext,
  userId: string,
  reviewId: string,
  changes: Partial<ReviewContent>,
): Promise<Review> {
  const review = await updateReview(db, userId, reviewId, changes, getCurrentTime());
  if (!review) throw new NotFoundError(NOT_FOUND_MESSAGE);
  return review;
}

export function removeReview(context: AppContext, userId: string, reviewId: string): Promise<void> {
  return runWithUserLock(context.db, userId, async (db) => {
    const review = await deleteReview(db, userId, reviewId);
    if (!review) throw new NotFoundError(NOT_FOUND_MESSAGE);
    if (review.isHidden) await recordDeletedHiddenReview(db, userId, review.targetId);
    await insertTombstone(db, userId, reviewId);
  });
}

export async function getReviewPage(
  { db }: AppContext,
  userId: string,
  clubId: string,
  query: ReviewListQuery,
): Promise<ReviewPage> {
  const rows = await listReviews(db, userId, clubId, { ...query, limit: query.limit + 1 });
  const reviews = rows.slice(0, query.limit);
  const lastReview = reviews.at(-1);
  const hasMore = lastReview && rows.length > query.limit;
  return { reviews, next: hasMore ? formatReviewCursor(lastReview) : null };
}
