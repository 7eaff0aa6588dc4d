import type { GolferPhoto, PhotoListQuery } from '@marram/core';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from './database';

export type GolferPhotoRow = Omit<GolferPhoto, 'url' | 'mediumUrl' | 'thumbnailUrl'>;

/** Selects the visible GolferPhotoRows of a club, newest first. The caller adds a LIMIT. */
export function selectGolferPhotos(clubId: Sql, { cursor }: PhotoListQuery = {}): Sql {
  return sql`
    SELECT photo.id, photo.user_id AS "userId", users.display_name AS "displayName",
      photo.created_at AS "createdAt", media.width, media.height, media.placeholder
    FROM club_photos AS photo
    JOIN media ON media.id = photo.id
    JOIN users ON users.id = photo.user_id
    WHERE photo.club_id = ${clubId} AND NOT photo.is_hidden
      ${cursor ? sql`AND (photo.created_at, photo.id) < (${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY photo.created_at DESC, photo.id DESC`;
}

export function listGolferPhotos(
  db: Queryable,
  clubId: string,
  query: PhotoListQuery,
  limit: number,
) {
  return db.queryRows<GolferPhotoRow>(
    sql`${selectGolferPhotos(sql`${clubId}`, query)} LIMIT ${limit}`,
  );
}

export function listOwnClubPhotos(db: Queryable, userId: string, clubId: string) {
  return db.queryRows<{ id: string }>(
    sql`SELECT id FROM club_photos WHERE user_id = ${userId} AND club_id = ${clubId}`,
  );
}

/** Resolves to 0 unless `mediaId` is the user's own upload and belongs to no club yet. */
export function insertClubPhoto(db: Queryable, userId: string, clubId: string, mediaId: string) {
  return db.execute(sql`
    INSERT INTO club_photos (id, club_id, user_id)
    SELECT id, ${clubId}, user_id FROM media WHERE id = ${mediaId} AND user_id = ${userId}
    ON CONFLICT DO NOTHING`);
}

/** Resolves to the number of deleted rows. A hidden row stays: it keeps the files from being served. */
export function deleteClubPhoto(db: Queryable, userId: string, photoId: string) {
  return db.execute(
    sql`DELETE FROM club_photos WHERE id = ${photoId} AND user_id = ${userId} AND NOT is_hidden`,
  );
}
