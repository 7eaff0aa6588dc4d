import type { Review, ReviewContent, ReviewTarget } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** The fields of a Review, from the table reviews. */
export const REVIEW_COLUMNS = sql`
  reviews.id, reviews.user_id AS "userId", reviews.club_id AS "clubId",
  CASE WHEN reviews.course_id IS NULL THEN 'club' ELSE 'course' END AS "targetType",
  coalesce(reviews.course_id, reviews.club_id) AS "targetId",
  reviews.stars, reviews.text, reviews.is_hidden AS "isHidden",
  reviews.created_at AS "createdAt", reviews.updated_at AS "updatedAt"`;

interface TargetColumns {
  clubId: string;
  courseId: string | null;
}

type NewReview = TargetColumns & Pick<Review, 'id' | 'stars' | 'text' | 'isHidden'>;

export function findReviewTarget(db: Queryable, { targetType, targetId }: ReviewTarget) {
  return db.queryOptionalRow<TargetColumns>(
    targetType === 'club'
      ? sql`SELECT id AS club_id, NULL AS course_id FROM clubs WHERE id = ${targetId}`
      : sql`SELECT club_id, id AS course_id FROM courses WHERE id = ${targetId}`,
  );
}

export function findOwnReview(db: Queryable, userId: string, reviewId: string) {
  return db.queryOptionalRow<Review>(
    sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = ${reviewId} AND user_id = ${userId}`,
  );
}

/** Resolves to null if the user has already reviewed the target. */
export function insertReview(
  db: Queryable,
  userId: string,
  { id, clubId, courseId, stars, text, isHidden }: NewReview,
  now: Date,
) {
  return db.queryOptionalRow<Review>(sql`
    INSERT INTO reviews
      (id, user_id, club_id, course_id, stars, text, is_hidden, created_at, updated_at)
    VALUES
      (${id}, ${userId}, ${clubId}, ${courseId}, ${stars}, ${text}, ${isHidden}, ${now}, ${now})
    ON CONFLICT DO NOTHING
    RETURNING ${REVIEW_COLUMNS}`);
}

export function updateReview(
  db: Queryable,
  userId: string,
  reviewId: string,
  { stars, text }: Partial<ReviewContent>,
  now: Date,
) {
  return db.queryOptionalRow<Review>(sql`
    UPDATE reviews
    SET stars = coalesce(${stars}, stars), text = coalesce(${text}, text), updated_at = ${now}
    WHERE id = ${reviewId} AND user_id = ${userId}
    RETURNING ${REVIEW_COLUMNS}`);
}

export function deleteReview(db: Queryable, userId: string, reviewId: string) {
  return db.queryOptionalRow<Review>(sql`
    DELETE FROM reviews WHERE id = ${reviewId} AND user_id = ${userId} RETURNING ${REVIEW_COLUMNS}`);
}

export async function recordDeletedHiddenReview(db: Queryable, userId: string, targetId: string) {
  await db.execute(sql`
    INSERT INTO deleted_hidden_reviews (user_id, target_id) VALUES (${userId}, ${targetId})
    ON CONFLICT DO NOTHING`);
}

/** Deletes the record for `targetId`, and resolves to whether there was one. */
export async function consumeDeletedHiddenReview(db: Queryable, userId: string, targetId: string) {
  const deletedCount = await db.execute(
    sql`DELETE FROM deleted_hidden_reviews WHERE user_id = ${userId} AND target_id = ${targetId}`,
  );
  return deletedCount > 0;
}
