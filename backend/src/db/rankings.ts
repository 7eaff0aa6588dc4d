import type { RankingEntry, RankingList } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

export function listRankingLists(db: Queryable) {
  return db.queryRows<RankingList>(
    sql`SELECT id, name, publisher, year FROM ranking_lists ORDER BY year DESC, publisher, name`,
  );
}

export async function hasRankingList(db: Queryable, listId: string): Promise<boolean> {
  return (await db.execute(sql`SELECT FROM ranking_lists WHERE id = ${listId}`)) > 0;
}

export function listRankingEntries(db: Queryable, listId: string, userId: string) {
  return db.queryRows<RankingEntry>(sql`
    SELECT entry.rank, entry.course_id, course.club_id,
      coalesce(course.name, entry.printed_name) AS name, club.name AS club_name,
      course.lat, course.lng, club.access_type, club.town, club.region, club.region_code,
      club.country, entry.printed_place, played.course_id IS NOT NULL AS is_played
    FROM ranking_entries AS entry
    LEFT JOIN courses AS course ON course.id = entry.course_id
    LEFT JOIN clubs AS club ON club.id = course.club_id
    LEFT JOIN played_courses AS played
      ON played.user_id = ${userId} AND played.course_id = entry.course_id
    WHERE entry.list_id = ${listId}
    ORDER BY entry.rank`);
}
