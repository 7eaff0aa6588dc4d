import type { ClubNotice, FeedNotice } from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from './database';

/** A JSON expression: the ClubNotice array of the notices that overlap firstDate to lastDate. */
export function selectClubNotices(clubId: Sql, firstDate: Sql, lastDate = sql`'infinity'`): Sql {
  return sql`array_to_json(ARRAY(
    SELECT json_build_object(
      'id', notice.id, 'text', notice.text, 'startsOn', notice.starts_on, 'endsOn', notice.ends_on
    )
    FROM club_notices notice
    WHERE notice.club_id = ${clubId}
      AND notice.ends_on >= ${firstDate} AND notice.starts_on <= ${lastDate}
    ORDER BY notice.starts_on, notice.ends_on, notice.text
  ))`;
}

/** Leaves the notices that editors wrote. */
export async function replaceFeedNotices(
  transaction: Queryable,
  clubId: string,
  notices: FeedNotice[],
): Promise<ClubNotice[]> {
  // Without the lock, two concurrent calls would each keep the other's rows.
  await transaction.execute(sql`SELECT FROM clubs WHERE id = ${clubId} FOR NO KEY UPDATE`);
  await transaction.execute(
    sql`DELETE FROM club_notices WHERE club_id = ${clubId} AND origin = 'feed'`,
  );
  return transaction.queryRows<ClubNotice>(sql`
    INSERT INTO club_notices (club_id, origin, text, starts_on, ends_on)
    SELECT ${clubId}, 'feed', notice.*
    FROM json_to_recordset(${JSON.stringify(notices)})
      AS notice (text text, "startsOn" date, "endsOn" date)
    RETURNING id, text, starts_on, ends_on`);
}

export async function deleteEndedNotices(db: Queryable, now: Date): Promise<void> {
  await db.execute(sql`
    DELETE FROM club_notices notice USING clubs club
    WHERE club.id = notice.club_id
      AND notice.ends_on < (${now}::timestamptz AT TIME ZONE club.time_zone)::date`);
}
