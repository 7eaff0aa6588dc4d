import type { PublicProfile } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

const SEARCH_RESULT_LIMIT = 20;

/** The other users who have no block with `viewerId`, in either direction. */
function isVisibleTo(viewerId: string) {
  return sql`
    users.id <> ${viewerId}
    AND users.id NOT IN (SELECT peer_id FROM blocked_pairs WHERE user_id = ${viewerId})`;
}

export async function isGolferVisible(db: Queryable, viewerId: string, golferId: string) {
  const rowCount = await db.execute(
    sql`SELECT FROM users WHERE id = ${golferId} AND ${isVisibleTo(viewerId)}`,
  );
  return rowCount > 0;
}

/** Matches the start of any word of the name or handle. Folding removes LIKE's wildcards. */
export function searchGolfers(db: Queryable, viewerId: string, query: string) {
  return db.queryRows<PublicProfile>(sql`
    SELECT id, display_name, handle, photo_url FROM users
    WHERE ' ' || fold_search_text(display_name || ' ' || handle)
        LIKE '% ' || nullif(fold_search_text(${query}), '') || '%'
      AND display_name <> '' AND ${isVisibleTo(viewerId)}
    ORDER BY handle = ltrim(lower(${query}), '@') DESC, length(display_name), display_name, handle
    LIMIT ${SEARCH_RESULT_LIMIT}`);
}

export function listBlockedGolfers(db: Queryable, blockerId: string) {
  return db.queryRows<PublicProfile>(sql`
    SELECT id, display_name, handle, photo_url
    FROM blocks JOIN users ON id = blocked_id
    WHERE blocker_id = ${blockerId} ORDER BY display_name`);
}

export async function insertBlock(db: Queryable, blockerId: string, blockedId: string) {
  await db.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id) VALUES (${blockerId}, ${blockedId})
    ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(db: Queryable, blockerId: string, blockedId: string) {
  await db.execute(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}
