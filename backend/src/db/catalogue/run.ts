import sql from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk, executeInBatches } from './batches';
import { createPlaceStage } from './places';

/** Waits for any other import. The settings last until the transaction ends. */
export async function beginImport(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtext('catalogue import')),
      set_config('marram.is_importing', 'true', true),
      set_config('statement_timeout', '0', true),
      set_config('work_mem', '64MB', true)`);
  await transaction.execute(sql`SET CONSTRAINTS course_ranked_once DEFERRED`);
  await createPlaceStage(transaction);
}

export async function replaceNotes(
  db: Queryable,
  notes: readonly { reason: string; subject: string }[],
) {
  await db.execute(sql`DELETE FROM imported.notes`);
  await executeInBatches(
    db,
    notes,
    (json) =>
      sql`INSERT INTO imported.notes SELECT * FROM json_populate_recordset(NULL::imported.notes, ${json})`,
  );
}

/** Call it after the commit, at which triggers fill the tables that derive from the catalogue. */
export async function analyzeDatabase(db: Queryable): Promise<void> {
  await executeBulk(db, sql`ANALYZE`);
}
