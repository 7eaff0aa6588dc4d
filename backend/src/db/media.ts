import type { Media } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

export type MediaRow = Pick<Media, 'id' | 'width' | 'height' | 'placeholder'>;

const IS_UNUSED = sql`
  NOT EXISTS (SELECT FROM club_photos WHERE club_photos.id = media.id)
  AND NOT EXISTS (
    SELECT FROM users WHERE users.id = media.user_id AND strpos(photo_url, media.id::text) > 0
  )`;

export function insertMedia(
  db: Queryable,
  userId: string,
  { width, height, placeholder }: Omit<MediaRow, 'id'>,
  createdAt: Date,
) {
  return db.queryRow<MediaRow>(sql`
    INSERT INTO media (user_id, width, height, placeholder, created_at)
    VALUES (${userId}, ${width}, ${height}, ${placeholder}, ${createdAt})
    RETURNING id, width, height, placeholder`);
}

export async function countUploadsSince(db: Queryable, userId: string, since: Date) {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM media WHERE user_id = ${userId} AND created_at > ${since}`,
  );
  return count;
}

/** Null for an upload that is unknown, marked for deletion or hidden by an editor. */
export function findVisibleMedia(db: Queryable, mediaId: string) {
  return db.queryOptionalRow<{ userId: string }>(sql`
    SELECT user_id FROM media
    WHERE id = ${mediaId} AND user_id IS NOT NULL
      AND NOT EXISTS (SELECT FROM club_photos WHERE club_photos.id = media.id AND is_hidden)`);
}

export async function markMediaForDeletionIfUnused(db: Queryable, mediaId: string): Promise<void> {
  await db.execute(sql`UPDATE media SET user_id = NULL WHERE id = ${mediaId} AND ${IS_UNUSED}`);
}

export async function markUnusedMediaForDeletion(
  db: Queryable,
  createdBefore: Date,
): Promise<void> {
  await db.execute(
    sql`UPDATE media SET user_id = NULL WHERE created_at < ${createdBefore} AND ${IS_UNUSED}`,
  );
}

export function listOwnerlessMedia(db: Queryable) {
  return db.queryRows<{ id: string }>(sql`SELECT id FROM media WHERE user_id IS NULL`);
}

export async function deleteMedia(db: Queryable, mediaId: string): Promise<void> {
  await db.execute(sql`DELETE FROM media WHERE id = ${mediaId}`);
}
