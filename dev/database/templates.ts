import { createHash, hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { connectDatabase } from '@marram/backend/db/database';
import { migrateDatabase } from '@marram/backend/db/migrate';
import { loadSampleWorld } from '../sampleWorld';
import { createDatabase, dropDatabase, runAsMaintenance } from './localDatabase';

const PROJECT_ROOT = resolve(import.meta.dirname, '../..');
const SOURCE_DIRECTORIES = [
  'backend/migrations',
  'backend/src/catalogue',
  'backend/src/db/catalogue',
  'dev/sampleWorld',
];

/** CATALOGUE_DIR as an absolute path. A relative one starts at the project root. */
export function getCatalogueDirectory(): string | undefined {
  const { CATALOGUE_DIR } = process.env;
  return CATALOGUE_DIR ? resolve(PROJECT_ROOT, CATALOGUE_DIR) : undefined;
}

function hashDirectories(directories: string[]): string {
  const digest = createHash('sha256');
  const paths = directories
    .flatMap((directory) =>
      readdirSync(resolve(PROJECT_ROOT, directory), { recursive: true, withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  for (const path of paths.sort()) digest.update(readFileSync(path));
  return digest.digest('hex').slice(0, 12);
}

async function populateDatabase(databaseUrl: string, catalogueDirectory?: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  const db = await connectDatabase(databaseUrl);
  try {
    await loadSampleWorld(db, catalogueDirectory);
  } finally {
    await db.close();
  }
}

/**
 * The name of a database that holds the sample world, to clone with createTemporaryDatabase. It is
 * kept between runs, and rebuilt when the files that produce it change.
 */
export function getSampleWorldTemplate(catalogueDirectory?: string): Promise<string> {
  const kind = catalogueDirectory ? 'real' : 'sample';
  const prefix = `marram_${kind}_${hash('sha256', PROJECT_ROOT).slice(0, 6)}_`;
  const name = prefix + hashDirectories(SOURCE_DIRECTORIES.concat(catalogueDirectory ?? []));

  return runAsMaintenance(async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [prefix]);
    const { rows } = await client.query<{ datname: string }>(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [prefix],
    );
    if (rows.some(({ datname }) => datname === name)) return name;
    for (const { datname } of rows) await dropDatabase(datname);

    // Renamed only when complete, so an interrupted build is never reused.
    const partialName = `${prefix}partial`;
    await populateDatabase(await createDatabase(partialName), catalogueDirectory);
    await client.query(`ALTER DATABASE ${partialName} RENAME TO ${name}`);
    return name;
  });
}
