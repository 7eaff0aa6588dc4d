import { importCatalogue } from '@marram/backend/catalogue/index';
import type { Database } from '@marram/backend/db/database';
import { StartupError } from '@marram/backend/errors';
import sql from 'sql-template-tag';
import { insertRows } from '../database/rowFactories';
import { generateBag } from './bag';
import { generateClubRows } from './clubRows';
import { generateInventedClubs } from './inventedClubs';
import { random } from './random';
import { generateRankings } from './rankings';
import { generateReviews } from './reviews';
import { loadSampleRounds } from './rounds';
import { SAMPLE_SOURCE, storeRows } from './rows';
import { generateShowcaseClubs } from './showcase';
import { loadSampleSocial } from './social';
import { readTowns } from './towns';
import { generateUsers, TEST_LOGINS } from './users';

const SEED = 1744;
const FRIEND_COUNT = 5;
const SAVED_CLUB_COUNT = 2;

async function importRealCatalogue(db: Database, directory: string): Promise<void> {
  const { refusedFiles } = await importCatalogue(db, [directory]);
  const lines = refusedFiles.map(({ path, reason }) => `CATALOGUE_DIR: refused ${path}: ${reason}`);
  if (lines.length > 0) throw new StartupError(lines.join('\n'));
}

/** With `catalogueDirectory`, the real catalogue replaces every invented club but the showcase. */
export async function loadSampleWorld(db: Database, catalogueDirectory?: string): Promise<void> {
  if (catalogueDirectory) await importRealCatalogue(db, catalogueDirectory);
  const towns = catalogueDirectory ? [] : await readTowns();
  await insertRows(
    db,
    'places',
    towns.map(({ timeZone, ...town }) => town),
  );

  random.seed(SEED);
  const users = generateUsers();
  const userIds = users.map((user) => user.id);
  const showcaseClubs = generateShowcaseClubs();
  // Generated first, so the showcase is identical with and without the real catalogue.
  const showcaseRows = showcaseClubs.flatMap(generateClubRows);
  const inventedClubs = generateInventedClubs(towns);
  const clubs = [...showcaseClubs, ...inventedClubs];
  const savedClubs = showcaseClubs.slice(-SAVED_CLUB_COUNT);

  await db.runTransaction((transaction) =>
    storeRows(transaction, [
      ...showcaseRows,
      ...inventedClubs.flatMap(generateClubRows),
      ...(catalogueDirectory ? [] : generateRankings(clubs)),
      {
        sources: [SAMPLE_SOURCE],
        users,
        bag_clubs: generateBag(TEST_LOGINS[0].id),
        reviews: clubs.flatMap((club) => generateReviews(club, userIds)),
        saved_clubs: savedClubs.map((club) => ({ userId: TEST_LOGINS[0].id, clubId: club.id })),
      },
    ]),
  );

  await loadSampleRounds(db, userIds.slice(0, FRIEND_COUNT + 1));
  await loadSampleSocial(db, userIds.slice(1, FRIEND_COUNT + 1));
  await db.execute(sql`VACUUM ANALYZE`, { prepare: false });
}
