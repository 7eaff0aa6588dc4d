import type { ClubHeading } from '@marram/core';
import sql from 'sql-template-tag';
import { CLUB_HEADING_COLUMNS } from './clubHeadings';
import type { Queryable } from './database';

export function listSavedClubs(db: Queryable, userId: string) {
  return db.queryRows<ClubHeading>(sql`
    SELECT ${CLUB_HEADING_COLUMNS}
    FROM saved_clubs JOIN clubs ON clubs.id = club_id
    WHERE user_id = ${userId}
    ORDER BY saved_clubs.created_at DESC, club_id`);
}

export async function countOtherSavedClubs(db: Queryable, userId: string, clubId: string) {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM saved_clubs WHERE user_id = ${userId} AND club_id <> ${clubId}`,
  );
  return count;
}

export async function insertSavedClub(db: Queryable, userId: string, clubId: string) {
  await db.execute(sql`
    INSERT INTO saved_clubs (user_id, club_id) VALUES (${userId}, ${clubId}) ON CONFLICT DO NOTHING`);
}

export async function deleteSavedClub(db: Queryable, userId: string, clubId: string) {
  await db.execute(sql`DELETE FROM saved_clubs WHERE user_id = ${userId} AND club_id = ${clubId}`);
}
