import sql from 'sql-template-tag';
import type { Queryable } from './database';

export async function insertTombstone(db: Queryable, userId: string, entityId: string) {
  await db.execute(sql`
    INSERT INTO tombstones (user_id, entity_id) VALUES (${userId}, ${entityId})
    ON CONFLICT DO NOTHING`);
}

export async function hasTombstone(db: Queryable, userId: string, entityId: string) {
  const row = await db.queryOptionalRow(sql`
    SELECT 1 FROM tombstones WHERE user_id = ${userId} AND entity_id = ${entityId}`);
  return row !== null;
}
