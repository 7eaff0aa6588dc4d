import sql from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeInBatches, removeDuplicates } from './batches';

interface RecordRow {
  kind: string;
  key: string;
  data: object;
}

export function upsertRecords(db: Queryable, rows: readonly RecordRow[]): Promise<void> {
  return executeInBatches(
    db,
    removeDuplicates(rows, ({ kind, key }) => kind + key),
    (json) => sql`
      INSERT INTO imported.records (kind, key, data)
      SELECT kind, key, data FROM json_populate_recordset(NULL::imported.records, ${json})
      ON CONFLICT (kind, key) DO UPDATE SET data = excluded.data, revision = excluded.revision
      WHERE records.data::text <> excluded.data::text`,
  );
}

/** The most recently changed first. */
export async function listRecords<Data>(db: Queryable, kind: string): Promise<Data[]> {
  const rows = await db.queryRows<{ data: Data }>(
    sql`SELECT data FROM imported.records WHERE kind = ${kind} ORDER BY revision DESC`,
  );
  return rows.map(({ data }) => data);
}
