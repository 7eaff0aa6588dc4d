import type { Sql } from 'sql-template-tag';
import type { Queryable } from '../database';

// Bounds the memory that one JSON parameter takes in this process and in PostgreSQL.
const BATCH_SIZE = 20_000;

/** Bulk statements run once an import, and need a plan for the current table sizes. */
export function executeBulk(db: Queryable, statement: Sql): Promise<number> {
  return db.execute(statement, { prepare: false });
}

/** `createStatement` receives each batch of rows as a JSON array. */
export async function executeInBatches(
  db: Queryable,
  rows: readonly object[],
  createStatement: (json: string) => Sql,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await executeBulk(db, createStatement(JSON.stringify(rows.slice(start, start + BATCH_SIZE))));
  }
}

/** Keeps the last row of each key: an upsert cannot change one row twice. */
export function removeDuplicates<Row>(rows: readonly Row[], getKey: (row: Row) => string): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}
