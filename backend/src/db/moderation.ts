import type { CorrectionInput, ReportInput } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

export type ReportedContent =
  { reviewId: string; photoId?: undefined } | { photoId: string; reviewId?: undefined };

export function findContentAuthor(db: Queryable, { reviewId, photoId }: ReportedContent) {
  return db.queryOptionalRow<{ userId: string }>(sql`
    SELECT user_id FROM reviews WHERE id = ${reviewId} AND NOT is_hidden
    UNION ALL
    SELECT user_id FROM club_photos WHERE id = ${photoId} AND NOT is_hidden`);
}

/** A second report of the same content replaces the reporter's first, and reopens it. */
export async function upsertReport(
  db: Queryable,
  reporterId: string,
  { reviewId, photoId }: ReportedContent,
  { reason, details }: ReportInput,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO reports (reporter_id, review_id, photo_id, reason, details)
    VALUES (${reporterId}, ${reviewId}, ${photoId}, ${reason}, nullif(${details}, ''))
    ON CONFLICT (reporter_id, review_id, photo_id)
    DO UPDATE SET reason = excluded.reason, details = excluded.details, dismissed_at = NULL`);
}

export async function countOpenCorrections(db: Queryable, userId: string): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM corrections WHERE user_id = ${userId} AND resolved_at IS NULL`,
  );
  return count;
}

export async function insertCorrection(
  db: Queryable,
  userId: string,
  { clubId, courseId, topic, text }: CorrectionInput,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO corrections (user_id, club_id, course_id, topic, text)
    VALUES (${userId}, ${clubId}, ${courseId}, ${topic}, ${text})`);
}
