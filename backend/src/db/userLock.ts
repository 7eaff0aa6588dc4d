import sql from 'sql-template-tag';
import type { Database, Queryable } from './database';

/** Runs `callback` in a transaction that waits for the user's other such transactions to end. */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    await transaction.execute(sql`SELECT 1 FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    return callback(transaction);
  });
}
