import { connectDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { parseSettings, settingsSchema } from '../settings';

/** Migrates the database at DATABASE_URL, runs `callback` on it, and disconnects. */
export async function runWithDatabase(callback: (db: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(DATABASE_URL);
  const db = await connectDatabase(DATABASE_URL);
  try {
    await callback(db);
  } finally {
    await db.close();
  }
}
