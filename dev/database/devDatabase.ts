import { connectDatabase, type Queryable } from '@marram/backend/db/database';
import { migrateDatabase } from '@marram/backend/db/migrate';
import { StartupError } from '@marram/backend/errors';
import sql from 'sql-template-tag';
import { loadSampleWorld } from '../sampleWorld';
import { SAMPLE_SOURCE } from '../sampleWorld/rows';
import { SHOWCASE } from '../sampleWorld/showcase';
import { createDatabase, getDevDatabaseUrl } from './localDatabase';

async function countInventedClubs(db: Queryable): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM clubs WHERE ${SAMPLE_SOURCE.code} = ANY (source_codes)`,
  );
  return count;
}

/** Creates and migrates the dev database, and loads it on the first run. Resolves to its URL. */
export async function prepareDevDatabase(catalogueDirectory: string | undefined): Promise<string> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await migrateDatabase(databaseUrl);

  const db = await connectDatabase(databaseUrl);
  try {
    const inventedClubCount = await countInventedClubs(db);
    if (inventedClubCount === 0) {
      console.log(`Loading ${catalogueDirectory ?? 'the sample world'}. This happens once.`);
      await loadSampleWorld(db, catalogueDirectory);
    } else if (catalogueDirectory && inventedClubCount > SHOWCASE.length) {
      throw new StartupError(
        'DATABASE_URL already holds the sample world. To load CATALOGUE_DIR, give it a new database name.',
      );
    }
  } finally {
    await db.close();
  }
  return databaseUrl;
}
