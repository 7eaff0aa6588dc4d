import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { toConnectionError } from './database';

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: unknown) => {
    throw toConnectionError(error);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
