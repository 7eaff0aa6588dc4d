import { userInfo } from 'node:os';
import { toConnectionError } from '@marram/backend/db/database';
import { StartupError } from '@marram/backend/errors';
import pg from 'pg';

/** DATABASE_URL, or a database on localhost as the operating-system user. */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const name = process.env.CATALOGUE_DIR ? 'marram_dev_real' : 'marram_dev';
  return process.env.DATABASE_URL || `postgres://${user}@localhost:5432/${name}`;
}

/** The URL of another database on the dev database's server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.toString();
}

/** Runs `callback` on a connection to the maintenance database "postgres". */
export async function runAsMaintenance<Result>(
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((error: unknown) => {
    throw toConnectionError(error);
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Leaves an existing database as it is. Resolves to the database's URL. */
export async function createDatabase(name: string, templateName = 'template0'): Promise<string> {
  const identifier = pg.escapeIdentifier(name);
  const template = pg.escapeIdentifier(templateName);
  await runAsMaintenance(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 1) return;
    await client
      .query(`CREATE DATABASE ${identifier} TEMPLATE ${template} ENCODING 'UTF8'`)
      .catch((error: Error) => {
        throw new StartupError(
          `Cannot create the database ${name} (${error.message}). Set DATABASE_URL to a role with CREATEDB.`,
        );
      });
  });
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAsMaintenance((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `marram_tmp_${crypto.randomUUID().slice(0, 8)}`;
  return { name, url: await createDatabase(name, templateName), drop: () => dropDatabase(name) };
}
