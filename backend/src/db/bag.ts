import type { BagClub, BagClubFields, NewBagClub } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** Positions are renumbered from 0, without the gaps that deletions leave. */
export function listBagClubs(db: Queryable, userId: string) {
  return db.queryRows<BagClub>(sql`
    SELECT id, user_id, type, marking, brand, model, loft,
      row_number() OVER (ORDER BY position) - 1 AS position
    FROM bag_clubs
    WHERE user_id = ${userId}
    ORDER BY bag_clubs.position`);
}

/** Appends the club. An id that is already in the bag changes nothing. */
export async function insertBagClub(db: Queryable, userId: string, club: NewBagClub) {
  await db.execute(sql`
    INSERT INTO bag_clubs (user_id, id, type, marking, brand, model, loft, position)
    VALUES (
      ${userId}, ${club.id}, ${club.type}, ${club.marking}, ${club.brand}, ${club.model}, ${club.loft},
      (SELECT coalesce(max(position), 0) + 1 FROM bag_clubs WHERE user_id = ${userId})
    )
    ON CONFLICT (user_id, id) DO NOTHING`);
}

/** Resolves to false if the club is not in the user's bag. */
export async function updateBagClub(
  db: Queryable,
  userId: string,
  clubId: string,
  changes: Partial<BagClubFields>,
) {
  const rowCount = await db.execute(sql`
    UPDATE bag_clubs SET
      type = coalesce(${changes.type}, type),
      marking = coalesce(${changes.marking}, marking),
      brand = coalesce(${changes.brand}, brand),
      model = coalesce(${changes.model}, model),
      loft = CASE WHEN ${changes.loft === undefined} THEN loft ELSE ${changes.loft} END
    WHERE user_id = ${userId} AND id = ${clubId}`);
  return rowCount > 0;
}

/** Resolves to false if the club is not in the user's bag. */
export async function deleteBagClub(db: Queryable, userId: string, clubId: string) {
  const rowCount = await db.execute(
    sql`DELETE FROM bag_clubs WHERE user_id = ${userId} AND id = ${clubId}`,
  );
  return rowCount > 0;
}

export async function updateBagOrder(db: Queryable, userId: string, clubIds: string[]) {
  await db.execute(sql`
    UPDATE bag_clubs SET position = ordered.position
    FROM (
      SELECT id, row_number() OVER (
        ORDER BY array_position(${clubIds}::uuid[], id) NULLS LAST, position
      ) AS position
      FROM bag_clubs WHERE user_id = ${userId}
    ) AS ordered
    WHERE bag_clubs.user_id = ${userId} AND bag_clubs.id = ordered.id`);
}
