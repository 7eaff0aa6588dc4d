import sql from 'sql-template-tag';
import type { Queryable } from './database';

export function findFeedKey(db: Queryable, keyHash: string) {
  return db.queryOptionalRow<{ clubId: string }>(
    sql`SELECT club_id FROM feed_keys WHERE key_hash = ${keyHash}`,
  );
}
