import sql from 'sql-template-tag';
import type { Queryable } from './database';

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.execute(sql`SELECT 1`);
}
