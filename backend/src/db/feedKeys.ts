import type { BookingContact, FeedCourse } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

export function findFeedKey(db: Queryable, keyHash: string) {
  return db.queryOptionalRow<{ clubId: string }>(
    sql`SELECT club_id FROM feed_keys WHERE key_hash = ${keyHash}`,
  );
}

export function findFeedClub(db: Queryable, clubId: string) {
  return db.queryOptionalRow<BookingContact & { name: string }>(
    sql`SELECT name, booking_url, phone, website FROM clubs WHERE id = ${clubId}`,
  );
}

export async function upsertFeedKey(db: Queryable, clubId: string, keyHash: string): Promise<void> {
  await db.execute(sql`
    INSERT INTO feed_keys (club_id, key_hash) VALUES (${clubId}, ${keyHash})
    ON CONFLICT (club_id) DO UPDATE SET key_hash = excluded.key_hash, created_at = now()`);
}

/** Resolves to false when the club had no key. */
export async function deleteFeedKey(db: Queryable, clubId: string): Promise<boolean> {
  return (await db.execute(sql`DELETE FROM feed_keys WHERE club_id = ${clubId}`)) > 0;
}

export function listFeedCourses(db: Queryable, clubId: string) {
  return db.queryRows<FeedCourse>(sql`
    SELECT course.id, course.name, course.holes, club.time_zone
    FROM courses course JOIN clubs club ON club.id = course.club_id
    WHERE club.id = ${clubId}
    ORDER BY course.name`);
}
